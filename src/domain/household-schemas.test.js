import * as v from 'valibot';

import { createMedication, createSchedule } from '../../test/domain-fixtures';
import { idSchema, medicationSchema, profileSchema, settingsSchema } from './household-schemas';
import { createDefaultSettings } from './settings';

const medication = createMedication({ kind: 'vitamin' });
const profile = {
  name: 'Kid A',
  birthDate: null,
  sex: null,
  color: 'teal',
  allergies: null,
  waterGoalMl: null,
  cardVisibility: {},
};
const settings = createDefaultSettings({ tempUnit: 'F', usesMetricSystem: false });
const toScheduleField = (overrides) => ({ schedule: createSchedule(overrides) });

test.each([
  [
    'medication',
    medicationSchema,
    medication,
    [{}, { minIntervalHours: null, ...toScheduleField() }],
    [{ minIntervalHours: null }, { minIntervalHours: 73 }, { maxDosesPer24h: 0 }],
  ],
  [
    'schedule',
    medicationSchema,
    medication,
    [
      { firstTime: '08:00', weekdays: [0, 6], dayCount: 7 },
      { intervalDays: 2, doseCount: 3 },
    ].map(toScheduleField),
    [
      { times: [] },
      { times: ['08:00', '08:00'] },
      { firstTime: '09:00' },
      { weekdays: [] },
      { weekdays: [7] },
      { weekdays: [1], intervalDays: 2 },
      { dayCount: 7, doseCount: 3 },
    ].map(toScheduleField),
  ],
  ['profile', profileSchema, profile, [{}], [{ name: '' }, { color: 'red' }]],
  ['settings', settingsSchema, settings, [{}, { feverThresholdC: 37.78 }], [{ feverThresholdC: 100.4 }]],
])('the %s schema accepts only usable records', (_, schema, record, accepted, rejected) => {
  expect([...accepted, ...rejected].filter((changes) => v.is(schema, { ...record, ...changes }))).toEqual(
    accepted,
  );
});

test('an id has up to 64 word characters and hyphens', () => {
  expect(['a-1', '', '../a', 'a b', 'a'.repeat(65)].filter((id) => v.is(idSchema, id))).toEqual(['a-1']);
});
