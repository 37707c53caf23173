import { openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';

import type { DatabaseConnection, SqlValue } from '@/ports/database-connection';

export const DATABASE_NAME = 'family-health-log.db';

const MAX_IDLE_STATEMENTS = 100;

/** Opens expo-sqlite's asynchronous API, the one that works on every platform without special headers. */
export async function openSqliteConnection(databaseName: string): Promise<DatabaseConnection> {
  const database = await openDatabaseAsync(databaseName);
  // A statement is removed while it runs, so concurrent reads with the same SQL never share a cursor.
  const idleStatements = new Map<string, SQLiteStatement>();

  return {
    async executeStatement(sql, parameters) {
      const idleStatement = idleStatements.get(sql);
      idleStatements.delete(sql);
      const statement = idleStatement ?? (await database.prepareAsync(sql));
      let isReusable = false;
      try {
        const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>([...parameters]);
        const rows = await result.getAllAsync();
        // SQLite evaluates some pragmas while preparing them, so only other statements can be reused.
        isReusable =
          !sql.startsWith('PRAGMA') && !idleStatements.has(sql) && idleStatements.size < MAX_IDLE_STATEMENTS;
        return rows;
      } finally {
        if (isReusable) idleStatements.set(sql, statement);
        else await statement.finalizeAsync();
      }
    },

    async close() {
      await Promise.all([...idleStatements.values()].map((statement) => statement.finalizeAsync()));
      idleStatements.clear();
      await database.closeAsync();
    },
  };
}
