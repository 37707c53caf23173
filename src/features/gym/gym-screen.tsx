import type { ReactElement } from 'react';

import { findTotal, sumByWeek } from '@/domain/daily-total';
import { addDays, fromEpochDay, getStartOfWeek } from '@/domain/local-date';
import { joinDetails } from '@/i18n/date-formatter';
import { gymMessages } from '@/i18n/messages/gym';
import { unitMessages } from '@/i18n/messages/units';
import { ChartCard } from '@/tracker/chart-card';
import { getDateChartProps, toBarSeries } from '@/tracker/date-chart';
import type { TrackerProps } from '@/tracker/tracker-definition';
import { TrackerScreen } from '@/tracker/tracker-screen';
import { useRangeQuery } from '@/tracker/use-range-query';
import { Headline } from '@/ui/headline';

import { listWorkoutMinutes } from './workout-queries';

export function GymScreen(props: TrackerProps): ReactElement {
  const { profileId, today, formatter } = props.context;
  const firstWeekday = formatter.getFirstWeekday();
  const currentWeek = getStartOfWeek(today, firstWeekday);
  const { query, range } = useRangeQuery(
    async (db, rangeDays) => {
      const startDate = getStartOfWeek(addDays(today, 1 - rangeDays), firstWeekday);
      return {
        startDate,
        weeks: sumByWeek(
          await listWorkoutMinutes(db, profileId, { startDate, endDate: today }),
          firstWeekday,
        ),
      };
    },
    [profileId, today, firstWeekday],
    { choices: [30, 90, 365], initialDays: 90 },
  );
  const formatMinutes = (minutes: number): string => formatter.formatQuantity(minutes, unitMessages.minute);

  return (
    <TrackerScreen {...props} query={query} emptyMessage={gymMessages.empty}>
      {({ startDate, weeks }) => (
        <>
          <Headline value={formatMinutes(findTotal(weeks, currentWeek) ?? 0)} detail={gymMessages.thisWeek} />
          <ChartCard
            // Each bar is centred on its week's first day, so the axis extends half a week beyond them.
            {...getDateChartProps(
              props,
              { startDate: addDays(startDate, -3), endDate: addDays(currentWeek, 3) },
              formatMinutes,
            )}
            range={range}
            unit={unitMessages.minute}
            barInterval={7}
            minSpan={28}
            series={[toBarSeries(gymMessages.title, weeks)]}
            summary={gymMessages.chartSummary(
              weeks.length,
              formatMinutes(Math.max(0, ...weeks.map(({ total }) => total))),
            )}
            describePoint={({ x, y }) =>
              joinDetails(formatMinutes(y), gymMessages.weekOf(formatter.formatDate(fromEpochDay(x))))
            }
          />
        </>
      )}
    </TrackerScreen>
  );
}
