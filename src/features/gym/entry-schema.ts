import * as v from 'valibot';

import {
  createNumberSchema,
  createTextSchema,
  localDateSchema,
  noteSchema,
  type EntrySchema,
} from '@/domain/field-schemas';
import { TEXT_LIMITS } from '@/domain/record';
import { WORKOUT_DURATION_RULE, type WorkoutEntry } from '@/domain/workout';

export const entrySchema: EntrySchema<WorkoutEntry> = v.object({
  date: localDateSchema,
  activity: createTextSchema(TEXT_LIMITS.label),
  durationMin: createNumberSchema(WORKOUT_DURATION_RULE),
  note: noteSchema,
});
