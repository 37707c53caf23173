import { sumByDate, type DailyTotal } from './daily-total';
import type { DateRange } from './local-date';
import { calculateMean } from './math';
import type { SleepEntry } from './sleep';

/** Totals are in milliseconds. A day without sessions has no total, and does not lower an average. */
export interface SleepSummary {
  nights: DailyTotal[];
  naps: DailyTotal[];
  meanQuality: number | undefined;
}

/** Totals chronological `sessions` per night, and naps per day, for the days in `range`. */
export function summarizeSleep(
  sessions: readonly SleepEntry[],
  { startDate, endDate }: DateRange,
): SleepSummary {
  const durations = sessions
    .map(({ nightDate, localDate, startAt, endAt, quality }) => ({
      date: nightDate ?? localDate,
      total: endAt - startAt,
      isNap: nightDate === null,
      quality,
    }))
    .filter(({ date }) => date >= startDate && date <= endDate);
  return {
    nights: sumByDate(durations.filter(({ isNap }) => !isNap)),
    naps: sumByDate(durations.filter(({ isNap }) => isNap)),
    meanQuality: calculateMean(durations.flatMap(({ quality }) => quality ?? [])),
  };
}
