import { and, gte, or, sql } from 'drizzle-orm';

import type { QueryRunner } from '@/db/database';
import { weightRepository } from '@/db/repositories';
import { weightEntries } from '@/db/schema';
import { countDaysBetween, type DateRange } from '@/domain/local-date';
import type { WeightEntry } from '@/domain/weight';

export type ChartedWeight = Pick<WeightEntry, 'measuredOn' | 'valueKg' | 'enteredUnit'>;

const MAX_FULL_RESOLUTION_DAYS = 366;
const BUCKET_COUNT = 80;

/**
 * Lists the readings from the start of `range` on, oldest first. A range longer than a year is reduced to the
 * lowest and highest reading of each bucket of days, and those of the first and last day.
 */
export function listChartedWeights(
  db: QueryRunner,
  profileId: string,
  { startDate, endDate }: DateRange,
): Promise<ChartedWeight[]> {
  const { measuredOn, valueKg, enteredUnit } = weightEntries;
  const isInRange = and(weightRepository.matchProfile(profileId), gte(measuredOn, startDate));
  const dayCount = countDaysBetween(startDate, endDate);
  const bucket = sql`cast(julianday(${measuredOn}) / ${dayCount / BUCKET_COUNT} as integer)`;
  const isExtreme = or(
    ...[sql`min`, sql`max`].flatMap((aggregate) => [
      // With min() or max(), SQLite takes a bare column from the row that has the extreme value.
      sql`rowid in (select extremeId from (select rowid as extremeId, ${aggregate}(${valueKg}) from ${weightEntries} where ${isInRange} group by ${bucket}))`,
      sql`${measuredOn} = (select ${aggregate}(${measuredOn}) from ${weightEntries} where ${isInRange})`,
    ]),
  );
  return db
    .select({ measuredOn, valueKg, enteredUnit })
    .from(weightEntries)
    .where(and(isInRange, dayCount > MAX_FULL_RESOLUTION_DAYS ? isExtreme : undefined))
    .orderBy(measuredOn, sql`rowid`);
}
