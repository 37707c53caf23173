import { parseDateTime } from '@internationalized/date';

import {
  CLOCK_CHANGES,
  createDoseCheckInput,
  createRandom,
  createScheduledMedication,
} from '../../test/domain-fixtures';
import { checkDoseByBruteForce } from '../../test/dose-reference';
import { createRandomDoseHistory } from '../../test/random-dose-history';
import { checkDoseSafety } from './dose-safety';
import { addDays, listDates } from './local-date';
import { HOUR_MS, MINUTE_MS } from './time';

const HISTORY_COUNT = Number(process.env.DOSE_HISTORY_COUNT ?? 1000);

test('agrees with the brute-force reference on random histories', () => {
  const random = createRandom(1);
  const countsByCode = {};
  for (let index = 0; index < HISTORY_COUNT; index += 1) {
    const input = createRandomDoseHistory(random);
    const { violations, nextSafeAt } = checkDoseSafety(input);
    const codes = violations.map(({ code }) => code).sort();
    expect({ index, codes, nextSafeAt }).toEqual({ index, ...checkDoseByBruteForce(input) });
    for (const code of codes.length > 0 ? codes : ['none'])
      countsByCode[code] = (countsByCode[code] ?? 0) + 1;
  }
  // The six codes and a pass must each be common, or agreement would show little.
  expect(Object.values(countsByCode).filter((count) => count > HISTORY_COUNT / 20)).toHaveLength(7);
});

describe.each([
  ['a daily vitamin', ['08:00']],
  ['a daily vitamin just after midnight', ['00:15']],
  ['a three-times-daily course', ['08:00', '14:00', '20:00']],
  ['an eight-hourly course', ['06:00', '14:00', '22:00']],
])('routine use of %s', (_, times) => {
  test.each(CLOCK_CHANGES)(
    'warns of every second dose and no first dose in %s around %s',
    (timeZone, date) => {
      const { generateInteger } = createRandom(Date.parse(date) / HOUR_MS + times.length);
      const startDate = addDays(date, -7);
      const medication = createScheduledMedication({ times, startDate });
      const dueTimes = listDates({ startDate, endDate: addDays(date, 7) }).flatMap((day) =>
        times.map((time) => parseDateTime(`${day}T${time}`).toDate(timeZone).getTime()),
      );
      const doseTimes = [];
      const listCodes = (now) =>
        checkDoseSafety(createDoseCheckInput([medication], doseTimes, now, { now, timeZone })).violations.map(
          ({ code }) => code,
        );

      dueTimes.slice(0, -1).forEach((dueAt, index) => {
        // Clamping makes the extremes of 45 minutes early and late common.
        const givenAt = dueAt + Math.max(-45, Math.min(45, generateInteger(-70, 70))) * MINUTE_MS;
        expect(listCodes(givenAt)).toEqual([]);
        doseTimes.push(givenAt);
        const lastAt = dueTimes[index + 1] - HOUR_MS - 1;
        for (const repeatedAt of [dueAt - HOUR_MS, givenAt, generateInteger(givenAt, lastAt), lastAt])
          expect(listCodes(repeatedAt)).toContain('duplicateScheduledDose');
      });
    },
  );
});
