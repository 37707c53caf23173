import type { TemperatureUnit } from './temperature';
import type { Instant } from './time';
import type { WaterUnit } from './water';
import type { WeightUnit } from './weight';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

/** The settings that the user edits. */
export interface Preferences {
  tempUnit: TemperatureUnit;
  weightUnit: WeightUnit;
  waterUnit: WaterUnit;
  waterGoalMl: number;
  feverThresholdC: number;
  theme: ThemePreference;
}

/** The settings that the app maintains. */
export interface DeviceState {
  termsAcceptedAt: Instant | null;
  activeProfileId: string | null;
  lastBackupAt: Instant | null;
  backupPromptDismissedAt: Instant | null;
}

export interface Settings extends Preferences, DeviceState {
  /** When a preference last changed, or null while all are defaults. `DeviceState` does not advance it. */
  updatedAt: Instant | null;
}

export interface DeviceUnits {
  tempUnit: TemperatureUnit;
  usesMetricSystem: boolean;
}

export function createDefaultSettings({ tempUnit, usesMetricSystem }: DeviceUnits): Settings {
  return {
    tempUnit,
    weightUnit: usesMetricSystem ? 'kg' : 'lb',
    waterUnit: usesMetricSystem ? 'ml' : 'floz',
    waterGoalMl: 2000,
    feverThresholdC: 38,
    theme: 'system',
    termsAcceptedAt: null,
    activeProfileId: null,
    lastBackupAt: null,
    backupPromptDismissedAt: null,
    updatedAt: null,
  };
}

/** A form starts with the unit of the latest entry, unless the settings have changed since it was saved. */
export function getInitialUnit<Unit>(
  latest: { enteredUnit: Unit; updatedAt: Instant } | undefined,
  preferredUnit: Unit,
  { updatedAt }: Pick<Settings, 'updatedAt'>,
): Unit {
  return latest && (updatedAt === null || latest.updatedAt > updatedAt) ? latest.enteredUnit : preferredUnit;
}
