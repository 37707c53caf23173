import {
  createDoses,
  createMedication,
  createScheduledMedication,
  parseTime,
} from '../../test/domain-fixtures';
import {
  getMedicationStatus,
  getRelevantDoseRange,
  hasCountdown,
  isLastAllowedDose,
  loosensCountdown,
  needsAttention,
} from './medication-status';
import { DAY_MS } from './time';
import { toLocalDateTime } from './zoned-time';

/** Returns the status of the first of `medications`. */
function getStatus(medications, doses, time, timeZone = 'UTC') {
  const [{ givenAt: now }] = createDoses([time]);
  const [medication] = medications;
  return getMedicationStatus({
    medication,
    medications,
    doses: createDoses(doses),
    checkedAt: now,
    now,
    timeZone,
  });
}

const syrup = createMedication({ ingredients: ['paracetamol'], maxDosesPer24h: 3 });
const drops = createMedication({ id: 'b', name: 'Drops', ingredients: ['paracetamol'] });

describe('as needed', () => {
  test('has no last dose or usage without doses and a limit', () => {
    expect(getStatus([drops], [], '10:00:30')).toStrictEqual({
      medication: drops,
      checkedAt: parseTime('10:00'),
      nextSafeAt: parseTime('10:00'),
      hasFutureDose: false,
    });
  });

  test('counts and names another medication with the same ingredient', () => {
    expect(
      getStatus([syrup, drops], [{ time: '10:00', medicationId: 'b' }, '05:00', '11:00 -1'], '11:00'),
    ).toMatchObject({
      nextSafeAt: parseTime('14:00'),
      hasFutureDose: false,
      lastDose: {
        givenAt: parseTime('10:00'),
        shared: { medicationNames: ['Drops'], ingredient: 'paracetamol' },
      },
      dailyUsage: { doseCount: 2, limit: 3 },
    });
  });

  test.each([
    [['06:00'], '10:00', false, false],
    [['06:00', '10:00'], '13:59', true, false],
    [['06:00', '10:00'], '14:00', false, true],
    [['06:00', '10:00', '14:00'], '20:00', true, false],
  ])('after %j at %s: countdown %s, last allowed dose %s', (doses, time, isWaiting, isLast) => {
    const status = getStatus([syrup], doses, time);
    expect([hasCountdown(status), needsAttention(status), isLastAllowedDose(status)]).toEqual([
      isWaiting,
      isWaiting,
      isLast,
    ]);
  });

  test('has no last allowed dose without a limit', () => {
    expect(isLastAllowedDose(getStatus([drops], [], '10:00'))).toBe(false);
  });

  test('reports a dose in the future', () => {
    expect(getStatus([syrup], ['11:00'], '10:00').hasFutureDose).toBe(true);
  });
});

describe('scheduled', () => {
  const times = ['08:00', '14:00', '20:00'];
  const vitamin = createScheduledMedication({}, { ingredients: ['paracetamol'] });
  const course = createScheduledMedication({ times, dayCount: 2 });

  /** Formats a schedule's status with times as `parseTime` reads them. */
  function formatStatus(...parameters) {
    const { state, givenAt, missedDueAt, next, course: progress } = getStatus(...parameters).schedule;
    const formatTime = (label, instant) => {
      const dayOffset = Math.floor((instant - parseTime('00:00')) / DAY_MS);
      const suffix = dayOffset === 0 ? '' : ` ${dayOffset > 0 ? '+' : ''}${dayOffset}`;
      return instant && `${label} ${toLocalDateTime(instant, 'UTC').time}${suffix}`;
    };
    return [
      state,
      formatTime('at', givenAt),
      formatTime('without', missedDueAt),
      formatTime('next', next?.dueAt),
      progress && `${progress.doseNumber}/${progress.doseCount}`,
    ]
      .filter(Boolean)
      .join(' ');
  }

  test.each([
    [[], '12:00 -3', 'upcoming next 08:00'],
    [[], '07:59', 'upcoming next 08:00'],
    [[], '08:00', 'due next 08:00'],
    [[], '19:59', 'due next 19:59'],
    [[], '20:00', 'missed without 08:00 next 08:00 +1'],
    [[], '07:00 +1', 'upcoming without 08:00 next 08:00 +1'],
    [[], '08:00 +1', 'due without 08:00 next 08:00 +1'],
    [['08:05'], '06:59 +1', 'given at 08:05 next 08:00 +1'],
    [['08:05'], '07:00 +1', 'upcoming next 08:00 +1'],
    [['09:00', '07:00'], '10:00', 'given at 07:00 next 08:00 +1'],
    [['22:00'], '23:00', 'given at 22:00 next 10:00 +1'],
    [['22:00'], '09:59 +1', 'upcoming next 10:00 +1'],
    [['22:00'], '10:00 +1', 'due next 10:00 +1'],
  ])('daily at 08:00 after %j is at %s: %s', (doses, time, expected) => {
    expect(formatStatus([vitamin], doses, time)).toBe(expected);
    expect(needsAttention(getStatus([vitamin], doses, time))).toBe(/^(due|missed)/.test(expected));
  });

  test.each([
    [['06:30'], '06:30', 'given at 06:30 next 08:00 +1'],
    [['06:30'], '18:30', 'given at 06:30 next 08:00 +1'],
    [['06:30'], '08:00 +1', 'due next 08:00 +1'],
    [['06:30', '07:00'], '09:00', 'given at 06:30 next 08:00 +1'],
    [['06:30 +1'], '06:30 +1', 'given at 06:30 +1 next 08:00 +2'],
    [['02:00 +1'], '08:00 +1', 'upcoming next 14:00 +1'],
    [['02:01 +1'], '08:00 +1', 'given at 02:01 +1 next 08:00 +2'],
    [['22:00 -1'], '10:00', 'given at 22:00 -1 next 08:00 +1'],
    [['08:00', '22:00 +1'], '10:00 +2', 'due next 10:00 +2'],
    [['08:00', '20:00'], '08:00 +1', 'due next 08:00 +1'],
    [['23:00', '08:00'], '11:00 +1', 'given at 23:00 next 08:00 +2'],
  ])('a dose given early is not asked for again: after %j at %s, %s', (doses, time, expected) => {
    expect(formatStatus([vitamin], doses, time)).toBe(expected);
  });

  test.each([
    [[], '08:00', 'due next 08:00 1/6'],
    [['08:00'], '09:00', 'given at 08:00 next 14:00 1/6'],
    [['08:00'], '13:00', 'upcoming next 14:00 2/6'],
    [['08:00', '12:15'], '15:15', 'given at 12:15 next 20:00 2/6'],
    [['08:00'], '17:00', 'missed without 14:00 next 20:00 2/6'],
    [['14:00'], '22:59', 'due next 22:59 3/6'],
    [['14:00'], '23:00', 'missed without 20:00 next 08:00 +1 3/6'],
    [['14:00 +1'], '20:00 +1', 'due next 20:00 +1 6/6'],
    [['20:10 +1'], '21:00 +1', 'finished at 20:10 +1'],
    [[], '23:00 +1', 'finished without 20:00 +1'],
    [['08:00 +2'], '08:00 +2', 'finished'],
    [[], '08:00 +9', 'finished'],
  ])('a two-day course after %j is at %s: %s', (doses, time, expected) => {
    expect(formatStatus([course], doses, time)).toBe(expected);
  });

  test('the second dose of a weekly pair is not due for the rest of the week', () => {
    const weekly = createScheduledMedication({ times: ['08:00', '20:00'], weekdays: [1] });
    expect(formatStatus([weekly], ['08:00'], '12:00 +3')).toBe('missed without 20:00 next 08:00 +7');
  });

  test('a dose stops being due an hour earlier before the clocks go forward', () => {
    const getState = (time) =>
      getStatus([vitamin], [], Date.parse(`2025-03-29T${time}+01:00`), 'Europe/Berlin').schedule.state;
    expect([getState('18:59'), getState('19:00')]).toEqual(['due', 'missed']);
  });

  test('a dose from before the medication was added is not missed', () => {
    expect(formatStatus([{ ...vitamin, createdAt: parseTime('20:00') }], [], '21:00')).toBe(
      'upcoming next 08:00 +1',
    );
  });

  test('another product blocks the window, and only one of the same name counts as given', () => {
    const doses = [{ time: '07:10', medicationId: 'b' }];
    expect(formatStatus([vitamin, drops], doses, '19:30')).toBe('upcoming next 08:00 +1');
    const duplicate = createMedication({ id: 'b', name: 'syrup a', archived: true });
    expect(formatStatus([vitamin, duplicate], [...doses, '07:20'], '19:30')).toBe(
      'given at 07:10 next 08:00 +1',
    );
  });
});

test.each([
  ['a 4 h interval', syrup, '10:00 +29', '12:00 +32'],
  ['a 72 h interval', createMedication({ minIntervalHours: 72 }), '10:00 +27', '12:00 +34'],
  ['a daily schedule', createScheduledMedication(), '07:00 +27', '07:00 +33'],
  [
    'a schedule that starts later',
    createScheduledMedication({ startDate: '2025-02-15' }),
    '10:00 +29',
    '07:00 +42',
  ],
])('the relevant range for %s is bounded', (_, medication, startTime, endTime) => {
  const range = { startAt: parseTime('10:00:30 +30'), endAt: parseTime('12:00 +31') };
  expect(getRelevantDoseRange([medication], range, 'UTC')).toEqual({
    startAt: parseTime(startTime),
    endAt: parseTime(endTime),
  });
});

describe('loosensCountdown', () => {
  const first = createMedication();
  const second = createMedication({ id: 'b', minIntervalHours: 6 });

  test.each([
    [{ minIntervalHours: 2 }, drops, '11:00', true],
    [{ minIntervalHours: 2 }, drops, '14:00', false],
    [{ minIntervalHours: 6 }, second, '11:00', false],
    [{ name: 'Renamed' }, drops, '11:00', false],
    [{ name: 'Renamed' }, second, '11:00', true],
    [{ name: 'Renamed' }, { ...second, id: 'c' }, '15:00', true],
  ])('case %#, the edit %j', (changes, other, time, expected) => {
    const doses = ['10:00', { time: '11:00', medicationId: 'b' }];
    const statuses = [getStatus([first, other], doses, time), getStatus([other, first], doses, time)];
    expect(loosensCountdown(first, { ...first, ...changes }, statuses)).toBe(expected);
  });
});
