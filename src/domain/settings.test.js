import { createDefaultSettings, getInitialUnit } from './settings';

test.each([
  [true, { tempUnit: 'C', weightUnit: 'kg', waterUnit: 'ml' }],
  [false, { tempUnit: 'F', weightUnit: 'lb', waterUnit: 'floz' }],
])('usesMetricSystem %s defaults to %j', (usesMetricSystem, units) => {
  expect(createDefaultSettings({ tempUnit: units.tempUnit, usesMetricSystem })).toMatchObject({
    ...units,
    waterGoalMl: 2000,
    feverThresholdC: 38,
    theme: 'system',
    termsAcceptedAt: null,
  });
});

test.each([
  [undefined, null, 'C'],
  [{ enteredUnit: 'F', updatedAt: 0 }, null, 'F'],
  [{ enteredUnit: 'F', updatedAt: 2 }, 1, 'F'],
  [{ enteredUnit: 'F', updatedAt: 2 }, 2, 'C'],
])('after the entry %j and settings changed at %s, a form starts in %s', (latest, updatedAt, unit) => {
  expect(getInitialUnit(latest, 'C', { updatedAt })).toBe(unit);
});
