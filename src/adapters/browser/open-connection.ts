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

/** Requests a Web Lock, which the browser releases when this page unloads. Resolves to whether it was granted. */
function acquireTabLock(): Promise<boolean> {
  return new Promise((resolve) => {
    navigator.locks
      .request(DATABASE_NAME, { signal: AbortSignal.timeout(LOCK_TIMEOUT_MS) }, () => {
        resolve((hasTabLock = true));
        return new Promise<never>(() => undefined);
      })
      .catch(() => resolve(false));
  });
}

export async function openBrowserConnection(): Promise<DatabaseConnection> {
  if (!window.isSecureContext) throw new InsecureOriginError('window.isSecureContext is false');
  // The database file has its own exclusive lock. This one tells another tab apart from other failures.
  const isOnlyTab = hasTabLock || acquireTabLock();
  void navigator.storage.persist();

  // After a reload, the previous page's worker keeps the database file open for about two seconds.
  for (let attempt = 1; ; attempt += 1) {
    try {
      return await openSqliteConnection(DATABASE_NAME);
    } catch (error) {
      if (!(await isOnlyTab))
        throw new DatabaseLockedError(`Lock not granted within ${LOCK_TIMEOUT_MS} ms`, { cause: error });
      if (attempt === MAX_ATTEMPTS) throw error;
      await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
    }
  }
}
