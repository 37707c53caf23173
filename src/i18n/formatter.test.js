import { TEST_LOCALE, TEST_NOW } from '../../test/sqlite';
import { Formatter } from './formatter';

const UNITS = { tempUnit: 'C', weightUnit: 'lb', waterUnit: 'ml' };
const createFormatter = (locale) => new Formatter({ ...TEST_LOCALE, ...locale }, TEST_NOW, UNITS);
const formatter = createFormatter();

test('a duration is rounded once, and a countdown rounds up', () => {
  expect(formatter.formatDuration(4 * 3_600_000 - 10_000)).toBe('4 h');
  expect(formatter.formatCountdown(TEST_NOW + 79 * 60_000 + 1)).toBe('1 h 20 min');
});

test.each([
  ['2025-03-10T14:00+01:00', 'at 14:00'],
  ['2025-03-11T00:00+01:00', 'tomorrow at 00:00'],
  ['2025-03-09T23:59+01:00', 'yesterday at 23:59'],
  ['2025-03-12T08:00+01:00', 'on Wed 12 Mar at 08:00'],
])('%s is "%s"', (time, expectedText) => {
  expect(formatter.formatAtTime(Date.parse(time))).toBe(expectedText);
});

test('amounts have a leading zero and no trailing zero', () => {
  expect([0.5, 5.0, 1.875].map((amount) => formatter.formatQuantity(amount, 'mL'))).toEqual([
    '0.5 mL',
    '5 mL',
    '1.875 mL',
  ]);
});

test('the clock follows the device, and numbers and the first weekday its locale', () => {
  const american = createFormatter({ languageTag: 'en-US', uses24HourClock: false });
  const german = createFormatter({ languageTag: 'de-DE' });
  expect(american.formatLocalTime('00:05')).toMatch(/^12:05\sAM$/);
  expect(createFormatter({ languageTag: 'en-US' }).formatLocalTime('00:05')).toBe('00:05');
  expect([american.getFirstWeekday(), german.getFirstWeekday()]).toEqual([0, 1]);
  expect(german.formatTemperature(38)).toBe('38,0 °C');
});

test('a calendar date reads the same in every time zone', () => {
  const texts = Intl.supportedValuesOf('timeZone').map((timeZone) =>
    createFormatter({ timeZone }).formatFullDate('2025-05-24'),
  );
  expect(new Set(texts)).toEqual(new Set(['24 May 2025']));
});
