import { countMonthsBetween } from './local-date';
import { isInRange, roundToDecimals, type NumberRange } from './math';
import type { Entry } from './record';
import { HOUR_MS, type Instant, type LocalDate } from './time';

export const TEMPERATURE_UNITS = ['C', 'F'] as const;
export type TemperatureUnit = (typeof TEMPERATURE_UNITS)[number];

export const TEMPERATURE_SITES = ['oral', 'ear', 'armpit', 'forehead', 'rectal'] as const;
export type TemperatureSite = (typeof TEMPERATURE_SITES)[number];

export interface TemperatureEntry extends Entry {
  valueC: number;
  enteredUnit: TemperatureUnit;
  site: TemperatureSite | null;
  takenAt: Instant;
  note: string | null;
}

export interface FeverRule {
  feverThresholdC: number;
  tempUnit: TemperatureUnit;
}

export const TEMPERATURE_RANGES: Record<TemperatureUnit, NumberRange> = {
  C: { min: 30, max: 45 },
  F: { min: 86, max: 113 },
};

/** Readings further apart than this are neither joined in a chart nor compared for a direction. */
export const MAX_READING_GAP_MS = 12 * HOUR_MS;

const INFANT_FEVER_C = 38;
const INFANT_AGE_MONTHS = 3;

/** Rounds to one decimal in `unit`, then converts to °C with two: with one, 101.0 °F returns as 100.9. */
export function toCelsius(value: number, unit: TemperatureUnit): number {
  const roundedValue = roundToDecimals(value, 1);
  return unit === 'C' ? roundedValue : roundToDecimals(((roundedValue - 32) * 5) / 9, 2);
}

/** Returns the displayed value: `valueC` in `unit`, with one decimal. */
export function fromCelsius(valueC: number, unit: TemperatureUnit): number {
  return roundToDecimals(unit === 'C' ? valueC : (valueC * 9) / 5 + 32, 1);
}

/** Compares the displayed values, so the result never contradicts the screen. */
export function isFever(valueC: number, { feverThresholdC, tempUnit }: FeverRule): boolean {
  return fromCelsius(valueC, tempUnit) >= fromCelsius(feverThresholdC, tempUnit);
}

/** Returns the lowest stored `valueC` for which `isFever` holds, as a bound for SQL queries. */
export function getMinimumFeverC(rule: FeverRule): number {
  let hundredths = Math.round(rule.feverThresholdC * 100);
  while (isFever((hundredths - 1) / 100, rule)) hundredths -= 1;
  return hundredths / 100;
}

export function isInfantFever(
  reading: { valueC: number; date: LocalDate },
  birthDate: LocalDate | null,
  tempUnit: TemperatureUnit,
): boolean {
  return (
    birthDate !== null &&
    isFever(reading.valueC, { feverThresholdC: INFANT_FEVER_C, tempUnit }) &&
    countMonthsBetween(birthDate, reading.date) < INFANT_AGE_MONTHS
  );
}

/** Suggests what an out-of-range `value` was meant to be: the other unit, or a missing decimal point. */
export function suggestTemperature(value: number): { value: number; unit: TemperatureUnit } | undefined {
  return [value, value / 10]
    .flatMap((candidate) => TEMPERATURE_UNITS.map((unit) => ({ value: candidate, unit })))
    .find((suggestion) => isInRange(suggestion.value, TEMPERATURE_RANGES[suggestion.unit]));
}

export type TemperatureDirection = 'rising' | 'falling' | 'steady';

type Reading = Pick<TemperatureEntry, 'valueC' | 'takenAt'>;

export function getTemperatureDirection(
  latest: Reading,
  previous: Reading | undefined,
  unit: TemperatureUnit,
): TemperatureDirection | undefined {
  if (!previous || latest.takenAt - previous.takenAt > MAX_READING_GAP_MS) return undefined;
  const difference = fromCelsius(latest.valueC, unit) - fromCelsius(previous.valueC, unit);
  if (difference > 0) return 'rising';
  return difference < 0 ? 'falling' : 'steady';
}
