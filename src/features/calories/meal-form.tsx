import { CALORIE_RULE, MEAL_TYPES, suggestMealType, type MealEntry, type MealType } from '@/domain/meal';
import { TEXT_LIMITS } from '@/domain/record';
import { toLocalDate, toLocalDateTime } from '@/domain/zoned-time';
import { calorieMessages } from '@/i18n/messages/calories';
import { unitMessages } from '@/i18n/messages/units';
import { createEntryForm } from '@/tracker/entry-form';
import { createRecentEntriesQuery } from '@/tracker/recent-entries';
import { TimeField } from '@/tracker/time-field';
import { parseTimeInput, toTimeInput, type TimeInput } from '@/tracker/time-input';
import { toChoices } from '@/ui/chip';
import { ChoiceField } from '@/ui/form/choice-field';
import { acceptValue, combineFields } from '@/ui/form/field-result';
import { NumberField, parseNumberInput, toNumberInput, type NumberInput } from '@/ui/form/number-field';
import { Suggestions } from '@/ui/form/suggestions';
import { parseText, TextField } from '@/ui/form/text-field';

import { describeMeal } from './describe-calories';
import { mealRepository } from './meal-queries';

interface MealValues {
  mealType: MealType;
  description: string;
  calories: NumberInput;
  eatenAt: TimeInput;
}

export const MealForm = createEntryForm<MealEntry, MealValues, MealEntry[]>({
  editTitle: calorieMessages.edit,
  loadData: createRecentEntriesQuery(mealRepository, (meal) => meal.description),
  createValues: ({ entry, formatter, now, timeZone }) => ({
    mealType: entry?.mealType ?? suggestMealType(toLocalDateTime(now, timeZone).time),
    description: entry?.description ?? '',
    calories: toNumberInput(entry?.calories, formatter),
    eatenAt: toTimeInput(entry?.eatenAt),
  }),
  parseValues(values, context) {
    const { entry, formatter, timeZone } = context;
    return combineFields(
      {
        description: parseText(values.description, TEXT_LIMITS.label),
        calories: parseNumberInput(values.calories, CALORIE_RULE, formatter),
        eatenAt: parseTimeInput(values.eatenAt, context),
      },
      (fields) =>
        acceptValue({
          ...fields,
          mealType: values.mealType,
          localDate:
            entry?.eatenAt === fields.eatenAt ? entry.localDate : toLocalDate(fields.eatenAt, timeZone),
        }),
    );
  },
  Fields: ({ context: { entry, data: recentMeals, formatter } }) => (
    <>
      <TextField name="description" label={calorieMessages.description} autoFocus={!entry} isOptional />
      <NumberField
        name="calories"
        label={calorieMessages.title}
        suffix={unitMessages.kilocalorie}
        isInteger
        isLarge
      />
      {!entry && (
        <Suggestions<MealValues>
          label={calorieMessages.recent}
          suggestions={recentMeals.map((meal) => ({
            label: describeMeal(meal, formatter),
            values: { description: meal.description, calories: toNumberInput(meal.calories, formatter) },
          }))}
        />
      )}
      <ChoiceField
        name="mealType"
        label={calorieMessages.mealType}
        choices={toChoices(MEAL_TYPES, calorieMessages.mealTypes)}
        isStretched
      />
      <TimeField name="eatenAt" />
    </>
  ),
});
