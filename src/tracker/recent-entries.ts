import type { QueryRunner } from '@/db/database';
import type { EntryRepository } from '@/db/entry-repository';
import type { Entry } from '@/domain/record';
import { deduplicateByText } from '@/domain/text';

const SCANNED_ENTRY_COUNT = 40;
const SUGGESTION_COUNT = 6;

/** Creates a query for a profile's latest entries with distinct, non-empty labels. */
export function createRecentEntriesQuery<T extends Entry>(
  repository: EntryRepository<T>,
  getLabel: (entry: T) => string,
): (db: QueryRunner, profileId: string) => Promise<T[]> {
  return async (db, profileId) => {
    const entries = await repository.listLatest(db, profileId, SCANNED_ENTRY_COUNT);
    return deduplicateByText(entries.filter(getLabel), getLabel).slice(0, SUGGESTION_COUNT);
  };
}
