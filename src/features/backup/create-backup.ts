import type { Database } from '@/db/database';
import { loadSettings } from '@/db/household';
import { countRows, readAllRows, type SnapshotTables } from '@/db/snapshot-storage';
import { splitJob, type Job } from '@/domain/job';
import { toLocalDateTime } from '@/domain/zoned-time';
import type { ExportedFile } from '@/ports/files';
import { FORMAT_NAME } from '@/serialization/backup/backup-format';
import { BackupWriter } from '@/serialization/backup/backup-writer';
import type { AppSnapshot } from '@/state/app-store';

/** Builds a backup from one committed state of `database`. It is unencrypted if `passphrase` is null. */
export async function createBackup(
  database: Database,
  tables: SnapshotTables,
  { now, timeZone, settings: defaults }: Pick<AppSnapshot, 'now' | 'timeZone' | 'settings'>,
  passphrase: string | null,
  job: Job,
): Promise<ExportedFile> {
  const createStep = splitJob(job, passphrase === null ? 1 : 2);
  const chunks = await database.runQuery(async (db) => {
    const settings = { ...(await loadSettings(db, defaults)), lastBackupAt: now };
    const writer = new BackupWriter({ createdAt: now, recordCount: await countRows(db, tables), settings });
    await readAllRows(db, tables, createStep(), (collection, rows) => writer.writeRecords(collection, rows));
    return writer.finishFile();
  });

  const { date, time } = toLocalDateTime(now, timeZone);
  const name = `${FORMAT_NAME}-${date}-${time.replace(':', '')}.jsonl.gz`;
  if (passphrase === null) return { name, mimeType: 'application/gzip', chunks };
  const { encryptChunks } = await import('@/serialization/backup/encryption');
  return {
    name: `${name}.age`,
    mimeType: 'application/octet-stream',
    chunks: await encryptChunks(chunks, passphrase, createStep()),
  };
}
