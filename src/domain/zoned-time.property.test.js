import { execFileSync } from 'node:child_process';

import { DAY_MS, MINUTE_MS } from './time';
import { getStartOfDay, listPossibleInstants, toInstant, toLocalDateTime } from './zoned-time';

/** Reads local time from the offset that `Intl` names, which the implementation does not use. */
function createReferenceClock(timeZone) {
  const format = new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longOffset' });
  const getOffset = (instant) =>
    -Date.parse(`1970-01-01T00:00${format.format(instant).split('GMT')[1] || 'Z'}`);
  const getDateTime = (instant, offset = getOffset(instant)) => {
    const [date, time] = new Date(instant + offset).toISOString().slice(0, 16).split('T');
    return { date, time };
  };
  const listChanges = (startAt, endAt) => {
    if (endAt - startAt < 30 * DAY_MS && getOffset(startAt) === getOffset(endAt)) return [];
    if (endAt - startAt === MINUTE_MS) return [endAt];
    const middleAt = Math.floor((startAt + endAt) / 2 / MINUTE_MS) * MINUTE_MS;
    return [...listChanges(startAt, middleAt), ...listChanges(middleAt, endAt)];
  };
  return { getOffset, getDateTime, listChanges };
}

test('converts correctly in every IANA time zone, at midnight and around each clock change of 2025', () => {
  const yearStartAt = Date.parse('2025-01-01');
  let changeCount = 0;
  for (const timeZone of Intl.supportedValuesOf('timeZone')) {
    const { getOffset, getDateTime, listChanges } = createReferenceClock(timeZone);
    const expectEqual = (actual, expected) => expect([timeZone, actual]).toEqual([timeZone, expected]);
    const changes = listChanges(yearStartAt, Date.parse('2026-01-01'));
    changeCount += changes.length;

    for (const instant of [yearStartAt, ...changes]) {
      const { date } = getDateTime(instant);
      const dayStartAt = getStartOfDay(date, timeZone);
      expectEqual([getDateTime(dayStartAt - 1).date < date, getDateTime(dayStartAt).date], [true, date]);
      const samples = [instant - 1, instant, dayStartAt - 1, dayStartAt];
      expectEqual(
        samples.map((sample) => toLocalDateTime(sample, timeZone)),
        samples.map((sample) => getDateTime(sample)),
      );
    }
    for (const changeAt of changes) {
      const [offsetBefore, offsetAfter] = [getOffset(changeAt - 1), getOffset(changeAt)];
      const firstAffectedTime = getDateTime(changeAt, Math.min(offsetBefore, offsetAfter));
      const expected = offsetAfter > offsetBefore ? [] : [changeAt - (offsetBefore - offsetAfter), changeAt];
      expectEqual(listPossibleInstants(firstAffectedTime, timeZone), expected);
      expectEqual(toInstant(firstAffectedTime, timeZone), expected[0] ?? changeAt);
    }
  }
  expect(changeCount).toBeGreaterThan(200);
});

test("a result depends on the given zone alone, also after the device's zone has changed", () => {
  // Jest gives tests a copy of process.env, so only another process can change its zone while it runs.
  const script = `
    const { toLocalDateTime } = require(process.argv[1]);
    for (const deviceZone of ['Europe/Berlin', 'Asia/Tokyo']) {
      process.env.TZ = deviceZone;
      for (const zone of ['Europe/Berlin', 'Asia/Tokyo'])
        console.log(toLocalDateTime(Date.parse('2025-01-01'), zone).time);
    }`;
  const output = execFileSync(process.execPath, [
    '--require',
    'tsx/cjs',
    '--eval',
    script,
    require.resolve('./zoned-time'),
  ]);
  expect(String(output).trim().split('\n')).toEqual(['01:00', '09:00', '01:00', '09:00']);
});
