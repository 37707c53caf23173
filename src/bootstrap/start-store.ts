import { loadHousehold } from '@/db/household';
import { openDatabase } from '@/db/open-database';
import { createDefaultSettings } from '@/domain/settings';
import type { AppDependencies } from '@/ports/app-dependencies';
import { AppStore } from '@/state/app-store';
import { MinuteClock } from '@/state/minute-clock';

/** Opens and migrates the database, and loads the store. On failure the connection is closed again. */
export async function startStore(dependencies: AppDependencies): Promise<AppStore> {
  const connectionRequest = dependencies.openConnection();
  const minuteClock = new MinuteClock(dependencies.clock, dependencies.localeProvider);
  const connection = await connectionRequest;
  try {
    const database = await openDatabase(connection, dependencies.clock);
    const household = await database.runQuery((db) =>
      loadHousehold(db, createDefaultSettings(minuteClock.locale)),
    );
    return new AppStore(dependencies, database, minuteClock, household);
  } catch (error) {
    await connection.close();
    throw error;
  }
}
