import { DrizzleQueryError } from 'drizzle-orm/errors';

/** The database's schema version is higher than this release's. */
export class NewerDatabaseError extends Error {
  override name = 'NewerDatabaseError';
}

/** drizzle puts the bound parameters, which are health data, into its errors. Returns one without them. */
export function sanitizeDatabaseError(error: unknown): unknown {
  return error instanceof DrizzleQueryError
    ? new Error(`Statement failed: ${error.query}`, { cause: error.cause })
    : error;
}
