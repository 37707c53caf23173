import { count } from 'drizzle-orm';

import type { Job } from '@/domain/job';
import type { Entry } from '@/domain/record';

import type { QueryRunner } from './database';
import type { EntryCursor, EntryRepository } from './entry-repository';

const PAGE_SIZE = 1000;

/** Lists all of a profile's entries in one tracker, oldest first. Reports progress after each page. */
export async function listProfileEntries<T extends Entry>(
  db: QueryRunner,
  repository: EntryRepository<T>,
  profileId: string,
  job: Job,
): Promise<T[]> {
  const entryCount = await countProfileEntries(db, repository, profileId);
  const entries: T[] = [];
  let cursor: EntryCursor | undefined;
  for (let offset = 0; offset < entryCount; offset += PAGE_SIZE) {
    const rows = await repository.listPage(db, repository.matchProfile(profileId), PAGE_SIZE, cursor);
    entries.push(...rows.map(({ entry }) => entry));
    cursor = rows.at(-1)?.cursor;
    await job.reportProgress(entries.length / entryCount);
  }
  return entries.reverse();
}

export async function countProfileEntries(
  db: QueryRunner,
  repository: Pick<EntryRepository<Entry>, 'table' | 'matchProfile'>,
  profileId: string,
): Promise<number> {
  const [row] = await db
    .select({ entryCount: count() })
    .from(repository.table)
    .where(repository.matchProfile(profileId));
  return row?.entryCount ?? 0;
}
