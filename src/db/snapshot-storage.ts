import { count, getTableColumns, inArray, sql } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import { createSubJob, type Job } from '@/domain/job';
import type { DeviceData, RestoreChanges } from '@/domain/restore-plan';
import type { Settings } from '@/domain/settings';
import {
  countRecords,
  createEmptySnapshot,
  createRecordTemplate,
  ensureCollection,
  getProfiles,
  MEDICATIONS,
  PROFILES,
  TOMBSTONES,
  type SnapshotRecord,
  type Tombstone,
} from '@/domain/snapshot';

import { upsertRows } from './bulk-write';
import type { QueryRunner, Transaction } from './database';
import { requestVacuum } from './erase';
import { loadSettings, replaceSettings } from './household';
import { medications, profiles, tombstones } from './schema';

type TableWithId = SQLiteTable & { id: SQLiteColumn };

/** The table of each collection, parents before their children. */
export type SnapshotTables = ReadonlyMap<string, TableWithId>;

const PAGE_SIZE = 500;

export function listSnapshotTables(
  trackers: readonly { id: string; repository: { table: TableWithId } }[],
): SnapshotTables {
  return new Map<string, TableWithId>([
    [PROFILES, profiles],
    [MEDICATIONS, medications],
    ...trackers.map(({ id, repository }) => [id, repository.table] as const),
    [TOMBSTONES, tombstones],
  ]);
}

export async function countRows(db: QueryRunner, tables: SnapshotTables): Promise<number> {
  let totalCount = 0;
  for (const table of tables.values()) {
    const [result] = await db.select({ rowCount: count() }).from(table);
    totalCount += result?.rowCount ?? 0;
  }
  return totalCount;
}

/**
 * Passes every row of `tables` to `consumePage`, in insertion order. Each page leaves the database's thread
 * as one JSON value, which is far faster than separate rows.
 */
export async function readAllRows(
  db: QueryRunner,
  tables: SnapshotTables,
  job: Job,
  consumePage: (collection: string, rows: object[]) => void,
): Promise<void> {
  const totalCount = await countRows(db, tables);
  let readCount = 0;
  for (const [collection, table] of tables) {
    const columns = Object.values(getTableColumns(table as SQLiteTable));
    const names = sql.raw(columns.map(({ name }) => `"${name}"`).join());
    const template = createRecordTemplate(columns.map(({ name }) => name));
    const toRow = (values: unknown[]): object => {
      const row: Record<string, unknown> = { ...template };
      columns.forEach((column, index) => {
        if (values[index] !== null) row[column.name] = column.mapFromDriverValue(values[index]);
      });
      return row;
    };

    for (let afterRowId = 0; ;) {
      const [[json, lastRowId]] = (await db.values(
        sql`select json_group_array(json_array(${names})), max(row_id) from (select rowid as row_id, * from ${table} where rowid > ${afterRowId} order by rowid limit ${PAGE_SIZE})`,
      )) as [[string, number | null]];
      if (lastRowId === null) break;
      const rows = (JSON.parse(json) as unknown[][]).map(toRow);
      consumePage(collection, rows);
      afterRowId = lastRowId;
      await job.reportProgress((readCount += rows.length) / totalCount);
    }
  }
}

export async function loadDeviceData(
  db: QueryRunner,
  tables: SnapshotTables,
  defaults: Settings,
  job: Job,
): Promise<DeviceData> {
  const settings = await loadSettings(db, defaults);
  const snapshot = createEmptySnapshot(settings);
  const profilesById = getProfiles(snapshot);
  await readAllRows(db, tables, job, (collection, rows) => {
    if (collection === TOMBSTONES) {
      for (const { id, deletedAt } of rows as Tombstone[]) snapshot.tombstones.set(id, deletedAt);
      return;
    }
    const records = ensureCollection(snapshot, collection);
    for (const record of rows as SnapshotRecord[]) {
      // The heap then holds each profile's id string once.
      record.profileId &&= profilesById.get(record.profileId)?.id;
      records.set(record.id, record);
    }
  });
  return { settings, snapshot };
}

async function deleteByIds({ db }: Transaction, table: TableWithId, ids: readonly string[]): Promise<void> {
  if (ids.length === 0) return;
  await db.delete(table).where(inArray(table.id, sql`(select value from json_each(${JSON.stringify(ids)}))`));
}

export async function writeRestoreChanges(
  transaction: Transaction,
  tables: SnapshotTables,
  { settings, added, updated, removed, savedTombstones, removedTombstoneIds }: RestoreChanges,
  job: Job,
): Promise<void> {
  const totalCount = countRecords(added) + countRecords(updated) + savedTombstones.length;
  let writtenCount = 0;
  for (const [collection, table] of tables) {
    const rows =
      collection === TOMBSTONES
        ? savedTombstones
        : (updated.get(collection) ?? []).concat(added.get(collection) ?? []);
    const tableJob = createSubJob(job, writtenCount / totalCount, (writtenCount += rows.length) / totalCount);
    await upsertRows(transaction, table, rows, tableJob);
  }
  // Deletions come last, when no remaining row refers to a removed parent, so none cascades.
  for (const [collection, table] of [...tables].reverse()) {
    const ids =
      collection === TOMBSTONES ? removedTombstoneIds : removed.get(collection)?.map(({ id }) => id);
    await deleteByIds(transaction, table, ids ?? []);
  }
  if (removed.has(PROFILES)) await requestVacuum(transaction);
  await replaceSettings(transaction, settings);
  await job.reportProgress(1);
}
