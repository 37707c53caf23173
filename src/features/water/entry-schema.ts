import * as v from 'valibot';

import { createNumberSchema, instantSchema, localDateSchema, type EntrySchema } from '@/domain/field-schemas';
import { WATER_AMOUNT_RULES, type WaterEntry } from '@/domain/water';
import { isPossibleLocalDate } from '@/domain/zoned-time';

export const entrySchema: EntrySchema<WaterEntry> = v.pipe(
  v.object({
    amountMl: createNumberSchema(WATER_AMOUNT_RULES.ml),
    loggedAt: instantSchema,
    localDate: localDateSchema,
  }),
  v.check(({ localDate, loggedAt }) => isPossibleLocalDate(localDate, loggedAt)),
);
