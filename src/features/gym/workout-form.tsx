import { TEXT_LIMITS } from '@/domain/record';
import { WORKOUT_DURATION_RULE, type WorkoutEntry } from '@/domain/workout';
import { formMessages } from '@/i18n/messages/form';
import { gymMessages } from '@/i18n/messages/gym';
import { unitMessages } from '@/i18n/messages/units';
import { DateField } from '@/tracker/date-field';
import { createEntryForm } from '@/tracker/entry-form';
import { NoteField, parseNote } from '@/tracker/note-field';
import { createRecentEntriesQuery } from '@/tracker/recent-entries';
import { parseDateInput } from '@/tracker/time-input';
import { acceptValue, combineFields } from '@/ui/form/field-result';
import { NumberField, parseNumberInput, toNumberInput, type NumberInput } from '@/ui/form/number-field';
import { Suggestions } from '@/ui/form/suggestions';
import { parseRequiredText, TextField } from '@/ui/form/text-field';

import { describeWorkout } from './describe-workout';
import { workoutRepository } from './workout-queries';

interface WorkoutValues {
  activity: string;
  durationMin: NumberInput;
  date: string;
  note: string;
}

export const WorkoutForm = createEntryForm<WorkoutEntry, WorkoutValues, WorkoutEntry[]>({
  editTitle: gymMessages.edit,
  loadData: createRecentEntriesQuery(workoutRepository, (workout) => workout.activity),
  createValues: ({ entry, formatter, today }) => ({
    activity: entry?.activity ?? '',
    durationMin: toNumberInput(entry?.durationMin, formatter),
    date: entry?.date ?? today,
    note: entry?.note ?? '',
  }),
  parseValues: (values, { formatter, today }) =>
    combineFields(
      {
        activity: parseRequiredText(values.activity, TEXT_LIMITS.label, gymMessages.requiredActivity),
        durationMin: parseNumberInput(values.durationMin, WORKOUT_DURATION_RULE, formatter),
        date: parseDateInput(values.date, today),
        note: parseNote(values.note),
      },
      acceptValue,
    ),
  Fields: ({ context: { entry, data: recentWorkouts, formatter } }) => (
    <>
      <TextField name="activity" label={gymMessages.activity} autoFocus={!entry} />
      <NumberField
        name="durationMin"
        label={gymMessages.duration}
        suffix={unitMessages.minute}
        isInteger
        isLarge
      />
      {!entry && (
        <Suggestions<WorkoutValues>
          label={gymMessages.recent}
          suggestions={recentWorkouts.map((workout) => ({
            label: describeWorkout(workout, formatter),
            values: {
              activity: workout.activity,
              durationMin: toNumberInput(workout.durationMin, formatter),
            },
          }))}
        />
      )}
      <DateField name="date" label={formMessages.date} />
      <NoteField />
    </>
  ),
});
