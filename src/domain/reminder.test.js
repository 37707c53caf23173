import { createSchedule } from '../../test/domain-fixtures';
import { addDays } from './local-date';
import { countSlots, getSlotDateTime } from './medication-schedule';
import { listCourseReminders } from './reminder';

test('a schedule without an end repeats without a count', () => {
  expect(listCourseReminders(createSchedule(), 2, 'Europe/Berlin')).toEqual([
    {
      startAt: Date.parse('2025-01-08T08:00+01:00'),
      recurrence: { start: { date: '2025-01-08', time: '08:00' }, intervalDays: 1 },
    },
  ]);
});

test.each([
  { times: ['08:00', '14:00', '20:00'], firstTime: '14:00', dayCount: 10 },
  { times: ['08:00', '20:00'], weekdays: [0, 3], doseCount: 11 },
  { intervalDays: 3, dayCount: 10 },
])('the reminders of %j cover each remaining slot once', (overrides) => {
  const schedule = createSchedule(overrides);
  const slots = Array.from({ length: countSlots(schedule) }, (_, index) => getSlotDateTime(schedule, index));
  for (let slotIndex = 0; slotIndex <= slots.length; slotIndex += 1) {
    const occurrences = listCourseReminders(schedule, slotIndex, 'UTC').flatMap(
      ({ recurrence: { start, intervalDays, count } }) =>
        Array.from({ length: count }, (_, index) => addDays(start.date, index * intervalDays) + start.time),
    );
    expect(occurrences.sort()).toEqual(slots.slice(slotIndex).map(({ date, time }) => date + time));
  }
});
