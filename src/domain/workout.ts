import type { NumberRule } from './number-parser';
import type { Entry } from './record';
import type { LocalDate } from './time';

export interface WorkoutEntry extends Entry {
  date: LocalDate;
  activity: string;
  durationMin: number;
  note: string | null;
}

export const WORKOUT_DURATION_RULE: NumberRule = { min: 1, max: 600, maxDecimals: 0 };
