import fc from 'fast-check';

import { toEpochDay } from '@/domain/local-date';
import { HOUR_MS } from '@/domain/time';

import { listDateTicks, listTimeTicks } from './axis-ticks';
import { DateFormatter } from './date-formatter';

const NOW = Date.parse('2025-03-10T10:00+01:00');

const createFormatter = (timeZone = 'Europe/Berlin') =>
  new DateFormatter({ languageTag: 'en-GB', timeZone, uses24HourClock: true }, NOW);
const joinLabels = (ticks) => ticks.map(({ label }) => label).join(', ');

test.each([
  ['2025-02-26', '2025-03-04', '26 Feb, 27, 28, 1 Mar, 2, 3, 4'],
  ['2025-02-09', '2025-03-10', '10 Feb, 17 Feb, 24 Feb, 3 Mar, 10 Mar'],
  ['2019-06-01', '2019-06-20', '3 Jun 2019, 10 Jun, 17 Jun'],
  ['2024-03-11', '2025-03-10', 'Apr, Jul, Oct, 2025'],
  ['2015-03-11', '2025-03-10', '2016, 2018, 2020, 2022, 2024'],
])('the dates %s to %s are labelled %s', (startDate, endDate, expected) => {
  const domain = { min: toEpochDay(startDate) - 0.5, max: toEpochDay(endDate) + 0.5 };
  expect(joinLabels(listDateTicks(domain, 5.1, createFormatter()))).toBe(expected);
});

test('the hour that daylight saving time skips has no tick', () => {
  const min = Date.parse('2025-03-30T00:00+01:00');
  const ticks = listTimeTicks({ min, max: min + 3 * HOUR_MS }, 4, createFormatter());
  expect(joinLabels(ticks)).toBe('30 Mar, 01:00, 03:00, 04:00');
  expect(ticks.map(({ x }) => (x - min) / HOUR_MS)).toEqual([0, 1, 2, 3]);
});

test('every time axis has ticks, in ascending order and inside its domain', () => {
  const property = fc.property(
    fc.constantFrom('Europe/Berlin', 'America/Santiago', 'Asia/Kathmandu', 'Australia/Lord_Howe'),
    fc.nat(365 * 24),
    fc.oneof(fc.integer({ min: 2, max: 72 }), fc.integer({ min: 72, max: 2000 })),
    fc.integer({ min: 2, max: 11 }),
    (timeZone, startHour, hourCount, maxCount) => {
      const domain = { min: NOW + startHour * HOUR_MS, max: NOW + (startHour + hourCount) * HOUR_MS };
      const xValues = listTimeTicks(domain, maxCount, createFormatter(timeZone)).map(({ x }) => x);
      const sequence = [domain.min, ...xValues, domain.max];
      expect(sequence.toSorted((left, right) => left - right)).toEqual(sequence);
      expect(xValues.length).toBeGreaterThan(0);
      expect(xValues.length).toBeLessThanOrEqual(2 * maxCount);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 300 });
});
