import { roundToDecimals } from '@/domain/math';
import {
  fromKilograms,
  fromPoundsAndOunces,
  OUNCE_RULE,
  toKilograms,
  toPoundsAndOunces,
  WEIGHT_RULES,
  type WeightEntry,
} from '@/domain/weight';
import { csvColumnLabels as labels } from '@/i18n/messages/csv-columns';
import { csvRowMessages } from '@/i18n/messages/csv-rows';
import { createDateColumn, NOTE_COLUMN, UNIT_COLUMN } from '@/serialization/csv/common-columns';
import { defineUnit, type CsvColumn } from '@/serialization/csv/csv-column';
import type { CsvFormat } from '@/serialization/csv/csv-format';
import { readNumber, readQuantity, requireInRange, requireUnit } from '@/serialization/csv/number-cells';
import type { RowReader } from '@/serialization/csv/row-reader';
import { readDate } from '@/serialization/csv/time-cells';

/** Slightly wider than the rule for decimal pounds, to include 1 lb 1.7 oz, which the form accepts. */
const POUND_RANGE = { min: WEIGHT_RULES.lb.min - 0.004, max: WEIGHT_RULES.lb.max };

// Metric factors are relative to the kilogram, and imperial ones to the pound.
const KILOGRAM = defineUnit('kg', ['kgs', 'kilos', 'kilograms'], 1, WEIGHT_RULES.kg);
const GRAM = defineUnit('g', ['grams'], 0.001, WEIGHT_RULES.kg);
const OUNCE = defineUnit('oz', ['ounces'], 1 / 16, POUND_RANGE);
const POUND = { ...defineUnit('lb', ['lbs', 'pounds'], 1, POUND_RANGE), subunit: OUNCE };
const STONE = { ...defineUnit('st', ['stone', 'stones'], 14, POUND_RANGE), subunit: POUND };

const DATE = createDateColumn('measured on');
const WEIGHT: CsvColumn = {
  label: labels.weight,
  aliases: ['body weight', 'value', 'kg', 'lb', 'lbs', 'pounds'],
  units: [KILOGRAM, GRAM, POUND, OUNCE, STONE],
};
const OUNCES: CsvColumn = { label: labels.ounces, aliases: ['oz', 'weight oz'] };

function readWeight(row: RowReader): Pick<WeightEntry, 'valueKg' | 'enteredUnit'> {
  const hasOunces = !row.isBlank(OUNCES);
  const { value, unit, isCompound } = readQuantity(
    row,
    WEIGHT,
    () => (hasOunces ? POUND : requireUnit(row, WEIGHT, [KILOGRAM, POUND])),
    hasOunces,
  );
  if (hasOunces && unit !== POUND) row.rejectCell(OUNCES, csvRowMessages.conflictingUnit);
  if (unit === KILOGRAM || unit === GRAM)
    return { valueKg: toKilograms(value * unit.factor, 'kg'), enteredUnit: 'kg' };

  const ounces = hasOunces ? readNumber(row, OUNCES, OUNCE_RULE) : 0;
  const pounds = requireInRange(row, WEIGHT, value * unit.factor + ounces * OUNCE.factor, POUND);
  return hasOunces || (isCompound && unit === POUND)
    ? { valueKg: fromPoundsAndOunces(0, roundToDecimals(pounds / OUNCE.factor, 1)), enteredUnit: 'lbOz' }
    : { valueKg: toKilograms(roundToDecimals(pounds, WEIGHT_RULES.lb.maxDecimals), 'lb'), enteredUnit: 'lb' };
}

export const csvFormat: CsvFormat<WeightEntry> = {
  columns: [DATE, WEIGHT, UNIT_COLUMN, OUNCES, NOTE_COLUMN],
  requiredColumns: [[DATE], [WEIGHT]],
  parseRow: (row) => ({ measuredOn: readDate(row, DATE), ...readWeight(row), note: row.readNote() }),
  getDuplicateKey: ({ measuredOn, valueKg }) => `${measuredOn} ${valueKg}`,
  formatRow({ measuredOn, valueKg, enteredUnit, note }) {
    if (enteredUnit !== 'lbOz')
      return [measuredOn, fromKilograms(valueKg, enteredUnit), enteredUnit, null, { text: note }];
    const { pounds, ounces } = toPoundsAndOunces(valueKg);
    return [measuredOn, pounds, POUND.id, ounces, { text: note }];
  },
};
