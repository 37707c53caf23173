import type { MedicationKind } from '@/domain/medication';

export const doseMessages = {
  title: 'Medicine',
  add: 'Log dose',
  addMedication: 'Add medication',
  history: 'Dose history',
  labelReminder: 'Check the label or ask a clinician for the correct dose.',
  kinds: { medication: 'Medication', vitamin: 'Vitamin' } satisfies Record<MedicationKind, string>,
  medicationFor: (medication: string, name: string): string => `${medication} for ${name}`,
  dose: (medication: string, amount: string): string => `${medication} ${amount}`,
  overridden: 'Override',
  archive: 'Archive',
  restore: 'Restore',
  archivedToast: (medication: string): string => `Archived ${medication}. Its doses still count.`,
  restoredToast: (medication: string): string => `Restored ${medication}.`,

  safeNow: 'Safe now',
  countdown: (wait: string): string => `Next safe dose in ${wait}`,
  nextSafe: (atTime: string): string => `Safe ${atTime}`,
  checkClock: 'Check the clock',
  lastDose: (time: string): string => `Last: ${time}`,
  noDoses: 'No doses logged yet',
  dailyUsage: (doseCount: number, limit: number): string => `${doseCount} of ${limit} in 24 h`,
  basis: 'Goes by the doses logged on this device.',
  dueNow: 'Due now',
  due: (atTime: string): string => `Due ${atTime}`,
  nextDue: (atTime: string): string => `Next dose due ${atTime}`,
  given: (time: string): string => `Given ${time}`,
  missed: 'Missed',
  missedDose: (atTime: string): string => `Missed the dose due ${atTime}`,
  courseProgress: (doseNumber: number, doseCount: number): string => `Dose ${doseNumber} of ${doseCount}`,
  courseFinished: 'Course finished',

  tooSoon: (lastAt: string, nextAt?: string): string =>
    nextAt ? `Too soon: last dose ${lastAt}; next safe ${nextAt}.` : `Too soon: last dose ${lastAt}.`,
  tooClose: (doseAt: string, nextAt?: string): string =>
    nextAt ? `Too close to the dose ${doseAt}; next safe ${nextAt}.` : `Too close to the dose ${doseAt}.`,
  dailyLimit: (doseCount: number, limit: number): string =>
    `Daily limit reached: ${doseCount} of ${limit} in 24 h.`,
  duplicateScheduled: (dueAt: string, givenAt: string): string =>
    `The dose due ${dueAt} was already given ${givenAt}.`,
  amountExceeded: (amount: string, savedAmount: string): string =>
    `${amount} is more than the saved dose of ${savedAmount}.`,
  futureDose: "A dose is logged for a time still to come. Check this phone's clock.",
  sharedIngredient: (medications: string[], ingredient: string): string =>
    medications.every((name) => name.toLowerCase() === ingredient.toLowerCase())
      ? `Counted with the other medication named ${ingredient}.`
      : `Counted with ${medications.join(' and ')}, which also ${medications.length === 1 ? 'contains' : 'contain'} ${ingredient}.`,
  partialDose: (amount: string, savedAmount: string): string => `${amount} of ${savedAmount} given.`,
};
