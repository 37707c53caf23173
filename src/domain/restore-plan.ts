import { splitJob, type Job } from './job';
import type { Medication } from './medication';
import { mergeSnapshots } from './merge-snapshots';
import { checkMergedDoses, type DoseConflict } from './merged-dose-check';
import type { Profile } from './profile';
import {
  applyMatching,
  findEarlierMatches,
  matchRecords,
  resolveId,
  type MatchAnswers,
  type Matching,
} from './record-matching';
import type { Settings } from './settings';
import {
  appendRecord,
  ensureCollection,
  findRecord,
  getMedications,
  getProfiles,
  isDose,
  listMissingRecords,
  MEDICATIONS,
  visitRecords,
  type RecordLists,
  type Snapshot,
  type SnapshotRecord,
  type Tombstone,
} from './snapshot';
import type { Instant } from './time';

/** Everything that a database or a backup holds. */
export interface DeviceData {
  settings: Settings;
  snapshot: Snapshot;
}

export interface RestoreChoices {
  matchAnswers: MatchAnswers;
  /** Whether to bring back the records that are in the file but were deleted on this device. */
  restoresLocalDeletions: boolean;
  /** Whether to keep the records that are on this device but are deleted in the file. */
  ignoresFileDeletions: boolean;
}

/** The writes that turn the local database into the merged one. */
export interface RestoreChanges {
  settings: Settings;
  added: RecordLists;
  updated: RecordLists;
  /** Includes the profiles and medications that a match gave another id. */
  removed: RecordLists;
  savedTombstones: Tombstone[];
  removedTombstoneIds: string[];
}

export interface RestorePlan {
  changes: RestoreChanges;
  matching: Matching;
  /** What the user sees as new or edited: unlike `changes`, these ignore ids replaced by matching. */
  added: RecordLists;
  updated: RecordLists;
  /** The records to which `restoresLocalDeletions` applies. */
  localDeletions: RecordLists;
  /** The records to which `ignoresFileDeletions` applies. */
  fileDeletions: RecordLists;
  doseConflicts: DoseConflict[];
  /** Every profile and medication to which a listed record can refer, deleted ones included. */
  profiles: Profile[];
  medications: Medication[];
}

export const DEFAULT_RESTORE_CHOICES: RestoreChoices = {
  matchAnswers: new Map(),
  restoresLocalDeletions: false,
  ignoresFileDeletions: false,
};

/** Saves `record` as an edit that is later than its deletion, so that it also returns on other devices. */
function undeleteRecord(merged: Snapshot, collection: string, record: SnapshotRecord, now: Instant): void {
  const updatedAt = Math.max(now, record.updatedAt + 1, (merged.tombstones.get(record.id) ?? -Infinity) + 1);
  merged.tombstones.delete(record.id);
  ensureCollection(merged, collection).set(record.id, { ...record, updatedAt });
}

function undeleteRecords(merged: Snapshot, lists: RecordLists, now: Instant): void {
  for (const [collection, records] of lists)
    for (const record of records) undeleteRecord(merged, collection, record, now);
}

/** Removes the records of deleted profiles, and undeletes the medication of each dose that remains. */
function resolveOrphans(
  merged: Snapshot,
  medications: Map<string, Medication>,
  now: Instant,
  job: Job,
): Promise<void> {
  const profiles = getProfiles(merged);
  return visitRecords(merged, job, (record, collection) => {
    if (record.profileId !== undefined && !profiles.has(record.profileId))
      ensureCollection(merged, collection).delete(record.id);
    else if (isDose(record) && !getMedications(merged).has(record.medicationId))
      undeleteRecord(merged, MEDICATIONS, medications.get(record.medicationId) as Medication, now);
  });
}

async function listEdits(
  base: Snapshot,
  merged: Snapshot,
  job: Job,
): Promise<Record<'added' | 'updated', RecordLists>> {
  const added: RecordLists = new Map();
  const updated: RecordLists = new Map();
  await visitRecords(merged, job, (record, collection) => {
    const baseRecord = findRecord(base, collection, record.id);
    if (baseRecord !== record) appendRecord(baseRecord ? updated : added, collection, record);
  });
  return { added, updated };
}

/** A device without profiles takes the file's settings. Any other keeps its `DeviceState` and its own defaults. */
function mergeSettings(
  local: DeviceData,
  file: DeviceData,
  { preferences }: Snapshot,
  { aliases }: Matching,
): Settings {
  const { termsAcceptedAt, activeProfileId } = local.settings;
  if (getProfiles(local.snapshot).size === 0)
    return { ...file.settings, termsAcceptedAt: termsAcceptedAt ?? file.settings.termsAcceptedAt };
  return {
    ...local.settings,
    ...(preferences.updatedAt !== null && preferences),
    activeProfileId: activeProfileId && resolveId(aliases, activeProfileId),
  };
}

/** Computes what merging `fileData` into `localData` would change. See docs/backup.md. */
export async function planRestore(
  localData: DeviceData,
  fileData: DeviceData,
  choices: RestoreChoices,
  context: { now: Instant; timeZone: string },
  job: Job,
): Promise<RestorePlan> {
  const { now } = context;
  const createStep = splitJob(job, 11);
  const stored = localData.snapshot;
  const earlierMatches = await findEarlierMatches(stored, fileData.snapshot, createStep());
  const matching = matchRecords(stored, fileData.snapshot, earlierMatches, choices.matchAnswers);
  const local = await applyMatching(stored, matching, createStep());
  const file = await applyMatching(fileData.snapshot, matching, createStep());

  const merged = await mergeSnapshots(local, file, createStep());
  const profiles = new Map([file, local, merged].flatMap((snapshot) => [...getProfiles(snapshot)]));
  const medications = new Map([file, local, merged].flatMap((snapshot) => [...getMedications(snapshot)]));
  await resolveOrphans(merged, medications, now, createStep());

  const localDeletions = await listMissingRecords(file, merged, createStep());
  if (choices.restoresLocalDeletions) undeleteRecords(merged, localDeletions, now);
  const fileDeletions = await listMissingRecords(local, merged, createStep());
  if (choices.ignoresFileDeletions) undeleteRecords(merged, fileDeletions, now);

  const edits = await listEdits(local, merged, createStep());
  const changes: RestoreChanges = {
    ...(local === stored ? edits : await listEdits(stored, merged, createStep())),
    settings: mergeSettings(localData, fileData, merged, matching),
    removed: await listMissingRecords(stored, merged, createStep()),
    savedTombstones: [...merged.tombstones]
      .filter(([id, deletedAt]) => stored.tombstones.get(id) !== deletedAt)
      .map(([id, deletedAt]) => ({ id, deletedAt })),
    removedTombstoneIds: [...stored.tombstones.keys()].filter((id) => !merged.tombstones.has(id)),
  };
  return {
    ...edits,
    changes,
    matching,
    localDeletions,
    fileDeletions,
    doseConflicts: await checkMergedDoses(local, merged, context, createStep()),
    profiles: [...profiles.values()],
    medications: [...medications.values()],
  };
}
