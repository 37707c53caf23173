import { formatCount } from './units';

export const reportMessages = {
  title: (name: string): string => `Report for ${name}`,
  print: 'Print or save PDF',
  printFailed: 'The report was not printed.',
  scope: 'Report on',
  scopes: { episode: 'This illness', dates: 'Date range' },
  from: 'From',
  to: 'To',
  invalidRange: (maxDays: number): string =>
    `Choose a start on or before the end, at most ${maxDays} days apart.`,
  age: 'Age',
  born: (date: string): string => `Born ${date}`,
  weight: 'Latest weight',
  measuredOn: (date: string): string => `Measured ${date}`,
  allergies: 'Allergies',
  notRecorded: 'Not recorded',
  ingredients: (ingredients: string): string => `Contains ${ingredients}`,
  dose: (time: string, amount: string, isOverridden: boolean): string =>
    isOverridden ? `${time} (${amount}, OVERRIDE)` : `${time} (${amount})`,
  dayLine: (date: string, items: string): string => `${date}: ${items}`,
  symptoms: 'Symptoms',
  symptomCount: (symptom: string, count: number): string =>
    `${symptom}: logged ${formatCount(count, 'time')}`,
  fluids: 'Fluids',
  water: (amount: string): string => `${amount} water`,
  wetNappies: (count: number): string => formatCount(count, 'wet nappy', 'wet nappies'),
  readings: 'All readings',
  notes: 'Notes',
  source: (dateTime: string, timeZone: string): string =>
    `Entered by a caregiver; only what was logged is shown. OVERRIDE marks a dose logged despite a warning. As of ${dateTime} (${timeZone}).`,
};
