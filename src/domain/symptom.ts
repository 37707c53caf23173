import type { Entry } from './record';
import type { Instant } from './time';

export const SYMPTOM_CODES = [
  'cough',
  'runnyNose',
  'soreThroat',
  'vomiting',
  'diarrhoea',
  'rash',
  'pain',
  'headache',
  'earache',
  'tiredness',
  'poorAppetite',
  'wetNappy',
] as const;
export type SymptomCode = (typeof SYMPTOM_CODES)[number];

export const MAX_CUSTOM_SYMPTOMS = 10;

export interface SymptomEntry extends Entry {
  /** Distinct codes. `codes` and `customLabels` are never both empty. */
  codes: SymptomCode[];
  customLabels: string[];
  observedAt: Instant;
  note: string | null;
}

/** A wet nappy is logged to follow hydration, and is no sign of illness. */
export function indicatesIllness({
  codes,
  customLabels,
}: Pick<SymptomEntry, 'codes' | 'customLabels'>): boolean {
  return customLabels.length > 0 || codes.some((code) => code !== 'wetNappy');
}
