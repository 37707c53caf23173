import { csvColumnLabels as labels } from '@/i18n/messages/csv-columns';

import type { CsvColumn } from './csv-column';

/** The columns that together give an instant. Either of the first two may hold both the date and the time. */
export type InstantColumns = readonly [date: CsvColumn, time: CsvColumn, offset: CsvColumn];

export const PERSON_COLUMN: CsvColumn = {
  label: labels.person,
  aliases: ['child first name', 'child name', 'child', 'kid', 'baby', 'profile', 'patient', 'who', 'name'],
};
export const PERSON_ID_COLUMN: CsvColumn = {
  label: labels.personId,
  aliases: ['child id', 'profile id', 'patient id', 'user id', 'user'],
};
export const NOTE_COLUMN: CsvColumn = {
  label: labels.note,
  aliases: ['notes', 'comment', 'comments', 'remark', 'remarks', 'memo'],
};
export const UNIT_COLUMN: CsvColumn = { label: labels.unit, aliases: ['units', 'dose unit'] };
export const LOCAL_DATE_COLUMN: CsvColumn = { label: labels.localDate };

const TIMESTAMP_ALIASES = ['date time', 'date and time', 'timestamp', 'when', 'recorded at', 'logged at'];

/** For a tracker whose entries have a date and no time. */
export function createDateColumn(...aliases: string[]): CsvColumn {
  return { label: labels.date, aliases: [...aliases, ...TIMESTAMP_ALIASES, 'day', 'time'] };
}

export function createInstantColumns(...timeAliases: string[]): InstantColumns {
  return [
    { label: labels.date, aliases: [...TIMESTAMP_ALIASES, 'day'] },
    { label: labels.time, aliases: ['time of day', ...timeAliases] },
    { label: labels.offset, aliases: ['time zone'] },
  ];
}
