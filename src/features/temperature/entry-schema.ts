import * as v from 'valibot';

import { createNumberSchema, instantSchema, noteSchema, type EntrySchema } from '@/domain/field-schemas';
import {
  TEMPERATURE_RANGES,
  TEMPERATURE_SITES,
  TEMPERATURE_UNITS,
  type TemperatureEntry,
} from '@/domain/temperature';

export const entrySchema: EntrySchema<TemperatureEntry> = v.object({
  valueC: createNumberSchema({ ...TEMPERATURE_RANGES.C, maxDecimals: 2 }),
  enteredUnit: v.picklist(TEMPERATURE_UNITS),
  site: v.nullable(v.picklist(TEMPERATURE_SITES)),
  takenAt: instantSchema,
  note: noteSchema,
});
