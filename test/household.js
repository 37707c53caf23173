import { Formatter } from '@/i18n/formatter';

import { insertHousehold } from '../dev/insert-household';
import { generateHousehold } from '../dev/sample-household';
import { createTestDatabase, TEST_LOCALE, TEST_NOW } from './sqlite';

/** Opens a database with a sample household. `contexts` holds a `ProfileContext` for Mia, Leo, Anna and Sam. */
export async function createTestHousehold(entryCount = 500, seed = 1) {
  const fixture = await createTestDatabase();
  const household = generateHousehold({ seed, entryCount, now: TEST_NOW, locale: TEST_LOCALE });
  await insertHousehold(fixture.database, household);
  const { settings, rows } = household;
  const formatter = new Formatter(TEST_LOCALE, TEST_NOW, settings);
  const snapshot = {
    settings,
    profiles: rows.profiles,
    medications: rows.medications,
    formatter,
    now: TEST_NOW,
    today: formatter.today,
    timeZone: TEST_LOCALE.timeZone,
  };
  return {
    ...fixture,
    rows,
    contexts: rows.profiles.map((profile) => ({ ...snapshot, profile, profileId: profile.id })),
  };
}
