import type { DoseEntry, DoseViolation } from './dose';
import { checkDoseSafety, type DoseSafetyInput } from './dose-safety';
import { groupBy } from './group-by';
import { splitJob, type Job } from './job';
import { getRelevantDoseRange } from './medication-status';
import { findRecord, getMedications, isDose, visitRecords, type Snapshot } from './snapshot';
import { DAY_MS, type Instant, type TimeRange } from './time';

/** A dose from the file, with its violations that involve a dose already on this device. */
export interface DoseConflict {
  dose: DoseEntry;
  violations: DoseViolation[];
}

interface MergedDose {
  dose: DoseEntry;
  /** Whether the file adds the dose, or changes its time or medication. */
  isIncoming: boolean;
}

const toDayIndex = (instant: Instant): number => Math.floor(instant / DAY_MS);

/** Returns a function that lists the `doses` on the UTC days that a range touches. */
function indexByDay(doses: readonly MergedDose[]): (range: TimeRange) => MergedDose[] {
  const dosesByDay = groupBy(doses, ({ dose }) => toDayIndex(dose.givenAt));
  const dayIndices = [...dosesByDay.keys()].sort((left, right) => left - right);
  return ({ startAt, endAt }) => {
    const result: MergedDose[][] = [];
    const lastIndex = Math.min(toDayIndex(endAt), dayIndices.at(-1) ?? -Infinity);
    for (let index = Math.max(toDayIndex(startAt), dayIndices[0] ?? Infinity); index <= lastIndex; index += 1)
      result.push(dosesByDay.get(index) ?? []);
    return result.flat();
  };
}

function listNewViolations(
  input: Omit<DoseSafetyInput, 'doses'>,
  nearbyDoses: MergedDose[],
): DoseViolation[] {
  const listViolations = (isCounted: (dose: MergedDose) => boolean): DoseViolation[] =>
    checkDoseSafety({ ...input, doses: nearbyDoses.filter(isCounted).map(({ dose }) => dose) }).violations;
  const findLimitViolation = (
    isCounted: (dose: MergedDose) => boolean,
  ): Extract<DoseViolation, { limit: number }> | undefined =>
    listViolations(isCounted).find((violation) => violation.code === 'dailyLimitExceeded');

  const violations: DoseViolation[] = listViolations(({ isIncoming }) => !isIncoming).filter(
    (violation) => 'dose' in violation,
  );
  const limitViolation = findLimitViolation(() => true);
  if (
    limitViolation &&
    limitViolation.doseCount > (findLimitViolation(({ isIncoming }) => isIncoming)?.doseCount ?? 0)
  )
    violations.push(limitViolation);
  return violations;
}

/** Runs the dose check on each dose that the file adds or changes. Returns the conflicts, newest first. */
export async function checkMergedDoses(
  local: Snapshot,
  merged: Snapshot,
  { now, timeZone }: { now: Instant; timeZone: string },
  job: Job,
): Promise<DoseConflict[]> {
  const createStep = splitJob(job, 2);
  const mergedDoses: MergedDose[] = [];
  await visitRecords(merged, createStep(), (dose, collection) => {
    if (!isDose(dose)) return;
    const stored = findRecord(local, collection, dose.id) as DoseEntry | undefined;
    mergedDoses.push({
      dose,
      isIncoming: stored?.givenAt !== dose.givenAt || stored.medicationId !== dose.medicationId,
    });
  });

  const checkJob = createStep();
  const conflicts: DoseConflict[] = [];
  let checkedCount = 0;
  for (const [profileId, profileDoses] of groupBy(mergedDoses, ({ dose }) => dose.profileId)) {
    if (profileDoses.every(({ isIncoming }) => isIncoming)) continue;
    const medications = [...getMedications(merged).values()].filter((item) => item.profileId === profileId);
    const listDoses = indexByDay(profileDoses);

    for (const { dose: candidate } of profileDoses.filter(({ isIncoming }) => isIncoming)) {
      await checkJob.reportProgress((checkedCount += 1) / mergedDoses.length);
      const range = { startAt: candidate.givenAt, endAt: candidate.givenAt };
      const nearbyDoses = listDoses(getRelevantDoseRange(medications, range, timeZone));
      if (nearbyDoses.every(({ isIncoming }) => isIncoming)) continue;
      const violations = listNewViolations({ candidate, medications, now, timeZone }, nearbyDoses);
      if (violations.length > 0) conflicts.push({ dose: candidate, violations });
    }
  }
  return conflicts.sort((left, right) => right.dose.givenAt - left.dose.givenAt);
}
