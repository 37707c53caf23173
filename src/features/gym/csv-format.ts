import { TEXT_LIMITS } from '@/domain/record';
import { WORKOUT_DURATION_RULE, type WorkoutEntry } from '@/domain/workout';
import { csvColumnLabels as labels } from '@/i18n/messages/csv-columns';
import { csvQuestions } from '@/i18n/messages/csv-rows';
import { createDateColumn, NOTE_COLUMN } from '@/serialization/csv/common-columns';
import { defineUnit, type CsvColumn } from '@/serialization/csv/csv-column';
import type { CsvFormat } from '@/serialization/csv/csv-format';
import { readQuantity, requireInRange, requireUnit } from '@/serialization/csv/number-cells';
import { listChoices } from '@/serialization/csv/question-log';
import type { RowReader } from '@/serialization/csv/row-reader';
import { readDate } from '@/serialization/csv/time-cells';

const SECOND = defineUnit('s', ['sec', 'secs', 'seconds'], 1 / 60, WORKOUT_DURATION_RULE);
const MINUTE = {
  ...defineUnit('min', ['m', 'mins', 'minute', 'minutes'], 1, WORKOUT_DURATION_RULE),
  subunit: SECOND,
};
const HOUR = {
  ...defineUnit('h', ['hr', 'hrs', 'hour', 'hours'], 60, WORKOUT_DURATION_RULE),
  subunit: MINUTE,
};
const UNITS = [MINUTE, HOUR, SECOND];

const DATE = createDateColumn('activity date', 'start', 'start time');
const ACTIVITY: CsvColumn = {
  label: labels.activity,
  aliases: ['exercise', 'workout', 'activity type', 'activity name', 'workout name', 'sport', 'type', 'name'],
};
const DURATION: CsvColumn = {
  label: labels.duration,
  aliases: ['duration', 'minutes', 'mins', 'min', 'exercise minutes', 'elapsed time', 'hours'],
  units: UNITS,
};

function readMinutes(row: RowReader): number {
  const text = row.getCell(DURATION);
  const match = /^(\d{1,3}):([0-5]\d)(?::([0-5]\d))?$/.exec(text);
  if (!match) {
    const { value, unit } = readQuantity(row, DURATION, () => requireUnit(row, DURATION, UNITS));
    return value * unit.factor;
  }
  const [, first, second, third] = match;
  const isInHours =
    third !== undefined ||
    row.requireAnswer('duration-format', () => ({
      prompt: csvQuestions.durationFormat(text),
      choices: listChoices(csvQuestions.durationFormats),
    })) === 'h:mm';
  const value = Number(first) * 60 + Number(second) + Number(third ?? 0) / 60;
  return requireInRange(row, DURATION, isInHours ? value : value / 60, MINUTE);
}

export const csvFormat: CsvFormat<WorkoutEntry> = {
  columns: [DATE, ACTIVITY, DURATION, NOTE_COLUMN],
  requiredColumns: [[DATE], [ACTIVITY], [DURATION]],
  parseRow: (row) => ({
    date: readDate(row, DATE),
    activity: row.readRequiredText(ACTIVITY, TEXT_LIMITS.label),
    durationMin: Math.round(readMinutes(row)),
    note: row.readNote(),
  }),
  getDuplicateKey: ({ date, activity, durationMin, note }) =>
    JSON.stringify([date, activity, durationMin, note]),
  formatRow: ({ date, activity, durationMin, note }) => [
    date,
    { text: activity },
    durationMin,
    { text: note },
  ],
};
