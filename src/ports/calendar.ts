import type { Reminder } from '@/domain/reminder';
import type { Instant } from '@/domain/time';

export interface CalendarRequest {
  title: string;
  events: (Reminder & { id: string })[];
  timeZone: string;
  createdAt: Instant;
}

export interface Calendar {
  /** Hands events with alarms to the user's own calendar, without reading that calendar. */
  addEvents(request: CalendarRequest): Promise<void>;
}
