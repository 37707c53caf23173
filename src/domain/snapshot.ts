import type { DoseEntry } from './dose';
import type { Job } from './job';
import { calculateSum } from './math';
import type { Medication } from './medication';
import type { Profile } from './profile';
import type { StoredRecord } from './record';
import type { Preferences, Settings } from './settings';
import type { Instant } from './time';

/** A profile, a medication or an entry, with its references to the first two. */
export interface SnapshotRecord extends StoredRecord {
  profileId?: string;
  medicationId?: string;
}

export interface Tombstone {
  id: string;
  deletedAt: Instant;
}

export type VersionedPreferences = Preferences & Pick<Settings, 'updatedAt'>;

/** The part of a database that merges between devices. Records are immutable, so snapshots share them. */
export interface Snapshot {
  preferences: VersionedPreferences;
  /** Records by id, in insertion order, under `profiles`, `medications` or a tracker's id. */
  collections: Map<string, Map<string, SnapshotRecord>>;
  /** Deletion times by record id. */
  tombstones: Map<string, Instant>;
}

/** Lists of records by collection name. No list is empty. */
export type RecordLists = Map<string, SnapshotRecord[]>;

export const PROFILES = 'profiles';
export const MEDICATIONS = 'medications';
export const TOMBSTONES = 'tombstones';

const RECORDS_PER_YIELD = 4096;

export function createEmptySnapshot(settings: VersionedPreferences): Snapshot {
  const { tempUnit, weightUnit, waterUnit, waterGoalMl, feverThresholdC, theme, updatedAt } = settings;
  return {
    preferences: { tempUnit, weightUnit, waterUnit, waterGoalMl, feverThresholdC, theme, updatedAt },
    collections: new Map([PROFILES, MEDICATIONS].map((name) => [name, new Map<string, SnapshotRecord>()])),
    tombstones: new Map(),
  };
}

/** Returns an object to copy for each record with `fields`. `JSON.parse` allocates it without spare slots. */
export function createRecordTemplate(fields: readonly string[]): Record<string, unknown> {
  return JSON.parse(JSON.stringify(Object.fromEntries(fields.map((field) => [field, null])))) as Record<
    string,
    unknown
  >;
}

/** Returns the collection `name`, adding it to `snapshot` if it is absent. */
export function ensureCollection({ collections }: Snapshot, name: string): Map<string, SnapshotRecord> {
  let records = collections.get(name);
  if (!records) collections.set(name, (records = new Map<string, SnapshotRecord>()));
  return records;
}

export function findRecord(snapshot: Snapshot, collection: string, id: string): SnapshotRecord | undefined {
  return snapshot.collections.get(collection)?.get(id);
}

export function getProfiles(snapshot: Snapshot): Map<string, Profile> {
  return ensureCollection(snapshot, PROFILES) as Map<string, Profile>;
}

export function getMedications(snapshot: Snapshot): Map<string, Medication> {
  return ensureCollection(snapshot, MEDICATIONS) as Map<string, Medication>;
}

export function isDose(record: SnapshotRecord): record is DoseEntry {
  return record.medicationId !== undefined;
}

export function appendRecord(lists: RecordLists, collection: string, record: SnapshotRecord): void {
  const records = lists.get(collection);
  if (records) records.push(record);
  else lists.set(collection, [record]);
}

export function countRecords(lists: RecordLists): number {
  return calculateSum([...lists.values()].map(({ length }) => length));
}

/** Calls `visitRecord` for profiles, then medications, then entries, yielding to `job` at intervals. */
export async function visitRecords(
  { collections }: Snapshot,
  job: Job,
  visitRecord: (record: SnapshotRecord, collection: string) => void,
): Promise<void> {
  const totalCount = calculateSum([...collections.values()].map(({ size }) => size));
  let visitedCount = 0;
  for (const [collection, records] of collections) {
    for (const record of records.values()) {
      visitRecord(record, collection);
      visitedCount += 1;
      if (visitedCount % RECORDS_PER_YIELD === 0) await job.reportProgress(visitedCount / totalCount);
    }
  }
}

/** Lists the records of `source` whose ids are absent from `target`. */
export async function listMissingRecords(source: Snapshot, target: Snapshot, job: Job): Promise<RecordLists> {
  const lists: RecordLists = new Map();
  await visitRecords(source, job, (record, collection) => {
    if (!findRecord(target, collection, record.id)) appendRecord(lists, collection, record);
  });
  return lists;
}
