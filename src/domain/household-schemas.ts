import * as v from 'valibot';

import {
  createNumberSchema,
  createTextSchema,
  instantSchema,
  localDateSchema,
  noteSchema,
  type EntrySchema,
} from './field-schemas';
import {
  DAILY_LIMIT_RULE,
  DOSE_AMOUNT_RULE,
  INTERVAL_HOURS_RULE,
  MAX_INGREDIENTS,
  MEDICATION_KINDS,
  type Medication,
} from './medication';
import {
  COURSE_LENGTH_RULE,
  INTERVAL_DAYS_RULE,
  MAX_SCHEDULE_TIMES,
  WINDOW_LEAD_RULE,
} from './medication-schedule';
import { PROFILE_COLORS, SEXES, type Profile } from './profile';
import { TEXT_LIMITS, type StoredRecord } from './record';
import { THEME_PREFERENCES, type Settings } from './settings';
import { TEMPERATURE_RANGES, TEMPERATURE_UNITS } from './temperature';
import { WATER_GOAL_RULES, WATER_UNITS } from './water';
import { WEIGHT_UNITS } from './weight';

export const idSchema = v.pipe(v.string(), v.regex(/^[\w-]{1,64}$/));

const labelSchema = createTextSchema(TEXT_LIMITS.label);
const localTimeSchema = v.pipe(v.string(), v.isoTime());
const waterGoalSchema = createNumberSchema(WATER_GOAL_RULES.ml);

function createSetSchema<T>(
  itemSchema: v.GenericSchema<unknown, T>,
  maxLength: number,
): v.GenericSchema<unknown, T[]> {
  return v.pipe(
    v.array(itemSchema),
    v.minLength(1),
    v.maxLength(maxLength),
    v.check((items) => new Set(items).size === items.length),
  );
}

const scheduleSchema = v.pipe(
  v.object({
    times: createSetSchema(localTimeSchema, MAX_SCHEDULE_TIMES),
    startDate: localDateSchema,
    firstTime: v.optional(localTimeSchema),
    weekdays: v.optional(createSetSchema(createNumberSchema({ min: 0, max: 6, maxDecimals: 0 }), 7)),
    intervalDays: v.optional(createNumberSchema(INTERVAL_DAYS_RULE)),
    dayCount: v.optional(createNumberSchema(COURSE_LENGTH_RULE)),
    doseCount: v.optional(createNumberSchema(COURSE_LENGTH_RULE)),
    windowLeadMinutes: v.optional(createNumberSchema(WINDOW_LEAD_RULE)),
  }),
  v.check(({ times, firstTime }) => firstTime === undefined || times.includes(firstTime)),
  v.check(({ weekdays, intervalDays }) => weekdays === undefined || intervalDays === undefined),
  v.check(({ dayCount, doseCount }) => dayCount === undefined || doseCount === undefined),
);

export const medicationSchema: EntrySchema<Medication> = v.pipe(
  v.object({
    name: labelSchema,
    kind: v.picklist(MEDICATION_KINDS),
    ingredients: v.pipe(v.array(labelSchema), v.maxLength(MAX_INGREDIENTS)),
    doseAmount: createNumberSchema(DOSE_AMOUNT_RULE),
    doseUnit: createTextSchema(TEXT_LIMITS.unit),
    minIntervalHours: v.nullable(createNumberSchema(INTERVAL_HOURS_RULE)),
    maxDosesPer24h: v.nullable(createNumberSchema(DAILY_LIMIT_RULE)),
    schedule: v.nullable(scheduleSchema),
    archived: v.boolean(),
  }),
  v.check(({ minIntervalHours, schedule }) => minIntervalHours !== null || schedule !== null),
);

export const profileSchema: v.GenericSchema<unknown, Omit<Profile, keyof StoredRecord>> = v.object({
  name: createTextSchema(TEXT_LIMITS.profileName),
  birthDate: v.nullable(localDateSchema),
  sex: v.nullable(v.picklist(SEXES)),
  color: v.picklist(PROFILE_COLORS),
  allergies: noteSchema,
  waterGoalMl: v.nullable(waterGoalSchema),
  cardVisibility: v.record(idSchema, v.boolean()),
});

export const settingsSchema: v.GenericSchema<unknown, Settings> = v.object({
  tempUnit: v.picklist(TEMPERATURE_UNITS),
  weightUnit: v.picklist(WEIGHT_UNITS),
  waterUnit: v.picklist(WATER_UNITS),
  waterGoalMl: waterGoalSchema,
  feverThresholdC: createNumberSchema({ ...TEMPERATURE_RANGES.C, maxDecimals: 2 }),
  theme: v.picklist(THEME_PREFERENCES),
  termsAcceptedAt: v.nullable(instantSchema),
  activeProfileId: v.nullable(idSchema),
  lastBackupAt: v.nullable(instantSchema),
  backupPromptDismissedAt: v.nullable(instantSchema),
  updatedAt: v.nullable(instantSchema),
});
