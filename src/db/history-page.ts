import { and, type SQL } from 'drizzle-orm';

import { MIN_DATE } from '@/domain/local-date';
import type { Entry } from '@/domain/record';
import type { LocalDate } from '@/domain/time';

import type { QueryRunner } from './database';
import type { EntryCursor, EntryRepository } from './entry-repository';

interface HistorySource {
  repository: EntryRepository<Entry>;
  /** Must match the leading column of an index: a profile, or a set of medications. */
  condition: SQL;
}

export interface HistoryRow {
  /** The index of the row's `HistorySource`. */
  sourceIndex: number;
  entry: Entry;
  date: LocalDate;
}

/** One position per source. */
type HistoryCursor = (EntryCursor | undefined)[];

export interface HistoryPage {
  rows: HistoryRow[];
  nextCursor?: HistoryCursor;
}

interface HistoryPageRequest {
  pageSize: number;
  timeZone: string;
  /** Skips entries after this date. */
  endDate?: LocalDate;
  cursor?: HistoryCursor;
}

/** Merges the next page of `sources`, newest first. Several sources must all be sorted by an instant. */
export async function loadHistoryPage(
  db: QueryRunner,
  sources: readonly HistorySource[],
  { pageSize, timeZone, endDate, cursor = [] }: HistoryPageRequest,
): Promise<HistoryPage> {
  const rowsBySource = await Promise.all(
    sources.map(async ({ repository, condition }, sourceIndex) => {
      const position = cursor[sourceIndex];
      // A cursor already lies before `endDate`, and must be the only upper bound for SQLite to seek to it.
      const dateCondition =
        endDate === undefined || position
          ? undefined
          : repository.matchDates({ startDate: MIN_DATE, endDate }, timeZone);
      const rows = await repository.listPage(db, and(condition, dateCondition), pageSize + 1, position);
      return rows.map((row) => ({ ...row, sourceIndex, repository }));
    }),
  );
  const candidates = rowsBySource.flat();
  if (sources.length > 1) {
    // The sort is stable, so equal times keep their order within a source, as its cursor requires.
    candidates.sort((left, right) => Number(right.cursor.time) - Number(left.cursor.time));
  }

  const nextCursor = [...cursor];
  const rows = candidates.slice(0, pageSize).map(({ sourceIndex, repository, entry, cursor: position }) => {
    nextCursor[sourceIndex] = position;
    return { sourceIndex, entry, date: repository.getDate(entry, timeZone) };
  });
  return { rows, nextCursor: candidates.length > pageSize ? nextCursor : undefined };
}
