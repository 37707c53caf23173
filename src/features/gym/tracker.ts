import Dumbbell from 'lucide-react-native/icons/dumbbell';

import { gymMessages } from '@/i18n/messages/gym';
import { LatestEntryCard } from '@/tracker/tracker-card';
import { defineTracker } from '@/tracker/tracker-definition';
import { createLazyComponent } from '@/ui/lazy-module';

import { describeWorkout } from './describe-workout';
import { workoutRepository } from './workout-queries';

export const gymTracker = defineTracker({
  id: 'gym',
  title: gymMessages.title,
  addLabel: gymMessages.add,
  icon: Dumbbell,
  accent: 'blue',
  repository: workoutRepository,
  describeEntry: (workout, { formatter }) => ({
    value: describeWorkout(workout, formatter),
    detail: workout.note ?? undefined,
  }),
  loadSummary: (db, { profileId }) => workoutRepository.listLatest(db, profileId, 1),
  Card: LatestEntryCard,
  Screen: createLazyComponent(() => import('./gym-screen'), 'GymScreen'),
  Form: createLazyComponent(() => import('./workout-form'), 'WorkoutForm'),
  loadSchema: () => import('./entry-schema'),
  loadCsvFormat: () => import('./csv-format'),
});
