import { eq, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Draft, StoredRecord } from '@/domain/record';

import type { QueryRunner, Transaction } from './database';
import { tombstones } from './schema';

export type RecordTable<T extends StoredRecord = StoredRecord> = SQLiteTable &
  Record<keyof StoredRecord, SQLiteColumn> & { $inferSelect: T };

export interface RecordRepository<T extends StoredRecord> {
  table: RecordTable<T>;
  findById(db: QueryRunner, id: string): Promise<T | undefined>;
  /** Inserts or updates the record with `draft.id`. Saving a deleted id restores it. */
  saveRecord(transaction: Transaction, draft: Draft<T>): Promise<T>;
  deleteRecord(transaction: Transaction, id: string): Promise<void>;
}

/** Deletes the rows that match `condition`, leaving for each a tombstone that is newer than its last edit. */
export async function deleteRows(
  { db, now }: Transaction,
  table: RecordTable,
  condition: SQL,
): Promise<void> {
  const deletedAt = sql`max(${sql.param(now, tombstones.deletedAt)}, strftime('%Y-%m-%dT%H:%M:%fZ', ${table.updatedAt}, '+0.001 seconds'))`;
  await db.run(
    sql`insert or replace into ${tombstones} select ${table.id}, ${deletedAt} from ${table} where ${condition}`,
  );
  await db.delete(table).where(condition);
}

export function createRecordRepository<T extends StoredRecord>(table: RecordTable<T>): RecordRepository<T> {
  async function findById(db: QueryRunner, id: string): Promise<T | undefined> {
    const [record] = await db
      .select()
      .from(table as SQLiteTable)
      .where(eq(table.id, id));
    return record as T | undefined;
  }

  async function saveRecord({ db, now }: Transaction, draft: Draft<T>): Promise<T> {
    const [previous, [tombstone]] = await Promise.all([
      findById(db, draft.id),
      db.delete(tombstones).where(eq(tombstones.id, draft.id)).returning(),
    ]);
    const updatedAt = Math.max(now, (previous?.updatedAt ?? tombstone?.deletedAt ?? -Infinity) + 1);
    const record = { createdAt: previous?.createdAt ?? now, ...draft, updatedAt };
    await db
      .insert(table as SQLiteTable)
      .values(record)
      .onConflictDoUpdate({ target: table.id, set: record });
    return record as unknown as T;
  }

  return {
    table,
    findById,
    saveRecord,
    deleteRecord: (transaction, id) => deleteRows(transaction, table, eq(table.id, id)),
  };
}
