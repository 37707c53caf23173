import fc from 'fast-check';

import { CALORIE_RULE } from './meal';
import { DOSE_AMOUNT_RULE } from './medication';
import { parseNumber } from './number-parser';
import { TEMPERATURE_RANGES } from './temperature';

test('an accepted value obeys the rule, and has exactly the significant digits that were typed', () => {
  const getSignificantDigits = (text) => text.replace(/\D/g, '').replace(/^0+|0+$/g, '');
  const textArbitrary = fc.string({ unit: fc.constantFrom(..."000112359..,, '-e"), maxLength: 9 });
  const property = fc.property(
    textArbitrary,
    fc.constantFrom(CALORIE_RULE, DOSE_AMOUNT_RULE, TEMPERATURE_RANGES.C),
    (text, rule) => {
      const { status, value } = parseNumber(text, rule);
      fc.pre(status === 'valid');
      expect(text).not.toContain('e');
      expect(value >= rule.min && value <= rule.max).toBe(true);
      expect(Number(value.toFixed(rule.maxDecimals ?? 9))).toBe(value);
      expect(getSignificantDigits(String(value))).toBe(getSignificantDigits(text));
    },
  );
  fc.assert(property, { seed: 1, numRuns: 1000 });
});

test('text with a letter or symbol is always malformed', () => {
  const textArbitrary = fc.string({ unit: 'binary', minLength: 1, maxLength: 3 });
  const property = fc.property(fc.nat(99), textArbitrary, (number, text) => {
    const { status } = parseNumber(`${number}${text}`, DOSE_AMOUNT_RULE);
    return status === 'malformed' || !/[\p{L}\p{S}\p{No}]/u.test(text);
  });
  fc.assert(property, { seed: 2, numRuns: 3000 });
});
