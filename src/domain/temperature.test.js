import {
  fromCelsius,
  getMinimumFeverC,
  getTemperatureDirection,
  isFever,
  isInfantFever,
  suggestTemperature,
  toCelsius,
} from './temperature';
import { HOUR_MS } from './time';

describe.each([
  ['F', 860, 271],
  ['C', 300, 151],
])('every accepted value in °%s', (tempUnit, firstTenths, length) => {
  const values = Array.from({ length }, (_, index) => (firstTenths + index) / 10);

  test('comes back as typed', () => {
    expect(values.map((value) => fromCelsius(toCelsius(value, tempUnit), tempUnit))).toEqual(values);
  });

  test('is the lowest fever when it is the threshold', () => {
    for (const threshold of values) {
      const rule = { feverThresholdC: toCelsius(threshold, tempUnit), tempUnit };
      expect(values.find((value) => isFever(toCelsius(value, tempUnit), rule))).toBe(threshold);
      const minimumC = getMinimumFeverC(rule);
      expect([isFever(minimumC - 0.01, rule), isFever(minimumC, rule)]).toEqual([false, true]);
    }
  });
});

test.each([
  [101.3, 'F', 38.5],
  [101, 'F', 38.33],
  [101.25, 'F', 38.5],
  [38.05, 'C', 38.1],
])('%d °%s is stored as %d', (value, unit, valueC) => expect(toCelsius(value, unit)).toBe(valueC));

test('the fever badge follows the displayed values', () => {
  // 100.0 °F and 37.8 °C are displayed alike, although 37.78 is below 37.8.
  expect(isFever(37.78, { feverThresholdC: 37.8, tempUnit: 'C' })).toBe(true);
});

test.each([
  [38, '2025-04-14', '2025-01-15', true],
  [38, '2025-04-15', '2025-01-15', false],
  [37.94, '2025-01-15', '2025-01-15', false],
  [40, '2025-01-15', null, false],
])('%d °C on %s, born %s, is an infant fever: %s', (valueC, date, birthDate, expected) => {
  for (const unit of ['C', 'F']) expect(isInfantFever({ valueC, date }, birthDate, unit)).toBe(expected);
});

test.each([
  [101.3, { value: 101.3, unit: 'F' }],
  [38.5, { value: 38.5, unit: 'C' }],
  [385, { value: 38.5, unit: 'C' }],
  [1013, { value: 101.3, unit: 'F' }],
  [60, undefined],
])('the likely fix for %d is %j', (value, expected) => expect(suggestTemperature(value)).toEqual(expected));

test.each([
  [38.2, 12, 'rising'],
  [38.4, 1, 'falling'],
  [38.33, 1, 'steady'],
  [38.2, 12.1, undefined],
])('38.3 °C after %d °C, %d h earlier, is %s', (valueC, hours, expected) => {
  const previous = { valueC, takenAt: (20 - hours) * HOUR_MS };
  expect(getTemperatureDirection({ valueC: 38.3, takenAt: 20 * HOUR_MS }, previous, 'C')).toBe(expected);
});

test('a single reading has no direction', () => {
  expect(getTemperatureDirection({ valueC: 38, takenAt: 0 }, undefined, 'C')).toBeUndefined();
});
