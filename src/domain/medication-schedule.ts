import { addDays, countDaysBetween, getWeekday } from './local-date';
import type { NumberRule } from './number-parser';
import {
  MINUTE_MS,
  MINUTES_PER_DAY,
  toMinuteOfDay,
  type Instant,
  type LocalDate,
  type LocalTime,
  type TimeRange,
} from './time';
import { toInstant, toLocalDate, type LocalDateTime } from './zoned-time';

/** A "slot" is one scheduled time on one day. Slots are indexed from 0, the first dose. */
export interface MedicationSchedule {
  /** At least one local time of day. */
  times: LocalTime[];
  startDate: LocalDate;
  /** The first dose's time on `startDate`, one of `times`. Defaults to the earliest. */
  firstTime?: LocalTime;
  /** At least one of 0 (Sunday) to 6 (Saturday). Excludes `intervalDays`. */
  weekdays?: number[];
  /** Defaults to 1. */
  intervalDays?: number;
  /** The course's length in days. Slots before `firstTime` move to its end. Excludes `doseCount`. */
  dayCount?: number;
  doseCount?: number;
  /** How long before a scheduled time its window opens. Defaults to 60. */
  windowLeadMinutes?: number;
}

export const DEFAULT_WINDOW_LEAD_MINUTES = 60;
export const MAX_SCHEDULE_TIMES = 12;
export const INTERVAL_DAYS_RULE: NumberRule = { min: 1, max: 365, maxDecimals: 0 };
export const COURSE_LENGTH_RULE: NumberRule = { min: 1, max: 999, maxDecimals: 0 };
export const WINDOW_LEAD_RULE: NumberRule = { min: 0, max: 720, maxDecimals: 0 };

/** The repeating pattern of a schedule: each `cycleDays` days, doses fall on `dayOffsets` at `times`. */
interface SchedulePattern {
  cycleDays: number;
  dayOffsets: number[];
  times: LocalTime[];
  /** The number of `times` on the start date that precede the first dose. */
  skippedCount: number;
}

export function getSchedulePattern(schedule: MedicationSchedule): SchedulePattern {
  const { weekdays, startDate, firstTime = '' } = schedule;
  const times = [...new Set(schedule.times)].sort();
  const dayOffsets = weekdays
    ? [...new Set(weekdays)].map((weekday) => (weekday - getWeekday(startDate) + 7) % 7).sort()
    : [0];
  return {
    cycleDays: weekdays ? 7 : (schedule.intervalDays ?? 1),
    dayOffsets,
    times,
    skippedCount: dayOffsets[0] === 0 ? times.filter((time) => time < firstTime).length : 0,
  };
}

/** Returns the shortest wall-clock gap between two consecutive slots. */
export function getShortestGapMinutes(schedule: MedicationSchedule): number {
  const { cycleDays, dayOffsets, times } = getSchedulePattern(schedule);
  const minutes = dayOffsets.flatMap((offset) =>
    times.map((time) => offset * MINUTES_PER_DAY + toMinuteOfDay(time)),
  );
  const nextCycleMinute = (minutes[0] as number) + cycleDays * MINUTES_PER_DAY;
  return Math.min(...minutes.map((minute, index) => (minutes[index + 1] ?? nextCycleMinute) - minute));
}

/** Returns the minimum interval that a schedule implies: half its shortest gap. */
export function getScheduleIntervalMs(schedule: MedicationSchedule): number {
  return (getShortestGapMinutes(schedule) * MINUTE_MS) / 2;
}

/** Returns the number of slots in the course, or `Infinity` for a schedule without an end. */
export function countSlots(schedule: MedicationSchedule): number {
  const { dayCount, doseCount = Infinity } = schedule;
  if (dayCount === undefined) return doseCount;
  const { cycleDays, dayOffsets, times } = getSchedulePattern(schedule);
  const partialCycleDayCount = dayOffsets.filter((offset) => offset < dayCount % cycleDays).length;
  return (Math.floor(dayCount / cycleDays) * dayOffsets.length + partialCycleDayCount) * times.length;
}

export function getSlotDateTime(schedule: MedicationSchedule, slotIndex: number): LocalDateTime {
  const { cycleDays, dayOffsets, times, skippedCount } = getSchedulePattern(schedule);
  const patternIndex = slotIndex + skippedCount;
  const dayIndex = Math.floor(patternIndex / times.length);
  const cycleIndex = Math.floor(dayIndex / dayOffsets.length);
  return {
    date: addDays(
      schedule.startDate,
      cycleIndex * cycleDays + (dayOffsets[dayIndex % dayOffsets.length] as number),
    ),
    time: times[patternIndex % times.length] as LocalTime,
  };
}

export function getSlotDueAt(schedule: MedicationSchedule, slotIndex: number, timeZone: string): Instant {
  return toInstant(getSlotDateTime(schedule, slotIndex), timeZone);
}

export interface SlotWindow extends TimeRange {
  slotIndex: number;
  dueAt: Instant;
}

function getWindowLeadMs(schedule: MedicationSchedule): number {
  return (schedule.windowLeadMinutes ?? DEFAULT_WINDOW_LEAD_MINUTES) * MINUTE_MS;
}

/** A slot's window opens shortly before its time and lasts until the next slot's window opens. */
export function getSlotWindow(schedule: MedicationSchedule, slotIndex: number, timeZone: string): SlotWindow {
  const leadMs = getWindowLeadMs(schedule);
  const dueAt = getSlotDueAt(schedule, slotIndex, timeZone);
  return {
    slotIndex,
    dueAt,
    startAt: dueAt - leadMs,
    endAt: getSlotDueAt(schedule, slotIndex + 1, timeZone) - leadMs,
  };
}

/**
 * Returns the window that contains `instant`, or undefined before the first. Windows continue past the
 * end of a course, so doses given after it are still checked for duplicates.
 */
export function findSlotWindow(
  schedule: MedicationSchedule,
  instant: Instant,
  timeZone: string,
): SlotWindow | undefined {
  const { cycleDays, dayOffsets, times } = getSchedulePattern(schedule);
  const latestDueAt = instant + getWindowLeadMs(schedule);
  const elapsedDays = countDaysBetween(schedule.startDate, toLocalDate(latestDueAt, timeZone));
  const startedCycleCount = Math.floor(elapsedDays / cycleDays) + 1;
  for (
    let slotIndex = startedCycleCount * dayOffsets.length * times.length - 1;
    slotIndex >= 0;
    slotIndex -= 1
  ) {
    if (getSlotDueAt(schedule, slotIndex, timeZone) <= latestDueAt)
      return getSlotWindow(schedule, slotIndex, timeZone);
  }
  return undefined;
}

/** Returns the window that contains `instant`, or the first window if `instant` precedes it. */
export function getNearestSlotWindow(
  schedule: MedicationSchedule,
  instant: Instant,
  timeZone: string,
): SlotWindow {
  return findSlotWindow(schedule, instant, timeZone) ?? getSlotWindow(schedule, 0, timeZone);
}
