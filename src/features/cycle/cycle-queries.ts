import { and, lte, ne } from 'drizzle-orm';

import type { QueryRunner } from '@/db/database';
import { createEntryRepository } from '@/db/entry-repository';
import { cycleEntries } from '@/db/schema';
import { getLastDate, type CycleEntry } from '@/domain/cycle';
import type { Draft } from '@/domain/record';

/** The number of latest periods from which the estimate is made. Its median needs 13. */
export const ESTIMATE_PERIOD_COUNT = 24;

export const cycleRepository = createEntryRepository<CycleEntry>(cycleEntries, {
  date: cycleEntries.startDate,
});

/** Finds the latest other period that starts before `draft` ends. If any period overlaps `draft`, this one does. */
export async function findPrecedingPeriod(
  db: QueryRunner,
  draft: Draft<CycleEntry>,
): Promise<CycleEntry | undefined> {
  const condition = and(lte(cycleEntries.startDate, getLastDate(draft)), ne(cycleEntries.id, draft.id));
  return (await cycleRepository.listLatest(db, draft.profileId, 1, condition))[0];
}
