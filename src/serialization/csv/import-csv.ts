import { upsertRows } from '@/db/bulk-write';
import type { Database } from '@/db/database';
import type { EntryRepository } from '@/db/entry-repository';
import { listProfileEntries } from '@/db/profile-entries';
import { createSubJob, type Job } from '@/domain/job';
import type { Entry } from '@/domain/record';

import { processInBatches } from './batches';
import { planImport, type ImportPlan } from './import-plan';
import { isResultComplete, parseEntries, type ParseRequest, type ParseResult } from './parse-entries';

export interface ImportRequest extends ParseRequest {
  repository: EntryRepository<Entry>;
  profileId: string;
}

export interface ImportPreview {
  request: ImportRequest;
  result: ParseResult;
  plan: ImportPlan;
}

export async function previewImport(
  database: Database,
  request: ImportRequest,
  job: Job,
): Promise<ImportPreview> {
  const result = await parseEntries(request, createSubJob(job, 0, 0.6));
  const storedEntries = await database.runQuery((db) =>
    listProfileEntries(db, request.repository, request.profileId, createSubJob(job, 0.6, 0.9)),
  );
  return {
    request,
    result,
    plan: await planImport(result, request, storedEntries, createSubJob(job, 0.9, 1)),
  };
}

/**
 * Returns one random id for each of `items`, grouped by prefix. Inserted in this order, they fill the primary
 * key's index a region at a time. In random order, a large import overflows SQLite's page cache.
 */
async function generateClusteredIds(
  items: readonly unknown[],
  generateId: () => string,
  job: Job,
): Promise<string[]> {
  const idsByPrefix: Record<string, string[]> = {};
  await processInBatches(items, job, (batch) => {
    for (const id of batch.map(() => generateId())) (idsByPrefix[id.slice(0, 2)] ??= []).push(id);
  });
  return Object.values(idsByPrefix).flat();
}

/**
 * Adds the new entries in one transaction, and returns their number. It looks for duplicates and overlaps again
 * inside the transaction, so a stale preview cannot add an entry twice. Cancelling `job` rolls back.
 */
export async function commitImport(
  database: Database,
  { request, result }: ImportPreview,
  generateId: () => string,
  job: Job,
): Promise<number> {
  if (!isResultComplete(result)) throw new Error('result has a missing column or an unanswered question');
  const { repository, profileId } = request;
  return database.commitTransaction(async (transaction) => {
    const { db, now } = transaction;
    const storedEntries = await listProfileEntries(db, repository, profileId, createSubJob(job, 0, 0.1));
    const plan = await planImport(result, request, storedEntries, createSubJob(job, 0.1, 0.15));
    const ids = await generateClusteredIds(plan.entries, generateId, createSubJob(job, 0.15, 0.2));
    const entries: Entry[] = [];
    await processInBatches(plan.entries, createSubJob(job, 0.2, 0.25), (batch) => {
      for (const { fields } of batch)
        entries.push({
          id: ids[entries.length] as string,
          profileId,
          createdAt: now,
          updatedAt: now,
          ...fields,
        });
    });
    await upsertRows(transaction, repository.table, entries, createSubJob(job, 0.25, 1));
    return entries.length;
  });
}
