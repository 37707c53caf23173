import * as v from 'valibot';

import { createNumberSchema, localDateSchema, noteSchema, type EntrySchema } from '@/domain/field-schemas';
import { WEIGHT_ENTRY_UNITS, WEIGHT_RULES, type WeightEntry } from '@/domain/weight';

export const entrySchema: EntrySchema<WeightEntry> = v.object({
  valueKg: createNumberSchema(WEIGHT_RULES.kg),
  enteredUnit: v.picklist(WEIGHT_ENTRY_UNITS),
  measuredOn: localDateSchema,
  note: noteSchema,
});
