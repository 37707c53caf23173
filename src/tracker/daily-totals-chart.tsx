import type { ReactElement } from 'react';

import type { DailyTotalsQuery } from '@/db/daily-totals';
import type { DailyTotal } from '@/domain/daily-total';
import { getTrailingDateRange, type DateRange } from '@/domain/local-date';
import { calculateMean } from '@/domain/math';
import { trackerMessages } from '@/i18n/messages/tracker';
import type { QueryState } from '@/state/use-database-query';
import type { ChartProps } from '@/ui/chart/chart-props';

import { ChartCard } from './chart-card';
import { getDateChartProps, toBarSeries } from './date-chart';
import type { ProfileContext } from './profile-context';
import type { TrackerProps } from './tracker-definition';
import { useRangeQuery, type RangeSelection } from './use-range-query';

interface DailyTotalsData {
  dates: DateRange;
  totals: DailyTotal[];
}

export function useDailyTotals(
  { profileId, today }: ProfileContext,
  listTotals: DailyTotalsQuery,
): { range: RangeSelection; query: QueryState<DailyTotalsData> } {
  return useRangeQuery(
    async (db, rangeDays) => {
      const dates = getTrailingDateRange(today, rangeDays);
      return { dates, totals: await listTotals(db, profileId, dates) };
    },
    [profileId, today, listTotals],
    { choices: [7, 30, 90], initialDays: 7 },
  );
}

interface DailyTotalsChartProps
  extends TrackerProps, DailyTotalsData, Pick<ChartProps, 'unit' | 'referenceLine'> {
  range: RangeSelection;
  formatTotal(total: number): string;
}

export function DailyTotalsChart({
  tracker,
  context,
  dates,
  totals,
  formatTotal,
  ...chart
}: DailyTotalsChartProps): ReactElement {
  const values = totals.map(({ total }) => total);
  const summary = trackerMessages.dailySummary(
    values.length,
    formatTotal(Math.round(calculateMean(values) ?? 0)),
    formatTotal(Math.max(0, ...values)),
  );
  return (
    <ChartCard
      {...getDateChartProps({ tracker, context }, dates, formatTotal)}
      {...chart}
      summary={summary}
      series={[toBarSeries(tracker.title, totals)]}
    />
  );
}
