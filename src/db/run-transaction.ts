import type { DatabaseConnection } from '@/ports/database-connection';

/** Commits if `task` resolves, and rolls back otherwise. The caller must have sole use of `connection`. */
export async function runTransaction<T>(connection: DatabaseConnection, task: () => Promise<T>): Promise<T> {
  try {
    await connection.executeStatement('BEGIN', []);
    const result = await task();
    await connection.executeStatement('COMMIT', []);
    return result;
  } catch (error) {
    // After an I/O error or a full disk, SQLite has already rolled back, and ROLLBACK itself fails.
    await connection.executeStatement('ROLLBACK', []).catch(() => undefined);
    throw error;
  }
}
