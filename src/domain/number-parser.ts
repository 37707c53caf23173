import { isInRange, roundToDecimals, type NumberRange } from './math';

export interface NumberRule extends NumberRange {
  /** 0 declares an integer field. Without it, any precision is accepted. */
  maxDecimals?: number;
}

export type NumberParseResult =
  | { status: 'valid' | 'outOfRange' | 'tooPrecise'; value: number }
  | { status: 'ambiguous'; values: number[] }
  | { status: 'empty' | 'malformed' };

const DIGIT_PATTERN = /\p{Nd}/u;
const UNGROUPED_PATTERN = /^(?:\d+[.,٫]?\d*|[.,٫]\d+)$/;
const GROUPED_PATTERN = /^([1-9]\d{0,2}([.,'’ ٬])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,٫](\d+))?$/;
const MAX_TEXT_LENGTH = 40;

/** Unicode encodes each script's digits as a contiguous run from zero to nine. */
function getDigitValue(digit: string): number {
  const codePoint = digit.codePointAt(0) as number;
  let offset = 0;
  while (DIGIT_PATTERN.test(String.fromCodePoint(codePoint - offset - 1))) offset += 1;
  return offset % 10;
}

/** Replaces the decimal digits of every script with ASCII digits, and drops directional marks. */
export function normalizeDigits(text: string): string {
  return text.replace(/\p{Cf}/gu, '').replace(/(?![0-9])\p{Nd}/gu, (digit) => String(getDigitValue(digit)));
}

/** Lists the values that `text` can denote: its separator read as a decimal mark, then as a group mark. */
function listInterpretations(text: string, isIntegerField: boolean, decimalSeparator?: string): number[] {
  const ungrouped = UNGROUPED_PATTERN.test(text) ? [Number(text.replace(/\D/, '.'))] : [];
  const match = GROUPED_PATTERN.exec(text);
  if (!match) return ungrouped;
  const [, integerText = '', groupSeparator, fractionText = ''] = match;
  const grouped = Number(`${integerText.replace(/\D/g, '')}.${fractionText}`);
  if (isIntegerField || ungrouped.length === 0) return [grouped];
  return groupSeparator === decimalSeparator ? ungrouped : [...ungrouped, grouped];
}

/**
 * Parses a number that a person typed, and checks it against `rule`.
 *
 * `1,200` is 1200 in an integer field. In a decimal field it is whichever of 1.2 and 1200 is in range,
 * and ambiguous if both are, unless `decimalSeparator` declares that separator a decimal mark.
 */
export function parseNumber(text: string, rule: NumberRule, decimalSeparator?: '.' | ','): NumberParseResult {
  if (text.trim().length > MAX_TEXT_LENGTH) return { status: 'malformed' };
  const trimmedText = normalizeDigits(text).trim();
  if (trimmedText === '') return { status: 'empty' };

  // Only separators are NFKC-normalized: applied to the whole text, it would turn "5²" into "52".
  const normalizedText = trimmedText.replace(/[\s．，]/g, (mark) => mark.normalize('NFKC'));
  const unsignedText = normalizedText.replace(/^[-−]/, '');
  const sign = unsignedText === normalizedText ? 1 : -1;
  const values = listInterpretations(unsignedText, rule.maxDecimals === 0, decimalSeparator).map(
    (magnitude) => sign * magnitude + 0, // Adding 0 turns -0 into 0.
  );
  if (values[0] === undefined) return { status: 'malformed' };

  const valuesInRange = values.filter((value) => isInRange(value, rule));
  const [value] = valuesInRange;
  if (value === undefined) return { status: 'outOfRange', value: values[0] };
  if (valuesInRange.length > 1) return { status: 'ambiguous', values: valuesInRange };
  const isTooPrecise = rule.maxDecimals !== undefined && roundToDecimals(value, rule.maxDecimals) !== value;
  return { status: isTooPrecise ? 'tooPrecise' : 'valid', value };
}
