import type { DatabaseConnection } from '@/ports/database-connection';

import { NewerDatabaseError } from './errors';
import generated from './migrations/migrations';
import { runTransaction } from './run-transaction';

const MIGRATIONS = Object.values(generated.migrations) as string[];

/** The value of `PRAGMA user_version` in a database of this release: the number of applied migrations. */
export const SCHEMA_VERSION = MIGRATIONS.length;

/** Applies the pending migrations in one transaction. On failure, the database is unchanged. */
export async function migrateDatabase(connection: DatabaseConnection): Promise<void> {
  const [row] = await connection.executeStatement('PRAGMA user_version', []);
  const version = Number(row?.[0]);
  if (version > SCHEMA_VERSION) {
    throw new NewerDatabaseError(`user_version ${version} exceeds SCHEMA_VERSION ${SCHEMA_VERSION}`);
  }
  if (version === SCHEMA_VERSION) return;

  // With foreign keys on, a migration that rebuilds a table would cascade-delete its child rows.
  await connection.executeStatement('PRAGMA foreign_keys = OFF', []);
  await runTransaction(connection, async () => {
    const statements = MIGRATIONS.slice(version).flatMap((migration) =>
      migration.split('--> statement-breakpoint'),
    );
    for (const statement of statements) await connection.executeStatement(statement.trim(), []);
    const violations = await connection.executeStatement('PRAGMA foreign_key_check', []);
    if (violations.length > 0) {
      throw new Error(
        `Migration from user_version ${version} left ${violations.length} foreign key violations`,
      );
    }
    await connection.executeStatement(`PRAGMA user_version = ${SCHEMA_VERSION}`, []);
  });
}
