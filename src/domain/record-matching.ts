import type { Job } from './job';
import { MAX_INGREDIENTS, sharesKey, type Medication } from './medication';
import { selectLaterEdit } from './merge-snapshots';
import type { Profile } from './profile';
import { TEXT_LIMITS } from './record';
import {
  createEmptySnapshot,
  ensureCollection,
  findRecord,
  getMedications,
  getProfiles,
  visitRecords,
  type Snapshot,
  type SnapshotRecord,
} from './snapshot';
import { countCodePoints, deduplicateByText, splitList } from './text';

/** Asks whether `record`, which only the file has, is one of `candidates`, which only this device has. */
export interface MatchQuestion<T extends SnapshotRecord> {
  record: T;
  candidates: T[];
  /** A candidate's id, null for none of them, or undefined until the user has answered. */
  answer: string | null | undefined;
}

/** The user's answers by the id of the file's record. */
export type MatchAnswers = ReadonlyMap<string, string | null>;

/** Maps an id to a smaller id of the same profile or medication. Every device thus keeps the same one. */
export type IdAliases = Map<string, string>;

export interface Matching {
  aliases: IdAliases;
  /** The record that replaces each newly matched pair, by its id. */
  combinedRecords: Map<string, SnapshotRecord>;
  profileQuestions: MatchQuestion<Profile>[];
  medicationQuestions: MatchQuestion<Medication>[];
}

const REFERENCE_FIELDS = ['profileId', 'medicationId'] as const;
const ID_FIELDS = ['id', ...REFERENCE_FIELDS] as const;

export function resolveId(aliases: IdAliases, id: string): string {
  let resolvedId = id;
  while (aliases.has(resolvedId)) resolvedId = aliases.get(resolvedId) as string;
  return resolvedId;
}

function addAlias(aliases: IdAliases, leftId: string, rightId: string): void {
  const [keptId, replacedId] = [resolveId(aliases, leftId), resolveId(aliases, rightId)].sort() as [
    string,
    string,
  ];
  if (keptId !== replacedId) aliases.set(replacedId, keptId);
}

function replaceIds<T extends SnapshotRecord>(record: T, aliases: IdAliases): T {
  let result = record;
  for (const field of ID_FIELDS) {
    const id = record[field];
    if (id === undefined || !aliases.has(id)) continue;
    if (result === record) result = { ...record };
    result[field] = resolveId(aliases, id);
  }
  return result;
}

/**
 * Finds the matches that a user confirmed in an earlier merge, on either device. Matching is the only
 * operation that changes a reference without advancing `updatedAt`, so such a pair of records proves one.
 */
export async function findEarlierMatches(local: Snapshot, file: Snapshot, job: Job): Promise<IdAliases> {
  const aliases: IdAliases = new Map();
  await visitRecords(local, job, (record, collection) => {
    const fileRecord = findRecord(file, collection, record.id);
    if (fileRecord?.updatedAt !== record.updatedAt) return;
    for (const field of REFERENCE_FIELDS) {
      const localId = record[field];
      const fileId = fileRecord[field];
      if (!localId || !fileId || localId === fileId) continue;
      const getParents = field === 'profileId' ? getProfiles : getMedications;
      // A device that has both records treats them as distinct.
      if (!getParents(local).has(fileId) && !getParents(file).has(localId))
        addAlias(aliases, localId, fileId);
    }
  });
  return aliases;
}

function combineAllergies(later: string | null, earlier: string | null): string | null {
  if (later === null || earlier === null || later === earlier) return later ?? earlier;
  const allergies = splitList(`${later}\n${earlier}`).join(', ');
  return allergies !== '' && countCodePoints(allergies) <= TEXT_LIMITS.note ? allergies : later;
}

function combineProfiles(later: Profile, earlier: Profile): Profile {
  return {
    ...later,
    birthDate: later.birthDate ?? earlier.birthDate,
    sex: later.sex ?? earlier.sex,
    allergies: combineAllergies(later.allergies, earlier.allergies),
    waterGoalMl: later.waterGoalMl ?? earlier.waterGoalMl,
    cardVisibility: { ...earlier.cardVisibility, ...later.cardVisibility },
  };
}

/** Keeps the longer interval, the lower limit and the ingredients of both. */
function combineMedications(later: Medication, earlier: Medication): Medication {
  const selectRule = (
    field: 'minIntervalHours' | 'maxDosesPer24h',
    select: typeof Math.max,
  ): number | null => {
    const values = [later[field], earlier[field]].filter((value) => value !== null);
    return values.length > 0 ? select(...values) : null;
  };
  const ingredients = deduplicateByText([...later.ingredients, ...earlier.ingredients], (text) => text);
  return {
    ...later,
    ingredients: ingredients.slice(0, MAX_INGREDIENTS),
    minIntervalHours: selectRule('minIntervalHours', Math.max),
    maxDosesPer24h: selectRule('maxDosesPer24h', Math.min),
    schedule: later.schedule ?? earlier.schedule,
    archived: later.archived && earlier.archived,
  };
}

/** Lists the questions about separately created profiles and medications, and applies `answers` to them. */
export function matchRecords(
  local: Snapshot,
  file: Snapshot,
  earlierMatches: IdAliases,
  answers: MatchAnswers,
): Matching {
  const aliases = new Map(earlierMatches);
  const combinedRecords = new Map<string, SnapshotRecord>();

  function matchCollection<T extends SnapshotRecord>(
    getRecords: (snapshot: Snapshot) => Map<string, T>,
    combineFields: (later: T, earlier: T) => T,
    requiresAnswer: (record: T, candidate: T) => boolean,
  ): MatchQuestion<T>[] {
    const listExclusiveRecords = (source: Snapshot, other: Snapshot): T[] => {
      const otherIds = new Set([...getRecords(other).keys()].map((id) => resolveId(aliases, id)));
      return [...getRecords(source).values()]
        .filter(({ id }) => !other.tombstones.has(id) && !otherIds.has(resolveId(aliases, id)))
        .map((record) => replaceIds(record, aliases));
    };
    const unmatchedRecords = new Set(listExclusiveRecords(local, file));

    return listExclusiveRecords(file, local).flatMap((record): MatchQuestion<T>[] => {
      const candidates = [...unmatchedRecords].filter(({ profileId }) => profileId === record.profileId);
      if (candidates.length === 0) return [];
      const match = candidates.find(({ id }) => id === answers.get(record.id));
      if (!match) {
        const isOpen =
          answers.get(record.id) !== null &&
          candidates.some((candidate) => requiresAnswer(record, candidate));
        return [{ record, candidates, answer: isOpen ? undefined : null }];
      }

      unmatchedRecords.delete(match);
      addAlias(aliases, match.id, record.id);
      const id = resolveId(aliases, record.id);
      const later = selectLaterEdit(match, record);
      combinedRecords.set(id, {
        ...combineFields(later, later === match ? record : match),
        id,
        createdAt: Math.min(match.createdAt, record.createdAt),
        updatedAt: later.updatedAt + 1,
      });
      return [{ record, candidates, answer: match.id }];
    });
  }

  const profileQuestions = matchCollection(getProfiles, combineProfiles, () => true);
  const medicationQuestions = matchCollection(getMedications, combineMedications, sharesKey);
  return { aliases, combinedRecords, profileQuestions, medicationQuestions };
}

/** Returns `snapshot` with one id for each matched profile and medication. */
export async function applyMatching(
  snapshot: Snapshot,
  { aliases, combinedRecords }: Matching,
  job: Job,
): Promise<Snapshot> {
  if (aliases.size === 0) return snapshot;
  const result = { ...createEmptySnapshot(snapshot.preferences), tombstones: snapshot.tombstones };
  await visitRecords(snapshot, job, (original, collection) => {
    const record = replaceIds(original, aliases);
    ensureCollection(result, collection).set(record.id, combinedRecords.get(record.id) ?? record);
  });
  return result;
}
