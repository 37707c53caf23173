import { getScheduleIntervalMs, type MedicationSchedule } from './medication-schedule';
import type { NumberRule } from './number-parser';
import type { Entry } from './record';
import { normalizeText } from './text';
import { ceilToMinute, HOUR_MS } from './time';

export const MEDICATION_KINDS = ['medication', 'vitamin'] as const;
export type MedicationKind = (typeof MEDICATION_KINDS)[number];

/** The part of a medication that the dose check reads. */
export interface MedicationRule {
  id: string;
  name: string;
  ingredients: string[];
  doseAmount: number;
  doseUnit?: string;
  /** Null only for a scheduled medication. */
  minIntervalHours: number | null;
  maxDosesPer24h: number | null;
  archived: boolean;
  schedule?: MedicationSchedule | null;
}

export interface Medication extends Entry, Required<MedicationRule> {
  kind: MedicationKind;
}

export const DOSE_AMOUNT_RULE: NumberRule = { min: 0.001, max: 1_000_000, maxDecimals: 3 };
export const INTERVAL_HOURS_RULE: NumberRule = { min: 0.5, max: 72, maxDecimals: 2 };
export const DAILY_LIMIT_RULE: NumberRule = { min: 1, max: 24, maxDecimals: 0 };
export const MAX_INGREDIENTS = 10;

/** Maps each normalized key of `medication` (its ingredients and its name) to the text that the user typed. */
export function getMedicationKeys(
  medication: Pick<MedicationRule, 'name' | 'ingredients'>,
): Map<string, string> {
  return new Map(
    [...medication.ingredients, medication.name]
      .map((text) => [normalizeText(text).replaceAll('acetaminophen', 'paracetamol'), text] as const)
      .filter(([key]) => key !== ''),
  );
}

/** Whether the doses of the two medications are counted together. */
export function sharesKey(left: MedicationRule, right: MedicationRule): boolean {
  const rightKeys = getMedicationKeys(right);
  return [...getMedicationKeys(left).keys()].some((key) => rightKeys.has(key));
}

/** Returns the longer of the label's interval and the schedule's, rounded up to whole minutes. */
export function getMinimumIntervalMs({ minIntervalHours, schedule }: MedicationRule): number {
  const labelIntervalMs = Math.round((minIntervalHours ?? 0) * HOUR_MS);
  return ceilToMinute(Math.max(labelIntervalMs, schedule ? getScheduleIntervalMs(schedule) : 0));
}

export function getDailyLimit({ maxDosesPer24h }: MedicationRule): number {
  return maxDosesPer24h ?? Infinity;
}

/** Whether `next` has a shorter interval, a higher or no limit, or lacks an ingredient of `previous`. */
export function isRuleLoosened(previous: MedicationRule, next: MedicationRule): boolean {
  const nextKeys = getMedicationKeys(next);
  const previousIngredientKeys = [...getMedicationKeys({ ...previous, name: '' }).keys()];
  return (
    getMinimumIntervalMs(next) < getMinimumIntervalMs(previous) ||
    getDailyLimit(next) > getDailyLimit(previous) ||
    previousIngredientKeys.some((key) => !nextKeys.has(key))
  );
}
