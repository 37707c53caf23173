import type { Database } from '@/db/database';
import { runPendingVacuum } from '@/db/erase';
import { loadDeviceData, writeRestoreChanges, type SnapshotTables } from '@/db/snapshot-storage';
import { createSubJob, splitJob, type Job } from '@/domain/job';
import {
  computeRestoreChanges,
  planRestore,
  type DeviceData,
  type RestoreChoices,
  type RestorePlan,
} from '@/domain/restore-plan';
import type { Backup, EntrySchemas } from '@/serialization/backup/backup-reader';
import type { AppSnapshot } from '@/state/app-store';
import type { TrackerDefinition } from '@/tracker/tracker-definition';

export interface RestoreRequest {
  backup: Backup;
  choices: RestoreChoices;
  /** The database's contents from an earlier preview, reused while `revision` is current. */
  local?: DeviceData & { revision: number };
}

export interface RestorePreview extends Required<RestoreRequest> {
  plan: RestorePlan;
}

export async function loadEntrySchemas(trackers: readonly TrackerDefinition[]): Promise<EntrySchemas> {
  return new Map(
    await Promise.all(
      trackers.map(async (tracker) => [tracker.id, (await tracker.loadSchema()).entrySchema] as const),
    ),
  );
}

export async function previewRestore(
  database: Database,
  tables: SnapshotTables,
  context: Pick<AppSnapshot, 'now' | 'timeZone' | 'settings'>,
  { backup, choices, local: earlierLocal }: RestoreRequest,
  job: Job,
): Promise<RestorePreview> {
  const isCurrent = earlierLocal?.revision === database.databaseRevision;
  const createStep = splitJob(job, isCurrent ? 1 : 2);
  const local = isCurrent
    ? earlierLocal
    : await database.runQuery(async (db) => ({
        ...(await loadDeviceData(db, tables, context.settings, createStep())),
        revision: database.databaseRevision,
      }));
  const input = { backup, choices, local };
  return { ...input, plan: await planRestore(input, context, createStep()) };
}

/** Applies a preview in one transaction. Returns false, and writes nothing, if the database has changed since. */
export async function applyRestore(
  database: Database,
  tables: SnapshotTables,
  preview: RestorePreview,
  job: Job,
): Promise<boolean> {
  const isApplied = await database.commitTransaction(async (transaction) => {
    if (database.databaseRevision !== preview.local.revision) return false;
    const changes = await computeRestoreChanges(preview, transaction.now, createSubJob(job, 0, 0.1));
    await writeRestoreChanges(transaction, tables, changes, createSubJob(job, 0.1, 1));
    return true;
  });
  await runPendingVacuum(database);
  return isApplied;
}
