import { and, gt, lt, ne } from 'drizzle-orm';

import type { QueryRunner } from '@/db/database';
import { createEntryRepository } from '@/db/entry-repository';
import { sleepEntries } from '@/db/schema';
import { addDays, type DateRange } from '@/domain/local-date';
import type { Draft } from '@/domain/record';
import { MAX_SLEEP_DURATION_MS, type SleepEntry } from '@/domain/sleep';
import { summarizeSleep, type SleepSummary } from '@/domain/sleep-summary';

export const sleepRepository = createEntryRepository<SleepEntry>(sleepEntries, {
  instant: sleepEntries.endAt,
  date: sleepEntries.localDate,
});

export async function loadSleepSummary(
  db: QueryRunner,
  profileId: string,
  dates: DateRange,
): Promise<SleepSummary> {
  // An evening session that ends before midnight is dated one day before the night that it belongs to.
  const condition = sleepRepository.matchDates({ ...dates, startDate: addDays(dates.startDate, -1) }, 'UTC');
  return summarizeSleep(await sleepRepository.listChronologically(db, profileId, condition), dates);
}

/** Sessions are half-open, so one that starts when another ends does not overlap it. */
export async function findOverlappingSleep(
  db: QueryRunner,
  { id, profileId, startAt, endAt }: Draft<SleepEntry>,
): Promise<SleepEntry | undefined> {
  const isOverlapping = and(
    gt(sleepEntries.endAt, startAt),
    lt(sleepEntries.endAt, endAt + MAX_SLEEP_DURATION_MS),
    lt(sleepEntries.startAt, endAt),
    ne(sleepEntries.id, id),
  );
  return (await sleepRepository.listLatest(db, profileId, 1, isOverlapping))[0];
}
