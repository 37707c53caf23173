import { roundToDecimals } from './math';
import type { NumberRule } from './number-parser';
import type { Entry } from './record';
import type { Instant, LocalDate } from './time';

export const WATER_UNITS = ['ml', 'floz'] as const;
export type WaterUnit = (typeof WATER_UNITS)[number];

export interface WaterEntry extends Entry {
  amountMl: number;
  loggedAt: Instant;
  /** The date of `loggedAt` where it was logged, so travel does not move daily totals. */
  localDate: LocalDate;
}

export const ML_PER_FLUID_OUNCE = 29.5735295625;

export const WATER_AMOUNT_RULES: Record<WaterUnit, NumberRule> = {
  ml: { min: 1, max: 5000, maxDecimals: 0 },
  floz: { min: 0.1, max: 169, maxDecimals: 1 },
};

export const WATER_GOAL_RULES: Record<WaterUnit, NumberRule> = {
  ml: { min: 30, max: 10_000, maxDecimals: 0 },
  floz: { min: 1, max: 338.1, maxDecimals: 1 },
};

export const QUICK_WATER_AMOUNTS: Record<WaterUnit, readonly [number, number]> = {
  ml: [250, 500],
  floz: [8, 16],
};

export function toMilliliters(value: number, unit: WaterUnit): number {
  return unit === 'ml' ? value : Math.round(value * ML_PER_FLUID_OUNCE);
}

export function fromMilliliters(amountMl: number, unit: WaterUnit): number {
  return unit === 'ml' ? amountMl : roundToDecimals(amountMl / ML_PER_FLUID_OUNCE, 1);
}

/** Returns the profile's own daily goal, or else the household's, in the preferred unit. */
export function getWaterGoal(
  profile: { waterGoalMl: number | null },
  settings: { waterGoalMl: number; waterUnit: WaterUnit },
): number {
  return fromMilliliters(profile.waterGoalMl ?? settings.waterGoalMl, settings.waterUnit);
}
