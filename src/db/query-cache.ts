import { getTableName } from 'drizzle-orm';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { DatabaseConnection } from '@/ports/database-connection';

import * as schema from './schema';

export type QueryRunner = Pick<SqliteRemoteDatabase, 'select' | 'selectDistinct' | 'values'>;

/** `runCached` runs a nested query, or returns its last result if no table that it read has been written since. */
export type Query<T> = (
  db: QueryRunner,
  runCached: <Result>(query: Query<Result>) => Promise<Result>,
) => PromiseLike<T>;

interface CacheEntry {
  result: unknown;
  tableNames: Set<string>;
  revision: number;
}

const TABLE_NAMES = Object.values(schema).map((table): string => getTableName(table));

/** Deleting from these cascades to tables that the statement does not name. */
const PARENT_TABLE_NAMES = [getTableName(schema.profiles), getTableName(schema.medications)];

/** Returns a drizzle instance that adds each table that a tracked statement names to `tableNames`. */
export function createTrackingDriver(
  connection: DatabaseConnection,
  tableNames: Set<string>,
  isTracked: (sql: string) => boolean = () => true,
): SqliteRemoteDatabase {
  return drizzle(async (sql, parameters) => {
    for (const name of TABLE_NAMES) if (isTracked(sql) && sql.includes(name)) tableNames.add(name);
    return { rows: await connection.executeStatement(sql, parameters) };
  });
}

/** Results by query function, so that a commit repeats only the queries that it can have affected. */
export class QueryCache {
  private readonly entries = new WeakMap<Query<unknown>, CacheEntry>();
  private readonly tableRevisions = new Map<string, number>();
  private revision = 0;

  constructor(private readonly connection: DatabaseConnection) {}

  invalidateTables(tableNames: ReadonlySet<string>): void {
    this.revision += 1;
    const mayCascade = PARENT_TABLE_NAMES.some((name) => tableNames.has(name));
    for (const name of mayCascade ? TABLE_NAMES : tableNames) this.tableRevisions.set(name, this.revision);
  }

  /** Runs `query`, and adds the tables on which its result depends to `tableNames`. */
  runQuery<T>(query: Query<T>, tableNames = new Set<string>()): PromiseLike<T> {
    return query(
      createTrackingDriver(this.connection, tableNames),
      async <Result>(nestedQuery: Query<Result>) => {
        const entry = this.findCurrentEntry(nestedQuery) ?? (await this.createEntry(nestedQuery));
        for (const name of entry.tableNames) tableNames.add(name);
        return entry.result as Result;
      },
    );
  }

  private findCurrentEntry(query: Query<unknown>): CacheEntry | undefined {
    const entry = this.entries.get(query);
    return entry &&
      [...entry.tableNames].every((name) => (this.tableRevisions.get(name) ?? 0) <= entry.revision)
      ? entry
      : undefined;
  }

  private async createEntry(query: Query<unknown>): Promise<CacheEntry> {
    const tableNames = new Set<string>();
    const entry = { revision: this.revision, tableNames, result: await this.runQuery(query, tableNames) };
    this.entries.set(query, entry);
    return entry;
  }
}
