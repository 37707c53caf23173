import { and, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { DailyTotal } from '@/domain/daily-total';
import type { DateRange } from '@/domain/local-date';
import type { Entry } from '@/domain/record';
import type { LocalDate } from '@/domain/time';
import { ML_PER_FLUID_OUNCE, type WaterUnit } from '@/domain/water';

import type { QueryRunner } from './database';
import type { EntryRepository } from './entry-repository';
import { waterRepository } from './repositories';
import { waterEntries } from './schema';

/** Lists a profile's total for each date in `range` that has entries, oldest first. */
export type DailyTotalsQuery = (
  db: QueryRunner,
  profileId: string,
  range: DateRange,
) => Promise<DailyTotal[]>;

/** Creates a query that sums `amount` by the date column of `repository`. */
export function createDailyTotalsQuery(
  repository: EntryRepository<Entry>,
  amount: SQL | SQLiteColumn,
): DailyTotalsQuery {
  const date = sql<LocalDate>`${repository.timeColumns.date}`;
  return async (db, profileId, range) =>
    db
      .select({ date, total: sql<number>`round(sum(${amount}), 1)` })
      .from(repository.table as SQLiteTable)
      .where(and(repository.matchProfile(profileId), repository.matchDates(range, 'UTC')))
      .groupBy(date)
      .orderBy(date);
}

/** Totals add the displayed values in `unit`, so four entries of 16 fl oz make exactly 64. */
export function listWaterTotals(
  db: QueryRunner,
  profileId: string,
  range: DateRange,
  unit: WaterUnit,
): Promise<DailyTotal[]> {
  const amount =
    unit === 'ml' ? waterEntries.amountMl : sql`round(${waterEntries.amountMl} / ${ML_PER_FLUID_OUNCE}, 1)`;
  return createDailyTotalsQuery(waterRepository, amount)(db, profileId, range);
}
