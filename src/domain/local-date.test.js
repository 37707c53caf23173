import {
  addMonths,
  countMonthsBetween,
  getStartOfMonth,
  getStartOfWeek,
  getTrailingDateRange,
  isLocalDate,
  listDates,
  listWeekdays,
} from './local-date';

test('isLocalDate accepts only existing dates as YYYY-MM-DD', () => {
  const texts = [
    '2024-02-29',
    '2025-02-29',
    '2025-04-31',
    '2025-13-01',
    '2025-1-1',
    '2025-01-01T00:00Z',
    '+012025-01',
    '',
  ];
  expect(texts.filter(isLocalDate)).toEqual(['2024-02-29']);
});

test('a trailing range lists each date across a leap day', () => {
  expect(listDates(getTrailingDateRange('2024-03-01', 3))).toEqual([
    '2024-02-28',
    '2024-02-29',
    '2024-03-01',
  ]);
});

test('addMonths clamps the day', () => {
  expect([addMonths('2024-01-31', 1), addMonths('2024-01-31', -2)]).toEqual(['2024-02-29', '2023-11-30']);
});

test.each([
  ['2024-11-30', '2025-02-27', 2],
  ['2024-11-30', '2025-02-28', 3],
  ['2020-02-29', '2025-03-01', 60],
])('from %s to %s, %d months are complete', (startDate, endDate, monthCount) => {
  expect(countMonthsBetween(startDate, endDate)).toBe(monthCount);
});

test.each([
  [0, '2025-01-05', [0, 1, 2, 3, 4, 5, 6]],
  [1, '2024-12-30', [1, 2, 3, 4, 5, 6, 0]],
  [6, '2025-01-04', [6, 0, 1, 2, 3, 4, 5]],
])(
  'with first weekday %d, the week of Sunday 5 January starts on %s',
  (firstWeekday, startDate, weekdays) => {
    expect(getStartOfWeek('2025-01-05', firstWeekday)).toBe(startDate);
    expect(listWeekdays(firstWeekday)).toEqual(weekdays);
  },
);

test('getStartOfMonth returns its first day', () => expect(getStartOfMonth('2025-12-31')).toBe('2025-12-01'));
