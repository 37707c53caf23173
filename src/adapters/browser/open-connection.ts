import {
  DatabaseLockedError,
  InsecureOriginError,
  type DatabaseConnection,
} from '@/ports/database-connection';

import { DATABASE_NAME, openSqliteConnection } from '../sqlite-connection';

const LOCK_TIMEOUT_MS = 4000;
const RETRY_DELAY_MS = 100;
const MAX_ATTEMPTS = 50;

let hasTabLock = false;

/** Takes a Web Lock that the browser releases when this page unloads. */
function acquireTabLock(): Promise<void> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(DATABASE_NAME, { signal: AbortSignal.timeout(LOCK_TIMEOUT_MS) }, () => {
        hasTabLock = true;
        resolve();
        return new Promise<never>(() => undefined);
      })
      .catch((cause: unknown) =>
        reject(new DatabaseLockedError(`Lock not granted within ${LOCK_TIMEOUT_MS} ms`, { cause })),
      );
  });
}

export async function openBrowserConnection(): Promise<DatabaseConnection> {
  if (!window.isSecureContext) throw new InsecureOriginError('window.isSecureContext is false');
  if (!hasTabLock) await acquireTabLock();
  void navigator.storage.persist();

  // After a reload, the previous page's worker keeps the database file open for about two seconds.
  for (let attempt = 1; ; attempt += 1) {
    try {
      return await openSqliteConnection(DATABASE_NAME);
    } catch (error) {
      if (attempt === MAX_ATTEMPTS) throw error;
      await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
    }
  }
}
