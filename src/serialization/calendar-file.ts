import createCalendar, { ICalAlarmType, ICalEventRepeatingFreq } from 'ical-generator';

import { REMINDER_DURATION_MS } from '@/domain/reminder';
import { toInstant } from '@/domain/zoned-time';
import type { CalendarRequest } from '@/ports/calendar';

/** Serializes `request` as iCalendar (RFC 5545), with an alarm at the start of each event. */
export function serializeCalendar({ title, events, createdAt }: CalendarRequest): string {
  const calendar = createCalendar({ prodId: { company: 'Local', product: 'Reminder' } });
  for (const { id, startAt, recurrence } of events) {
    // A recurring event has a floating time, which keeps its time of day across clock changes and travel,
    // as the schedule does. The library writes a floating time from the UTC fields of a `Date`.
    const start = recurrence ? toInstant(recurrence.start, 'UTC') : startAt;
    calendar.createEvent({
      id,
      summary: title,
      stamp: new Date(createdAt),
      start: new Date(start),
      end: new Date(start + REMINDER_DURATION_MS),
      floating: recurrence !== undefined,
      repeating: recurrence && {
        freq: ICalEventRepeatingFreq.DAILY,
        interval: recurrence.intervalDays,
        count: recurrence.count,
      },
      alarms: [{ type: ICalAlarmType.display, trigger: 0 }],
    });
  }
  return calendar.toString();
}
