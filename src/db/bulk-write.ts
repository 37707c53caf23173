import { getTableColumns, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Job } from '@/domain/job';

import type { Transaction } from './database';

const BATCH_SIZE = 1000;
const DEFAULT_CACHE_KIB = 2000;
/** Random ids touch every page of the id index, which the default cache would write out again and again. */
const BULK_CACHE_KIB = 32_000;

async function setCacheSize({ db }: Transaction, sizeKib: number): Promise<void> {
  await db.run(sql.raw(`PRAGMA cache_size = -${sizeKib}`));
}

/**
 * Inserts `rows` exactly as given, replacing any with the same `id`. Each batch is bound as one JSON
 * parameter, which crosses to the database's thread far faster than thousands of separate ones.
 */
export async function upsertRows(
  transaction: Transaction,
  table: SQLiteTable,
  rows: readonly { id: string }[],
  job?: Job,
): Promise<void> {
  const columns = Object.values(getTableColumns(table));
  const names = columns.map(({ name }) => `"${name}"`);
  const insertColumns = sql.raw(
    `(${names.join()}) select ${names.map((_, index) => `value ->> ${index}`).join()}`,
  );
  const assignments = sql.raw(
    names
      .filter((name) => name !== '"id"')
      .map((name) => `${name} = excluded.${name}`)
      .join(),
  );

  const isLarge = rows.length > BATCH_SIZE;
  if (isLarge) await setCacheSize(transaction, BULK_CACHE_KIB);
  for (let offset = 0; offset < rows.length; offset += BATCH_SIZE) {
    const batch = rows.slice(offset, offset + BATCH_SIZE).map((row) =>
      columns.map((column) => {
        const value = (row as Record<string, unknown>)[column.name];
        return value === null ? null : column.mapToDriverValue(value);
      }),
    );
    await transaction.db.run(
      sql`insert into ${table} ${insertColumns} from json_each(${JSON.stringify(batch)}) where true on conflict (id) do update set ${assignments}`,
    );
    await job?.reportProgress((offset + batch.length) / rows.length);
  }
  if (isLarge) await setCacheSize(transaction, DEFAULT_CACHE_KIB);
}
