import type { DailyTotal } from '@/domain/daily-total';
import { fromEpochDay, toEpochDay, type DateRange } from '@/domain/local-date';
import { listDateTicks } from '@/i18n/axis-ticks';
import { joinDetails } from '@/i18n/date-formatter';
import type { Action } from '@/ui/button';
import type { ChartProps, ChartSeries } from '@/ui/chart/chart-props';

import { createAddAction } from './tracker-actions';
import type { TrackerProps } from './tracker-definition';

const MIN_VISIBLE_DAYS = 5;

/** Returns the `ChartCard` props that all charts over calendar dates share. Their x unit is the epoch day. */
export function getDateChartProps(
  { tracker, context }: TrackerProps,
  dates: DateRange,
  formatValue: (y: number) => string,
): Omit<ChartProps, 'summary' | 'unit' | 'series'> & { addAction: Action } {
  const { formatter, profileId } = context;
  return {
    accent: tracker.accent,
    addAction: createAddAction(tracker, profileId),
    domain: { min: toEpochDay(dates.startDate) - 0.5, max: toEpochDay(dates.endDate) + 0.5 },
    minSpan: MIN_VISIBLE_DAYS,
    barInterval: 1,
    listXTicks: (domain, maxCount) => listDateTicks(domain, maxCount, formatter),
    formatY: (y) => formatter.formatNumber(y),
    describePoint: ({ x, y }) => joinDetails(formatValue(y), formatter.formatDay(fromEpochDay(x))),
  };
}

/** A day without entries has no total, so it is a gap in the series and not a zero. */
export function toBarSeries(label: string, totals: readonly DailyTotal[]): ChartSeries {
  return { kind: 'bar', label, points: totals.map(({ date, total }) => ({ x: toEpochDay(date), y: total })) };
}
