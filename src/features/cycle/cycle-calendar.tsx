import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { containsDate, type Period } from '@/domain/cycle';
import {
  addDays,
  addMonths,
  getStartOfMonth,
  getStartOfWeek,
  listDates,
  listWeekdays,
} from '@/domain/local-date';
import type { LocalDate } from '@/domain/time';
import type { Formatter } from '@/i18n/formatter';
import { cycleMessages } from '@/i18n/messages/cycle';
import { unitMessages } from '@/i18n/messages/units';
import { IconButton } from '@/ui/button';
import { Card } from '@/ui/card';
import { Column, Row } from '@/ui/layout';
import { Caption, Text } from '@/ui/text';
import { createStyles } from '@/ui/theme';
import { RADIUS, SPACE } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

interface CycleCalendarProps {
  periods: readonly Period[];
  prediction: Period | null;
  formatter: Formatter;
  onSelectDate(date: LocalDate): void;
}

const useStyles = createStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: 2, rowGap: 2 },
  cell: {
    width: '13.8%',
    marginHorizontal: '0.24%',
    minWidth: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS,
  },
  recorded: { backgroundColor: colors.plum },
  predicted: { borderWidth: 2, borderStyle: 'dashed', borderColor: colors.plum },
  today: { backgroundColor: colors.pressed },
  legend: { justifyContent: 'center', padding: SPACE.md, columnGap: SPACE.lg },
  swatch: { width: 16, height: 16, borderRadius: 3 },
}));

/** A month grid built from date-only values, so that no time zone can shift a day. */
export function CycleCalendar({
  periods,
  prediction,
  formatter,
  onSelectDate,
}: CycleCalendarProps): ReactElement {
  const styles = useStyles();
  const { today } = formatter;
  const [monthStart, setMonthStart] = useState(getStartOfMonth(today));
  const monthEnd = addDays(addMonths(monthStart, 1), -1);
  const monthName = formatter.formatDateParts(monthStart, { month: 'long', year: 'numeric' });
  const firstWeekday = formatter.getFirstWeekday();

  function renderDay(date: LocalDate, index: number): ReactElement {
    if (date < monthStart) return <View key={index} style={styles.cell} />;
    const dayNumber = Number(date.slice(8));
    const isRecorded = periods.some((period) => containsDate(period, date));
    const isPredicted = !isRecorded && prediction !== null && containsDate(prediction, date);
    const label = [
      `${dayNumber} ${monthName}`,
      date === today && unitMessages.today,
      isRecorded && cycleMessages.recorded,
      isPredicted && (date === prediction.startDate ? cycleMessages.predictedStart : cycleMessages.predicted),
    ];
    return (
      <Touchable
        key={index}
        aria-label={label.filter(Boolean).join(', ')}
        style={[
          styles.cell,
          date === today && styles.today,
          isRecorded && styles.recorded,
          isPredicted && styles.predicted,
        ]}
        onPress={() => onSelectDate(date)}
      >
        <Text
          variant={date === today ? 'strong' : 'caption'}
          color={isRecorded ? 'inverse' : 'ink'}
          numberOfLines={1}
        >
          {dayNumber}
        </Text>
      </Touchable>
    );
  }

  return (
    <Card>
      <Row>
        <IconButton
          icon={ChevronLeft}
          label={cycleMessages.previousMonth}
          onPress={() => setMonthStart(addMonths(monthStart, -1))}
        />
        <Column basis={0}>
          <Text variant="heading" headingLevel={2} aria-live="polite" isCentered>
            {monthName}
          </Text>
        </Column>
        <IconButton
          icon={ChevronRight}
          label={cycleMessages.nextMonth}
          onPress={() => setMonthStart(addMonths(monthStart, 1))}
        />
      </Row>
      <View aria-hidden style={styles.grid}>
        {listWeekdays(firstWeekday).map((weekday) => (
          <Caption key={weekday} variant="label" isCentered style={styles.cell}>
            {formatter.formatWeekday(weekday, 'narrow')}
          </Caption>
        ))}
      </View>
      <View style={styles.grid}>
        {listDates({ startDate: getStartOfWeek(monthStart, firstWeekday), endDate: monthEnd }).map(renderDay)}
      </View>
      <Row isWrapping style={styles.legend}>
        {(['recorded', 'predicted'] as const).map((kind) => (
          <Row key={kind}>
            <View style={[styles.swatch, styles[kind]]} />
            <Caption>{cycleMessages[kind]}</Caption>
          </Row>
        ))}
      </Row>
    </Card>
  );
}
