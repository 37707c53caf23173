import { CalendarDialogResultActions, createEventInCalendarAsync, Frequency } from 'expo-calendar/legacy';

import { REMINDER_DURATION_MS } from '@/domain/reminder';
import type { Calendar } from '@/ports/calendar';

/** Opens the system's event dialog once per event. The dialog needs no calendar permission. */
export const phoneCalendar: Calendar = {
  async addEvents({ title, events, timeZone }) {
    for (const { startAt, recurrence } of events) {
      const { action } = await createEventInCalendarAsync(
        {
          title,
          timeZone,
          startDate: new Date(startAt),
          endDate: new Date(startAt + REMINDER_DURATION_MS),
          alarms: [{ relativeOffset: 0 }],
          ...(recurrence && {
            recurrenceRule: {
              frequency: Frequency.DAILY,
              interval: recurrence.intervalDays,
              occurrence: recurrence.count,
            },
          }),
        },
        // In a new Android task, the promise would resolve before the dialog closes.
        { startNewActivityTask: false },
      );
      if (action === CalendarDialogResultActions.canceled) return;
    }
  },
};
