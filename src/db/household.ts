import { sql } from 'drizzle-orm';

import type { Medication } from '@/domain/medication';
import type { Profile } from '@/domain/profile';
import type { DeviceState, Preferences, Settings } from '@/domain/settings';

import type { QueryRunner, Transaction } from './database';
import { medications, profiles, settings } from './schema';

/** Everything in the database except entries. Lists are in order of creation. */
export interface Household {
  settings: Settings;
  profiles: Profile[];
  medications: Medication[];
}

const SETTINGS_ROW_ID = 1;

export async function loadSettings(db: QueryRunner, defaults: Settings): Promise<Settings> {
  const [row] = await db.select().from(settings);
  if (!row) return defaults;
  const { id: _id, ...storedSettings } = row;
  return storedSettings;
}

export async function loadHousehold(db: QueryRunner, defaults: Settings): Promise<Household> {
  const [storedSettings, profileRows, medicationRows] = await Promise.all([
    loadSettings(db, defaults),
    db
      .select()
      .from(profiles)
      .orderBy(profiles.createdAt, sql`rowid`),
    db
      .select()
      .from(medications)
      .orderBy(medications.createdAt, sql`rowid`),
  ]);
  return { settings: storedSettings, profiles: profileRows, medications: medicationRows };
}

export async function replaceSettings({ db }: Transaction, values: Settings): Promise<void> {
  await db
    .insert(settings)
    .values({ id: SETTINGS_ROW_ID, ...values })
    .onConflictDoUpdate({ target: settings.id, set: values });
}

export async function saveDeviceState(
  transaction: Transaction,
  defaults: Settings,
  changes: Partial<DeviceState>,
): Promise<void> {
  await replaceSettings(transaction, { ...(await loadSettings(transaction.db, defaults)), ...changes });
}

export async function savePreferences(
  transaction: Transaction,
  defaults: Settings,
  changes: Partial<Preferences>,
): Promise<void> {
  const previous = await loadSettings(transaction.db, defaults);
  const updatedAt = Math.max(transaction.now, (previous.updatedAt ?? -Infinity) + 1);
  await replaceSettings(transaction, { ...previous, ...changes, updatedAt });
}
