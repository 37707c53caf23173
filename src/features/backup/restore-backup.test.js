import fc from 'fast-check';

import { eraseProfile } from '@/db/erase';
import { saveDeviceState, savePreferences } from '@/db/household';
import { temperatureRepository } from '@/db/repositories';
import { JobCancelledError } from '@/domain/job';
import { sanitizeText } from '@/domain/text';

import { generateTestHousehold, TestDevice } from '../../../test/backup-device';
import { expectAtomicOperation } from '../../../test/fault-injection';
import { dumpDatabase, TEST_NOW } from '../../../test/sqlite';

const listIds = (lists) => [...lists.values()].flat().map(({ id }) => id);
const listConflicts = ({ doseConflicts }) =>
  doseConflicts.map(({ dose, violations }) => [dose.id, ...violations.map(({ code }) => code)]);

/** Two devices that share a profile, a medication and a temperature. */
async function createSharingDevices(medicationFields) {
  const [local, remote] = [await TestDevice.create(), await TestDevice.create()];
  await local.saveProfile('kid');
  await local.saveMedication('syrup', 'kid', medicationFields);
  await local.saveTemperature('reading', 'kid');
  await remote.mergeDevice(local);
  return [local, remote];
}

/** A device on which the profile `kid-<suffix>` and its medication were created independently. */
async function createSeparateDevice(suffix, doseHoursAgo, profileFields, medicationFields) {
  const device = await TestDevice.create();
  await device.saveProfile(`kid-${suffix}`, profileFields);
  await device.saveMedication(`syrup-${suffix}`, `kid-${suffix}`, medicationFields);
  await device.saveDose(`dose-${suffix}`, `kid-${suffix}`, `syrup-${suffix}`, doseHoursAgo);
  return device;
}

function saveSettings(device, saveFunction, changes) {
  return device.database.commitTransaction((transaction) =>
    saveFunction(transaction, device.context.settings, changes),
  );
}

describe('restore', () => {
  test('backup then restore is the identity, row order included', async () => {
    const noteArbitrary = fc.string({
      unit: fc.oneof(
        fc.string({ unit: 'binary', maxLength: 1 }),
        fc.constantFrom(...'"\\\n\t\'\u2028\u0001'),
      ),
    });
    const property = fc.asyncProperty(
      fc.nat(),
      fc.nat(1200),
      noteArbitrary,
      async (seed, entryCount, text) => {
        const household = generateTestHousehold(entryCount, seed);
        const profileId = household.rows.profiles[0].id;
        const [source, target] = [await TestDevice.create({ household }), await TestDevice.create()];
        await source.saveTemperature('annotated', profileId, { note: sanitizeText(text) || null });
        await source.saveTemperature('deleted', profileId);
        await source.deleteRecord(temperatureRepository, 'deleted');

        await target.mergeDevice(source);
        await saveSettings(source, saveDeviceState, { lastBackupAt: TEST_NOW });

        expect(JSON.stringify(dumpDatabase(target.connection))).toBe(
          JSON.stringify(dumpDatabase(source.connection)),
        );
        expect((await target.createBackup()).equals(await source.createBackup())).toBe(true);
      },
    );
    await fc.assert(property, { seed: 5, numRuns: 10, examples: [[1, 2000, '123']] });
  });

  test('failing each statement leaves the old state or the new', async () => {
    const [, remote] = await createSharingDevices();
    await remote.saveProfile('sibling');
    await remote.saveTemperature('reading', 'sibling');
    await eraseProfile(remote.database, 'kid');
    const bytes = await remote.createBackup();

    await expectAtomicOperation(
      async () => {
        const [device] = await createSharingDevices();
        return { device, connection: device.connection, preview: await device.previewRestore(bytes) };
      },
      ({ device, preview }) => device.applyRestore(preview),
    );
  });

  test('cancelling at the last progress report rolls back', async () => {
    const [source] = await createSharingDevices();
    const device = await TestDevice.create();
    const expected = dumpDatabase(device.connection);
    const job = {
      reportProgress: async (fraction) => fraction < 1 || Promise.reject(new JobCancelledError()),
    };
    const preview = await device.previewRestore(await source.createBackup());
    await expect(device.applyRestore(preview, job)).rejects.toThrow(JobCancelledError);
    expect(dumpDatabase(device.connection)).toEqual(expected);
  });

  test('a preview is refused after any write, even one that is still queued', async () => {
    const [local, remote] = await createSharingDevices();
    await eraseProfile(remote.database, 'kid');
    const preview = await local.previewRestore(await remote.createBackup());
    const [, isApplied] = await Promise.all([
      local.saveDose('dose', 'kid', 'syrup', 0),
      local.applyRestore(preview),
    ]);
    expect(isApplied).toBe(false);
    expect(await local.listRecords('doses')).toHaveLength(1);
  });

  test('the later preferences win and the device state stays', async () => {
    const [local, remote] = await createSharingDevices();
    await saveSettings(local, savePreferences, { feverThresholdC: 37.5 });
    remote.clock.advanceTime(1000);
    await saveSettings(remote, savePreferences, { feverThresholdC: 38.2 });
    await saveSettings(remote, saveDeviceState, { activeProfileId: 'kid' });
    await remote.mergeDevice(local);
    await local.mergeDevice(remote);
    expect((await local.loadData()).settings).toMatchObject({
      feverThresholdC: 38.2,
      activeProfileId: null,
      lastBackupAt: null,
    });
  });
});

describe('deletions', () => {
  test('a deleted profile stays deleted unless it is brought back, and then returns everywhere', async () => {
    const [local, remote] = await createSharingDevices();
    const bytes = await local.createBackup();
    await eraseProfile(local.database, 'kid');
    await remote.mergeDevice(local);

    expect(listIds((await local.restoreBackup(bytes)).localDeletions)).toEqual(['kid', 'syrup', 'reading']);
    expect(await local.listRecords('profiles')).toEqual([]);

    await local.restoreBackup(bytes, { restoresLocalDeletions: true });
    await local.mergeDevice(remote);
    await remote.mergeDevice(local);
    expect(await remote.listRecords('temperature')).toMatchObject([{ id: 'reading', valueC: 38.5 }]);
    expect(remote.dumpRecords()).toEqual({ ...local.dumpRecords(), tombstones: [] });
  });

  test.each([
    [false, 0],
    [true, 1],
  ])(
    'a new dose of a profile that the file deletes is listed (ignoresFileDeletions: %s)',
    async (ignoresFileDeletions, expectedCount) => {
      const [local, remote] = await createSharingDevices();
      await eraseProfile(remote.database, 'kid');
      await local.saveDose('dose', 'kid', 'syrup', 0);
      const plan = await local.mergeDevice(remote, { ignoresFileDeletions });
      expect(listIds(plan.fileDeletions)).toEqual(['kid', 'syrup', 'dose', 'reading']);
      expect(await local.listRecords('doses')).toHaveLength(expectedCount);
    },
  );

  test('a dose keeps its deleted medication if its profile survives', async () => {
    const [local, remote] = await createSharingDevices();
    await eraseProfile(remote.database, 'kid');
    local.clock.advanceTime(1000);
    await local.saveProfile('kid', { name: 'Renamed' });
    await local.saveDose('dose', 'kid', 'syrup', 0);
    expect(listIds((await remote.mergeDevice(local)).added)).toEqual(['kid', 'syrup', 'dose']);
  });

  test('an entry that was moved survives the deletion of its former profile', async () => {
    const [local, remote] = await createSharingDevices();
    await remote.saveProfile('sibling');
    await remote.saveTemperature('reading', 'sibling');
    await eraseProfile(remote.database, 'kid');
    await local.mergeDevice(remote);
    expect(await local.listRecords('temperature')).toMatchObject([{ id: 'reading', profileId: 'sibling' }]);
  });
});

describe('matching', () => {
  test('nothing is matched without an answer', async () => {
    const [local, remote] = [await createSeparateDevice('a', 2), await createSeparateDevice('b', 1)];
    const { matching } = await local.mergeDevice(remote);
    expect(matching.profileQuestions).toMatchObject([
      { record: { id: 'kid-b' }, candidates: [{ id: 'kid-a' }], answer: undefined },
    ]);
    expect(await local.listRecords('profiles')).toHaveLength(2);
  });

  test('a match keeps both allergies and the stricter rule', async () => {
    const local = await createSeparateDevice(
      'b',
      9,
      { allergies: 'Nuts', birthDate: '2020-01-01' },
      { minIntervalHours: 6, ingredients: ['X'] },
    );
    const remote = await createSeparateDevice(
      'a',
      1,
      { allergies: 'Latex' },
      { maxDosesPer24h: 3, ingredients: ['Y'] },
    );
    await saveSettings(local, saveDeviceState, { activeProfileId: 'kid-b' });
    await local.mergeDevice(remote, { matches: { 'kid-a': 'kid-b', 'syrup-a': 'syrup-b' } });

    const [[profile], [medication]] = [
      await local.listRecords('profiles'),
      await local.listRecords('medications'),
    ];
    expect([profile.birthDate, ...profile.allergies.split(', ').sort()]).toEqual([
      '2020-01-01',
      'Latex',
      'Nuts',
    ]);
    expect(medication).toMatchObject({
      minIntervalHours: 6,
      maxDosesPer24h: 3,
      ingredients: expect.arrayContaining(['X', 'Y']),
    });
    expect((await local.loadData()).settings.activeProfileId).toBe(profile.id);
  });

  test.each([
    ['a', 'b'],
    ['b', 'a'],
  ])(
    'after device %s confirms a match with %s, later merges ask, duplicate and lose nothing',
    async (localSuffix, suffix) => {
      const [local, remote] = [
        await createSeparateDevice(localSuffix, 20),
        await createSeparateDevice(suffix, 10),
      ];
      await local.mergeDevice(remote, {
        matches: { [`kid-${suffix}`]: `kid-${localSuffix}`, [`syrup-${suffix}`]: `syrup-${localSuffix}` },
      });
      await remote.saveDose('later-dose', `kid-${suffix}`, `syrup-${suffix}`, 0);

      for (const [target, source] of [
        [local, remote],
        [remote, local],
        [local, remote],
      ]) {
        const plan = await target.mergeDevice(source);
        expect(plan.matching).toMatchObject({ profileQuestions: [], medicationQuestions: [] });
        expect(plan.fileDeletions.size + plan.localDeletions.size).toBe(0);
      }
      const { profiles, medications, dose_entries: doses } = local.dumpRecords();
      expect([profiles.length, medications.length, doses.length]).toEqual([1, 1, 3]);
      expect(remote.dumpRecords()).toEqual(local.dumpRecords());
    },
  );
});

describe('dose check', () => {
  test('reports doses from two devices that are too close, once', async () => {
    const [local, remote] = await createSharingDevices();
    await local.saveDose('local', 'kid', 'syrup', 5);
    await remote.saveDose('on-time', 'kid', 'syrup', 9);
    await remote.saveDose('too-soon', 'kid', 'syrup', 2);
    expect(listConflicts(await local.mergeDevice(remote))).toEqual([
      ['too-soon', 'previousDoseWithinInterval'],
    ]);
    expect(listConflicts(await local.mergeDevice(remote))).toEqual([]);
    expect(listConflicts(await remote.mergeDevice(local))).toEqual([['local', 'nextDoseWithinInterval']]);
  });

  test('reports a daily limit that only the merged doses exceed', async () => {
    const [local, remote] = await createSharingDevices({ maxDosesPer24h: 2 });
    await local.saveDose('first', 'kid', 'syrup', 20);
    await local.saveDose('second', 'kid', 'syrup', 10);
    await remote.saveDose('third', 'kid', 'syrup', 0);
    expect(listConflicts(await local.mergeDevice(remote))).toEqual([['third', 'dailyLimitExceeded']]);
  });

  test('reports a scheduled dose that both devices gave', async () => {
    const [local, remote] = await createSharingDevices({
      minIntervalHours: null,
      schedule: { times: ['12:00'], startDate: '2025-03-01' },
    });
    await local.saveDose('first', 'kid', 'syrup', 22);
    await remote.saveDose('second', 'kid', 'syrup', 2);
    expect(listConflicts(await local.mergeDevice(remote))).toEqual([['second', 'duplicateScheduledDose']]);
  });

  test('counts unmatched medications of one name together', async () => {
    const [local, remote] = [await createSeparateDevice('a', 1), await createSeparateDevice('b', 2)];
    const plan = await local.mergeDevice(remote, { matches: { 'kid-b': 'kid-a', 'syrup-b': null } });
    expect(listConflicts(plan)).toEqual([['dose-b', 'nextDoseWithinInterval']]);
  });
});
