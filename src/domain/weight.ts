import { countDaysBetween } from './local-date';
import { roundToDecimals } from './math';
import type { NumberRule } from './number-parser';
import type { Entry } from './record';
import type { LocalDate } from './time';

export const WEIGHT_UNITS = ['kg', 'lb'] as const;
export type WeightUnit = (typeof WEIGHT_UNITS)[number];

export const WEIGHT_ENTRY_UNITS = ['kg', 'lb', 'lbOz'] as const;
export type WeightEntryUnit = (typeof WEIGHT_ENTRY_UNITS)[number];

export interface WeightEntry extends Entry {
  valueKg: number;
  enteredUnit: WeightEntryUnit;
  measuredOn: LocalDate;
  note: string | null;
}

const KG_PER_POUND = 0.45359237;
const OUNCES_PER_POUND = 16;
const TREND_TIME_CONSTANT_DAYS = 10;

/** `maxDecimals` is the precision that survives storage in kg with three decimals. */
export const WEIGHT_RULES: Record<WeightUnit, NumberRule & { maxDecimals: number }> = {
  kg: { min: 0.5, max: 500, maxDecimals: 3 },
  lb: { min: 1.11, max: 1102.31, maxDecimals: 2 },
};
export const WHOLE_POUND_RULE: NumberRule = { min: 1, max: 1102, maxDecimals: 0 };
export const OUNCE_RULE: NumberRule = { min: 0, max: 15.9, maxDecimals: 1 };

export function toKilograms(value: number, unit: WeightUnit): number {
  return roundToDecimals(unit === 'kg' ? value : value * KG_PER_POUND, 3);
}

export function fromKilograms(valueKg: number, unit: WeightUnit): number {
  return roundToDecimals(unit === 'kg' ? valueKg : valueKg / KG_PER_POUND, WEIGHT_RULES[unit].maxDecimals);
}

export function fromPoundsAndOunces(pounds: number, ounces: number): number {
  return toKilograms(pounds + ounces / OUNCES_PER_POUND, 'lb');
}

/** Rounds once to a tenth of an ounce and then splits, so `ounces` is never 16. */
export function toPoundsAndOunces(valueKg: number): { pounds: number; ounces: number } {
  const tenthsPerPound = OUNCES_PER_POUND * 10;
  const tenths = Math.round((valueKg / KG_PER_POUND) * tenthsPerPound);
  return { pounds: Math.floor(tenths / tenthsPerPound), ounces: (tenths % tenthsPerPound) / 10 };
}

/** An entry typed in pounds and ounces is displayed that way while the preferred unit is pounds. */
export function getWeightDisplayUnit(
  enteredUnit: WeightEntryUnit,
  preferredUnit: WeightUnit,
): WeightEntryUnit {
  return enteredUnit === 'lbOz' && preferredUnit === 'lb' ? enteredUnit : preferredUnit;
}

export type WeightReading = Pick<WeightEntry, 'measuredOn' | 'valueKg'>;

/**
 * Smooths chronological `readings` with an exponential moving average weighted by elapsed days, so the
 * trend damps daily fluctuation and still follows readings that are weeks apart.
 */
export function calculateWeightTrend(readings: readonly WeightReading[]): WeightReading[] {
  let previous: WeightReading | undefined;
  return readings.map((reading) => {
    const { measuredOn, valueKg } = previous ?? reading;
    const elapsedDays = Math.max(1, countDaysBetween(measuredOn, reading.measuredOn));
    const smoothingFactor = 1 - Math.exp(-elapsedDays / TREND_TIME_CONSTANT_DAYS);
    previous = {
      measuredOn: reading.measuredOn,
      valueKg: valueKg + smoothingFactor * (reading.valueKg - valueKg),
    };
    return previous;
  });
}

/** Returns, in kg, the difference of the values as displayed in `unit`, so it never contradicts the screen. */
export function calculateWeightChange(fromKg: number, toKg: number, unit: WeightEntryUnit): number {
  const stepKg = { kg: 0.001, lb: KG_PER_POUND / 100, lbOz: KG_PER_POUND / OUNCES_PER_POUND / 10 }[unit];
  return (Math.round(toKg / stepKg) - Math.round(fromKg / stepKg)) * stepKg;
}
