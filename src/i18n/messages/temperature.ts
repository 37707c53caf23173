import type { TemperatureDirection, TemperatureSite } from '@/domain/temperature';

import { formatCount } from './units';

export const temperatureMessages = {
  title: 'Temperature',
  add: 'Log temperature',
  edit: 'Edit temperature',
  empty: 'Log a reading to see how a fever develops, and what followed each dose.',
  site: 'Site',
  sites: {
    oral: 'Oral',
    ear: 'Ear',
    armpit: 'Armpit',
    forehead: 'Forehead',
    rectal: 'Rectal',
  } satisfies Record<TemperatureSite, string>,
  fever: 'Fever',
  threshold: (value: string): string => `Fever from ${value}`,
  directions: {
    rising: (previous: string): string => `Rising from ${previous}`,
    falling: (previous: string): string => `Falling from ${previous}`,
    steady: (): string => 'Unchanged',
  } satisfies Record<TemperatureDirection, (previous: string) => string>,
  outOfRange: (min: string, max: string): string => `Check the reading. It must be from ${min} to ${max}.`,
  didYouMean: (value: string): string => `Check the reading. Did you mean ${value}?`,
  applySuggestion: (value: string): string => `Use ${value}`,
  infantFever:
    'For a baby under 3 months with 38.0 °C (100.4 °F) or more, the American Academy of Pediatrics advises calling the doctor right away.',
  chartSummary: (readingCount: number, peak: string, atTime: string, doseCount: number): string =>
    `Temperature chart of ${formatCount(readingCount, 'reading')} and ${formatCount(doseCount, 'dose')}. Highest ${peak} ${atTime}.`,
};
