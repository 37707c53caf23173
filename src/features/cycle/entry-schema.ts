import * as v from 'valibot';

import { FLOWS, getLastDate, type CycleEntry } from '@/domain/cycle';
import { localDateSchema, type EntrySchema } from '@/domain/field-schemas';

export const entrySchema: EntrySchema<CycleEntry> = v.pipe(
  v.object({
    startDate: localDateSchema,
    endDate: v.nullable(localDateSchema),
    flow: v.nullable(v.picklist(FLOWS)),
  }),
  v.check((period) => getLastDate(period) >= period.startDate),
);
