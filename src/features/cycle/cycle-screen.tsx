import { useState, type ReactElement } from 'react';

import type { CycleEntry } from '@/domain/cycle';
import { getMissedEntryThreshold, predictNextPeriod } from '@/domain/cycle-prediction';
import { countDaysBetween } from '@/domain/local-date';
import type { Entry } from '@/domain/record';
import type { LocalDate } from '@/domain/time';
import { joinDetails } from '@/i18n/date-formatter';
import { cycleMessages } from '@/i18n/messages/cycle';
import { useDatabaseQuery } from '@/state/use-database-query';
import type { TrackerProps } from '@/tracker/tracker-definition';
import { TrackerScreen } from '@/tracker/tracker-screen';
import { Headline, type HeadlineProps } from '@/ui/headline';

import { CycleCalendar } from './cycle-calendar';
import { cycleRepository, ESTIMATE_PERIOD_COUNT } from './cycle-queries';
import { DayDialog } from './day-dialog';
import { describeCurrentCycle, describePeriod } from './describe-cycle';

/** More than a lifetime of periods, so the calendar changes months without a query. */
const MAX_LOADED_PERIODS = 1000;

export function CycleScreen(props: TrackerProps): ReactElement {
  const { context } = props;
  const { profileId, formatter } = context;
  const [selectedDate, setSelectedDate] = useState<LocalDate>();
  const query = useDatabaseQuery(
    (db) => cycleRepository.listLatest(db, profileId, MAX_LOADED_PERIODS),
    [profileId],
  );
  const periods = query.data ?? [];
  const recentPeriods = periods.slice(0, ESTIMATE_PERIOD_COUNT);
  const missedEntryThreshold = getMissedEntryThreshold(recentPeriods);
  const headline = describeCurrentCycle(recentPeriods, formatter);

  function describeEntry(entry: Entry): HeadlineProps {
    const period = entry as CycleEntry;
    const { value, detail } = describePeriod(period, context);
    const nextPeriod = periods[periods.findIndex(({ id }) => id === period.id) - 1];
    if (!nextPeriod) return { value, detail };
    const gapDays = countDaysBetween(period.startDate, nextPeriod.startDate);
    return gapDays < missedEntryThreshold
      ? { value, detail: joinDetails(cycleMessages.cycleLength(gapDays), detail) }
      : {
          value,
          badge: { label: cycleMessages.missedEntry },
          detail: joinDetails(cycleMessages.missedEntryDetail(gapDays), detail),
        };
  }

  return (
    <>
      <TrackerScreen
        {...props}
        query={query}
        emptyMessage={cycleMessages.empty}
        describeEntry={describeEntry}
        isHeaderAlwaysShown
      >
        {() => (
          <>
            {headline && <Headline {...headline} />}
            <CycleCalendar
              periods={periods}
              prediction={predictNextPeriod(recentPeriods)}
              formatter={formatter}
              onSelectDate={setSelectedDate}
            />
          </>
        )}
      </TrackerScreen>
      {selectedDate !== undefined && (
        <DayDialog
          {...props}
          date={selectedDate}
          periods={periods}
          onDismiss={() => setSelectedDate(undefined)}
        />
      )}
    </>
  );
}
