import type { NumberRule } from './number-parser';
import type { Entry } from './record';
import type { Instant, LocalDate, LocalTime } from './time';

export const MEAL_TYPES = ['breakfast', 'lunch', 'dinner', 'snack'] as const;
export type MealType = (typeof MEAL_TYPES)[number];

export interface MealEntry extends Entry {
  mealType: MealType;
  /** May be empty. */
  description: string;
  calories: number;
  eatenAt: Instant;
  /** The date of `eatenAt` where it was logged, so travel does not move daily totals. */
  localDate: LocalDate;
}

export const CALORIE_RULE: NumberRule = { min: 0, max: 10_000, maxDecimals: 0 };

export function suggestMealType(time: LocalTime): MealType {
  if (time >= '05:00' && time < '11:00') return 'breakfast';
  if (time >= '11:00' && time < '14:30') return 'lunch';
  return time >= '17:00' && time < '21:30' ? 'dinner' : 'snack';
}
