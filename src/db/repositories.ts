import type { DoseEntry } from '@/domain/dose';
import type { Medication } from '@/domain/medication';
import type { Profile } from '@/domain/profile';
import type { SymptomEntry } from '@/domain/symptom';
import type { TemperatureEntry } from '@/domain/temperature';
import type { WaterEntry } from '@/domain/water';
import type { WeightEntry } from '@/domain/weight';

import { createEntryRepository } from './entry-repository';
import { createRecordRepository } from './record-repository';
import {
  doseEntries,
  medications,
  profiles,
  symptomEntries,
  temperatureEntries,
  waterEntries,
  weightEntries,
} from './schema';

// These repositories serve several features. One that serves a single tracker is created in that feature.

export const profileRepository = createRecordRepository<Profile>(profiles);
export const medicationRepository = createRecordRepository<Medication>(medications);
export const doseRepository = createEntryRepository<DoseEntry>(doseEntries, { instant: doseEntries.givenAt });
export const temperatureRepository = createEntryRepository<TemperatureEntry>(temperatureEntries, {
  instant: temperatureEntries.takenAt,
});
export const symptomRepository = createEntryRepository<SymptomEntry>(symptomEntries, {
  instant: symptomEntries.observedAt,
});
export const waterRepository = createEntryRepository<WaterEntry>(waterEntries, {
  instant: waterEntries.loggedAt,
  date: waterEntries.localDate,
});
export const weightRepository = createEntryRepository<WeightEntry>(weightEntries, {
  date: weightEntries.measuredOn,
});
