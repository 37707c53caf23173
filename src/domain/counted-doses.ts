import type { ConflictingDose, DoseRecord, SharedIngredient } from './dose';
import { getMedicationKeys, getMinimumIntervalMs, type MedicationRule } from './medication';
import { DAY_MS, floorToMinute, type Instant } from './time';

/** A logged dose that counts against a candidate, with `givenAt` truncated to its minute. */
export interface CountedDose extends DoseRecord {
  medication: MedicationRule;
  /** The longer of its own medication's interval and the candidate's. */
  intervalMs: number;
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
        return doses
          .filter((dose) => dose.medicationId === other.id)
          .map((dose) => ({
            ...dose,
            givenAt: floorToMinute(dose.givenAt),
            medication: other,
            intervalMs,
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
  const rules = [medication, ...doses.map((dose) => dose.medication)];
  return { doses, limit: Math.min(...rules.map((rule) => rule.maxDosesPer24h ?? Infinity)) };
}

/** Amounts are not comparable if the medication's unit has changed since the dose was logged. */
export function hasMedicationUnit(dose: DoseRecord, medication: MedicationRule): boolean {
  return dose.unit === undefined || dose.unit === medication.doseUnit;
}

export function toConflictingDose(dose: CountedDose): ConflictingDose {
  const { id, givenAt, amount, medication } = dose;
  return amount < medication.doseAmount && hasMedicationUnit(dose, medication)
    ? { id, givenAt, partialDose: { amount, savedAmount: medication.doseAmount, unit: medication.doseUnit } }
    : { id, givenAt };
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
