import { CALORIE_RULE, suggestMealType, type MealEntry, type MealType } from '@/domain/meal';
import { TEXT_LIMITS } from '@/domain/record';
import { getUtcOffsetMs } from '@/domain/utc-offset';
import { toLocalDateTime } from '@/domain/zoned-time';
import { csvColumnLabels as labels } from '@/i18n/messages/csv-columns';
import { csvAssumptions } from '@/i18n/messages/csv-rows';
import { createInstantColumns, LOCAL_DATE_COLUMN } from '@/serialization/csv/common-columns';
import { defineUnit, type CsvColumn } from '@/serialization/csv/csv-column';
import type { CsvFormat } from '@/serialization/csv/csv-format';
import { readQuantity } from '@/serialization/csv/number-cells';
import { indexKeywords } from '@/serialization/csv/row-reader';
import { formatInstantCells, readInstant, readLocalDate } from '@/serialization/csv/time-cells';

const KILOCALORIE = defineUnit('kcal', ['cal', 'cals'], 1, CALORIE_RULE);
const KILOJOULE = defineUnit('kJ', ['kilojoules'], 1 / 4.184, CALORIE_RULE);
const MEAL_TYPES = indexKeywords<MealType>({
  breakfast: [],
  lunch: [],
  dinner: ['supper'],
  snack: ['snacks'],
});
const DEFAULT_TIMES = { breakfast: '08:00', lunch: '12:30', snack: '15:30', dinner: '18:30' };
const DEFAULT_TIME_ASSUMPTION = csvAssumptions.mealTimes(DEFAULT_TIMES);

const EATEN_AT = createInstantColumns('eaten at');
const MEAL_TYPE: CsvColumn = { label: labels.mealType, aliases: ['meal', 'type'] };
const DESCRIPTION: CsvColumn = {
  label: labels.description,
  aliases: ['food', 'food name', 'item', 'meal', 'name', 'note', 'notes'],
};
const CALORIES: CsvColumn = {
  label: labels.calories,
  aliases: ['calories', 'energy', 'kcal', 'cal', 'cals'],
  units: [KILOCALORIE, KILOJOULE],
};

export const csvFormat: CsvFormat<MealEntry> = {
  columns: [...EATEN_AT, MEAL_TYPE, DESCRIPTION, CALORIES, LOCAL_DATE_COLUMN],
  requiredColumns: [[EATEN_AT[0], EATEN_AT[1]], [CALORIES]],
  parseRow(row) {
    let mealType = MEAL_TYPES.get(row.toNameKey(row.getCell(MEAL_TYPE)));
    const defaultTime = { time: DEFAULT_TIMES[mealType ?? 'snack'], assumption: DEFAULT_TIME_ASSUMPTION };
    const eatenAt = readInstant(row, EATEN_AT, defaultTime);
    let description = row.readText(DESCRIPTION, TEXT_LIMITS.label);
    if (!mealType) {
      // Users rename meals ("Meal 5"), or write the food itself in this column.
      description ||= row.readText(MEAL_TYPE, TEXT_LIMITS.label);
      mealType = suggestMealType(
        toLocalDateTime(eatenAt + getUtcOffsetMs(eatenAt, row.context.timeZone), 'UTC').time,
      );
      row.assumptions.push(csvAssumptions.mealType);
    }
    const { value, unit } = readQuantity(row, CALORIES, () => KILOCALORIE);
    const calories = Math.round(value * unit.factor);
    return { mealType, description, calories, eatenAt, localDate: readLocalDate(row, eatenAt) };
  },
  getDuplicateKey: ({ eatenAt, mealType, calories, description }) =>
    `${eatenAt} ${mealType} ${calories} ${description}`,
  formatRow: ({ eatenAt, mealType, description, calories, localDate }, { timeZone }) => [
    ...formatInstantCells(eatenAt, timeZone),
    mealType,
    { text: description },
    calories,
    localDate,
  ],
};
