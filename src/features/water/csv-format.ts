import { ML_PER_FLUID_OUNCE, WATER_AMOUNT_RULES, type WaterEntry } from '@/domain/water';
import { csvColumnLabels as labels } from '@/i18n/messages/csv-columns';
import { unitMessages } from '@/i18n/messages/units';
import { createInstantColumns, LOCAL_DATE_COLUMN, UNIT_COLUMN } from '@/serialization/csv/common-columns';
import { defineUnit, type CsvColumn } from '@/serialization/csv/csv-column';
import type { CsvFormat } from '@/serialization/csv/csv-format';
import { readQuantity, requireUnit } from '@/serialization/csv/number-cells';
import { formatInstantCells, NOON, readInstant, readLocalDate } from '@/serialization/csv/time-cells';

const MILLILITER = defineUnit('ml', ['millilitres', 'milliliters'], 1, WATER_AMOUNT_RULES.ml);
const LITER = defineUnit('l', ['litre', 'litres', 'liter', 'liters'], 1000, WATER_AMOUNT_RULES.ml);
const FLUID_OUNCE = {
  ...defineUnit('floz', ['oz', 'ounces', 'fl oz us'], ML_PER_FLUID_OUNCE, WATER_AMOUNT_RULES.ml),
  label: unitMessages.water.floz,
};

const LOGGED_AT = createInstantColumns();
const AMOUNT: CsvColumn = {
  label: labels.water,
  aliases: ['water intake', 'amount', 'volume', 'intake', 'ml', 'fl oz', 'oz', 'value'],
  units: [MILLILITER, LITER, FLUID_OUNCE],
};

export const csvFormat: CsvFormat<WaterEntry> = {
  columns: [...LOGGED_AT, AMOUNT, UNIT_COLUMN, LOCAL_DATE_COLUMN],
  requiredColumns: [[LOGGED_AT[0], LOGGED_AT[1]], [AMOUNT]],
  parseRow(row) {
    const loggedAt = readInstant(row, LOGGED_AT, NOON);
    const { value, unit } = readQuantity(row, AMOUNT, () =>
      requireUnit(row, AMOUNT, [MILLILITER, FLUID_OUNCE]),
    );
    return { amountMl: Math.round(value * unit.factor), loggedAt, localDate: readLocalDate(row, loggedAt) };
  },
  getDuplicateKey: ({ loggedAt, amountMl }) => `${loggedAt} ${amountMl}`,
  formatRow: ({ loggedAt, amountMl, localDate }, { timeZone }) => [
    ...formatInstantCells(loggedAt, timeZone),
    amountMl,
    MILLILITER.id,
    localDate,
  ],
};
