import { UNOBSERVED_JOB } from '@/domain/job';

import { createImportRequest, parseCsv, planRequest } from '../../../test/csv';
import { assignColumn } from './column-matching';
import { CSV_LIMITS } from './csv-rows';
import { readCsvTable } from './csv-table';

const CLEAN_TEXT = 'Date,Time,Temp,Notes\n2025-01-15,14:15,38.5,"a, b"\n2025-01-16,02:05,37,\n';

describe('file structure', () => {
  const replaceDelimiter = (delimiter) => CLEAN_TEXT.replace(/,(?! )/g, delimiter);

  test.each([
    ['a byte order mark', `\ufeff${CLEAN_TEXT}`],
    ['tabs', replaceDelimiter('\t')],
    ['semicolons and decimal commas', `sep=;\n${replaceDelimiter(';').replace('.', ',')}`],
    ['spaces after the separators', replaceDelimiter(', ')],
    ['mixed line ends', CLEAN_TEXT.replace('"\n', '"\r').replace('\n', '\r\n')],
    ['a title and empty rows', `Fever\nDate:,1 May\n\n${CLEAN_TEXT.replaceAll('\n', '\n,,,\n  \n')}`],
    ['other headers', CLEAN_TEXT.replace('Date,Time,Temp', ' DAY ,time,Body temperature （℃）')],
    ['a row of dashes', `${CLEAN_TEXT}---,---,---,---`],
    ['a repeated header', `${CLEAN_TEXT}Date,Time,Temp,Notes`],
  ])('%s give the same entries', async (_name, text) => {
    const { fields } = await parseCsv('temperature', CLEAN_TEXT);
    expect(fields).toHaveLength(2);
    expect(await parseCsv('temperature', text)).toMatchObject({ fields, rejected: [] });
  });

  test('line numbers and quoted line breaks survive chunk boundaries', async () => {
    const note = `${'x'.repeat(400)}\r\n"y"`;
    const row = `2025-01-15,14:15,38,"${note.replaceAll('"', '""')}"\r\n`;
    const { fields, rejected } = await parseCsv('temperature', `Date,Time,Temp,Notes\r\n${row.repeat(700)}x`);
    expect(fields.map((entry) => entry.note)).toEqual(Array(700).fill(note));
    expect(rejected).toMatchObject([{ line: 1402 }]);
  });

  test.each(['\n', '\r'])('an unbalanced quote rejects only its own line, ended by %j', async (lineEnd) => {
    const plan = await parseCsv('temperature', CLEAN_TEXT.replace('b"', 'b').replaceAll('\n', lineEnd));
    expect(plan).toMatchObject({ entries: [{ lines: [3] }], rejected: [{ line: 2 }] });
  });

  test.each(['Datum;Gewicht\n2025-01-15;70,5 kg', '2025-01-15;70,5 kg'])(
    'columns of %j can be matched manually',
    async (text) => {
      const request = await createImportRequest('weight', text);
      const { missingColumns } = await planRequest(request);
      const mapping = missingColumns.reduce(assignColumn, request.mapping);
      expect((await planRequest({ ...request, mapping })).fields).toMatchObject([{ valueKg: 70.5 }]);
    },
  );

  test.each([
    ['empty', ' \n\n'],
    ['notUtf8', Buffer.from('Date,Temp °C', 'latin1')],
    ['malformed', `Date,Temp\n${'x'.repeat(300_000)}\n`],
    ['malformed', `Date,Temp\n${'"a"b,1\n'.repeat(101)}`],
  ])('refuses a file as %s', async (code, content) => {
    await expect(parseCsv('temperature', content)).rejects.toMatchObject({ code });
  });

  test('refuses an oversized file without reading it', async () => {
    const file = { byteLength: CSV_LIMITS.byteLength + 1 };
    await expect(readCsvTable(file, [], UNOBSERVED_JOB)).rejects.toMatchObject({ code: 'tooLarge' });
  });
});

test.each([
  ['2025-01-15T14:15:30.25Z', '2025-01-15T14:15:30.250Z'],
  ['2025-01-15 14:15:00 -05:00', '2025-01-15T19:15Z'],
  ['2025/1/15 2:15\u202fp.m.', '2025-01-15T13:15Z'],
  ['1/15/25 12:05 AM', '2025-01-14T23:05Z'],
  ['15.01.2025 14.15', '2025-01-15T13:15Z'],
  ['Wednesday, January 15th, 2025 at 12pm', '2025-01-15T11:00Z'],
  ['15-Jul-24 14h15', '2024-07-15T12:15Z'],
  ['1736950500', '2025-01-15T14:15Z'],
  ['45672.59375', '2025-01-15T13:15Z'],
  ['20250115', '2025-01-15T11:00Z'],
])('reads the time %s', async (text, expected) => {
  const { fields } = await parseCsv('water', `Date;ml\n${text};250`);
  expect(fields).toMatchObject([{ loggedAt: Date.parse(expected) }]);
});

const DOSE_PREFIX = 'Time;Medicine;Dose\n2025-01-15 08:00;syrup a;';
const NIGHT_TEXT = 'Date,Bedtime,Wake\n2025-01-15,22:00,06:00';

test.each([
  ['weight', 'Date,Weight\n2025-01-15,7 lb 8 oz', { valueKg: 3.402, enteredUnit: 'lbOz' }],
  ['weight', 'Date,lbs,oz\n2025-01-15,7,8', { valueKg: 3.402, enteredUnit: 'lbOz' }],
  ['weight', 'Date,Weight\n2025-01-15,11st 4', { valueKg: 71.668, enteredUnit: 'lb' }],
  ['weight', 'Date,Weight (g)\n2025-01-15T23:30Z,"3,450"', { valueKg: 3.45, measuredOn: '2025-01-16' }],
  ['water', 'Date,Water (fl oz)\n2025-01-15,8', { amountMl: 237 }],
  ['water', 'Date;Amount;Unit\n2025-01-15;0,33;L', { amountMl: 330 }],
  [
    'calories',
    'Time,Meal,Energy (kJ)\n2025-01-15 07:30,Toast,1046',
    { mealType: 'breakfast', description: 'Toast', calories: 250 },
  ],
  ['gym', 'Date,Activity,Duration\n2025-01-15,Run,1 h 30 min', { durationMin: 90 }],
  ['gym', 'Date,Activity,Duration\n2025-01-15,Run,0:44:40', { durationMin: 45 }],
  [
    'symptoms',
    'Date,Symptoms\n2025-01-15,COUGH; itchy eyes',
    { codes: ['cough'], customLabels: ['itchy eyes'] },
  ],
  ['temperature', 'Date,Temp,Site\n2025-01-15,3.85E+01,Axillary', { valueC: 38.5, site: 'armpit' }],
  ['cycle', 'Start,End\n2025-01-15,', { startDate: '2025-01-15', endDate: null, flow: null }],
  ['doses', `${DOSE_PREFIX}1 1/2 tsp`, { medicationId: 'syrup', amount: 1.5, unit: 'tsp' }],
  ['doses', `${DOSE_PREFIX}2,5`, { amount: 2.5, unit: 'mL' }],
  ['doses', `${DOSE_PREFIX.replace('Dose', 'Dose (mg)')}160`, { amount: 160, unit: 'mg' }],
  ['doses', `${DOSE_PREFIX.replace('Dose', 'Dose (sachets)')}2`, { amount: 2, unit: 'sachets' }],
])('%s: reads %j', async (trackerId, text, expected) => {
  expect(await parseCsv(trackerId, text)).toMatchObject({ fields: [expected], rejected: [], questions: [] });
});

test.each([
  ['weight', 'Date,Weight\n2025-01-15,22', 'unit', 'lb', { valueKg: 9.979 }],
  ['weight', 'Date,kg\n01/02/2025,22', 'date-order', 'dmy', { measuredOn: '2025-02-01' }],
  ['weight', 'Date,kg\n01/02/2025,22', 'date-order', 'mdy', { measuredOn: '2025-01-02' }],
  ['weight', 'Date,kg\n24-01-15,22', 'date-order', 'ymd', { measuredOn: '2024-01-15' }],
  ['doses', `${DOSE_PREFIX}1.250 IU`, 'decimal-mark', 'comma', { amount: 1250 }],
  ['doses', `${DOSE_PREFIX}1.250 IU`, 'decimal-mark', 'point', { amount: 1.25 }],
  ['doses', DOSE_PREFIX, 'missing-amount', 'saved', { amount: 5, unit: 'mL' }],
  [
    'doses',
    `${DOSE_PREFIX.replace('syrup a', 'Pink one')}5`,
    'medication:pinkone',
    'syrup',
    { medicationId: 'syrup' },
  ],
  [
    'water',
    'Time,ml\n2024-10-27 02:30:09,1',
    'repeated-time',
    'second',
    { loggedAt: Date.parse('2024-10-27T01:30:09Z') },
  ],
  ['gym', 'Date,Activity,Duration\n2025-01-15,Run,5:20', 'duration-format', 'm:ss', { durationMin: 5 }],
  ['sleep', NIGHT_TEXT, 'sleep-date', 'start', { nightDate: '2025-01-16' }],
  ['sleep', NIGHT_TEXT, 'sleep-date', 'end', { nightDate: '2025-01-15' }],
])('%s: %j waits for %s, here %s', async (trackerId, text, id, answer, expected) => {
  expect(await parseCsv(trackerId, text)).toMatchObject({
    fields: [],
    rejected: [],
    questions: [{ id, line: 2 }],
  });
  expect((await parseCsv(trackerId, text, { [id]: answer })).fields).toMatchObject([expected]);
});

test('rows that imply different date orders leave the question open', async () => {
  const { questions } = await parseCsv('weight', 'Date,kg\n13/01/2025,9\n01/14/2025,9\n01/02/2025,9');
  expect(questions.map(({ id, answer }) => [id, answer])).toEqual([['date-order', undefined]]);
});

test('a grouped number in an integer field is whole, unless the file has decimal commas', async () => {
  const text = 'Date;Calories\n2025-01-15;1,200\n2025-01-16;12,000';
  expect(await parseCsv('calories', text)).toMatchObject({
    fields: [{ calories: 1200 }],
    rejected: [{ line: 3 }],
  });
  expect((await parseCsv('calories', `${text}\n2025-01-17;80,4`)).fields).toMatchObject([{ calories: 80 }]);
});

test('a row without a date takes the one above only if the user says so', async () => {
  const text = 'Date,Time,ml\n2025-01-14,08:00,1\n2025-01-15,08:00,2\n,09:00,3\n\n,10:00,4';
  expect((await parseCsv('water', text)).fields).toHaveLength(2);
  const { fields } = await parseCsv('water', text, { 'missing-date': 'above' });
  expect(fields.at(-1)).toMatchObject({ amountMl: 4, loggedAt: Date.parse('2025-01-15T09:00Z') });
});

test('bleeding that resumes within a week is a new period unless the user joins it', async () => {
  const text = 'Date,Flow\n2025-01-03,light\n2025-01-05,heavy';
  expect((await parseCsv('cycle', text)).fields).toHaveLength(2);
  expect((await parseCsv('cycle', text, { 'close-periods': 'join' })).fields).toEqual([
    { startDate: '2025-01-03', endDate: '2025-01-05', flow: 'heavy' },
  ]);
});

test.each([
  ['temperature', 'Time,Temp (C)\n2025-01-15 08:00,101.3', 'from 30 to 45 °C'],
  ['temperature', 'Time,Temp,Notes\n2025-01-15 08:00,38,5', 'decimal comma'],
  ['temperature', 'Time,Temp\n2025-01-15 08:00,38,5', 'more cells'],
  ['temperature', `Time,Temp,Notes\n2025-01-15 08:00,38,${'x'.repeat(501)}`, 'at most 500 characters'],
  ['water', 'Time,ml\n2025-03-10 10:06,250', 'in the future'],
  ['water', 'Time,ml\n2024-03-31 02:30,250', 'clocks went forward'],
  ['water', 'Time,ml\n2025-02-30 08:00,250', 'not a full date'],
  ['water', 'Date,Time,ml\n2025-01-15,10:00-11:00,250', 'not a full date or a time'],
  ['water', 'Date,Water\n2025-01-15,2 cups', 'unit must be one of'],
  ['weight', 'Date,Weight\n,kg', 'row of units'],
  ['weight', 'Date,kg\n1899-12-31,9', '1900 or later'],
  ['weight', 'Date,kg\n2025-01-15,', 'kg is empty'],
  ['doses', 'Date,Medicine,Dose\n2025-01-15,Syrup A,5', 'time of day is missing'],
  ['doses', `${DOSE_PREFIX}2x500 mg`, 'not one amount'],
  ['doses', `${DOSE_PREFIX}160/5 mL`, 'not a number'],
  ['sleep', 'Start,End\n2025-01-15 22:00,2025-01-15 06:00', 'end after it starts'],
  ['sleep', 'Date,Start,End\n2025-01-15,13:30,15:00\n2025-01-15,13:00,14:00', 'overlaps the entry on line 3'],
  ['cycle', 'Start,End\n2025-01-05,\n2025-01-01,2025-01-05', 'overlaps the entry on line 3'],
])('%s: rejects line 2 of %j', async (trackerId, text, reason) => {
  expect((await parseCsv(trackerId, text)).rejected).toEqual([
    { line: 2, reason: expect.stringContaining(reason) },
  ]);
});
