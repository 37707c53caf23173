import type { CountedDose } from './counted-doses';
import { DAY_MS, type Instant } from './time';

/** The open interval `(afterAt, beforeAt)`, in which another dose would violate a rule. */
interface Conflict {
  afterAt: Instant;
  beforeAt: Instant;
  /** The latest of the doses that cause the conflict. */
  dose: CountedDose;
}

export function listIntervalConflicts(doses: readonly CountedDose[]): Conflict[] {
  return doses.map((dose) => ({
    afterAt: dose.givenAt - dose.intervalMs,
    beforeAt: dose.givenAt + dose.intervalMs,
    dose,
  }));
}

/**
 * Finds the shortest run of `group` that ends with `dose`, at `lastIndex`, and reaches a daily limit. Another
 * dose conflicts wherever it would share a 24-hour window with that whole run.
 */
function findLimitConflict(
  dose: CountedDose,
  lastIndex: number,
  group: readonly CountedDose[],
): Conflict | undefined {
  const afterAt = dose.givenAt - DAY_MS;
  let limit = Infinity;
  for (let doseCount = 1; ; doseCount += 1) {
    const firstDose = group[lastIndex + 1 - doseCount];
    if (!firstDose || firstDose.givenAt <= afterAt) return undefined;
    limit = Math.min(limit, firstDose.dailyLimit);
    if (doseCount >= limit) return { afterAt, beforeAt: firstDose.givenAt + DAY_MS, dose };
  }
}

/** `group` holds the doses of one key, oldest first. */
export function listLimitConflicts(group: readonly CountedDose[]): Conflict[] {
  return group.map(findLimitConflict).filter((conflict) => conflict !== undefined);
}

/** Returns the `dose` of each conflict that contains `instant`. */
export function listConflictingDoses(conflicts: readonly Conflict[], instant: Instant): CountedDose[] {
  return conflicts
    .filter(({ afterAt, beforeAt }) => afterAt < instant && instant < beforeAt)
    .map(({ dose }) => dose);
}

/** Returns the first instant, at or after `startAt`, that lies in none of `conflicts`. */
export function findNextSafeTime(conflicts: readonly Conflict[], startAt: Instant): Instant {
  return [...conflicts]
    .sort((left, right) => left.afterAt - right.afterAt)
    .reduce(
      (instant, { afterAt, beforeAt }) => (afterAt < instant ? Math.max(instant, beforeAt) : instant),
      startAt,
    );
}
