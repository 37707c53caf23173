import type { CsvContext } from '@/serialization/csv/row-reader';
import type { AppSnapshot } from '@/state/app-store';

export function createCsvContext({ now, timeZone, medications }: AppSnapshot, profileId: string): CsvContext {
  return {
    now,
    timeZone,
    medications: medications.filter((medication) => medication.profileId === profileId),
  };
}
