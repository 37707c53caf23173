import { createDailyTotalsQuery } from '@/db/daily-totals';
import { createEntryRepository } from '@/db/entry-repository';
import { mealEntries } from '@/db/schema';
import type { MealEntry } from '@/domain/meal';

export const mealRepository = createEntryRepository<MealEntry>(mealEntries, {
  instant: mealEntries.eatenAt,
  date: mealEntries.localDate,
});

export const listCalorieTotals = createDailyTotalsQuery(mealRepository, mealEntries.calories);
