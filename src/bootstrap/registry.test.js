import * as v from 'valibot';

import * as schema from '@/db/schema';

import { insertHousehold } from '../../dev/insert-household';
import { generateHousehold } from '../../dev/sample-household';
import { createTestDatabase, TEST_LOCALE, TEST_NOW } from '../../test/sqlite';
import { registry } from './registry';

test('every entry table has a registered tracker, so backups and exports omit none', () => {
  const entryTables = Object.values(schema).filter(
    (table) => 'profileId' in table && table !== schema.medications,
  );
  expect(new Set(registry.trackers.map(({ repository }) => repository.table))).toEqual(new Set(entryTables));
});

test('each tracker reads back the sample entries, and its schema accepts them', async () => {
  const { database } = await createTestDatabase();
  await insertHousehold(
    database,
    generateHousehold({ seed: 1, entryCount: 700, now: TEST_NOW, locale: TEST_LOCALE }),
  );
  let entryCount = 0;
  for (const { repository, loadSchema } of registry.trackers) {
    const entries = await database.runQuery((db) => db.select().from(repository.table));
    expect(
      v.safeParse(v.pipe(v.array((await loadSchema()).entrySchema), v.nonEmpty()), entries).issues,
    ).toBeUndefined();
    entryCount += entries.length;
  }
  expect(entryCount).toBe(700);
});
