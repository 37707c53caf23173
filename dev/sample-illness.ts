import type { Medication } from '@/domain/medication';
import { HOUR_MS, MINUTE_MS, type Instant } from '@/domain/time';

import type { SampleBuilder } from './sample-builder';

const READING_COUNT = 24;
const NOTES = ['Woke up hot', 'Drinking a little', 'Playing again'];

export function addDose(
  builder: SampleBuilder,
  { id, profileId, doseAmount, doseUnit }: Medication,
  givenAt: Instant,
): void {
  builder.addEntry('doseEntries', givenAt, {
    profileId,
    medicationId: id,
    givenAt,
    amount: doseAmount,
    unit: doseUnit,
    overrideWarning: false,
    warningReason: null,
    note: null,
  });
}

/** Adds three days of fever that end at `endAt`, with `medications` given in turn. */
export function addIllness(
  builder: SampleBuilder,
  medications: readonly [Medication, Medication],
  endAt: Instant,
): void {
  const [{ profileId }] = medications;
  for (let index = 0; index < READING_COUNT; index += 1) {
    const takenAt = endAt - index * 3 * HOUR_MS - builder.drawInteger(0, 25) * MINUTE_MS;
    const isDoseGiven = index % 2 === 0;
    const severity = Math.round(8 * Math.sin((Math.PI * (index + 4)) / (READING_COUNT + 4)));
    const valueC = ((isDoseGiven ? 383 : 372) + severity + builder.drawInteger(0, 4)) / 10;
    builder.addEntry('temperatureEntries', takenAt, {
      profileId,
      valueC,
      enteredUnit: 'C',
      site: 'ear',
      takenAt,
      note: index % 7 === 1 ? builder.drawItem(NOTES) : null,
    });
    if (isDoseGiven) addDose(builder, medications[index % 4 === 0 ? 0 : 1], takenAt + 4 * MINUTE_MS);
    if (index % 5 === 1) {
      const codes = ['cough', builder.drawItem(['runnyNose', 'soreThroat', 'tiredness'] as const)] as const;
      builder.addEntry('symptomEntries', takenAt, {
        profileId,
        codes: [...codes],
        customLabels: [],
        observedAt: takenAt,
        note: null,
      });
    }
  }
}
