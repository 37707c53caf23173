import fc from 'fast-check';

import { UNOBSERVED_JOB } from './job';
import { computeRestoreChanges, DEFAULT_RESTORE_CHOICES, planRestore } from './restore-plan';
import { createDefaultSettings } from './settings';
import { createEmptySnapshot, ensureCollection } from './snapshot';

const COLLECTIONS = ['profiles', 'medications', 'doses'];
const PROFILE_FIELDS = { name: 'Kid A', birthDate: null, sex: null, allergies: null, waterGoalMl: null };
const MEDICATION_FIELDS = {
  name: 'Syrup A',
  ingredients: [],
  minIntervalHours: 4,
  maxDosesPer24h: null,
  schedule: null,
};

/** An in-memory device that starts with its own profile, medication and dose. */
class ModelDevice {
  settings = createDefaultSettings({ tempUnit: 'C', usesMetricSystem: true });
  snapshot = createEmptySnapshot(this.settings);
  now = 0;

  constructor(suffix) {
    this.saveRecord('profiles', { id: `kid-${suffix}`, ...PROFILE_FIELDS });
    this.saveRecord('medications', {
      id: `syrup-${suffix}`,
      profileId: `kid-${suffix}`,
      ...MEDICATION_FIELDS,
    });
    this.saveDose(`dose-${suffix}`, this.listRecords('medications')[0]);
  }

  listRecords(collection) {
    return [...ensureCollection(this.snapshot, collection).values()];
  }

  saveRecord(collection, fields) {
    ensureCollection(this.snapshot, collection).set(fields.id, {
      ...fields,
      createdAt: 0,
      updatedAt: this.now,
    });
  }

  saveDose(id, { id: medicationId, profileId }) {
    this.saveRecord('doses', { id, profileId, medicationId, givenAt: 0, amount: 5 });
  }

  deleteRecord(id) {
    for (const records of this.snapshot.collections.values()) {
      for (const record of records.values()) {
        if (record.id !== id && record.profileId !== id) continue;
        records.delete(record.id);
        this.snapshot.tombstones.set(record.id, this.now);
      }
    }
  }

  planMerge(backup, choices) {
    return planRestore({ local: this, backup, choices }, { now: this.now, timeZone: 'UTC' }, UNOBSERVED_JOB);
  }

  /** Merges `backup`, and asserts that all references hold and that the preview listed every absent dose. */
  async mergeDevice(backup, choices = DEFAULT_RESTORE_CHOICES) {
    const { fileDeletions, localDeletions } = await this.planMerge(backup, choices);
    const knownDoses = [...this.listRecords('doses'), ...backup.listRecords('doses')];
    const changes = await computeRestoreChanges({ local: this, backup, choices }, this.now, UNOBSERVED_JOB);
    const [profiles, medications, doses] = COLLECTIONS.map((collection) => {
      const records = ensureCollection(this.snapshot, collection);
      for (const lists of [changes.added, changes.updated])
        for (const record of lists.get(collection) ?? []) records.set(record.id, record);
      for (const { id } of changes.removed.get(collection) ?? []) records.delete(id);
      return records;
    });
    for (const { id, deletedAt } of changes.savedTombstones) this.snapshot.tombstones.set(id, deletedAt);
    for (const id of changes.removedTombstoneIds) this.snapshot.tombstones.delete(id);

    const listedIds = [fileDeletions, localDeletions]
      .flatMap((lists) => lists.get('doses') ?? [])
      .map(({ id }) => id);
    expect([
      ...knownDoses.filter(({ id }) => !doses.has(id) && !listedIds.includes(id)),
      ...[...medications.values()].filter(({ profileId }) => !profiles.has(profileId)),
      ...[...doses.values()].filter(
        (dose) => medications.get(dose.medicationId)?.profileId !== dose.profileId,
      ),
    ]).toEqual([]);
  }
}

async function runOperation(devices, [name, deviceIndex, selector], index) {
  const device = devices[deviceIndex];
  const selectItem = (items) => items[selector % items.length];
  const [profile, medication, dose] = COLLECTIONS.map((collection) =>
    selectItem(device.listRecords(collection)),
  );
  const id = `${selector}-${name}-${index}`;

  if (name === 'addProfile') device.saveRecord('profiles', { id, ...PROFILE_FIELDS });
  if (name === 'editProfile' && profile) device.saveRecord('profiles', { ...profile, name: id });
  if (name === 'deleteProfile' && profile) device.deleteRecord(profile.id);
  if (name === 'addMedication' && profile)
    device.saveRecord('medications', { id, profileId: profile.id, ...MEDICATION_FIELDS });
  if (name === 'addDose' && medication) device.saveDose(id, medication);
  if (name === 'moveDose' && dose) device.saveDose(dose.id, medication);
  if (name === 'deleteDose' && dose) device.deleteRecord(dose.id);
  if (name !== 'merge') return;

  const source = devices[Math.floor(selector / 100) % devices.length];
  const choices = {
    matchAnswers: new Map(),
    restoresLocalDeletions: selector % 5 === 0,
    ignoresFileDeletions: selector % 7 === 0,
  };
  for (const kind of ['profileQuestions', 'medicationQuestions']) {
    for (const { record, candidates } of (await device.planMerge(source, choices)).matching[kind])
      choices.matchAnswers.set(record.id, selectItem([...candidates, { id: null }]).id);
  }
  await device.mergeDevice(source, choices);
}

test('after any edits, matches and merges, three devices converge and no dose disappears unlisted', async () => {
  const editArbitrary = fc.constantFrom(
    'addProfile',
    'editProfile',
    'deleteProfile',
    'addMedication',
    'addDose',
    'moveDose',
    'deleteDose',
  );
  const operationArbitrary = fc.tuple(fc.oneof(editArbitrary, fc.constant('merge')), fc.nat(2), fc.nat(899));
  const property = fc.asyncProperty(
    fc.array(operationArbitrary, { maxLength: 30, size: 'max' }),
    async (operations) => {
      const devices = [...'abc'].map((suffix) => new ModelDevice(suffix));
      for (const [index, operation] of operations.entries()) {
        for (const device of devices) device.now += 1000;
        await runOperation(devices, operation, index);
      }
      for (let index = 0; index < 9; index += 1)
        await devices[(index + 1) % 3].mergeDevice(devices[index % 3]);
      for (const { snapshot } of devices) expect(snapshot).toEqual(devices[0].snapshot);
    },
  );
  await fc.assert(property, { seed: 5, numRuns: 60 });
});
