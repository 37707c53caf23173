import fc from 'fast-check';

import { DOSE_AMOUNT_RULE } from '@/domain/medication';
import { Formatter } from '@/i18n/formatter';

import { TEST_LOCALE } from '../../../test/sqlite';
import { parseNumberInput, toNumberInput } from './number-field';

const createFormatter = (languageTag) => new Formatter({ ...TEST_LOCALE, languageTag }, 0, {});

test.each(['en-US', 'de-DE', 'fr-FR', 'ar-EG', 'fa-IR'])(
  'in %s, a stored amount is saved again unchanged, or asked about if retyped',
  (languageTag) => {
    const formatter = createFormatter(languageTag);
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 5_000_000 }), (thousandths) => {
        const amount = thousandths / 1000;
        const input = toNumberInput(amount, formatter);
        expect(parseNumberInput(input, DOSE_AMOUNT_RULE, formatter)).toEqual({ value: amount });
        const { value, error } = parseNumberInput({ text: input.text }, DOSE_AMOUNT_RULE, formatter);
        expect(error ? error.fixes.map((fix) => fix.value.exactValue) : [value]).toContain(amount);
      }),
      { seed: 5 },
    );
  },
);

test('"1.000" is asked about where a point can group thousands', () => {
  const parseIn = (languageTag) =>
    parseNumberInput({ text: '1.000' }, DOSE_AMOUNT_RULE, createFormatter(languageTag));
  expect(parseIn('en-US')).toEqual({ value: 1 });
  expect(parseIn('de-DE').error.fixes.map(({ label }) => label)).toEqual(['1', '1000']);
});
