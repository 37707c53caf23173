import { registry } from '@/bootstrap/registry';
import {
  medicationRepository,
  profileRepository,
  doseRepository,
  temperatureRepository,
} from '@/db/repositories';
import { listSnapshotTables, loadDeviceData } from '@/db/snapshot-storage';
import { UNOBSERVED_JOB } from '@/domain/job';
import { DEFAULT_RESTORE_CHOICES } from '@/domain/restore-plan';
import { createDefaultSettings } from '@/domain/settings';
import { HOUR_MS } from '@/domain/time';
import { createBackup } from '@/features/backup/create-backup';
import { applyRestore, loadEntrySchemas, previewRestore } from '@/features/backup/restore-backup';
import { parseBackup } from '@/serialization/backup/parse-backup';

import { insertHousehold } from '../dev/insert-household';
import { generateHousehold } from '../dev/sample-household';
import { createTestDatabase, dumpDatabase, TEST_LOCALE, TEST_NOW } from './sqlite';

const tables = listSnapshotTables(registry.trackers);

export function generateTestHousehold(entryCount, seed = 1) {
  return generateHousehold({ seed, entryCount, now: TEST_NOW, locale: TEST_LOCALE });
}

export async function parseTestBackup(bytes, options) {
  return parseBackup(bytes, await loadEntrySchemas(registry.trackers), options);
}

/** One installation of the app: a real database, with shorthands for edits, backups and restores. */
export class TestDevice {
  static async create({ path, household } = {}) {
    const device = Object.assign(new TestDevice(), await createTestDatabase(path));
    if (household) await insertHousehold(device.database, household);
    return device;
  }

  get context() {
    return {
      now: this.clock.getNow(),
      timeZone: TEST_LOCALE.timeZone,
      settings: createDefaultSettings(TEST_LOCALE),
    };
  }

  saveRecord(repository, draft) {
    return this.database.commitTransaction((transaction) => repository.saveRecord(transaction, draft));
  }

  deleteRecord(repository, id) {
    return this.database.commitTransaction((transaction) => repository.deleteRecord(transaction, id));
  }

  saveProfile(id, fields) {
    const defaults = { name: 'Kid A', birthDate: null, sex: null, color: 'blue', allergies: null };
    return this.saveRecord(profileRepository, {
      id,
      ...defaults,
      waterGoalMl: null,
      cardVisibility: {},
      ...fields,
    });
  }

  saveMedication(id, profileId, fields) {
    const defaults = { name: 'Syrup A', kind: 'medication', ingredients: [], doseAmount: 5, doseUnit: 'mL' };
    const rule = { minIntervalHours: 4, maxDosesPer24h: null, schedule: null, archived: false };
    return this.saveRecord(medicationRepository, { id, profileId, ...defaults, ...rule, ...fields });
  }

  saveDose(id, profileId, medicationId, hoursAgo) {
    const defaults = { amount: 5, unit: 'mL', overrideWarning: false, warningReason: null, note: null };
    const givenAt = TEST_NOW - hoursAgo * HOUR_MS;
    return this.saveRecord(doseRepository, { id, profileId, medicationId, givenAt, ...defaults });
  }

  saveTemperature(id, profileId, fields) {
    const defaults = { valueC: 38.5, enteredUnit: 'C', site: null, takenAt: TEST_NOW, note: null };
    return this.saveRecord(temperatureRepository, { id, profileId, ...defaults, ...fields });
  }

  async createBackup(passphrase = null, job = UNOBSERVED_JOB) {
    return Buffer.concat((await createBackup(this.database, tables, this.context, passphrase, job)).chunks);
  }

  async previewRestore(bytes, { passphrase, matches = {}, ...options } = {}) {
    const backup = await parseTestBackup(bytes, { passphrase });
    const choices = {
      ...DEFAULT_RESTORE_CHOICES,
      matchAnswers: new Map(Object.entries(matches)),
      ...options,
    };
    return previewRestore(this.database, tables, this.context, { backup, choices }, UNOBSERVED_JOB);
  }

  applyRestore(preview, job = UNOBSERVED_JOB) {
    return applyRestore(this.database, tables, preview, job);
  }

  /** Previews and applies `bytes`. Returns the plan. */
  async restoreBackup(bytes, options) {
    const preview = await this.previewRestore(bytes, options);
    expect(await this.applyRestore(preview)).toBe(true);
    return preview.plan;
  }

  async mergeDevice(source, options) {
    return this.restoreBackup(await source.createBackup(), options);
  }

  loadData() {
    return this.database.runQuery((db) => loadDeviceData(db, tables, this.context.settings, UNOBSERVED_JOB));
  }

  listRecords(collection) {
    return this.database.runQuery((db) => db.select().from(tables.get(collection)));
  }

  /** Dumps every table except the settings, part of which belongs to the device. */
  dumpRecords() {
    return { ...dumpDatabase(this.connection), settings: undefined };
  }
}
