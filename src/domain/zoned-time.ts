import { addDays, type DateRange } from './local-date';
import { DAY_MS, type Instant, type LocalDate, type LocalTime, type TimeRange } from './time';
import { getUtcOffsetMs } from './utc-offset';

export interface LocalDateTime {
  date: LocalDate;
  time: LocalTime;
}

export function toLocalDateTime(instant: Instant, timeZone: string): LocalDateTime {
  const isoText = new Date(instant + getUtcOffsetMs(instant, timeZone)).toISOString();
  return { date: isoText.slice(0, 10), time: isoText.slice(11, 16) };
}

export function toLocalDate(instant: Instant, timeZone: string): LocalDate {
  return toLocalDateTime(instant, timeZone).date;
}

function toWallClockMs({ date, time }: LocalDateTime): number {
  return Date.parse(`${date}T${time}Z`);
}

/**
 * Returns, in ascending order, the instants at which clocks in `timeZone` show `localDateTime`:
 * none if a clock change skips it, two if a clock change repeats it.
 */
export function listPossibleInstants(localDateTime: LocalDateTime, timeZone: string): Instant[] {
  const wallClockMs = toWallClockMs(localDateTime);
  const offsetBefore = getUtcOffsetMs(wallClockMs - DAY_MS, timeZone);
  const offsetAfter = getUtcOffsetMs(wallClockMs + DAY_MS, timeZone);
  return [...new Set([offsetBefore, offsetAfter])]
    .filter((offset) => getUtcOffsetMs(wallClockMs - offset, timeZone) === offset)
    .map((offset) => wallClockMs - offset);
}

/** Resolves a repeated time to its first occurrence, and moves a skipped time forward by the gap. */
export function toInstant(localDateTime: LocalDateTime, timeZone: string): Instant {
  const wallClockMs = toWallClockMs(localDateTime);
  return (
    listPossibleInstants(localDateTime, timeZone)[0] ??
    wallClockMs - getUtcOffsetMs(wallClockMs - DAY_MS, timeZone)
  );
}

export function getStartOfDay(date: LocalDate, timeZone: string): Instant {
  return toInstant({ date, time: '00:00' }, timeZone);
}

export function toTimeRange({ startDate, endDate }: DateRange, timeZone: string): TimeRange {
  return { startAt: getStartOfDay(startDate, timeZone), endAt: getStartOfDay(addDays(endDate, 1), timeZone) };
}

/** Whether `date` is the date of `instant` at some UTC offset of less than a day. */
export function isPossibleLocalDate(date: LocalDate, instant: Instant): boolean {
  const elapsedMs = instant - Date.parse(date);
  return elapsedMs > -DAY_MS && elapsedMs < 2 * DAY_MS;
}
