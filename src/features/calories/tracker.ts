import Utensils from 'lucide-react-native/icons/utensils';

import { calorieMessages } from '@/i18n/messages/calories';
import { defineTracker } from '@/tracker/tracker-definition';
import { createLazyComponent } from '@/ui/lazy-module';

import { CalorieCard, loadCalorieSummary } from './calorie-card';
import { describeMeal } from './describe-calories';
import { mealRepository } from './meal-queries';

export const calorieTracker = defineTracker({
  id: 'calories',
  title: calorieMessages.title,
  addLabel: calorieMessages.add,
  icon: Utensils,
  accent: 'brown',
  repository: mealRepository,
  describeEntry: (meal, { formatter }) => ({ value: describeMeal(meal, formatter) }),
  loadSummary: loadCalorieSummary,
  Card: CalorieCard,
  Screen: createLazyComponent(() => import('./calorie-screen'), 'CalorieScreen'),
  Form: createLazyComponent(() => import('./meal-form'), 'MealForm'),
  loadSchema: () => import('./entry-schema'),
  loadCsvFormat: () => import('./csv-format'),
});
