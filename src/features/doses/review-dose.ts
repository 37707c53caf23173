import { compareStructural } from 'mobx';

import type { QueryRunner } from '@/db/database';
import { checkStoredDoses, type DoseQueryContext } from '@/db/dose-queries';
import { doseRepository } from '@/db/repositories';
import type { DoseEntry, DoseViolation } from '@/domain/dose';
import type { DoseSafetyResult } from '@/domain/dose-safety';
import type { Draft } from '@/domain/record';

/**
 * Runs the dose check on `draft`, unless only its note changed. Returns the draft to save, or the check's
 * result if it has a violation that is not among `confirmedViolations`.
 */
export async function reviewDose(
  db: QueryRunner,
  context: DoseQueryContext,
  draft: Draft<DoseEntry>,
  confirmedViolations: readonly DoseViolation[],
): Promise<{ draft: Draft<DoseEntry> } | DoseSafetyResult> {
  const stored = await doseRepository.findById(db, draft.id);
  if (
    stored?.medicationId === draft.medicationId &&
    stored.givenAt === draft.givenAt &&
    stored.amount === draft.amount
  ) {
    return { draft: { ...stored, note: draft.note } };
  }

  const result = await checkStoredDoses(db, context, draft);
  const { violations } = result;
  const isConfirmed = (violation: DoseViolation): boolean =>
    confirmedViolations.some((confirmed) => compareStructural(confirmed, violation));
  if (!violations.every(isConfirmed)) return result;
  const overrideWarning = violations.length > 0;
  return { draft: { ...draft, overrideWarning, warningReason: overrideWarning ? violations : null } };
}
