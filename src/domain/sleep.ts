import { addDays } from './local-date';
import { calculateLowerMedian } from './math';
import type { Entry } from './record';
import {
  DAY_MS,
  fromMinuteOfDay,
  HOUR_MS,
  MINUTES_PER_DAY,
  toMinuteOfDay,
  type Instant,
  type LocalDate,
  type LocalTime,
  type TimeRange,
} from './time';
import { toInstant, toLocalDate, toLocalDateTime, type LocalDateTime } from './zoned-time';

export const SLEEP_QUALITIES = [1, 2, 3, 4, 5] as const;

export interface SleepEntry extends Entry, TimeRange {
  quality: number | null;
  /** The date of `endAt` where it was logged, so travel does not move the session. */
  localDate: LocalDate;
  /** The date of the morning that ends the night to which the session belongs, or null for a nap. */
  nightDate: LocalDate | null;
}

type SleepSession = Pick<SleepEntry, 'startAt' | 'endAt' | 'nightDate'>;

export const MAX_SLEEP_DURATION_MS = DAY_MS;

const NIGHT_START: LocalTime = '18:00';
const NIGHT_END: LocalTime = '09:00';
const DEFAULT_BEDTIME: LocalTime = '22:00';
const DEFAULT_WAKE_TIME: LocalTime = '07:00';
const EARLY_WAKE_TOLERANCE_MS = 3 * HOUR_MS;

export function validateSleepRange({
  startAt,
  endAt,
}: TimeRange): 'endNotAfterStart' | 'tooLong' | undefined {
  if (endAt <= startAt) return 'endNotAfterStart';
  return endAt - startAt > MAX_SLEEP_DURATION_MS ? 'tooLong' : undefined;
}

/** A session is night sleep if its midpoint lies in `[18:00, 09:00)`, and a nap otherwise. */
export function getSleepDates(
  { startAt, endAt }: TimeRange,
  timeZone: string,
): Pick<SleepEntry, 'localDate' | 'nightDate'> {
  const localDate = toLocalDate(endAt, timeZone);
  const midpoint = toLocalDateTime(Math.floor((startAt + endAt) / 2), timeZone);
  if (midpoint.time >= NIGHT_START) return { localDate, nightDate: addDays(midpoint.date, 1) };
  return { localDate, nightDate: midpoint.time < NIGHT_END ? midpoint.date : null };
}

/** Returns the median time of day, on a clock that wraps at `wrapMinute` instead of at midnight. */
function getMedianTime(instants: Instant[], timeZone: string, wrapMinute: number): LocalTime | undefined {
  const minutes = instants.map((instant) => toMinuteOfDay(toLocalDateTime(instant, timeZone).time));
  const median = calculateLowerMedian(
    minutes.map((minute) => (minute < wrapMinute ? minute + MINUTES_PER_DAY : minute)),
  );
  return median === undefined ? undefined : fromMinuteOfDay(median);
}

/** Returns each night's first start and last end, so an interrupted night has one bedtime and wake time. */
function listNightRanges(sessions: readonly SleepSession[]): TimeRange[] {
  const nights = new Map<LocalDate, TimeRange>();
  for (const session of sessions) {
    if (session.nightDate === null) continue;
    const { startAt, endAt } = nights.get(session.nightDate) ?? session;
    nights.set(session.nightDate, {
      startAt: Math.min(startAt, session.startAt),
      endAt: Math.max(endAt, session.endAt),
    });
  }
  return [...nights.values()];
}

/**
 * Suggests the most recent night at the median bedtime and wake time of `recentSessions`. Shortly before the
 * usual wake time, the night is taken to end at `now`. If it is already logged or has not begun, suggests the
 * past hour, or the part of it since the last session.
 */
export function suggestSleepRange(
  recentSessions: readonly SleepSession[],
  now: Instant,
  timeZone: string,
): TimeRange {
  const recentNights = listNightRanges(recentSessions);
  const bedtime =
    getMedianTime(
      recentNights.map((night) => night.startAt),
      timeZone,
      12 * 60,
    ) ?? DEFAULT_BEDTIME;
  const wakeTime =
    getMedianTime(
      recentNights.map((night) => night.endAt),
      timeZone,
      18 * 60,
    ) ?? DEFAULT_WAKE_TIME;
  const today = toLocalDate(now, timeZone);
  const isAwake = toInstant({ date: today, time: wakeTime }, timeZone) - now <= EARLY_WAKE_TOLERANCE_MS;
  const endDate = isAwake ? today : addDays(today, -1);
  const range = {
    startAt: toInstant(
      { date: bedtime < wakeTime ? endDate : addDays(endDate, -1), time: bedtime },
      timeZone,
    ),
    endAt: Math.min(now, toInstant({ date: endDate, time: wakeTime }, timeZone)),
  };
  const isLogged = recentSessions.some(({ nightDate }) => nightDate === endDate);
  if (!isLogged && !validateSleepRange(range)) return range;
  const earlierEnds = recentSessions.map(({ endAt }) => endAt).filter((endAt) => endAt < now);
  return { startAt: Math.max(now - HOUR_MS, ...earlierEnds), endAt: now };
}

const MAX_INFERRED_DURATION_MINUTES = 18 * 60;

/**
 * Returns the date on which a session that ends at `end` began at `startTime`: the previous day if it crossed
 * midnight. An implausibly long result is more likely a mistyped time, and is left for validation to refuse.
 */
export function inferStartDate(startTime: LocalTime, end: LocalDateTime): LocalDate {
  const overnightMinutes = toMinuteOfDay(end.time) + MINUTES_PER_DAY - toMinuteOfDay(startTime);
  return overnightMinutes <= MAX_INFERRED_DURATION_MINUTES ? addDays(end.date, -1) : end.date;
}
