import { openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';

import type { DatabaseConnection, SqlValue } from '@/ports/database-connection';

export const DATABASE_NAME = 'family-health-log.db';

const MAX_IDLE_STATEMENTS = 100;

/** Opens expo-sqlite's asynchronous API, the one that works on every platform without special headers. */
export async function openSqliteConnection(databaseName: string): Promise<DatabaseConnection> {
  const database = await openDatabaseAsync(databaseName);
  // Least recently used first. A statement is removed while it runs, so concurrent reads never share a cursor.
  const idleStatements: { sql: string; statement: SQLiteStatement }[] = [];

  return {
    async executeStatement(sql, parameters) {
      const idleIndex = idleStatements.findLastIndex((idle) => idle.sql === sql);
      const [idle] = idleIndex < 0 ? [] : idleStatements.splice(idleIndex, 1);
      const statement = idle?.statement ?? (await database.prepareAsync(sql));
      let expiredStatement: SQLiteStatement | undefined = statement;
      try {
        const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>([...parameters]);
        const rows = await result.getAllAsync();
        // SQLite evaluates some pragmas while preparing them, so only other statements can be reused.
        if (!/^pragma/i.test(sql)) {
          const idleCount = idleStatements.push({ sql, statement });
          expiredStatement = idleCount > MAX_IDLE_STATEMENTS ? idleStatements.shift()?.statement : undefined;
        }
        return rows;
      } finally {
        await expiredStatement?.finalizeAsync();
      }
    },

    async close() {
      await Promise.all(idleStatements.splice(0).map(({ statement }) => statement.finalizeAsync()));
      await database.closeAsync();
    },
  };
}
