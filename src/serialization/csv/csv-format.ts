import type { Entry, EntryFields } from '@/domain/record';
import type { TimeRange } from '@/domain/time';

import type { ColumnLayout, CsvColumn } from './csv-column';
import type { QuestionLog } from './question-log';
import type { CsvContext, RowReader } from './row-reader';

export interface ParsedEntry<T extends Entry = Entry> {
  /** The line on which each of the entry's rows starts. */
  lines: [number, ...number[]];
  fields: EntryFields<T>;
}

/** A string is written as it is, so text that a user typed must be given as `{ text }`. */
export type ExportCell = string | number | null | { text: string | null };

/** How a tracker's entries map to rows. A module that defines one must not import React Native. */
export interface CsvFormat<T extends Entry = Entry> extends ColumnLayout {
  parseRow(row: RowReader): EntryFields<T>;
  /** Joins entries that span several rows. */
  mergeEntries?(
    entries: ParsedEntry<T>[],
    source: { hasColumn(column: CsvColumn): boolean; questionLog: QuestionLog },
  ): ParsedEntry<T>[];
  /** An entry whose key equals that of a stored entry is a duplicate of it. */
  getDuplicateKey(fields: EntryFields<T>, context: CsvContext): string;
  /** Set if a profile's entries must not overlap. */
  getTimeRange?(fields: EntryFields<T>): TimeRange;
  /** Defaults to `columns`. */
  exportColumns?: readonly CsvColumn[];
  /** Returns one cell for each of `exportColumns`. */
  formatRow(entry: T, context: CsvContext): ExportCell[];
}
