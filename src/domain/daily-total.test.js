import { findTotal, sumByWeek } from './daily-total';

const totals = [
  { date: '2025-01-05', total: 10 },
  { date: '2025-01-06', total: 20 },
  { date: '2025-01-12', total: 40 },
];

test('weeks start on the given weekday', () => {
  expect(sumByWeek(totals, 1)).toEqual([
    { date: '2024-12-30', total: 10 },
    { date: '2025-01-06', total: 60 },
  ]);
});

test('a day without entries has no total', () => {
  expect([findTotal(totals, '2025-01-06'), findTotal(totals, '2025-01-07')]).toEqual([20, undefined]);
});
