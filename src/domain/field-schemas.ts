import * as v from 'valibot';

import { isLocalDate, MIN_DATE } from './local-date';
import { roundToDecimals } from './math';
import type { NumberRule } from './number-parser';
import { TEXT_LIMITS, type Entry, type EntryFields } from './record';
import { countCodePoints, sanitizeText } from './text';
import { DAY_MS } from './time';

/** Validates a tracker's fields when they come from a file. Forms apply the same rules, field by field. */
export type EntrySchema<T extends Entry> = v.GenericSchema<unknown, EntryFields<T>>;

export const instantSchema = v.pipe(
  v.number(),
  v.integer(),
  v.minValue(Date.parse(MIN_DATE) - DAY_MS),
  v.maxValue(Date.parse('9999-12-30')),
);

export const localDateSchema = v.pipe(
  v.string(),
  v.check((text) => isLocalDate(text) && text >= MIN_DATE),
);

export function createNumberSchema({ min, max, maxDecimals }: NumberRule): v.GenericSchema<unknown, number> {
  return v.pipe(
    v.number(),
    v.minValue(min),
    v.maxValue(max),
    v.check(
      (value) =>
        maxDecimals === undefined || Number.isInteger(value) || roundToDecimals(value, maxDecimals) === value,
    ),
  );
}

export function createTextSchema(maxLength: number, minLength = 1): v.GenericSchema<unknown, string> {
  return v.pipe(
    v.string(),
    v.minLength(minLength),
    // A code point is at most two UTF-16 units, so the first comparison rejects huge text without scanning it.
    v.check(
      (text) =>
        text.length <= 2 * maxLength && countCodePoints(text) <= maxLength && sanitizeText(text) === text,
    ),
  );
}

export const noteSchema = v.nullable(createTextSchema(TEXT_LIMITS.note));
