import { useState, type ReactElement } from 'react';

import { isLocalDate } from '@/domain/local-date';
import {
  getSleepDates,
  inferStartDate,
  SLEEP_QUALITIES,
  suggestSleepRange,
  validateSleepRange,
  type SleepEntry,
} from '@/domain/sleep';
import type { TimeRange } from '@/domain/time';
import type { LocalDateTime } from '@/domain/zoned-time';
import { sleepMessages } from '@/i18n/messages/sleep';
import { createEntryForm } from '@/tracker/entry-form';
import type { ProfileContext } from '@/tracker/profile-context';
import { DateTimePickers } from '@/tracker/time-field';
import { getPickerValue, parseTimeInput, toTimeInput, type TimeInput } from '@/tracker/time-input';
import { ChoiceField } from '@/ui/form/choice-field';
import { Field } from '@/ui/form/field';
import { acceptValue, combineFields, rejectField, type FormResult } from '@/ui/form/field-result';
import { useFormValues } from '@/ui/form/use-form-field';
import { Headline } from '@/ui/headline';

import { findOverlappingSleep, sleepRepository } from './sleep-queries';

interface SleepValues {
  startAt: TimeInput;
  endAt: TimeInput;
  quality: number | null;
}

const RECENT_SESSION_COUNT = 30;

function parseRange(values: SleepValues, context: ProfileContext): FormResult<TimeRange> {
  return combineFields(
    { startAt: parseTimeInput(values.startAt, context), endAt: parseTimeInput(values.endAt, context) },
    (range) => {
      const errorCode = validateSleepRange(range);
      return errorCode ? rejectField('endAt', sleepMessages[errorCode]) : acceptValue(range);
    },
  );
}

function SleepFields({ context }: { context: ProfileContext }): ReactElement {
  const { values, updateValues } = useFormValues<SleepValues>();
  const [isStartDateChosen, setStartDateChosen] = useState(false);
  const range = parseRange(values, context).value;

  /** Until the user picks the start date, it follows from the other three values. */
  function updateStartDate(start: LocalDateTime, end: LocalDateTime): void {
    if (isStartDateChosen || !start.time || !end.time || !isLocalDate(end.date)) return;
    const date = inferStartDate(start.time, end);
    if (date !== start.date) updateValues({ startAt: { kind: 'local', date, time: start.time } });
  }

  return (
    <>
      <Headline value={range ? context.formatter.formatDuration(range.endAt - range.startAt) : '–'} />
      <Field name="startAt" label={sleepMessages.start}>
        <DateTimePickers
          name="startAt"
          label={sleepMessages.start}
          onChange={(start, part) =>
            part === 'date'
              ? setStartDateChosen(true)
              : updateStartDate(start, getPickerValue(values.endAt, context))
          }
        />
      </Field>
      <Field name="endAt" label={sleepMessages.end}>
        <DateTimePickers
          name="endAt"
          label={sleepMessages.end}
          onChange={(end) => updateStartDate(getPickerValue(values.startAt, context), end)}
        />
      </Field>
      <ChoiceField
        name="quality"
        label={sleepMessages.quality}
        hint={sleepMessages.qualityHint}
        choices={SLEEP_QUALITIES.map((value) => ({ value, label: String(value) }))}
        isOptional
        isStretched
      />
    </>
  );
}

export const SleepForm = createEntryForm<SleepEntry, SleepValues, SleepEntry[]>({
  editTitle: sleepMessages.edit,
  loadData: (db, profileId) => sleepRepository.listLatest(db, profileId, RECENT_SESSION_COUNT),
  createValues({ entry, data: recentSessions, now, timeZone }) {
    const { startAt, endAt } = entry ?? suggestSleepRange(recentSessions, now, timeZone);
    return { startAt: toTimeInput(startAt), endAt: toTimeInput(endAt), quality: entry?.quality ?? null };
  },
  parseValues(values, context) {
    const { entry, timeZone } = context;
    const { value: range, errors } = parseRange(values, context);
    if (errors) return { errors };
    // An edit that leaves the times alone keeps the stored dates, even after travel.
    const { localDate, nightDate } =
      entry?.startAt === range.startAt && entry.endAt === range.endAt
        ? entry
        : getSleepDates(range, timeZone);
    return acceptValue({ ...range, localDate, nightDate, quality: values.quality });
  },
  async reviewDraft(db, draft, _values, { formatter }) {
    const other = await findOverlappingSleep(db, draft);
    return other
      ? rejectField(
          'startAt',
          sleepMessages.overlap(
            formatter.formatDateTime(other.startAt),
            formatter.formatDateTime(other.endAt),
          ),
        )
      : { draft };
  },
  Fields: SleepFields,
});
