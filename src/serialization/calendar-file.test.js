import ICAL from 'ical.js';

import { listCourseReminders } from '@/domain/reminder';

import { serializeCalendar } from './calendar-file';

function roundTripEvents(title, reminders) {
  const events = reminders.map((reminder, index) => ({ ...reminder, id: `id-${index}` }));
  const text = serializeCalendar({ title, events, timeZone: 'Europe/Berlin', createdAt: 0 });
  return new ICAL.Component(ICAL.parse(text))
    .getAllSubcomponents('vevent')
    .map((component) => new ICAL.Event(component));
}

function listOccurrences(schedule, firstSlotIndex) {
  return roundTripEvents('Reminder', listCourseReminders(schedule, firstSlotIndex, 'Europe/Berlin'))
    .flatMap((event) => {
      const occurrences = [];
      for (const iterator = event.iterator(); iterator.next();)
        occurrences.push(iterator.last.toString().slice(5, 16));
      return occurrences;
    })
    .sort();
}

test("a next safe time is one event with an alarm, and the user's text stays text", () => {
  const title = 'Syrup; A, "B" \\ 🤒 شراب\nEND:VEVENT\nBEGIN:VEVENT '.repeat(3).trim();
  const events = roundTripEvents(title, [{ startAt: Date.parse('2025-03-10T13:00Z') }]);
  expect(events.map(({ summary, startDate }) => [summary, startDate.toString()])).toEqual([
    [title, '2025-03-10T13:00:00Z'],
  ]);
  const alarm = events[0].component.getFirstSubcomponent('valarm');
  expect(Math.abs(alarm.getFirstPropertyValue('trigger').toSeconds())).toBe(0);
});

test('the rest of a course keeps its times of day across a clock change', () => {
  expect(
    listOccurrences({ times: ['08:00', '14:00', '20:00'], startDate: '2025-03-29', doseCount: 7 }, 2),
  ).toEqual(['03-29T20:00', '03-30T08:00', '03-30T14:00', '03-30T20:00', '03-31T08:00']);
});

test('a course on chosen weekdays repeats weekly', () => {
  expect(
    listOccurrences({ times: ['09:00'], startDate: '2025-03-12', weekdays: [1, 4], doseCount: 3 }, 0),
  ).toEqual(['03-13T09:00', '03-17T09:00', '03-20T09:00']);
});
