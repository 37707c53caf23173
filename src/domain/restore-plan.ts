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
  type VersionedPreferences,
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

export interface RestoreInput {
  local: DeviceData;
  backup: DeviceData;
  choices: RestoreChoices;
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

/** What the preview shows. It omits `RestoreChanges`, which after a match can be as large as the database. */
export interface RestorePlan {
  hasChanges: boolean;
  changesSettings: boolean;
  matching: Matching;
  /** `added` and `updated` ignore ids that matching replaces. */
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

/**
 * Removes the records of deleted profiles, and undeletes the medication of each dose that remains. If two
 * devices matched one profile with different profiles, its doses follow their medication.
 */
function resolveOrphans(
  merged: Snapshot,
  medications: Map<string, Medication>,
  now: Instant,
  job: Job,
): Promise<void> {
  const profiles = getProfiles(merged);
  return visitRecords(merged, job, (record, collection) => {
    if (record.profileId !== undefined && !profiles.has(record.profileId)) {
      ensureCollection(merged, collection).delete(record.id);
    } else if (isDose(record)) {
      const { id, profileId, medicationId, updatedAt } = record;
      const medication = getMedications(merged).get(medicationId);
      if (!medication)
        undeleteRecord(
          merged,
          MEDICATIONS,
          { ...(medications.get(medicationId) as Medication), profileId },
          now,
        );
      else if (medication.profileId !== profileId)
        ensureCollection(merged, collection).set(id, {
          ...record,
          profileId: medication.profileId,
          updatedAt: updatedAt + 1,
        });
    }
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

/** The local snapshot after matching, and the merge after the user's choices. */
interface MergeResult extends Pick<
  RestorePlan,
  'matching' | 'localDeletions' | 'fileDeletions' | 'profiles' | 'medications'
> {
  local: Snapshot;
  merged: Snapshot;
  settings: Settings;
}

function collectRecords<T>(
  getRecords: (snapshot: Snapshot) => Map<string, T>,
  snapshots: Snapshot[],
): Map<string, T> {
  return new Map(snapshots.flatMap((snapshot) => [...getRecords(snapshot)]));
}

async function mergeDeviceData(
  { local: localData, backup, choices }: RestoreInput,
  now: Instant,
  job: Job,
): Promise<MergeResult> {
  const createStep = splitJob(job, 8);
  const earlierMatches = await findEarlierMatches(localData.snapshot, backup.snapshot, createStep());
  const matching = matchRecords(localData.snapshot, backup.snapshot, earlierMatches, choices.matchAnswers);
  const local = await applyMatching(localData.snapshot, matching, createStep());
  const file = await applyMatching(backup.snapshot, matching, createStep());

  const merged = await mergeSnapshots(local, file, createStep());
  const medications = collectRecords(getMedications, [file, local]);
  await resolveOrphans(merged, medications, now, createStep());

  const localDeletions = await listMissingRecords(file, merged, createStep());
  if (choices.restoresLocalDeletions) undeleteRecords(merged, localDeletions, now);
  const fileDeletions = await listMissingRecords(local, merged, createStep());
  if (choices.ignoresFileDeletions) undeleteRecords(merged, fileDeletions, now);
  if (localDeletions.size + fileDeletions.size > 0)
    await resolveOrphans(merged, medications, now, createStep());

  const settings = mergeSettings(localData, backup, merged, matching);
  return {
    matching,
    local,
    merged,
    settings,
    localDeletions,
    fileDeletions,
    profiles: [...collectRecords(getProfiles, [file, local, merged]).values()],
    medications: [...collectRecords(getMedications, [file, local, merged]).values()],
  };
}

/** Describes what merging `input.backup` into `input.local` would change. See docs/backup.md. */
export async function planRestore(
  input: RestoreInput,
  context: { now: Instant; timeZone: string },
  job: Job,
): Promise<RestorePlan> {
  const createStep = splitJob(job, 3);
  const { local, merged, settings, ...result } = await mergeDeviceData(input, context.now, createStep());
  const { added, updated } = await listEdits(local, merged, createStep());
  // The plan outlives the merge, so it refers to the file's own records instead of the copies made by matching.
  for (const [collection, records] of result.matching.aliases.size > 0 ? added : [])
    added.set(
      collection,
      records.map((record) => findRecord(input.backup.snapshot, collection, record.id) ?? record),
    );
  const preferenceNames = Object.keys(merged.preferences) as (keyof VersionedPreferences)[];
  const changesSettings = preferenceNames.some((name) => settings[name] !== input.local.settings[name]);
  const deletesRecords = result.fileDeletions.size > 0 && !input.choices.ignoresFileDeletions;
  return {
    ...result,
    added,
    updated,
    changesSettings,
    hasChanges:
      changesSettings ||
      deletesRecords ||
      added.size + updated.size + result.matching.combinedRecords.size > 0,
    doseConflicts: await checkMergedDoses(local, merged, context, createStep()),
  };
}

export async function computeRestoreChanges(
  input: RestoreInput,
  now: Instant,
  job: Job,
): Promise<RestoreChanges> {
  const createStep = splitJob(job, 3);
  const stored = input.local.snapshot;
  const { merged, settings } = await mergeDeviceData(input, now, createStep());
  return {
    ...(await listEdits(stored, merged, createStep())),
    settings,
    removed: await listMissingRecords(stored, merged, createStep()),
    savedTombstones: [...merged.tombstones]
      .filter(([id, deletedAt]) => stored.tombstones.get(id) !== deletedAt)
      .map(([id, deletedAt]) => ({ id, deletedAt })),
    removedTombstoneIds: [...stored.tombstones.keys()].filter((id) => !merged.tombstones.has(id)),
  };
}
