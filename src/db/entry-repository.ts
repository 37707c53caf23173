import { and, asc, between, desc, eq, getTableColumns, gte, lt, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import { addDays, type DateRange } from '@/domain/local-date';
import type { Entry } from '@/domain/record';
import type { Instant, LocalDate, TimeRange } from '@/domain/time';
import { toLocalDate, toTimeRange } from '@/domain/zoned-time';

import type { QueryRunner } from './database';
import { createRecordRepository, type RecordRepository, type RecordTable } from './record-repository';

export type EntryTable<T extends Entry = Entry> = RecordTable<T> & { profileId: SQLiteColumn };

/** The columns that say when an entry happened. The table is indexed on `(profileId, instant ?? date)`. */
type TimeColumns =
  { instant: SQLiteColumn; date?: SQLiteColumn } | { instant?: undefined; date: SQLiteColumn };

/** A position in a history. `rowId` orders entries with equal times by insertion. */
export interface EntryCursor {
  time: Instant | LocalDate;
  rowId: number;
}

export interface EntryRow<T extends Entry> {
  entry: T;
  cursor: EntryCursor;
}

export interface EntryRepository<T extends Entry> extends RecordRepository<T> {
  table: EntryTable<T>;
  timeColumns: TimeColumns;
  /** Returns undefined for a tracker whose entries have only a date. */
  getInstant(entry: T): Instant | undefined;
  getDate(entry: T, timeZone: string): LocalDate;
  matchProfile(profileId: string): SQL;
  matchDates(range: DateRange, timeZone: string): SQL | undefined;
  /** Lists the rows that match `condition` and follow `after`, newest first. */
  listPage(
    db: QueryRunner,
    condition: SQL | undefined,
    limit: number,
    after?: EntryCursor,
  ): Promise<EntryRow<T>[]>;
  /** Lists a profile's newest entries that match `condition`, newest first. */
  listLatest(db: QueryRunner, profileId: string, limit: number, condition?: SQL): Promise<T[]>;
  /** Lists a profile's entries that match `condition`, oldest first. `condition` or `limit` must bound them. */
  listChronologically(
    db: QueryRunner,
    profileId: string,
    condition: SQL | undefined,
    limit?: number,
  ): Promise<T[]>;
}

export function matchTimeRange(column: SQLiteColumn, { startAt, endAt }: TimeRange): SQL | undefined {
  return and(gte(column, startAt), lt(column, endAt));
}

export function createEntryRepository<T extends Entry>(
  table: EntryTable<T>,
  timeColumns: TimeColumns,
): EntryRepository<T> {
  const { instant: instantColumn, date: dateColumn } = timeColumns;
  const sortColumn = timeColumns.instant ?? timeColumns.date;
  const rowId = sql<number>`rowid`;
  const getValue = <Value>(entry: T, column: SQLiteColumn): Value => entry[column.name as keyof T] as Value;
  const matchProfile = (profileId: string): SQL => eq(table.profileId, profileId);

  const repository: EntryRepository<T> = {
    ...createRecordRepository(table),
    table,
    timeColumns,
    matchProfile,
    getInstant: (entry) => instantColumn && getValue<Instant>(entry, instantColumn),
    getDate: (entry, timeZone) =>
      dateColumn ? getValue(entry, dateColumn) : toLocalDate(getValue(entry, sortColumn), timeZone),

    matchDates(range, timeZone) {
      if (!dateColumn) return matchTimeRange(sortColumn, toTimeRange(range, timeZone));
      // No UTC offset reaches a day, so the widened range bounds the indexed column without excluding a row.
      const widenedRange = { startDate: addDays(range.startDate, -1), endDate: addDays(range.endDate, 1) };
      return and(
        instantColumn && matchTimeRange(instantColumn, toTimeRange(widenedRange, 'UTC')),
        between(dateColumn, range.startDate, range.endDate),
      );
    },

    async listPage(db, condition, limit, after) {
      const keyset =
        after && sql`(${sortColumn}, rowid) < (${sql.param(after.time, sortColumn)}, ${after.rowId})`;
      const rows = await db
        .select({ entry: getTableColumns(table as SQLiteTable), rowId })
        .from(table as SQLiteTable)
        .where(and(condition, keyset))
        .orderBy(desc(sortColumn), desc(rowId))
        .limit(limit);
      return rows.map((row) => {
        const entry = row.entry as unknown as T;
        return { entry, cursor: { time: getValue(entry, sortColumn), rowId: row.rowId } };
      });
    },

    async listLatest(db, profileId, limit, condition) {
      const rows = await repository.listPage(db, and(matchProfile(profileId), condition), limit);
      return rows.map(({ entry }) => entry);
    },

    async listChronologically(db, profileId, condition, limit = -1) {
      const entries = await db
        .select()
        .from(table as SQLiteTable)
        .where(and(matchProfile(profileId), condition))
        .orderBy(asc(sortColumn), asc(rowId))
        .limit(limit);
      return entries as unknown as T[];
    },
  };
  return repository;
}
