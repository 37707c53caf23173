import type { ReactElement } from 'react';

import { countDaysBetween, type DateRange } from '@/domain/local-date';
import { isInRange } from '@/domain/math';
import { reportMessages } from '@/i18n/messages/report';
import { DateTimePicker } from '@/tracker/date-time-picker';
import { parseDateInput } from '@/tracker/time-input';
import { ChoiceGroup, toChoices } from '@/ui/chip';
import { Column, Grid } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';

const MAX_RANGE_DAYS = 366;
const SCOPE_CHOICES = toChoices(['episode', 'dates'], reportMessages.scopes);
const DATE_FIELDS = [
  { name: 'startDate', label: reportMessages.from },
  { name: 'endDate', label: reportMessages.to },
] as const;

export function isValidReportRange({ startDate, endDate }: DateRange): boolean {
  return (
    !parseDateInput(startDate).error &&
    !parseDateInput(endDate).error &&
    isInRange(countDaysBetween(startDate, endDate), { min: 0, max: MAX_RANGE_DAYS })
  );
}

interface ReportRangePickerProps {
  /** Undefined while the report covers an episode. */
  chosenDates: DateRange | undefined;
  /** The dates of the report that is shown, from which choosing a range starts. */
  reportDates: DateRange | undefined;
  onChange(dates: DateRange | undefined): void;
}

export function ReportRangePicker({
  chosenDates,
  reportDates,
  onChange,
}: ReportRangePickerProps): ReactElement {
  return (
    <>
      <ChoiceGroup
        label={reportMessages.scope}
        choices={SCOPE_CHOICES}
        value={chosenDates ? 'dates' : 'episode'}
        isStretched
        onChange={(scope) => onChange(scope === 'dates' ? (chosenDates ?? reportDates) : undefined)}
      />
      {chosenDates && (
        <Grid basis={150}>
          {DATE_FIELDS.map(({ name, label }) => (
            <Column key={name} gap="sm">
              <Text variant="label">{label}</Text>
              <DateTimePicker
                mode="date"
                label={label}
                value={chosenDates[name]}
                onChange={(text) => onChange({ ...chosenDates, [name]: text })}
              />
            </Column>
          ))}
        </Grid>
      )}
      {chosenDates && !isValidReportRange(chosenDates) && (
        <Notice isAlert message={reportMessages.invalidRange(MAX_RANGE_DAYS)} />
      )}
    </>
  );
}
