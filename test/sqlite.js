import { DatabaseSync } from 'node:sqlite';

import { openDatabase } from '@/db/open-database';

import { SettableClock } from '../dev/settable-clock';

/** Monday 10 March 2025, 10:00 in Berlin. */
export const TEST_NOW = Date.parse('2025-03-10T10:00+01:00');
export { SAMPLE_LOCALE as TEST_LOCALE } from '../dev/sample-household';

/** A `DatabaseConnection` over Node's SQLite. `onStatement` sees each statement first, and can throw to fail it. */
export function createConnection(path = ':memory:') {
  const sqlite = new DatabaseSync(path, { enableForeignKeyConstraints: false, returnArrays: true });
  const connection = {
    sqlite,
    onStatement: undefined,
    async executeStatement(sql, parameters) {
      connection.onStatement?.(sql, parameters);
      return Array.from(sqlite.prepare(sql).all(...parameters), (row) => [...row]);
    },
    close: async () => sqlite.close(),
  };
  return connection;
}

export async function createTestDatabase(path) {
  const connection = createConnection(path);
  const clock = new SettableClock({ getNow: () => TEST_NOW });
  return { connection, clock, database: await openDatabase(connection, clock) };
}

/** Returns the schema version and every row of every table, for comparing two states. */
export function dumpDatabase({ sqlite }) {
  const readRows = (sql) => JSON.parse(JSON.stringify(sqlite.prepare(sql).all()));
  const tableNames = readRows("select name from sqlite_schema where type = 'table'").flat();
  return {
    version: readRows('PRAGMA user_version'),
    ...Object.fromEntries(tableNames.map((name) => [name, readRows(`select * from "${name}" order by 1`)])),
  };
}
