import { canEndPeriodOn, canExtendPeriod, containsDate, getCycleDay } from './cycle';
import { listDates } from './local-date';

const startDate = '2025-03-10';

test.each([
  ['contains', '2025-03-14', containsDate, 10, 14],
  ['contains', null, containsDate, 10, 10],
  ['can be extended to', '2025-03-14', canExtendPeriod, 15, 21],
  ['can be extended to', null, canExtendPeriod, 11, 17],
])('the dates that a period from 10 March %s, with end %s', (_, endDate, isMatch, firstDay, lastDay) => {
  const dates = listDates({ startDate: '2025-03-01', endDate: '2025-03-31' });
  expect(dates.filter((date) => isMatch({ startDate, endDate }, date))).toEqual(
    dates.slice(firstDay - 1, lastDay),
  );
});

test.each([
  [null, '2025-03-24', true],
  [null, '2025-03-25', false],
  ['2025-03-14', '2025-03-13', true],
  ['2025-03-14', '2025-03-14', false],
  ['2025-03-14', '2025-03-21', true],
  ['2025-03-14', '2025-03-22', false],
])('a period with end %s can end on %s instead: %s', (endDate, date, expected) => {
  expect(canEndPeriodOn({ startDate, endDate }, date)).toBe(expected);
});

test.each([
  ['2025-03-09', 1],
  ['2025-03-10', 1],
  ['2025-04-01', 23],
])('%s is cycle day %d', (today, day) => expect(getCycleDay({ startDate, endDate: null }, today)).toBe(day));
