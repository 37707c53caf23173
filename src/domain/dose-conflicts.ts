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
 * For each dose of the chronological `group`, finds the shortest run of doses that ends with it and reaches a
 * daily limit. Another dose conflicts wherever it would share a 24-hour window with that whole run.
 */
export function listLimitConflicts(group: readonly CountedDose[]): Conflict[] {
  const conflicts: Conflict[] = [];
  group.forEach((dose, lastIndex) => {
    const afterAt = dose.givenAt - DAY_MS;
    let limit = Infinity;
    for (let doseCount = 1; ; doseCount += 1) {
      const firstDose = group[lastIndex + 1 - doseCount];
      if (!firstDose || firstDose.givenAt <= afterAt) return;
      limit = Math.min(limit, firstDose.dailyLimit);
      if (doseCount >= limit) {
        conflicts.push({ afterAt, beforeAt: firstDose.givenAt + DAY_MS, dose });
        return;
      }
    }
  });
  return conflicts;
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
