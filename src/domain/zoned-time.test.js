import { HOUR_MS } from './time';
import { isPossibleLocalDate, listPossibleInstants, toLocalDateTime, toTimeRange } from './zoned-time';

test.each([
  ['Europe/Berlin', '2025-03-30', 23],
  ['Europe/Berlin', '2025-10-26', 25],
  ['America/Santiago', '2025-09-07', 23],
  ['Australia/Lord_Howe', '2025-04-06', 24.5],
  ['Pacific/Apia', '2011-12-30', 0],
  ['Asia/Kolkata', '1900-01-01', 24],
])('in %s, %s lasts %d h', (timeZone, date, hours) => {
  const { startAt, endAt } = toTimeRange({ startDate: date, endDate: date }, timeZone);
  expect((endAt - startAt) / HOUR_MS).toBe(hours);
});

test.each([
  ['an ordinary', '2025-06-01', ['+02:00']],
  ['a skipped', '2025-03-30', []],
  ['a repeated', '2025-10-26', ['+02:00', '+01:00']],
])('%s 02:30 in Berlin, on %s, has the offsets %j', (_, date, offsets) => {
  expect(listPossibleInstants({ date, time: '02:30' }, 'Europe/Berlin')).toEqual(
    offsets.map((offset) => Date.parse(`${date}T02:30${offset}`)),
  );
});

test.each([
  ['00:59:59.999', '01:59'],
  ['01:00:00.000', '03:00'],
])('%s UTC is %s in Berlin as the clocks go forward', (utcTime, time) => {
  const date = '2025-03-30';
  expect(toLocalDateTime(Date.parse(`${date}T${utcTime}Z`), 'Europe/Berlin')).toEqual({ date, time });
});

test.each([
  ['2025-01-01T00:00Z', false],
  ['2025-01-02T00:00+14:00', true],
  ['2025-01-02T23:59-12:00', true],
  ['2025-01-04T00:00Z', false],
])('%s can fall on 2 January: %s', (isoText, expected) => {
  expect(isPossibleLocalDate('2025-01-02', Date.parse(isoText))).toBe(expected);
});
