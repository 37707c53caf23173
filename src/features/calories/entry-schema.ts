import * as v from 'valibot';

import {
  createNumberSchema,
  createTextSchema,
  instantSchema,
  localDateSchema,
  type EntrySchema,
} from '@/domain/field-schemas';
import { CALORIE_RULE, MEAL_TYPES, type MealEntry } from '@/domain/meal';
import { TEXT_LIMITS } from '@/domain/record';
import { isPossibleLocalDate } from '@/domain/zoned-time';

export const entrySchema: EntrySchema<MealEntry> = v.pipe(
  v.object({
    mealType: v.picklist(MEAL_TYPES),
    description: createTextSchema(TEXT_LIMITS.label, 0),
    calories: createNumberSchema(CALORIE_RULE),
    eatenAt: instantSchema,
    localDate: localDateSchema,
  }),
  v.check(({ localDate, eatenAt }) => isPossibleLocalDate(localDate, eatenAt)),
);
