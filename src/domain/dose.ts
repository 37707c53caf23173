import type { Entry } from './record';
import type { Instant } from './time';

/** The part of a dose that the dose check reads. */
export interface DoseRecord {
  id: string;
  medicationId: string;
  givenAt: Instant;
  amount: number;
  unit?: string;
}

/** Identifies the other medications that cause a violation, and the key that they share with the candidate's. */
export interface SharedIngredient {
  medicationNames: string[];
  ingredient: string;
}

/** The logged dose with which a candidate conflicts. */
export interface ConflictingDose {
  id: string;
  givenAt: Instant;
  /** Set if the dose was smaller than its medication's saved dose. */
  partialDose?: { amount: number; savedAmount: number; unit?: string };
}

export type DoseViolation = { shared?: SharedIngredient } & (
  | { code: 'previousDoseWithinInterval' | 'nextDoseWithinInterval'; dose: ConflictingDose }
  | { code: 'duplicateScheduledDose'; dose: ConflictingDose; dueAt: Instant }
  | { code: 'dailyLimitExceeded'; doseCount: number; limit: number }
  | { code: 'doseAmountExceeded'; amount: number; savedAmount: number; unit?: string }
  | { code: 'futureDoseTimestamp' }
);

export interface DoseEntry extends Entry, Required<DoseRecord> {
  overrideWarning: boolean;
  /** The violations that the user confirmed; null unless `overrideWarning` is set. */
  warningReason: DoseViolation[] | null;
  note: string | null;
}
