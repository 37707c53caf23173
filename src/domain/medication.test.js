import { createMedication, createSchedule } from '../../test/domain-fixtures';
import {
  DAILY_LIMIT_RULE,
  DOSE_AMOUNT_RULE,
  INTERVAL_HOURS_RULE,
  isRuleLoosened,
  sharesKey,
} from './medication';
import { COURSE_LENGTH_RULE, INTERVAL_DAYS_RULE, WINDOW_LEAD_RULE } from './medication-schedule';
import { parseNumber } from './number-parser';

const syrup = createMedication({ ingredients: ['Paracetamol', 'caffeine'], maxDosesPer24h: 4 });

test.each([
  [{}, false],
  [{ minIntervalHours: 3.5 }, true],
  [{ minIntervalHours: 6 }, false],
  [{ minIntervalHours: null, schedule: createSchedule({ times: ['08:00', '12:00'] }) }, true],
  [{ maxDosesPer24h: 5 }, true],
  [{ maxDosesPer24h: null }, true],
  [{ maxDosesPer24h: 3 }, false],
  [{ ingredients: ['caffeine'] }, true],
  [{ ingredients: ['Caffeine', 'acetaminophen', 'codeine'] }, false],
  [{ name: 'Syrup B' }, false],
])('the edit %j loosens the rule: %s', (changes, expected) => {
  expect(isRuleLoosened(syrup, { ...syrup, ...changes })).toBe(expected);
});

test.each([
  ['Acetaminophen', true],
  ['SYRUP A', true],
  ['Syrup B', false],
])('a medication named %s shares a key: %s', (name, expected) => {
  expect(sharesKey(syrup, createMedication({ name }))).toBe(expected);
});

test.each([
  ['amount', DOSE_AMOUNT_RULE, ['0.125', '50000'], ['0', '-5']],
  ['interval', INTERVAL_HOURS_RULE, ['0.5', '72'], ['0.49', '168']],
  ['daily limit', DAILY_LIMIT_RULE, ['1', '24'], ['0', '25', '2.5']],
  ['days between doses', INTERVAL_DAYS_RULE, ['1', '90'], ['0', '1.5']],
  ['course length', COURSE_LENGTH_RULE, ['1', '30'], ['0', '1.5']],
  ['window lead', WINDOW_LEAD_RULE, ['0', '60'], ['-1', '0.5']],
])('the %s rule accepts only values that the check can use', (_, rule, accepted, rejected) => {
  expect([...accepted, ...rejected].filter((text) => parseNumber(text, rule).status === 'valid')).toEqual(
    accepted,
  );
});
