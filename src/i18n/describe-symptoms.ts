import { SYMPTOM_CODES, type SymptomEntry } from '@/domain/symptom';
import { deduplicateByText, normalizeText } from '@/domain/text';

import { symptomMessages } from './messages/symptoms';

export function listSymptomNames({
  codes,
  customLabels,
}: Pick<SymptomEntry, 'codes' | 'customLabels'>): string[] {
  return [...codes.map((code) => symptomMessages.names[code]), ...customLabels];
}

/** The inverse of `listSymptomNames`. A built-in name becomes its code however it is spelled or repeated. */
export function parseSymptomNames(names: readonly string[]): Pick<SymptomEntry, 'codes' | 'customLabels'> {
  const keys = new Set(names.map(normalizeText));
  const codes = SYMPTOM_CODES.filter((code) => keys.delete(normalizeText(symptomMessages.names[code])));
  return {
    codes,
    customLabels: deduplicateByText(names, (name) => name).filter((name) => keys.has(normalizeText(name))),
  };
}
