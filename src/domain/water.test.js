import { listAcceptedValues } from '../../test/domain-fixtures';
import { isInRange } from './math';
import {
  fromMilliliters,
  getWaterGoal,
  QUICK_WATER_AMOUNTS,
  toMilliliters,
  WATER_AMOUNT_RULES,
  WATER_GOAL_RULES,
} from './water';

describe.each([
  ['amount', WATER_AMOUNT_RULES],
  ['goal', WATER_GOAL_RULES],
])('every accepted %s', (_, rules) => {
  test.each(['ml', 'floz'])('in %s comes back as typed, and is stored within the range in ml', (unit) => {
    const values = listAcceptedValues(rules[unit]);
    const storedValues = values.map((value) => toMilliliters(value, unit));
    expect(values.length).toBeGreaterThan(1000);
    expect(storedValues.map((amountMl) => fromMilliliters(amountMl, unit))).toEqual(values);
    expect(storedValues.filter((amountMl) => !isInRange(amountMl, rules.ml))).toEqual([]);
  });
});

test.each([
  ['floz', 64, 1893],
  ['ml', 2000, 2000],
])('four times the larger quick amount in %s meets a goal of %d', (waterUnit, goal, waterGoalMl) => {
  const amountMl = toMilliliters(QUICK_WATER_AMOUNTS[waterUnit][1], waterUnit);
  expect(4 * fromMilliliters(amountMl, waterUnit)).toBe(goal);
  expect(getWaterGoal({ waterGoalMl: null }, { waterGoalMl, waterUnit })).toBe(goal);
});

test("a profile's goal overrides the household's", () => {
  expect(getWaterGoal({ waterGoalMl: 900 }, { waterGoalMl: 2000, waterUnit: 'ml' })).toBe(900);
});
