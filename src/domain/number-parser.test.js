import { parseNumber } from './number-parser';

const RULES = {
  integer: { min: 0, max: 10_000_000, maxDecimals: 0 },
  decimal: { min: 0, max: 10_000_000, maxDecimals: 3 },
  small: { min: 0.5, max: 72 },
  large: { min: 100, max: 5000 },
};

test.each([
  ['38.5', 'small', 38.5],
  ['38,5', 'small', 38.5],
  [' \t38.5\u00a0\n', 'small', 38.5],
  ['\u200f 38.5', 'small', 38.5],
  ['٣٨٫٥', 'small', 38.5],
  ['３８．５', 'small', 38.5],
  ['38.5123', 'small', 38.5123],
  [',75', 'small', 0.75],
  ['5.', 'small', 5],
  ['-0', 'integer', 0],
  ['5.0', 'integer', 5],
  ['1,200', 'integer', 1200],
  ['1.200', 'integer', 1200],
  ['12\u202f200', 'integer', 12_200],
  ['1’200', 'decimal', 1200],
  ['1,200', 'small', 1.2],
  ['1,200', 'large', 1200],
  ['0,125', 'decimal', 0.125],
  ['1234,567', 'decimal', 1234.567],
  ['1,200,000', 'decimal', 1_200_000],
  ['1.200,25', 'decimal', 1200.25],
  [` ${'7'.padStart(40, '0')} `, 'integer', 7],
])('%j in a field of kind %s is %d', (text, ruleName, value) => {
  expect(parseNumber(text, RULES[ruleName])).toEqual({ status: 'valid', value });
});

test.each([
  ...'38.5.1 5x x5 1e3 0x10 Infinity 5² ½ 1/2 1-2 --1 . - 1,2,3 1,200,5 1,200.000,5'.split(' '),
  '1 2',
  '7'.padStart(41, '0'),
])('%j is malformed', (text) => expect(parseNumber(text, RULES.decimal)).toEqual({ status: 'malformed' }));

test.each([
  [' \u200e', 'decimal', { status: 'empty' }],
  ['1,200', 'decimal', { status: 'ambiguous', values: [1.2, 1200] }],
  ['72.01', 'small', { status: 'outOfRange', value: 72.01 }],
  ['−5', 'small', { status: 'outOfRange', value: -5 }],
  ['2.5', 'integer', { status: 'tooPrecise', value: 2.5 }],
  ['0.0625', 'decimal', { status: 'tooPrecise', value: 0.0625 }],
])('%j in a field of kind %s is not corrected: %j', (text, ruleName, expected) => {
  expect(parseNumber(text, RULES[ruleName])).toEqual(expected);
});

test('decimalSeparator resolves the ambiguity of that separator only', () => {
  expect(parseNumber('1.125', RULES.decimal, '.')).toEqual({ status: 'valid', value: 1.125 });
  expect(parseNumber('1,125', RULES.decimal, '.').status).toBe('ambiguous');
  expect(parseNumber('1.125,5', RULES.decimal, '.')).toEqual({ status: 'valid', value: 1125.5 });
});

test('reads the digits of every decimal numbering system', () => {
  const texts = Intl.supportedValuesOf('numberingSystem')
    .map((numberingSystem) => (1_234_567_890).toLocaleString('en', { numberingSystem, useGrouping: false }))
    .filter((text) => /^\p{Nd}+$/u.test(text));
  expect(texts.length).toBeGreaterThan(60);
  expect(
    texts.filter((text) => parseNumber(text, { min: 0, max: Infinity }).value !== 1_234_567_890),
  ).toEqual([]);
});
