import { copyFileSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { eraseAllData, eraseProfile } from '@/db/erase';
import { NewerDatabaseError } from '@/db/errors';
import { migrateDatabase, SCHEMA_VERSION } from '@/db/migrate';
import { doseRepository, temperatureRepository } from '@/db/repositories';
import { FORMAT_VERSION } from '@/serialization/backup/backup-format';

import { generateTestHousehold, TestDevice } from './backup-device';
import { expectAtomicOperation } from './fault-injection';
import { createConnection, dumpDatabase } from './sqlite';
import { registerTemporaryDirectory } from './temporary-directory';

const FIXTURE_DIRECTORY = join(__dirname, 'fixtures/formats');
const FIXTURE_PASSPHRASE = 'frozen fixture passphrase';
const SECRET_TEXT = 'Zyxwvut';

const resolvePath = registerTemporaryDirectory();
const listVersions = (latestVersion) => Array.from({ length: latestVersion }, (_, index) => index + 1);

function copyFrozenDatabase(version) {
  const path = resolvePath('frozen.db');
  copyFileSync(join(FIXTURE_DIRECTORY, `database-v${version}.sqlite`), path);
  return path;
}

describe('failing each statement leaves the old state or the new', () => {
  const household = generateTestHousehold(40);
  const [reading] = household.rows.temperatureEntries;

  async function createDevice() {
    const device = await TestDevice.create({ household });
    await device.deleteRecord(temperatureRepository, reading.id);
    return device;
  }

  test.each([
    ['a save', (device) => device.saveRecord(temperatureRepository, reading)],
    ['an entry deletion', (device) => device.deleteRecord(doseRepository, household.rows.doseEntries[0].id)],
    ['a profile deletion', ({ database }) => eraseProfile(database, reading.profileId)],
    ['deleting all data', ({ database }) => eraseAllData(database)],
  ])('during %s', (_name, runOperation) => expectAtomicOperation(createDevice, runOperation));

  test('during a migration', () =>
    expectAtomicOperation(
      () => ({ connection: createConnection(copyFrozenDatabase(1)) }),
      ({ connection }) => migrateDatabase(connection),
    ));
});

describe('frozen formats', () => {
  /** Every fixture holds these records, and at least one entry of each tracker that its version had. */
  async function expectFixtureRecords(device) {
    expect(await device.listRecords('profiles')).toContainEqual(expect.objectContaining({ name: 'Mia' }));
    expect(await device.listRecords('temperature')).toContainEqual(
      expect.objectContaining({
        valueC: 38.5,
        takenAt: Date.parse('2025-03-10T09:00Z'),
        note: 'Müde, 发烧 "quoted"',
      }),
    );
    for (const collection of ['doses', 'water', 'sleep', 'calories', 'weight', 'gym', 'cycle'])
      expect(await device.listRecords(collection)).not.toEqual([]);
  }

  test.each(listVersions(SCHEMA_VERSION))(
    'database version %i opens with every value kept, and can be backed up',
    async (version) => {
      const path = copyFrozenDatabase(version);
      const { version: frozenVersion, ...frozenTables } = dumpDatabase(createConnection(path));
      expect(frozenVersion).toEqual([[version]]);

      const device = await TestDevice.create({ path });
      const migratedTables = dumpDatabase(device.connection);
      for (const [name, rows] of Object.entries(frozenTables))
        expect(migratedTables[name].map((row) => row.slice(0, rows[0].length))).toEqual(rows);
      const restoredDevice = await TestDevice.create();
      await restoredDevice.mergeDevice(device);
      await expectFixtureRecords(restoredDevice);
    },
  );

  test.each(listVersions(FORMAT_VERSION))('backup version %i restores', async (version) => {
    const device = await TestDevice.create();
    const bytes = readFileSync(join(FIXTURE_DIRECTORY, `backup-v${version}.jsonl.gz.age`));
    await device.restoreBackup(bytes, { passphrase: FIXTURE_PASSPHRASE });
    await expectFixtureRecords(device);
  });

  test('a database from a newer release is refused and left untouched', async () => {
    const path = copyFrozenDatabase(SCHEMA_VERSION);
    createConnection(path).sqlite.exec(`PRAGMA user_version = ${SCHEMA_VERSION + 1}`);
    const expected = readFileSync(path);
    await expect(TestDevice.create({ path })).rejects.toThrow(NewerDatabaseError);
    expect(readFileSync(path).equals(expected)).toBe(true);
  });
});

test.each([
  ['deleting its profile', ({ database }) => eraseProfile(database, 'secret')],
  ['deleting all data', ({ database }) => eraseAllData(database)],
  [
    'merging the deletion of its profile',
    async (device) => {
      const remote = await TestDevice.create();
      await remote.mergeDevice(device);
      await eraseProfile(remote.database, 'secret');
      await device.mergeDevice(remote);
    },
  ],
])('a byte search finds no text after %s', async (_name, eraseText) => {
  const path = resolvePath('erased.db');
  const device = await TestDevice.create({ path, household: generateTestHousehold(100) });
  // Without secure_delete, only VACUUM can make the search fail.
  device.connection.sqlite.exec('PRAGMA secure_delete = OFF; PRAGMA synchronous = OFF');
  await device.saveProfile('secret', { name: SECRET_TEXT, allergies: SECRET_TEXT });
  await device.saveMedication('medication', 'secret', { name: SECRET_TEXT });
  for (let index = 1; index <= 60; index += 1)
    await device.saveTemperature(`reading-${index % 25}`, 'secret', { note: SECRET_TEXT.repeat(index) });
  expect(readFileSync(path).includes(SECRET_TEXT)).toBe(true);

  await eraseText(device);
  expect(readFileSync(path).includes(SECRET_TEXT)).toBe(false);
  expect(readdirSync(resolvePath('.'))).toEqual(['erased.db']);
});
