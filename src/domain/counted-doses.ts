import type { ConflictingDose, DoseRecord, SharedIngredient } from './dose';
import { findMaximumBy } from './math';
import { getDailyLimit, getMedicationKeys, getMinimumIntervalMs, type MedicationRule } from './medication';
import { normalizeText } from './text';
import { DAY_MS, floorToMinute, type Instant } from './time';

/** A logged dose that counts against a candidate, with `givenAt` truncated to its minute. */
export interface CountedDose extends DoseRecord {
  medication: MedicationRule;
  /** The longer of its own medication's interval and the candidate's. */
  intervalMs: number;
  /** The lower of its own medication's daily limit and the candidate's. */
  dailyLimit: number;
  /** The key that its medication shares with the candidate's, as the user typed it. */
  ingredient: string;
}

/** Returns, for each key of `medication`, the doses of all medications with that key, oldest first. */
export function groupDosesByKey(
  medication: MedicationRule,
  medications: readonly MedicationRule[],
  doses: readonly DoseRecord[],
): CountedDose[][] {
  return [...getMedicationKeys(medication)].map(([key, ingredient]) =>
    medications
      .filter((other) => getMedicationKeys(other).has(key))
      .flatMap((other) => {
        const intervalMs = Math.max(getMinimumIntervalMs(medication), getMinimumIntervalMs(other));
        const dailyLimit = Math.min(getDailyLimit(medication), getDailyLimit(other));
        return doses
          .filter((dose) => dose.medicationId === other.id)
          .map(({ id, medicationId, givenAt, amount, unit }) => ({
            id,
            medicationId,
            givenAt: floorToMinute(givenAt),
            amount,
            unit,
            medication: other,
            intervalMs,
            dailyLimit,
            ingredient,
          }));
      })
      .sort((left, right) => left.givenAt - right.givenAt),
  );
}

/** The doses in one 24-hour window, without the candidate, and the limit that applies to it. */
export interface DailyWindow {
  doses: CountedDose[];
  /** `Infinity` if no medication in the window sets a limit. */
  limit: number;
}

/** Returns the window `(endAt − 24 h, endAt]` of `group`. */
export function getDailyWindow(
  medication: MedicationRule,
  group: readonly CountedDose[],
  endAt: Instant,
): DailyWindow {
  const doses = group.filter(({ givenAt }) => givenAt > endAt - DAY_MS && givenAt <= endAt);
  return { doses, limit: Math.min(getDailyLimit(medication), ...doses.map((dose) => dose.dailyLimit)) };
}

/** Returns the window with the least room for further doses. */
export function findFullestWindow(windows: readonly DailyWindow[]): DailyWindow | undefined {
  return findMaximumBy(windows, ({ doses, limit }) => doses.length - limit);
}

/** Amounts are not comparable if the medication's unit has changed since the dose was logged. */
export function hasMedicationUnit({ unit }: DoseRecord, { doseUnit }: MedicationRule): boolean {
  return unit === undefined || doseUnit === undefined || normalizeText(unit) === normalizeText(doseUnit);
}

/** Returns `{ partialDose }` if `dose` is smaller than its medication's saved dose, else `{}`. */
export function describePartialDose(dose: CountedDose): Pick<ConflictingDose, 'partialDose'> {
  const { amount, medication } = dose;
  return amount < medication.doseAmount && hasMedicationUnit(dose, medication)
    ? { partialDose: { amount, savedAmount: medication.doseAmount, unit: medication.doseUnit } }
    : {};
}

/** Returns `{ shared }` if any of `doses` belongs to a medication other than `medication`, else `{}`. */
export function describeSharedIngredient(
  medication: MedicationRule,
  doses: readonly CountedDose[],
): { shared?: SharedIngredient } {
  const otherDoses = doses.filter((dose) => dose.medicationId !== medication.id);
  const [firstDose] = otherDoses;
  if (!firstDose) return {};
  const medicationNames = [...new Set(otherDoses.map((dose) => dose.medication.name))];
  return { shared: { medicationNames, ingredient: firstDose.ingredient } };
}
