import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Flow } from '@/domain/cycle';
import type { DoseViolation } from '@/domain/dose';
import type { MealType } from '@/domain/meal';
import type { MedicationKind } from '@/domain/medication';
import type { MedicationSchedule } from '@/domain/medication-schedule';
import type { ProfileColor, Sex } from '@/domain/profile';
import type { ThemePreference } from '@/domain/settings';
import type { SymptomCode } from '@/domain/symptom';
import type { TemperatureSite, TemperatureUnit } from '@/domain/temperature';
import type { WaterUnit } from '@/domain/water';
import type { WeightEntryUnit, WeightUnit } from '@/domain/weight';

import { instant, localDate } from './columns';

const recordColumns = {
  id: text().primaryKey(),
  createdAt: instant().notNull(),
  updatedAt: instant().notNull(),
};

/** At most one row, with `id` 1. It is absent until a setting is first written. */
export const settings = sqliteTable('settings', {
  id: integer().primaryKey(),
  tempUnit: text().$type<TemperatureUnit>().notNull(),
  weightUnit: text().$type<WeightUnit>().notNull(),
  waterUnit: text().$type<WaterUnit>().notNull(),
  waterGoalMl: integer().notNull(),
  feverThresholdC: real().notNull(),
  theme: text().$type<ThemePreference>().notNull(),
  termsAcceptedAt: instant(),
  activeProfileId: text(),
  lastBackupAt: instant(),
  backupPromptDismissedAt: instant(),
  updatedAt: instant(),
});

/** The id and deletion time of each deleted row, so that a merge carries the deletion over. */
export const tombstones = sqliteTable('tombstones', {
  id: text().primaryKey(),
  deletedAt: instant().notNull(),
});

/** Holds a row from the commit of a deletion until VACUUM has erased the deleted text from the file. */
export const pendingVacuum = sqliteTable('pending_vacuum', { id: integer().primaryKey() });

export const profiles = sqliteTable('profiles', {
  ...recordColumns,
  name: text().notNull(),
  birthDate: localDate(),
  sex: text().$type<Sex>(),
  color: text().$type<ProfileColor>().notNull(),
  allergies: text(),
  waterGoalMl: integer(),
  cardVisibility: text({ mode: 'json' }).$type<Record<string, boolean>>().notNull(),
});

const entryColumns = {
  ...recordColumns,
  profileId: text()
    .notNull()
    .references(() => profiles.id, { onDelete: 'cascade' }),
};

export const medications = sqliteTable(
  'medications',
  {
    ...entryColumns,
    name: text().notNull(),
    kind: text().$type<MedicationKind>().notNull(),
    ingredients: text({ mode: 'json' }).$type<string[]>().notNull(),
    doseAmount: real().notNull(),
    doseUnit: text().notNull(),
    minIntervalHours: real(),
    maxDosesPer24h: integer(),
    schedule: text({ mode: 'json' }).$type<MedicationSchedule>(),
    archived: integer({ mode: 'boolean' }).notNull(),
  },
  (table) => [index('medications_by_profile').on(table.profileId)],
);

export const doseEntries = sqliteTable(
  'dose_entries',
  {
    ...entryColumns,
    medicationId: text()
      .notNull()
      .references(() => medications.id, { onDelete: 'cascade' }),
    givenAt: instant().notNull(),
    amount: real().notNull(),
    unit: text().notNull(),
    overrideWarning: integer({ mode: 'boolean' }).notNull(),
    warningReason: text({ mode: 'json' }).$type<DoseViolation[]>(),
    note: text(),
  },
  (table) => [
    index('dose_entries_by_profile').on(table.profileId, table.givenAt),
    index('dose_entries_by_medication').on(table.medicationId, table.givenAt),
  ],
);

export const temperatureEntries = sqliteTable(
  'temperature_entries',
  {
    ...entryColumns,
    valueC: real().notNull(),
    enteredUnit: text().$type<TemperatureUnit>().notNull(),
    site: text().$type<TemperatureSite>(),
    takenAt: instant().notNull(),
    note: text(),
  },
  (table) => [index('temperature_entries_by_profile').on(table.profileId, table.takenAt)],
);

export const weightEntries = sqliteTable(
  'weight_entries',
  {
    ...entryColumns,
    valueKg: real().notNull(),
    enteredUnit: text().$type<WeightEntryUnit>().notNull(),
    measuredOn: localDate().notNull(),
    note: text(),
  },
  (table) => [index('weight_entries_by_profile').on(table.profileId, table.measuredOn)],
);

export const waterEntries = sqliteTable(
  'water_entries',
  {
    ...entryColumns,
    amountMl: integer().notNull(),
    loggedAt: instant().notNull(),
    localDate: localDate().notNull(),
  },
  (table) => [index('water_entries_by_profile').on(table.profileId, table.loggedAt)],
);

export const mealEntries = sqliteTable(
  'meal_entries',
  {
    ...entryColumns,
    mealType: text().$type<MealType>().notNull(),
    description: text().notNull(),
    calories: integer().notNull(),
    eatenAt: instant().notNull(),
    localDate: localDate().notNull(),
  },
  (table) => [index('meal_entries_by_profile').on(table.profileId, table.eatenAt)],
);

export const sleepEntries = sqliteTable(
  'sleep_entries',
  {
    ...entryColumns,
    startAt: instant().notNull(),
    endAt: instant().notNull(),
    quality: integer(),
    localDate: localDate().notNull(),
    nightDate: localDate(),
  },
  (table) => [index('sleep_entries_by_profile').on(table.profileId, table.endAt)],
);

export const workoutEntries = sqliteTable(
  'workout_entries',
  {
    ...entryColumns,
    date: localDate().notNull(),
    activity: text().notNull(),
    durationMin: integer().notNull(),
    note: text(),
  },
  (table) => [index('workout_entries_by_profile').on(table.profileId, table.date)],
);

export const cycleEntries = sqliteTable(
  'cycle_entries',
  {
    ...entryColumns,
    startDate: localDate().notNull(),
    endDate: localDate(),
    flow: text().$type<Flow>(),
  },
  (table) => [index('cycle_entries_by_profile').on(table.profileId, table.startDate)],
);

export const symptomEntries = sqliteTable(
  'symptom_entries',
  {
    ...entryColumns,
    codes: text({ mode: 'json' }).$type<SymptomCode[]>().notNull(),
    customLabels: text({ mode: 'json' }).$type<string[]>().notNull(),
    observedAt: instant().notNull(),
    note: text(),
  },
  (table) => [index('symptom_entries_by_profile').on(table.profileId, table.observedAt)],
);
