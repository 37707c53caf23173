import fc from 'fast-check';

import { listAcceptedValues } from '../../test/domain-fixtures';
import { parseNumber } from './number-parser';
import {
  calculateWeightChange,
  calculateWeightTrend,
  fromKilograms,
  fromPoundsAndOunces,
  getWeightDisplayUnit,
  OUNCE_RULE,
  toKilograms,
  toPoundsAndOunces,
  WEIGHT_RULES,
  WHOLE_POUND_RULE,
} from './weight';

test.each([
  ['kg', [0.5, 500]],
  ['lb', [0.503, 499.999]],
])('an accepted weight in %s comes back as typed, and is stored within %j kg', (unit, boundsKg) => {
  const rule = WEIGHT_RULES[unit];
  const scale = 10 ** rule.maxDecimals;
  const property = fc.property(
    fc.integer({ min: Math.round(rule.min * scale), max: Math.round(rule.max * scale) }),
    (stepCount) => {
      const text = String(stepCount / scale);
      const { status, value } = parseNumber(text, rule, '.');
      return status === 'valid' && String(fromKilograms(toKilograms(value, unit), unit)) === text;
    },
  );
  fc.assert(property, { seed: 1, numRuns: 5000 });
  expect([toKilograms(rule.min, unit), toKilograms(rule.max, unit)]).toEqual(boundsKg);
});

test('an accepted weight in pounds and ounces comes back as typed', () => {
  const arbitraries = [WHOLE_POUND_RULE, OUNCE_RULE].map((rule) =>
    fc.constantFrom(...listAcceptedValues(rule)),
  );
  const property = fc.property(...arbitraries, (pounds, ounces) => {
    const result = toPoundsAndOunces(fromPoundsAndOunces(pounds, ounces));
    return result.pounds === pounds && result.ounces === ounces;
  });
  fc.assert(property, { seed: 1, numRuns: 5000 });
});

test('rounds before splitting, so there are never 16 ounces', () => {
  expect(toPoundsAndOunces(3.628)).toEqual({ pounds: 8, ounces: 0 });
});

test.each([
  ['lbOz', 'lb', 'lbOz'],
  ['lbOz', 'kg', 'kg'],
  ['kg', 'lb', 'lb'],
])('an entry in %s with %s preferred is displayed in %s', (enteredUnit, preferredUnit, expected) => {
  expect(getWeightDisplayUnit(enteredUnit, preferredUnit)).toBe(expected);
});

test('a change is the difference of the displayed values', () => {
  expect(calculateWeightChange(70.5, 70.2, 'kg')).toBeCloseTo(-0.3, 9);
  // 70.000 and 70.001 kg are displayed as 154.32 and 154.33 lb.
  expect(fromKilograms(calculateWeightChange(70, 70.001, 'lb'), 'lb')).toBe(0.01);
  const changeKg = calculateWeightChange(fromPoundsAndOunces(7, 15.9), fromPoundsAndOunces(8, 0.2), 'lbOz');
  expect(toPoundsAndOunces(changeKg)).toEqual({ pounds: 0, ounces: 0.3 });
});

test.each([
  ['2025-01-01', 70.19],
  ['2025-01-02', 70.19],
  ['2025-01-11', 71.26],
  ['2025-06-01', 72],
])('the trend from 70 kg on 1 January to 72 kg on %s reaches %d kg', (measuredOn, trendKg) => {
  const first = { measuredOn: '2025-01-01', valueKg: 70 };
  expect(calculateWeightTrend([first, { measuredOn, valueKg: 72 }])).toEqual([
    first,
    { measuredOn, valueKg: expect.closeTo(trendKg) },
  ]);
});
