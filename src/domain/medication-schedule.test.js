import { createSchedule, parseTime } from '../../test/domain-fixtures';
import {
  countSlots,
  findSlotWindow,
  getShortestGapMinutes,
  getSlotDateTime,
  getSlotDueAt,
} from './medication-schedule';

const times = ['20:00', '08:00', '14:00'];

test.each([
  [{}, 1440, ['06 08:00', '07 08:00']],
  [{ times: ['08:00', '08:00'] }, 1440, ['06 08:00', '07 08:00']],
  [{ times: ['23:30', '00:00'] }, 30, ['06 00:00', '06 23:30', '07 00:00']],
  [{ times }, 360, ['06 08:00', '06 14:00', '06 20:00', '07 08:00']],
  [{ times, firstTime: '14:00' }, 360, ['06 14:00', '06 20:00', '07 08:00']],
  [{ intervalDays: 3 }, 4320, ['06 08:00', '09 08:00', '12 08:00']],
  [{ weekdays: [5, 1, 1] }, 4320, ['06 08:00', '10 08:00', '13 08:00', '17 08:00']],
  [{ weekdays: [0, 6] }, 1440, ['11 08:00', '12 08:00', '18 08:00']],
  [{ weekdays: [2], times, firstTime: '20:00' }, 360, ['07 08:00', '07 14:00', '07 20:00', '14 08:00']],
])(
  '%j from Monday 6 January has a shortest gap of %d minutes and slots %j',
  (overrides, gapMinutes, slots) => {
    const schedule = createSchedule(overrides);
    expect(getShortestGapMinutes(schedule)).toBe(gapMinutes);
    slots.forEach((slot, slotIndex) => {
      const [date, time] = `2025-01-${slot}`.split(' ');
      const startAt = Date.parse(`${date}T${time}Z`) - 3_600_000;
      expect(getSlotDateTime(schedule, slotIndex)).toEqual({ date, time });
      expect(findSlotWindow(schedule, startAt, 'UTC')).toMatchObject({ slotIndex, startAt });
      expect(findSlotWindow(schedule, startAt - 1, 'UTC')?.endAt).toBe(slotIndex === 0 ? undefined : startAt);
    });
  },
);

test.each([
  [{}, Infinity],
  [{ times, doseCount: 7 }, 7],
  [{ times, dayCount: 10 }, 30],
  [{ times, dayCount: 10, firstTime: '20:00' }, 30],
  [{ intervalDays: 3, dayCount: 6 }, 2],
  [{ intervalDays: 3, dayCount: 7 }, 3],
  [{ weekdays: [1, 3, 5], dayCount: 16 }, 7],
  [{ weekdays: [1, 3, 5], dayCount: 17 }, 8],
])('%j has %d slots', (overrides, slotCount) => {
  expect(countSlots(createSchedule(overrides))).toBe(slotCount);
});

test.each([
  [0, '08:00'],
  [30, '07:30'],
])('a lead of %d minutes opens the window at %s', (windowLeadMinutes, time) => {
  expect(findSlotWindow(createSchedule({ windowLeadMinutes }), parseTime('07:29 +1'), 'UTC')).toEqual({
    slotIndex: 0,
    dueAt: parseTime('08:00'),
    startAt: parseTime(time),
    endAt: parseTime(`${time} +1`),
  });
});

test.each([
  ['skipped', '2025-03-30', '03:30+02:00'],
  ['repeated', '2025-10-26', '02:30+02:00'],
])('a slot at a %s 02:30 on %s is due at %s', (_, startDate, dueTime) => {
  expect(getSlotDueAt({ times: ['02:30'], startDate }, 0, 'Europe/Berlin')).toBe(
    Date.parse(`${startDate}T${dueTime}`),
  );
});
