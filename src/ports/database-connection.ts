export type SqlValue = string | number | null;

export interface DatabaseConnection {
  /** Runs one statement, and returns each result row as an array of column values. */
  executeStatement(sql: string, parameters: readonly SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
}

/** Another browser tab holds the database. */
export class DatabaseLockedError extends Error {
  override name = 'DatabaseLockedError';
}

/** The page is not on a secure origin, where browsers withhold file storage. */
export class InsecureOriginError extends Error {
  override name = 'InsecureOriginError';
}
