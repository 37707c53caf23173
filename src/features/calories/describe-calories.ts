import { findTotal, type DailyTotal } from '@/domain/daily-total';
import type { MealEntry } from '@/domain/meal';
import { joinDetails } from '@/i18n/date-formatter';
import type { Formatter } from '@/i18n/formatter';
import { calorieMessages } from '@/i18n/messages/calories';
import { unitMessages } from '@/i18n/messages/units';
import type { HeadlineProps } from '@/ui/headline';

export function formatCalories(calories: number, formatter: Formatter): string {
  return formatter.formatQuantity(calories, unitMessages.kilocalorie);
}

export function describeMeal({ description, calories }: MealEntry, formatter: Formatter): string {
  return joinDetails(description, formatCalories(calories, formatter));
}

export function describeToday(totals: readonly DailyTotal[], formatter: Formatter): HeadlineProps {
  const total = findTotal(totals, formatter.today);
  return {
    value: formatCalories(total ?? 0, formatter),
    detail: total === undefined ? calorieMessages.nothingToday : unitMessages.today,
  };
}
