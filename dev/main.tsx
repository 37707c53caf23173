import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { createPlatformDependencies } from '@/adapters/platform-dependencies';
import { openSqliteConnection } from '@/adapters/sqlite-connection';
import { createApp } from '@/bootstrap/create-app';
import { routeContext } from '@/bootstrap/route-context';
import { openDatabase } from '@/db/open-database';
import type { DatabaseConnection } from '@/ports/database-connection';

import { insertHousehold } from './insert-household';
import { generateHousehold } from './sample-household';
import { SettableClock } from './settable-clock';

const DEMO_ENTRY_COUNT = 12_000;

const platformDependencies = createPlatformDependencies();
const clock = new SettableClock(platformDependencies.clock);
// Lets a developer move the demo's time from the console: demoClock.advanceTime(3_600_000).
Object.assign(globalThis, { demoClock: clock });

async function openConnection(): Promise<DatabaseConnection> {
  const connection = await openSqliteConnection(':memory:');
  const locale = platformDependencies.localeProvider.getLocale();
  const household = generateHousehold({ seed: 1, entryCount: DEMO_ENTRY_COUNT, now: clock.getNow(), locale });
  await insertHousehold(await openDatabase(connection, clock), household);
  return connection;
}

registerRootComponent(createApp({ ...platformDependencies, clock, openConnection }, routeContext));
