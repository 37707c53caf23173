import { eq, getTableName } from 'drizzle-orm';

import type { Database, Transaction } from './database';
import type { EntryTable } from './entry-repository';
import { deleteRows } from './record-repository';
import { profileRepository } from './repositories';
import * as schema from './schema';

const { medications, pendingVacuum, profiles } = schema;

/** Every table with a `profileId`, children before their parents. */
const PROFILE_TABLES = [
  ...Object.values(schema).filter((table) => 'profileId' in table && table !== medications),
  medications,
] as EntryTable[];

/** Makes the next `runPendingVacuum` rebuild the file, even if the app is terminated first. */
export async function requestVacuum({ db }: Transaction): Promise<void> {
  await db.insert(pendingVacuum).values({ id: 1 }).onConflictDoNothing();
}

/**
 * Rebuilds the file if a deletion requested it, because `secure_delete` alone can leave text behind. If
 * VACUUM fails, for example on a full disk, the request stays and the next start repeats it.
 */
export async function runPendingVacuum(database: Database): Promise<void> {
  try {
    const requests = await database.runQuery((db) => db.select().from(pendingVacuum));
    if (requests.length === 0) return;
    await database.runExclusively(async (connection) => {
      await connection.executeStatement('VACUUM', []);
      await connection.executeStatement(`DELETE FROM ${getTableName(pendingVacuum)}`, []);
    });
  } catch (error) {
    console.warn('VACUUM failed and remains pending', error);
  }
}

/** Deletes a profile and everything that belongs to it, leaving tombstones and none of its text. */
export async function eraseProfile(database: Database, profileId: string): Promise<void> {
  await database.commitTransaction(async (transaction) => {
    for (const table of PROFILE_TABLES) await deleteRows(transaction, table, eq(table.profileId, profileId));
    await profileRepository.deleteRecord(transaction, profileId);
    await requestVacuum(transaction);
  });
  await runPendingVacuum(database);
}

/** Returns the database to the state of a fresh installation, without tombstones. */
export async function eraseAllData(database: Database): Promise<void> {
  await database.commitTransaction(async (transaction) => {
    for (const table of [...PROFILE_TABLES, profiles, schema.tombstones, schema.settings])
      await transaction.db.delete(table);
    await requestVacuum(transaction);
  });
  await runPendingVacuum(database);
}
