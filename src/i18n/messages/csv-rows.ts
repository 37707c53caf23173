export function shortenText(text: string, maxLength = 40): string {
  return text.length > maxLength ? `${text.slice(0, maxLength).replace(/\p{Cs}$/u, '')}…` : text;
}

function quoteText(text: string): string {
  return `“${shortenText(text)}”`;
}

export const csvFileMessages = {
  tooLarge: (): string =>
    'This file is too large. The limit is 100 MB, 1 million rows and 25 million cells. Split it and import each part.',
  notUtf8: (): string =>
    'This is not a CSV file in UTF-8. In your spreadsheet, choose Save As, then “CSV UTF-8”, and try again.',
  empty: (): string => 'This file is empty.',
  malformed: (line: number): string =>
    `This file cannot be read as a table from line ${line} on. Check that it is a CSV file and that its quotation marks are in pairs.`,
  missingColumns: (labels: string[]): string => `No column was found for: ${labels.join(', ')}.`,
};

/** Why a row was rejected or skipped. */
export const csvRowMessages = {
  emptyCell: (header: string): string => `${shortenText(header)} is empty.`,
  invalidCell: (header: string, cell: string, problem: string): string =>
    `${shortenText(header)} is ${quoteText(cell)}. ${problem}`,
  textTooLong: (limit: number): string => `It can have at most ${limit} characters.`,
  unknownKeyword: (keywords: string[]): string => `It must be one of: ${keywords.join(', ')}.`,
  unknownUnit: (units: string[]): string => `The unit must be one of: ${units.join(', ')}.`,
  malformedNumber: 'This is not a number.',
  splitNumber: 'A decimal comma may have split it over two columns. Put the number in quotation marks.',
  outOfRange: (min: number, max: number, unit: string): string =>
    `It must be from ${min} to ${max}${unit && ` ${unit}`}.`,
  malformedDateTime: 'This is not a full date or a time, such as 2025-01-31 or 14:15.',
  malformedOffset: 'This is not an offset such as UTC+01:00.',
  wrongDateOrder: 'This date does not fit the chosen order of day and month.',
  conflictingDate: 'This does not fit the other date in the row.',
  missingDate: 'The date is missing.',
  missingTime: 'The time of day is missing.',
  futureDefaultTime: (time: string): string =>
    `The row has no time of day, and ${time} is still to come today. Import it again later.`,
  unbalancedQuote: 'A quotation mark is not closed, or is followed by more text.',
  tooManyCells: 'The row has more cells than there are columns. A value may contain the separator.',
  overlapsStoredEntry: 'It overlaps an entry that is already in the log.',
  overlapsLine: (line: number): string => `It overlaps the entry on line ${line}.`,
  notATemperature: 'It must be a number from 30 to 45 °C or from 86 to 113 °F.',
  invalidSymptoms: (count: number, length: number): string =>
    `It must name a symptom, and at most ${count} of your own, of at most ${length} characters each.`,
  malformedRating: 'It must be a whole number from 1 to 5, or 0 for none.',
  malformedDose: 'This is not one amount, such as 5 mL.',
  conflictingUnit: 'This differs from the unit beside the amount.',
  malformedWarning: 'This was changed after the export. Restore it or clear the cell.',
  noNumber: 'The row has no date or number. It may be a heading or a row of units.',
  noValues: 'No letters or digits',
  preamble: 'Above the column names',
  repeatedHeader: 'The column names again',
  otherPerson: 'About someone else',
  noPerson: 'No person named',
  doseNotGiven: 'Not marked as taken',
  medicationSkipped: 'A medication that you left out',
  doseWithoutAmount: 'No amount given',
  noBleeding: 'No bleeding on that day',
  spotting: 'Spotting, which is not a period day',
  excluded: 'Marked as excluded',
};

/** What an import takes for granted. The preview states each one that applies. */
export const csvAssumptions = {
  timeZone: (timeZone: string): string => `Times without a time zone are read as ${timeZone} time.`,
  twentyFourHourClock: 'Times without AM or PM are read on the 24-hour clock.',
  serialDate: 'Dates such as 45292 are read as spreadsheet day numbers. Check the dates of the entries.',
  noon: 'Rows without a time of day are placed at noon.',
  mealTimes: (times: Record<'breakfast' | 'lunch' | 'snack' | 'dinner', string>): string =>
    `Without a time of day, breakfast is placed at ${times.breakfast}, lunch at ${times.lunch}, a snack at ${times.snack} and dinner at ${times.dinner}.`,
  mealType: 'A meal of no known type gets its type from its time of day, or else counts as a snack.',
  temperatureUnit: 'Readings without a unit are read as °C from 30 to 45, and as °F from 86 to 113.',
  doseUnit: (medicationName: string, unit: string): string =>
    `Amounts of ${medicationName} without a unit are read in its saved unit, ${unit}.`,
};

export const csvQuestions = {
  person: 'Whose rows should be imported?',
  personLabel: (name: string, id: string): string => {
    if (id === '') return name || 'No name';
    return name === '' ? `Person ${id}` : `${name} (${id})`;
  },
  everyone: 'All rows are one person',
  unit: (header: string, cell: string): string =>
    `${shortenText(header)} is ${quoteText(cell)}. In which unit?`,
  dateOrder: (text: string): string => `What comes first in dates such as ${quoteText(text)}?`,
  dateOrders: { dmy: 'Day first', mdy: 'Month first', ymd: 'Year first' },
  decimalMark: (text: string): string =>
    `${quoteText(text)} can be read in two ways. How does this file write one and a half?`,
  decimalMarks: { point: '1.5', comma: '1,5' },
  repeatedTime: (date: string, time: string): string =>
    `${time} came twice on ${date}, because the clocks went back. Which one do such times mean?`,
  durationFormat: (text: string): string => `What is a duration such as ${quoteText(text)}?`,
  durationFormats: { 'h:mm': 'Hours and minutes', 'm:ss': 'Minutes and seconds' },
  missingDate: 'Some rows have a time and no date. Do they continue the day above them?',
  missingDates: { above: 'Use the date above', reject: 'Leave these out' },
  sleepDate: 'Some sleep passes midnight and has one date. Which day is that date?',
  sleepDates: { start: 'The day it started', end: 'The day it ended' },
  closePeriods: 'Some bleeding starts within a week of the last period day. Is it the same period?',
  closePeriodChoices: { separate: 'A new period', join: 'The same period' },
  medication: (name: string): string =>
    `Which medication is ${quoteText(name)}? A new one needs the rule from its label before its doses can be imported.`,
  missingAmount: 'Some doses have no amount. What was given?',
  savedDose: 'The saved dose',
  skipRows: 'Leave these out',
};
