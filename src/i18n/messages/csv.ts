/** A count, with the text that shows it in the device's locale. */
export interface Count {
  value: number;
  text: string;
}

function describeCount({ value, text }: Count, singular: string, plural: string): string {
  return `${text} ${value === 1 ? singular : plural}`;
}

const describeEntries = (count: Count): string => describeCount(count, 'entry', 'entries');
const describeRows = (count: Count): string => describeCount(count, 'row', 'rows');

export const csvMessages = {
  profile: 'Profile',
  entryCount: describeEntries,
  noEntries: 'No entries',
  exportHint:
    'Choose a tracker to get a file that opens in any spreadsheet. It is not encrypted, so anyone who has it can read it.',
  exporting: 'Exporting',
  exportFailed: 'Could not export the file. Try again.',

  introTitle: 'Bring in your records',
  intro:
    'Choose a CSV file from your own spreadsheet, or from Baby Buddy, drip, MedTimer, MyFitnessPal, Plees Tracker or Withings. You see what it holds before anything is saved.',
  chooseFile: 'Choose CSV file',
  otherFile: 'Choose another file',
  otherTracker: 'Choose another tracker',
  reading: 'Reading the file',
  importing: 'Importing',
  readFailed: 'Could not read the file. Nothing was changed. Try again.',
  importFailed: 'Could not import the file. Nothing was changed. Try again.',
  tracker: 'Tracker',
  chooseTracker: 'What is in this file?',
  chooseColumns: 'Match the columns',
  openQuestions: (count: Count): string => `${describeCount(count, 'question', 'questions')} first`,
  toAdd: (count: Count): string =>
    count.value === 0 ? 'Nothing to add' : `${describeEntries(count)} to add`,
  duplicates: (count: Count): string => `${describeEntries(count)} already in the log`,
  skipped: (count: Count): string => `${describeRows(count)} skipped`,
  rejected: (count: Count): string => `${describeRows(count)} cannot be imported`,
  otherPerson: (fileName: string, profileName: string): string =>
    `The file names ${fileName}, but its entries will go to ${profileName}.`,
  needsAnswer: 'Needs an answer',
  addMedication: 'Add as a new medication',
  sample: 'Preview',
  moreEntries: (count: Count): string => `And ${count.text} more.`,
  line: (line: number): string => `Line ${line}`,
  lines: (lines: number[], otherCount: Count): string =>
    `${lines.length === 1 ? 'Line' : 'Lines'} ${lines.join(', ')}${otherCount.value > 0 ? ` and ${otherCount.text} more` : ''}`,
  showMore: 'Show more',
  columns: 'Columns',
  showAllFields: 'Show all fields',
  fromColumn: (header: string): string => `From “${header}”`,
  noColumn: 'Not imported',
  requiredColumn: 'Needed: choose its column',
  columnFor: (label: string): string => `Column for ${label}`,
  example: (cell: string): string => `For example: ${cell}`,
  unusedColumns: (headers: string[]): string => `These columns are not imported: ${headers.join(', ')}.`,
  unusedColumnCount: (count: Count): string => `${describeCount(count, 'column', 'columns')} not imported`,
  importFor: (name: string): string => `Import for ${name}`,
  imported: (count: Count, name: string): string => `Imported ${describeEntries(count)} for ${name}.`,
};
