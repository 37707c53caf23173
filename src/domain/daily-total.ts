import { getStartOfWeek } from './local-date';
import type { LocalDate } from './time';

export interface DailyTotal {
  date: LocalDate;
  total: number;
}

/** Adds up the totals that share a date, in order of first occurrence. */
export function sumByDate(totals: readonly DailyTotal[]): DailyTotal[] {
  const totalsByDate = new Map<LocalDate, number>();
  for (const { date, total } of totals) totalsByDate.set(date, (totalsByDate.get(date) ?? 0) + total);
  return [...totalsByDate].map(([date, total]) => ({ date, total }));
}

/** Returns one total per week that has entries, dated on the week's first day. */
export function sumByWeek(dailyTotals: readonly DailyTotal[], firstWeekday: number): DailyTotal[] {
  return sumByDate(
    dailyTotals.map(({ date, total }) => ({ date: getStartOfWeek(date, firstWeekday), total })),
  );
}

export function findTotal(dailyTotals: readonly DailyTotal[], date: LocalDate): number | undefined {
  return dailyTotals.find((dailyTotal) => dailyTotal.date === date)?.total;
}
