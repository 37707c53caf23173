export const weightMessages = {
  title: 'Weight',
  add: 'Add weight',
  edit: 'Edit weight',
  empty: 'Add a weight to follow it over time. For a baby, you can use pounds and ounces.',
  ounces: 'Ounces',
  outOfRange: 'Enter a weight from 1 lb 2 oz to 1,102 lb.',
  readings: 'Readings',
  trend: 'Trend',
  sinceLast: 'Since the last reading',
  overRange: 'Over this range',
  chartSummary: (first: string, last: string): string => `Weight chart from ${first} to ${last}.`,
};
