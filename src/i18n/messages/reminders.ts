import { formatCount } from './units';

export const reminderMessages = {
  remindMe: 'Remind me',
  anonymousTitle: 'Reminder',
  singleEvent: (title: string, atTime: string): string =>
    `Your calendar gets an event named “${title}” ${atTime}.`,
  courseEvents: (eventCount: number, title: string, atTime: string): string =>
    `Your calendar gets ${formatCount(eventCount, 'repeating event')} named “${title}”, starting ${atTime}.`,
  includeNames: 'Name the person and the medication',
  privacy:
    'Calendars usually sync to the cloud. Make sure the event has an alert. It will not change when you log a dose, so check here before you give one.',
  addToCalendar: 'Add to calendar',
  failed: 'Could not open a calendar on this device.',
};
