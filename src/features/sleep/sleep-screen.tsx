import type { ReactElement } from 'react';

import type { DailyTotal } from '@/domain/daily-total';
import { getTrailingDateRange } from '@/domain/local-date';
import { calculateMean } from '@/domain/math';
import { HOUR_MS } from '@/domain/time';
import { joinDetails } from '@/i18n/date-formatter';
import { sleepMessages } from '@/i18n/messages/sleep';
import { unitMessages } from '@/i18n/messages/units';
import { ChartCard } from '@/tracker/chart-card';
import { getDateChartProps, toBarSeries } from '@/tracker/date-chart';
import type { TrackerProps } from '@/tracker/tracker-definition';
import { TrackerScreen } from '@/tracker/tracker-screen';
import { useRangeQuery } from '@/tracker/use-range-query';
import { Headline } from '@/ui/headline';
import { Statistics } from '@/ui/statistics';

import { describeLastNight } from './sleep-card';
import { loadSleepSummary } from './sleep-queries';

function toHours(totals: readonly DailyTotal[]): DailyTotal[] {
  return totals.map(({ date, total }) => ({ date, total: total / HOUR_MS }));
}

export function SleepScreen(props: TrackerProps): ReactElement {
  const { profileId, today, formatter } = props.context;
  const { query, range } = useRangeQuery(
    async (db, rangeDays) => {
      const dates = getTrailingDateRange(today, rangeDays);
      return { dates, summary: await loadSleepSummary(db, profileId, dates) };
    },
    [profileId, today],
    { choices: [7, 30, 90], initialDays: 7 },
  );

  function formatMeanDuration(totals: readonly DailyTotal[]): string | undefined {
    const meanMs = calculateMean(totals.map(({ total }) => total));
    return meanMs === undefined ? undefined : formatter.formatDuration(meanMs);
  }

  return (
    <TrackerScreen {...props} query={query} emptyMessage={sleepMessages.empty}>
      {({ dates, summary }) => {
        const { nights, naps, meanQuality } = summary;
        const chartProps = getDateChartProps(props, dates, (hours) =>
          formatter.formatDuration(hours * HOUR_MS),
        );
        return (
          <>
            <Headline {...describeLastNight(summary, formatter)} />
            <ChartCard
              {...chartProps}
              range={range}
              unit={unitMessages.hour}
              series={[
                toBarSeries(sleepMessages.night, toHours(nights)),
                toBarSeries(sleepMessages.nap, toHours(naps)),
              ]}
              summary={sleepMessages.chartSummary(nights.length, naps.length)}
              describePoint={(point, series) =>
                joinDetails(series.label, chartProps.describePoint(point, series))
              }
            />
            <Statistics
              figures={[
                { label: sleepMessages.meanNight, value: formatMeanDuration(nights) },
                { label: sleepMessages.meanNaps, value: formatMeanDuration(naps) },
                {
                  label: sleepMessages.meanQuality,
                  value:
                    meanQuality === undefined
                      ? undefined
                      : sleepMessages.rating(
                          formatter.formatNumber(meanQuality, { maximumFractionDigits: 1 }),
                        ),
                },
              ]}
            />
          </>
        );
      }}
    </TrackerScreen>
  );
}
