/** A point in time, in milliseconds since the Unix epoch. */
export type Instant = number & { readonly brand?: 'Instant' };

/** A calendar date without a time zone, formatted as `YYYY-MM-DD`. */
export type LocalDate = string & { readonly brand?: 'LocalDate' };

/** A wall-clock time without a date or time zone, formatted as `HH:MM`. */
export type LocalTime = string & { readonly brand?: 'LocalTime' };

/** The half-open interval `[startAt, endAt)`. */
export interface TimeRange {
  startAt: Instant;
  endAt: Instant;
}

export const MINUTE_MS = 60_000;
export const HOUR_MS = 3_600_000;
export const DAY_MS = 86_400_000;

/** How far after the current time an entry may lie, to allow for clocks that disagree. */
export const FUTURE_TOLERANCE_MS = 5 * MINUTE_MS;

export function containsInstant({ startAt, endAt }: TimeRange, instant: Instant): boolean {
  return instant >= startAt && instant < endAt;
}

export function floorToMinute(instant: Instant): Instant {
  return Math.floor(instant / MINUTE_MS) * MINUTE_MS;
}

export function ceilToMinute(instant: Instant): Instant {
  return Math.ceil(instant / MINUTE_MS) * MINUTE_MS;
}

export function isFutureInstant(instant: Instant, now: Instant): boolean {
  return instant - now > FUTURE_TOLERANCE_MS;
}

/** Rounds `durationMs` once to whole minutes and then splits it, so `minutes` is never 60. */
export function splitDuration(
  durationMs: number,
  roundMinutes: (minutes: number) => number = Math.round,
): { hours: number; minutes: number } {
  const totalMinutes = roundMinutes(durationMs / MINUTE_MS);
  return { hours: Math.floor(totalMinutes / 60), minutes: totalMinutes % 60 };
}

export const MINUTES_PER_DAY = 1440;

export function toMinuteOfDay(time: LocalTime): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

export function fromMinuteOfDay(minuteOfDay: number): LocalTime {
  return new Date(minuteOfDay * MINUTE_MS).toISOString().slice(11, 16);
}
