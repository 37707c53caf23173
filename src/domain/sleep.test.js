import { parseTime } from '../../test/domain-fixtures';
import { getSleepDates, inferStartDate, suggestSleepRange, validateSleepRange } from './sleep';
import { summarizeSleep } from './sleep-summary';
import { HOUR_MS } from './time';
import { toInstant } from './zoned-time';

function parseRange(text) {
  const [startAt, endAt] = text.split(' to ').map(parseTime);
  return { startAt, endAt };
}

function createSession(text, quality = null) {
  return { ...parseRange(text), ...getSleepDates(parseRange(text), 'UTC'), quality };
}

test.each([
  ['10:00 to 09:00', 'endNotAfterStart'],
  ['10:00 to 10:00', 'endNotAfterStart'],
  ['10:00 to 10:00 +1', undefined],
  ['10:00 to 10:01 +1', 'tooLong'],
])('%s has the error %s', (text, error) => expect(validateSleepRange(parseRange(text))).toBe(error));

test('22:00 to 06:00 in Berlin on 26 October 2024 lasts 9 h', () => {
  const timeZone = 'Europe/Berlin';
  const date = '2024-10-27';
  const range = {
    startAt: toInstant({ date: '2024-10-26', time: '22:00' }, timeZone),
    endAt: toInstant({ date, time: '06:00' }, timeZone),
  };
  const session = { ...range, ...getSleepDates(range, timeZone), quality: null };
  expect(summarizeSleep([session], { startDate: date, endDate: date })).toEqual({
    nights: [{ date, total: 9 * HOUR_MS }],
    naps: [],
  });
});

test.each([
  ['17:00 to 18:59', '2025-01-06', null],
  ['17:00 to 19:00', '2025-01-06', '2025-01-07'],
  ['22:00 to 06:00 +1', '2025-01-07', '2025-01-07'],
  ['08:00 to 09:59', '2025-01-06', '2025-01-06'],
  ['08:00 to 10:00', '2025-01-06', null],
])('%s has the date %s and the night %s', (text, localDate, nightDate) => {
  expect(getSleepDates(parseRange(text), 'UTC')).toEqual({ localDate, nightDate });
});

test('a summary adds an interrupted night, keeps naps apart, and leaves a day without entries as a gap', () => {
  const sessions = [
    createSession('22:00 -2 to 06:00 -1', 1),
    createSession('20:00 -1 to 23:00 -1', 2),
    createSession('00:00 to 06:00'),
    createSession('13:00 to 14:00'),
    createSession('22:00 +1 to 06:00 +2', 5),
    createSession('22:00 +2 to 06:00 +3', 1),
  ];
  expect(summarizeSleep(sessions, { startDate: '2025-01-06', endDate: '2025-01-08' })).toEqual({
    nights: [
      { date: '2025-01-06', total: 9 * HOUR_MS },
      { date: '2025-01-08', total: 8 * HOUR_MS },
    ],
    naps: [{ date: '2025-01-06', total: HOUR_MS }],
    meanQuality: 3.5,
  });
});

test.each([
  [[], '09:00', '22:00 -1 to 07:00'],
  [[], '04:00', '22:00 -1 to 04:00'],
  [[], '03:59', '22:00 -2 to 07:00 -1'],
  [['13:00 -1 to 14:00 -1'], '09:00', '22:00 -1 to 07:00'],
  [['20:00 -2 to 23:00 -2', '00:00 -1 to 06:30 -1'], '09:00', '20:00 -1 to 06:30'],
  [['23:30 -4 to 08:00 -3', '00:15 -2 to 06:00 -2', '01:00 -1 to 07:30 -1'], '09:00', '00:15 to 07:30'],
  [['20:00 -4 to 23:00 -4', '20:00 -3 to 06:00 -2', '20:00 -2 to 07:00 -1'], '09:00', '20:00 -1 to 06:00'],
  [['22:00 -2 to 07:00 -1', '22:00 -1 to 07:00'], '15:00', '14:00 to 15:00'],
  [['22:00 -1 to 07:00'], '07:40', '07:00 to 07:40'],
  [['22:00 -1 to 07:00'], '07:00', '06:00 to 07:00'],
  [['05:00 -1 to 07:00 -1'], '04:30', '03:30 to 04:30'],
])('after %j, the suggestion at %s is %s', (texts, time, expected) => {
  const sessions = texts.map((text) => createSession(text));
  expect(suggestSleepRange(sessions, parseTime(time), 'UTC')).toEqual(parseRange(expected));
});

test.each([
  ['22:00', '2025-01-05'],
  ['13:00', '2025-01-05'],
  ['12:59', '2025-01-06'],
  ['01:00', '2025-01-06'],
])('a session from %s to 07:00 on 6 January starts on %s', (startTime, startDate) => {
  expect(inferStartDate(startTime, { date: '2025-01-06', time: '07:00' })).toBe(startDate);
});
