import { countDaysBetween, countMonthsBetween } from './local-date';
import type { StoredRecord } from './record';
import type { LocalDate } from './time';

export const SEXES = ['female', 'male', 'other'] as const;
export type Sex = (typeof SEXES)[number];

export const PROFILE_COLORS = ['blue', 'plum', 'teal', 'violet', 'brown', 'slate'] as const;
export type ProfileColor = (typeof PROFILE_COLORS)[number];

export interface Profile extends StoredRecord {
  name: string;
  birthDate: LocalDate | null;
  sex: Sex | null;
  color: ProfileColor;
  allergies: string | null;
  /** Overrides `Settings.waterGoalMl`. */
  waterGoalMl: number | null;
  /** The user's choice per tracker id. A tracker that is absent uses its default. */
  cardVisibility: Record<string, boolean>;
}

export type Age = { days: number } | { years: number; months: number };

/** Returns the age in days during the first two months, and in years and months afterwards. */
export function calculateAge(birthDate: LocalDate, date: LocalDate): Age {
  const monthCount = countMonthsBetween(birthDate, date);
  if (monthCount < 2) return { days: Math.max(0, countDaysBetween(birthDate, date)) };
  return { years: Math.floor(monthCount / 12), months: monthCount % 12 };
}
