import type { DoseEntry, DoseViolation } from '@/domain/dose';
import type { Medication } from '@/domain/medication';
import type { Instant } from '@/domain/time';

import type { Formatter } from './formatter';
import { doseMessages } from './messages/doses';

export function getMedicationName(
  { medicationId }: { medicationId: string },
  medications: readonly Medication[],
): string {
  return medications.find(({ id }) => id === medicationId)?.name ?? '';
}

/** "Syrup A 5 mL". */
export function describeDose(
  dose: DoseEntry,
  { medications, formatter }: { medications: readonly Medication[]; formatter: Formatter },
): string {
  return doseMessages.dose(
    getMedicationName(dose, medications),
    formatter.formatQuantity(dose.amount, dose.unit),
  );
}

function describeReason(violation: DoseViolation, formatter: Formatter, nextSafeAt?: Instant): string {
  const nextSafeText = nextSafeAt === undefined ? undefined : formatter.formatAtTime(nextSafeAt);
  switch (violation.code) {
    case 'previousDoseWithinInterval':
      return doseMessages.tooSoon(formatter.formatAtTime(violation.dose.givenAt), nextSafeText);
    case 'nextDoseWithinInterval':
      return doseMessages.tooClose(formatter.formatAtTime(violation.dose.givenAt), nextSafeText);
    case 'duplicateScheduledDose':
      return doseMessages.duplicateScheduled(
        formatter.formatAtTime(violation.dueAt),
        formatter.formatAtTime(violation.dose.givenAt),
      );
    case 'dailyLimitExceeded':
      return doseMessages.dailyLimit(violation.doseCount, violation.limit);
    case 'doseAmountExceeded': {
      const { amount, savedAmount, unit = '' } = violation;
      return doseMessages.amountExceeded(
        formatter.formatQuantity(amount, unit),
        formatter.formatQuantity(savedAmount, unit),
      );
    }
    case 'futureDoseTimestamp':
      return doseMessages.futureDose;
  }
}

/** Describes one reason of a warning. A stored warning is described without `nextSafeAt`. */
export function describeViolation(
  violation: DoseViolation,
  formatter: Formatter,
  nextSafeAt?: Instant,
): string {
  const sentences = [describeReason(violation, formatter, nextSafeAt)];
  if ('dose' in violation && violation.dose.partialDose) {
    const { amount, savedAmount, unit = '' } = violation.dose.partialDose;
    sentences.push(
      doseMessages.partialDose(formatter.formatNumber(amount), formatter.formatQuantity(savedAmount, unit)),
    );
  }
  if (violation.shared)
    sentences.push(
      doseMessages.sharedIngredient(violation.shared.medicationNames, violation.shared.ingredient),
    );
  return sentences.join(' ');
}
