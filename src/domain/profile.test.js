import { calculateAge } from './profile';

test.each([
  ['2025-01-14', { days: 0 }],
  ['2025-03-14', { days: 58 }],
  ['2025-03-15', { years: 0, months: 2 }],
  ['2028-01-14', { years: 2, months: 11 }],
])('born on 15 January 2025, the age on %s is %j', (date, age) => {
  expect(calculateAge('2025-01-15', date)).toEqual(age);
});
