import * as v from 'valibot';

import { instantSchema, localDateSchema, type EntrySchema } from '@/domain/field-schemas';
import { SLEEP_QUALITIES, validateSleepRange, type SleepEntry } from '@/domain/sleep';
import { isPossibleLocalDate } from '@/domain/zoned-time';

export const entrySchema: EntrySchema<SleepEntry> = v.pipe(
  v.object({
    startAt: instantSchema,
    endAt: instantSchema,
    quality: v.nullable(v.picklist(SLEEP_QUALITIES)),
    localDate: localDateSchema,
    nightDate: v.nullable(localDateSchema),
  }),
  v.check(
    (session) =>
      validateSleepRange(session) === undefined && isPossibleLocalDate(session.localDate, session.endAt),
  ),
);
