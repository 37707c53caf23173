import { parseDate } from '@internationalized/date';

import { DAY_MS, type LocalDate } from './time';

/** The closed interval `[startDate, endDate]`. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

/** The earliest date that any record may carry. */
export const MIN_DATE: LocalDate = '1900-01-01';

/** Returns the number of days since 1970-01-01. ECMAScript parses a date-only string as UTC. */
export function toEpochDay(date: LocalDate): number {
  return Date.parse(date) / DAY_MS;
}

export function fromEpochDay(epochDay: number): LocalDate {
  return new Date(epochDay * DAY_MS).toISOString().slice(0, 10);
}

export function isLocalDate(text: string): boolean {
  if (!/^\d{4}-\d\d-\d\d$/.test(text)) return false;
  const epochDay = toEpochDay(text);
  return !Number.isNaN(epochDay) && fromEpochDay(epochDay) === text;
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return fromEpochDay(toEpochDay(date) + dayCount);
}

/** Adds calendar months, clamping the day to the length of the resulting month. */
export function addMonths(date: LocalDate, monthCount: number): LocalDate {
  return parseDate(date).add({ months: monthCount }).toString();
}

export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return toEpochDay(endDate) - toEpochDay(startDate);
}

/** Counts the completed calendar months from `startDate` to `endDate`. */
export function countMonthsBetween(startDate: LocalDate, endDate: LocalDate): number {
  const start = parseDate(startDate);
  const end = parseDate(endDate);
  const monthCount = (end.year - start.year) * 12 + end.month - start.month;
  return addMonths(startDate, monthCount) > endDate ? monthCount - 1 : monthCount;
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(date: LocalDate): number {
  return new Date(date).getUTCDay();
}

export function getStartOfWeek(date: LocalDate, firstWeekday: number): LocalDate {
  return addDays(date, -((getWeekday(date) - firstWeekday + 7) % 7));
}

export function getStartOfMonth(date: LocalDate): LocalDate {
  return `${date.slice(0, 8)}01`;
}

export function listDates({ startDate, endDate }: DateRange): LocalDate[] {
  return Array.from({ length: countDaysBetween(startDate, endDate) + 1 }, (_, index) =>
    addDays(startDate, index),
  );
}

/** Returns the range of `dayCount` days that ends on `endDate`. */
export function getTrailingDateRange(endDate: LocalDate, dayCount: number): DateRange {
  return { startDate: addDays(endDate, 1 - dayCount), endDate };
}

/** Lists the seven weekdays, 0 for Sunday, starting with `firstWeekday`. */
export function listWeekdays(firstWeekday: number): number[] {
  return Array.from({ length: 7 }, (_, index) => (firstWeekday + index) % 7);
}
