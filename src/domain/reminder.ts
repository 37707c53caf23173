import {
  countSlots,
  getSchedulePattern,
  getSlotDateTime,
  type MedicationSchedule,
} from './medication-schedule';
import { MINUTE_MS, type Instant } from './time';
import { toInstant, type LocalDateTime } from './zoned-time';

export const REMINDER_DURATION_MS = 5 * MINUTE_MS;

export interface Reminder {
  startAt: Instant;
  /** Repeats at the wall-clock time of `start`. Without `count`, it never ends. */
  recurrence?: { start: LocalDateTime; intervalDays: number; count?: number };
}

/** Covers the slots from `firstSlotIndex` on with one recurring reminder per slot of the schedule's cycle. */
export function listCourseReminders(
  schedule: MedicationSchedule,
  firstSlotIndex: number,
  timeZone: string,
): Reminder[] {
  const { cycleDays, dayOffsets, times } = getSchedulePattern(schedule);
  const slotsPerCycle = dayOffsets.length * times.length;
  const remainingCount = countSlots(schedule) - firstSlotIndex;
  return Array.from({ length: Math.min(slotsPerCycle, remainingCount) }, (_, offset) => {
    const start = getSlotDateTime(schedule, firstSlotIndex + offset);
    const count =
      remainingCount === Infinity ? undefined : Math.ceil((remainingCount - offset) / slotsPerCycle);
    return { startAt: toInstant(start, timeZone), recurrence: { start, intervalDays: cycleDays, count } };
  });
}
