import { createDailyTotalsQuery } from '@/db/daily-totals';
import { createEntryRepository } from '@/db/entry-repository';
import { workoutEntries } from '@/db/schema';
import type { WorkoutEntry } from '@/domain/workout';

export const workoutRepository = createEntryRepository<WorkoutEntry>(workoutEntries, {
  date: workoutEntries.date,
});

export const listWorkoutMinutes = createDailyTotalsQuery(workoutRepository, workoutEntries.durationMin);
