import { countDaysBetween } from './local-date';
import type { Entry } from './record';
import type { LocalDate } from './time';

export const FLOWS = ['light', 'medium', 'heavy'] as const;
export type Flow = (typeof FLOWS)[number];

export interface Period {
  startDate: LocalDate;
  endDate: LocalDate | null;
}

export interface CycleEntry extends Entry, Period {
  flow: Flow | null;
}

const MAX_EXTENSION_GAP_DAYS = 7;
const MAX_OPEN_PERIOD_DAYS = 15;

/** A period without an end date occupies only its start date. */
export function getLastDate(period: Period): LocalDate {
  return period.endDate ?? period.startDate;
}

export function containsDate(period: Period, date: LocalDate): boolean {
  return date >= period.startDate && date <= getLastDate(period);
}

/** Whether `date` follows `period` so closely that it more likely continues it than starts a new one. */
export function canExtendPeriod(period: Period, date: LocalDate): boolean {
  const gapDays = countDaysBetween(getLastDate(period), date);
  return gapDays >= 1 && gapDays <= MAX_EXTENSION_GAP_DAYS;
}

export function getCycleDay(latestPeriod: Period, today: LocalDate): number {
  return Math.max(1, countDaysBetween(latestPeriod.startDate, today) + 1);
}

/** Whether to offer `date`, which is on or after the start of `period`, as its new end date. */
export function canEndPeriodOn(period: Period, date: LocalDate): boolean {
  if (period.endDate === null) return countDaysBetween(period.startDate, date) < MAX_OPEN_PERIOD_DAYS;
  return date < period.endDate || canExtendPeriod(period, date);
}
