export const formMessages = {
  discardTitle: 'Discard your changes?',
  discardMessage: 'What you entered here has not been saved.',
  discard: 'Discard',
  keepEditing: 'Keep editing',
  optional: 'optional',
  checkFields: 'Not saved yet. Check the marked fields.',
  textTooLong: (limit: number, length: number): string =>
    `Use at most ${limit} characters. This has ${length}.`,
  listTooLong: (count: number, length: number): string =>
    `Enter at most ${count} items, of at most ${length} characters each.`,
  requiredNumber: 'Enter a number.',
  malformedNumber: 'This is not a number. Use digits, with at most one decimal point or comma.',
  outOfRange: (min: string, max: string): string => `Enter a number from ${min} to ${max}.`,
  tooPrecise: (decimalCount: number): string => {
    if (decimalCount === 0) return 'Enter a whole number.';
    return decimalCount === 1
      ? 'Use at most 1 decimal place.'
      : `Use at most ${decimalCount} decimal places.`;
  },
  ambiguousNumber: 'This can be read in two ways. Which do you mean?',
  decimalReading: (value: string): string => `${value} (with decimals)`,
  requiredDate: 'Choose a date.',
  requiredTime: 'Choose a date and a time.',
  dateTooEarly: 'Check the year. It must be 1900 or later.',
  futureDate: 'This date is in the future.',
  futureTime: 'This time is in the future.',
  skippedTime: (time: string): string => `There was no ${time} on this day, because the clocks went forward.`,
  repeatedTime: (time: string): string =>
    `${time} came twice on this day, because the clocks went back. Which one?`,
  firstOccurrence: 'Before the clocks changed',
  secondOccurrence: 'After the clocks changed',
  time: 'Time',
  date: 'Date',
  note: 'Note',
  unit: 'Unit',
  now: 'Now',
  pickTime: 'Other time',
  notSet: 'Not set',
  dateOf: (label: string): string => `${label}, date`,
  timeOf: (label: string): string => `${label}, time of day`,
  clear: (label: string): string => `Clear ${label}`,
};
