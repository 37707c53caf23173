import { countDaysBetween, MIN_DATE, toEpochDay } from '@/domain/local-date';
import {
  DAY_MS,
  fromMinuteOfDay,
  isFutureInstant,
  MINUTE_MS,
  toMinuteOfDay,
  type Instant,
  type LocalDate,
  type LocalTime,
} from '@/domain/time';
import { getUtcOffsetMs } from '@/domain/utc-offset';
import { isPossibleLocalDate, listPossibleInstants, toLocalDate } from '@/domain/zoned-time';
import { csvAssumptions, csvQuestions, csvRowMessages as messages } from '@/i18n/messages/csv-rows';
import { formMessages } from '@/i18n/messages/form';

import { LOCAL_DATE_COLUMN, type InstantColumns } from './common-columns';
import type { CsvColumn } from './csv-column';
import { parseUtcOffset, splitDateTime } from './date-time-parser';
import { listChoices } from './question-log';
import type { RowReader } from './row-reader';

export interface WallClockTime {
  date: LocalDate;
  /** Milliseconds since midnight. */
  timeMs: number;
  /** Unset if the file gives none. */
  offsetMs?: number;
}

function resolveDate(row: RowReader, column: CsvColumn, dateText: string): LocalDate {
  const candidates = row.listDateCandidates(dateText);
  let [candidate] = candidates;
  if (!candidate) return row.rejectCell(column, messages.malformedDateTime);
  if (candidate.order) {
    const { date } = candidate;
    if (row.questionLog.answers['date-order'] || candidates.some((other) => other.date !== date)) {
      const order = row.requireAnswer('date-order', () => ({
        prompt: csvQuestions.dateOrder(dateText),
        choices: listChoices(csvQuestions.dateOrders).filter(
          ({ value }) => value !== 'ymd' || !/\d{4}/.test(dateText),
        ),
      }));
      candidate =
        candidates.find((other) => other.order === order) ?? row.rejectCell(column, messages.wrongDateOrder);
    } else if (candidates.length === 1) row.questionLog.addEvidence('date-order', candidate.order);
  }
  return candidate.date < MIN_DATE ? row.rejectCell(column, formMessages.dateTooEarly) : candidate.date;
}

function readDateTimeCell(
  row: RowReader,
  column: CsvColumn,
  text = row.getCell(column),
): Partial<WallClockTime> {
  if (text === '') return {};
  const parts = splitDateTime(text) ?? row.rejectCell(column, messages.malformedDateTime);
  if (parts.assumption) row.assumptions.push(csvAssumptions[parts.assumption]);
  const headerOffset = /(?:\b|_)((?:utc|gmt)(?:[+-][\d:]+)?)\b/i.exec(row.getHeader(column))?.[1];
  return {
    date: parts.dateText === '' ? undefined : resolveDate(row, column, parts.dateText),
    timeMs: parts.timeMs,
    offsetMs: parts.offsetMs ?? (headerOffset === undefined ? undefined : parseUtcOffset(headerOffset)),
  };
}

function readCalendarDate(row: RowReader, column: CsvColumn): LocalDate {
  const { date, timeMs, offsetMs } = readDateTimeCell(row, column);
  if (date === undefined) return row.rejectCell(column, messages.missingDate);
  // A UTC timestamp does not give the local date, except that midnight UTC conventionally encodes a bare date.
  return offsetMs === 0 && timeMs
    ? toLocalDate(toEpochDay(date) * DAY_MS + timeMs, row.context.timeZone)
    : date;
}

/** Reads a calendar date that is not in the future. */
export function readDate(row: RowReader, column: CsvColumn): LocalDate {
  const date = readCalendarDate(row, column);
  return date > row.today ? row.rejectCell(column, formMessages.futureDate) : date;
}

/** Reads whichever of a date, a time and an offset `columns` hold. */
export function readWallClockTime(
  row: RowReader,
  [dateColumn, timeColumn, offsetColumn]: InstantColumns,
): Partial<WallClockTime> {
  const dateCell = readDateTimeCell(row, dateColumn);
  const timeCell = readDateTimeCell(row, timeColumn);
  if (dateCell.date && timeCell.date && Math.abs(countDaysBetween(dateCell.date, timeCell.date)) > 1)
    row.rejectCell(timeColumn, messages.conflictingDate);
  const offsetText = row.getCell(offsetColumn);
  let offsetMs = timeCell.timeMs === undefined ? dateCell.offsetMs : timeCell.offsetMs;
  if (offsetMs === undefined && offsetText !== '' && offsetText !== row.context.timeZone)
    offsetMs = parseUtcOffset(offsetText) ?? row.rejectCell(offsetColumn, messages.malformedOffset);
  return { date: timeCell.date ?? dateCell.date, timeMs: timeCell.timeMs ?? dateCell.timeMs, offsetMs };
}

function resolveLocalTime(row: RowReader, date: LocalDate, timeMs: number): Instant {
  row.assumptions.push(row.timeZoneAssumption);
  const time = fromMinuteOfDay(Math.floor(timeMs / MINUTE_MS));
  const [first, second] = listPossibleInstants({ date, time }, row.context.timeZone).map(
    (instant) => instant + (timeMs % MINUTE_MS),
  );
  if (first === undefined) return row.rejectRow(formMessages.skippedTime(time));
  if (second === undefined) return first;
  const occurrence = row.requireAnswer('repeated-time', () => ({
    prompt: csvQuestions.repeatedTime(date, time),
    choices: listChoices({ first: formMessages.firstOccurrence, second: formMessages.secondOccurrence }),
  }));
  return occurrence === 'first' ? first : second;
}

/** Converts to an instant that is not in the future. */
export function resolveInstant(
  row: RowReader,
  { date, timeMs, offsetMs }: WallClockTime,
  futureReason = formMessages.futureTime,
): Instant {
  const instant =
    offsetMs === undefined
      ? resolveLocalTime(row, date, timeMs)
      : toEpochDay(date) * DAY_MS + timeMs - offsetMs;
  return isFutureInstant(instant, row.context.now) ? row.rejectRow(futureReason) : instant;
}

/** In a handwritten log, often only the first row of a day has the date. */
function readDateAbove(row: RowReader, column: CsvColumn): LocalDate | undefined {
  const text = row.findCellAbove(column);
  if (text === undefined) return undefined;
  const answer = row.requireAnswer('missing-date', () => ({
    prompt: csvQuestions.missingDate,
    choices: listChoices(csvQuestions.missingDates),
  }));
  return answer === 'above' ? readDateTimeCell(row, column, text).date : undefined;
}

/** The time of day for a row that has none, and the sentence that tells the user so. */
interface DefaultTime {
  time: LocalTime;
  assumption: string;
}

export const NOON: DefaultTime = { time: '12:00', assumption: csvAssumptions.noon };

/** Without `defaultTime`, a row that has no time of day is rejected. */
export function readInstant(row: RowReader, columns: InstantColumns, defaultTime?: DefaultTime): Instant {
  const [dateColumn, timeColumn] = columns;
  const { date: ownDate, timeMs, offsetMs } = readWallClockTime(row, columns);
  const date = ownDate ?? (timeMs === undefined ? undefined : readDateAbove(row, dateColumn));
  if (date === undefined)
    return row.rejectCell(row.hasColumn(dateColumn) ? dateColumn : timeColumn, messages.missingDate);
  if (timeMs !== undefined) return resolveInstant(row, { date, timeMs, offsetMs });
  if (defaultTime === undefined)
    return row.rejectCell(row.hasColumn(timeColumn) ? timeColumn : dateColumn, messages.missingTime);
  row.assumptions.push(defaultTime.assumption);
  return resolveInstant(
    row,
    { date, timeMs: toMinuteOfDay(defaultTime.time) * MINUTE_MS, offsetMs },
    date > row.today ? formMessages.futureDate : messages.futureDefaultTime(defaultTime.time),
  );
}

/** Reads the exported date on which `instant` happened, which differs from its date here after travel. */
export function readLocalDate(row: RowReader, instant: Instant): LocalDate {
  if (row.getCell(LOCAL_DATE_COLUMN) === '') return toLocalDate(instant, row.context.timeZone);
  const date = readCalendarDate(row, LOCAL_DATE_COLUMN);
  return isPossibleLocalDate(date, instant)
    ? date
    : row.rejectCell(LOCAL_DATE_COLUMN, messages.conflictingDate);
}

/** Reads a date that is at most one day from `referenceDate`. */
export function readAdjacentDate(row: RowReader, column: CsvColumn, referenceDate: LocalDate): LocalDate {
  const date = readCalendarDate(row, column);
  const isAdjacent = Math.abs(countDaysBetween(date, referenceDate)) <= 1;
  return isAdjacent ? date : row.rejectCell(column, messages.conflictingDate);
}

/** Formats the cells of `InstantColumns`. A spreadsheet would read a bare `+01:00` as a formula. */
export function formatInstantCells(instant: Instant, timeZone: string): [string, string, string] {
  const offsetMinutes = Math.round(getUtcOffsetMs(instant, timeZone) / MINUTE_MS);
  const isoText = new Date(instant + offsetMinutes * MINUTE_MS).toISOString();
  return [
    isoText.slice(0, 10),
    isoText.slice(11, 23).replace(/(?::00)?\.000$/, ''),
    `UTC${offsetMinutes < 0 ? '-' : '+'}${fromMinuteOfDay(Math.abs(offsetMinutes))}`,
  ];
}
