import type { DoseEntry, DoseViolation } from '@/domain/dose';
import type { DoseSafetyResult } from '@/domain/dose-safety';
import type { Medication } from '@/domain/medication';
import type { Instant } from '@/domain/time';
import type { EntryFormContext } from '@/tracker/entry-form';
import type { TimeInput } from '@/tracker/time-input';
import type { NumberInput } from '@/ui/form/number-field';

export type DoseFormContext = EntryFormContext<DoseEntry>;

export interface DoseWarning extends DoseSafetyResult {
  givenAt: Instant;
}

export interface DoseValues {
  medicationId: string | undefined;
  amount: NumberInput;
  givenAt: TimeInput;
  note: string;
  /** Set while the warning dialog is open. */
  warning: DoseWarning | null;
  /** The reasons that the user confirmed. A save with any other reason warns again. */
  confirmedViolations: DoseViolation[];
}

/** Lists the profile's active medications, and an archived one if the edited dose is of it. */
export function listSelectableMedications({ medications, profileId, entry }: DoseFormContext): Medication[] {
  return medications.filter(
    (medication) =>
      medication.profileId === profileId && (!medication.archived || medication.id === entry?.medicationId),
  );
}

export function findSelectedMedication(
  medicationId: string | undefined,
  context: DoseFormContext,
): Medication | undefined {
  return listSelectableMedications(context).find(({ id }) => id === medicationId);
}

/** A stored dose keeps its own unit, even if its medication's unit has been edited since. */
export function getDoseUnit(medication: Medication, { entry }: DoseFormContext): string {
  return entry?.medicationId === medication.id ? entry.unit : medication.doseUnit;
}
