import type { MealType } from '@/domain/meal';

export const calorieMessages = {
  title: 'Calories',
  add: 'Add meal',
  edit: 'Edit meal',
  empty: 'Add a meal with its calories. Next time, it is one tap to repeat.',
  mealType: 'Meal type',
  mealTypes: { breakfast: 'Breakfast', lunch: 'Lunch', dinner: 'Dinner', snack: 'Snack' } satisfies Record<
    MealType,
    string
  >,
  description: 'Description',
  recent: 'Recent meals',
  nothingToday: 'Nothing logged today',
};
