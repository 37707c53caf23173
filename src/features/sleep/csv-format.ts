import { addDays } from '@/domain/local-date';
import { getSleepDates, inferStartDate, validateSleepRange, type SleepEntry } from '@/domain/sleep';
import { fromMinuteOfDay, MINUTE_MS, type LocalDate, type TimeRange } from '@/domain/time';
import { getUtcOffsetMs } from '@/domain/utc-offset';
import { csvColumnLabels as labels } from '@/i18n/messages/csv-columns';
import { csvQuestions, csvRowMessages } from '@/i18n/messages/csv-rows';
import { sleepMessages } from '@/i18n/messages/sleep';
import { LOCAL_DATE_COLUMN, type InstantColumns } from '@/serialization/csv/common-columns';
import type { CsvColumn } from '@/serialization/csv/csv-column';
import type { CsvFormat } from '@/serialization/csv/csv-format';
import { readNumber } from '@/serialization/csv/number-cells';
import { listChoices } from '@/serialization/csv/question-log';
import type { RowReader } from '@/serialization/csv/row-reader';
import {
  formatInstantCells,
  readAdjacentDate,
  readDate,
  readLocalDate,
  readWallClockTime,
  resolveInstant,
} from '@/serialization/csv/time-cells';

const NAP = 'nap';

const START: InstantColumns = [
  { label: labels.startDate, aliases: ['night of'] },
  {
    label: labels.startTime,
    aliases: ['start', 'start at', 'sleep start', 'from', 'fell asleep', 'asleep', 'bedtime'],
  },
  { label: labels.startOffset },
];
const END: InstantColumns = [
  { label: labels.endDate },
  {
    label: labels.endTime,
    aliases: ['end', 'stop', 'end at', 'sleep end', 'to', 'wake', 'wake time', 'wake up', 'woke', 'woke up'],
  },
  { label: labels.endOffset },
];
/** One date for both times, as in a spreadsheet with a row per night. */
const DATE: CsvColumn = { label: labels.date, aliases: ['day'] };
const QUALITY: CsvColumn = { label: labels.quality, aliases: ['rating', 'sleep quality'] };
const NIGHT_DATE: CsvColumn = { label: labels.nightDate };
const EXPORT_COLUMNS = [...START, ...END, QUALITY, LOCAL_DATE_COLUMN, NIGHT_DATE];

function readRange(row: RowReader): TimeRange {
  const [start, end] = [readWallClockTime(row, START), readWallClockTime(row, END)];
  const rejectMissingTime = ([dateColumn, timeColumn]: InstantColumns): never =>
    row.rejectCell(row.hasColumn(timeColumn) ? timeColumn : dateColumn, csvRowMessages.missingTime);
  const startTimeMs = start.timeMs ?? rejectMissingTime(START);
  const endTimeMs = end.timeMs ?? rejectMissingTime(END);

  let { date: startDate } = start;
  let { date: endDate } = end;
  if (startDate === undefined || endDate === undefined) {
    const date = startDate ?? endDate ?? readDate(row, DATE);
    const inferredStartDate = inferStartDate(fromMinuteOfDay(startTimeMs / MINUTE_MS), {
      date,
      time: fromMinuteOfDay(endTimeMs / MINUTE_MS),
    });
    const isStartDate =
      inferredStartDate !== date && !endDate && (!!startDate || askDateMeaning(row) === 'start');
    [startDate, endDate] = isStartDate ? [date, addDays(date, 1)] : [inferredStartDate, date];
  }
  const range = {
    startAt: resolveInstant(row, { date: startDate, timeMs: startTimeMs, offsetMs: start.offsetMs }),
    endAt: resolveInstant(row, { date: endDate, timeMs: endTimeMs, offsetMs: end.offsetMs }),
  };
  const errorCode = validateSleepRange(range);
  return errorCode ? row.rejectRow(sleepMessages[errorCode]) : range;
}

function askDateMeaning(row: RowReader): string {
  return row.requireAnswer('sleep-date', () => ({
    prompt: csvQuestions.sleepDate,
    choices: listChoices(csvQuestions.sleepDates),
  }));
}

function readQuality(row: RowReader): number | null {
  const rating = row.isBlank(QUALITY) ? 0 : readNumber(row, QUALITY, { min: 0, max: 5 });
  return Number.isInteger(rating) ? rating || null : row.rejectCell(QUALITY, csvRowMessages.malformedRating);
}

function readNightDate(
  row: RowReader,
  { startAt, endAt }: TimeRange,
  localDate: LocalDate,
): LocalDate | null {
  const text = row.getCell(NIGHT_DATE);
  if (text !== '') return text.toLowerCase() === NAP ? null : readAdjacentDate(row, NIGHT_DATE, localDate);
  const offsetMs = getUtcOffsetMs(Math.floor((startAt + endAt) / 2), row.context.timeZone);
  return getSleepDates({ startAt: startAt + offsetMs, endAt: endAt + offsetMs }, 'UTC').nightDate;
}

export const csvFormat: CsvFormat<SleepEntry> = {
  columns: [...EXPORT_COLUMNS, DATE],
  requiredColumns: [
    [START[1], START[0]],
    [END[1], END[0]],
  ],
  identifyingColumn: START[1],
  parseRow(row) {
    const range = readRange(row);
    const localDate = readLocalDate(row, range.endAt);
    const nightDate = readNightDate(row, range, localDate);
    return { startAt: range.startAt, endAt: range.endAt, quality: readQuality(row), localDate, nightDate };
  },
  getDuplicateKey: ({ startAt, endAt }) => `${startAt} ${endAt}`,
  getTimeRange: (session) => session,
  exportColumns: EXPORT_COLUMNS,
  formatRow: ({ startAt, endAt, quality, localDate, nightDate }, { timeZone }) => [
    ...formatInstantCells(startAt, timeZone),
    ...formatInstantCells(endAt, timeZone),
    quality,
    localDate,
    nightDate ?? NAP,
  ],
};
