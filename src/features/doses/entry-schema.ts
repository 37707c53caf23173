import * as v from 'valibot';

import type { DoseEntry } from '@/domain/dose';
import {
  createNumberSchema,
  createTextSchema,
  instantSchema,
  noteSchema,
  type EntrySchema,
} from '@/domain/field-schemas';
import { DAILY_LIMIT_RULE, DOSE_AMOUNT_RULE } from '@/domain/medication';
import { TEXT_LIMITS } from '@/domain/record';

const labelSchema = createTextSchema(TEXT_LIMITS.label);
const unitSchema = createTextSchema(TEXT_LIMITS.unit);
const amountSchema = createNumberSchema(DOSE_AMOUNT_RULE);
const amounts = { amount: amountSchema, savedAmount: amountSchema, unit: v.optional(unitSchema) };
const shared = v.optional(v.object({ medicationNames: v.array(labelSchema), ingredient: labelSchema }));
const dose = v.object({
  id: labelSchema,
  givenAt: instantSchema,
  partialDose: v.optional(v.object(amounts)),
});

const violationSchema = v.variant('code', [
  v.object({ code: v.picklist(['previousDoseWithinInterval', 'nextDoseWithinInterval']), dose, shared }),
  v.object({ code: v.literal('duplicateScheduledDose'), dueAt: instantSchema, dose, shared }),
  v.object({
    code: v.literal('dailyLimitExceeded'),
    doseCount: v.pipe(v.number(), v.safeInteger()),
    limit: createNumberSchema(DAILY_LIMIT_RULE),
    shared,
  }),
  v.object({ code: v.literal('doseAmountExceeded'), ...amounts }),
  v.object({ code: v.literal('futureDoseTimestamp') }),
]);

export const violationsSchema = v.array(violationSchema);

export const entrySchema: EntrySchema<DoseEntry> = v.object({
  medicationId: labelSchema,
  givenAt: instantSchema,
  amount: amountSchema,
  unit: unitSchema,
  overrideWarning: v.boolean(),
  warningReason: v.nullable(violationsSchema),
  note: noteSchema,
});
