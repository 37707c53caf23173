import { calculateSum } from '@/domain/math';
import { MEDICATIONS, PROFILES } from '@/domain/snapshot';
import type { Instant } from '@/domain/time';
import { BackupWriter } from '@/serialization/backup/backup-writer';

import type { TableName } from './sample-builder';
import type { SampleHousehold } from './sample-household';

/** Listed here because the tracker registry imports React Native, which a Node script cannot load. */
const COLLECTION_NAMES: Record<TableName, string> = {
  profiles: PROFILES,
  medications: MEDICATIONS,
  doseEntries: 'doses',
  temperatureEntries: 'temperature',
  symptomEntries: 'symptoms',
  waterEntries: 'water',
  mealEntries: 'calories',
  sleepEntries: 'sleep',
  weightEntries: 'weight',
  workoutEntries: 'gym',
  cycleEntries: 'cycle',
};

/** Returns the bytes of an unencrypted backup of `household`. */
export function createSampleBackup({ settings, rows }: SampleHousehold, createdAt: Instant): Buffer {
  const writer = new BackupWriter({
    createdAt,
    recordCount: calculateSum(Object.values(rows).map(({ length }) => length)),
    settings: { ...settings, lastBackupAt: createdAt },
  });
  for (const [name, tableRows] of Object.entries(rows))
    writer.writeRecords(COLLECTION_NAMES[name as TableName], tableRows);
  return Buffer.concat(writer.finishFile());
}
