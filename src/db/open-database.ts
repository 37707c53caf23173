import type { Clock } from '@/ports/clock';
import type { DatabaseConnection } from '@/ports/database-connection';

import { Database } from './database';
import { migrateDatabase } from './migrate';

export async function openDatabase(connection: DatabaseConnection, clock: Clock): Promise<Database> {
  await migrateDatabase(connection);
  await Promise.all([
    connection.executeStatement('PRAGMA foreign_keys = ON', []),
    connection.executeStatement('PRAGMA secure_delete = ON', []),
  ]);
  return new Database(connection, clock);
}
