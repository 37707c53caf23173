import { getMissedEntryThreshold, predictNextPeriod } from './cycle-prediction';
import { addDays } from './local-date';

const createPeriods = (startDates) => startDates.map((startDate) => ({ startDate, endDate: null }));
const createPeriodsFromGaps = (gaps) =>
  createPeriods(gaps.reduce((dates, gap) => [...dates, addDays(dates.at(-1), gap)], ['2023-01-01']));

test('predicts nothing without a period', () => expect(predictNextPeriod([])).toBeNull());

test.each([
  [['2025-03-29', '2025-04-26', '2025-03-01'], '2025-05-24', '2025-05-28'],
  [['2025-01-01', '2025-01-29', '2025-02-26', '2025-04-23', '2025-05-21'], '2025-06-18', '2025-06-22'],
])('starts %j predict %s to %s', (startDates, startDate, endDate) => {
  expect(predictNextPeriod(Object.freeze(createPeriods(startDates)))).toEqual({ startDate, endDate });
});

test.each([
  [[], 28],
  [[46], 46],
  [[47], 28],
  [[50, 52], 51],
  [[50, 52, 48], 50],
  [[28, 29], 29],
  [[20, 40], 30],
  [[20, 40, 60], 40],
  [[30, 30, 47], 36],
  [[30, 30, 48], 30],
  [[20, 20, 40, 40], 20],
  [[40, 34, 28, 28, 28, 28, 28, 56], 29],
  [[30, 0, 30, 0], 30],
])('gaps %j predict %d days', (gaps, dayCount) => {
  const periods = createPeriodsFromGaps(gaps);
  expect(predictNextPeriod(periods).startDate).toBe(addDays(periods.at(-1).startDate, dayCount));
});

test('the threshold for a missed entry follows the last 12 gaps only', () => {
  const gaps = [...Array(9).fill(20), ...Array(7).fill(40)];
  expect(getMissedEntryThreshold(createPeriodsFromGaps(gaps))).toBe(64);
});

test('the predicted period lasts the rounded mean of the last 6 periods that have an end', () => {
  const lengths = [15, 4, 3, 4, 3, 4, 3, null];
  const periods = createPeriodsFromGaps(Array(7).fill(28)).map(({ startDate }, index) => ({
    startDate,
    endDate: lengths[index] && addDays(startDate, lengths[index] - 1),
  }));
  const { startDate, endDate } = predictNextPeriod(periods);
  expect(endDate).toBe(addDays(startDate, 3));
});
