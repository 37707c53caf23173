import * as v from 'valibot';

import { createTextSchema, instantSchema, noteSchema, type EntrySchema } from '@/domain/field-schemas';
import { TEXT_LIMITS } from '@/domain/record';
import { MAX_CUSTOM_SYMPTOMS, SYMPTOM_CODES, type SymptomEntry } from '@/domain/symptom';

export const entrySchema: EntrySchema<SymptomEntry> = v.pipe(
  v.object({
    codes: v.array(v.picklist(SYMPTOM_CODES)),
    customLabels: v.pipe(v.array(createTextSchema(TEXT_LIMITS.label)), v.maxLength(MAX_CUSTOM_SYMPTOMS)),
    observedAt: instantSchema,
    note: noteSchema,
  }),
  v.check(
    ({ codes, customLabels }) =>
      codes.length + customLabels.length > 0 && new Set(codes).size === codes.length,
  ),
);
