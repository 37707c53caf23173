import type { Period } from './cycle';
import { addDays, countDaysBetween, type DateRange } from './local-date';
import { calculateLowerMedian, calculateMean } from './math';

const DEFAULT_CYCLE_DAYS = 28;
const DEFAULT_PERIOD_DAYS = 5;
const MEDIAN_SAMPLE_SIZE = 12;
const MEAN_SAMPLE_SIZE = 6;
const MIN_MEDIAN_SAMPLE_SIZE = 3;
const PRIOR_GAP_DAYS = 29;

function sortPeriods(periods: readonly Period[]): Period[] {
  return [...periods].sort((left, right) => countDaysBetween(right.startDate, left.startDate));
}

/** Merging two devices' records can leave two periods with one start date, which form no gap. */
function listGaps(sortedPeriods: readonly Period[]): number[] {
  const startDates = [...new Set(sortedPeriods.map(({ startDate }) => startDate))];
  return startDates.flatMap((startDate, index) => {
    const nextDate = startDates[index + 1];
    return nextDate ? [countDaysBetween(startDate, nextDate)] : [];
  });
}

/** Returns the gap between two starts, in days, from which a period is taken to be missing between them. */
export function getMissedEntryThreshold(periods: readonly Period[]): number {
  const sample = listGaps(sortPeriods(periods)).slice(-MEDIAN_SAMPLE_SIZE);
  if (sample.length < MIN_MEDIAN_SAMPLE_SIZE) sample.push(PRIOR_GAP_DAYS);
  // 1.6 times the median, in integer arithmetic so that a gap exactly on the threshold compares equal.
  return ((calculateLowerMedian(sample) as number) * 16) / 10;
}

/** Estimates the next period from `periods`, which may be in any order. Returns null if there are none. */
export function predictNextPeriod(periods: readonly Period[]): DateRange | null {
  const sortedPeriods = sortPeriods(periods);
  const latestPeriod = sortedPeriods.at(-1);
  if (!latestPeriod) return null;

  const threshold = getMissedEntryThreshold(periods);
  const cycleLengths = listGaps(sortedPeriods).filter((gap) => gap < threshold);
  const periodLengths = sortedPeriods.flatMap(({ startDate, endDate }) =>
    endDate ? [countDaysBetween(startDate, endDate) + 1] : [],
  );
  const cycleDays = Math.round(calculateMean(cycleLengths.slice(-MEAN_SAMPLE_SIZE)) ?? DEFAULT_CYCLE_DAYS);
  const periodDays = Math.round(calculateMean(periodLengths.slice(-MEAN_SAMPLE_SIZE)) ?? DEFAULT_PERIOD_DAYS);
  const startDate = addDays(latestPeriod.startDate, cycleDays);
  return { startDate, endDate: addDays(startDate, periodDays - 1) };
}
