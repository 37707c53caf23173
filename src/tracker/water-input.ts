import type { NumberRule } from '@/domain/number-parser';
import { fromMilliliters, toMilliliters, type WaterUnit } from '@/domain/water';
import type { AppSnapshot } from '@/state/app-store';
import { acceptValue, type FieldResult } from '@/ui/form/field-result';
import {
  EMPTY_NUMBER_INPUT,
  parseNumberInput,
  toNumberInput,
  type NumberInput,
} from '@/ui/form/number-field';

/** A volume in the preferred unit. `storedMl` is set until the user types, so an untouched value is not rounded. */
export type WaterInput = NumberInput & { storedMl?: number };

export function toWaterInput(
  storedMl: number | null | undefined,
  { settings, formatter }: AppSnapshot,
): WaterInput {
  if (storedMl === null || storedMl === undefined) return EMPTY_NUMBER_INPUT;
  return { ...toNumberInput(fromMilliliters(storedMl, settings.waterUnit), formatter), storedMl };
}

/** Returns the volume in ml. */
export function parseWaterInput(
  input: WaterInput,
  rules: Record<WaterUnit, NumberRule>,
  { settings, formatter }: AppSnapshot,
): FieldResult<number> {
  if (input.storedMl !== undefined) return acceptValue(input.storedMl);
  const result = parseNumberInput(input, rules[settings.waterUnit], formatter);
  return result.error ? result : acceptValue(toMilliliters(result.value, settings.waterUnit));
}
