import { registry } from '@/bootstrap/registry';

import { createImportRequest, parseCsv, readFixture } from '../../../test/csv';
import { detectFormat, listUnusedHeaders } from './column-matching';

const listLines = (reports) => reports.map(({ line }) => line);

test.each([
  'baby-buddy-temperature',
  'withings-weight',
  'myfitnesspal-calories',
  'plees-sleep',
  'drip-cycle',
  'medtimer-doses',
  'spreadsheet-temperature',
])('the header of %s selects its tracker', async (name) => {
  const { table, format } = await createImportRequest(name.split('-').at(-1), readFixture(name));
  const trackers = await Promise.all(registry.trackers.map((tracker) => tracker.loadCsvFormat()));
  expect(
    detectFormat(
      table.headers,
      trackers.map(({ csvFormat }) => csvFormat),
    ),
  ).toBe(format);
});

test('Baby Buddy: several children raise a question, and the answer selects the rows', async () => {
  const text = readFixture('baby-buddy-temperature');
  const { fields, questions } = await parseCsv('temperature', text);
  expect(fields).toEqual([]);
  expect(questions[0].choices.map(({ label }) => label)).toEqual([
    'Mara (1)',
    'Theo (2)',
    'All rows are one person',
  ]);

  const plan = await parseCsv('temperature', text, { person: '1' });
  expect(plan.fields).toEqual([
    {
      valueC: 38.5,
      enteredUnit: 'F',
      site: null,
      takenAt: Date.parse('2025-01-14T01:10:31Z'),
      note: 'Woke up hot',
    },
    { valueC: 37.5, enteredUnit: 'F', site: null, takenAt: Date.parse('2025-01-14T07:45:02Z'), note: null },
  ]);
  expect(plan.skipped).toEqual([{ line: 3, reason: 'About someone else' }]);
});

test("Withings: the header's unit takes precedence, and the other masses are listed as unused", async () => {
  const text = readFixture('withings-weight');
  expect((await parseCsv('weight', text, { unit: 'kg' })).fields).toEqual([
    { measuredOn: '2025-02-20', valueKg: 69.989, enteredUnit: 'lb', note: null },
    { measuredOn: '2025-02-13', valueKg: 70.352, enteredUnit: 'lb', note: 'After dinner, with shoes' },
  ]);
  const { table, mapping } = await createImportRequest('weight', text);
  expect(listUnusedHeaders(table.headers, mapping)).toEqual(table.headers.slice(2, 6));
});

test('MyFitnessPal: calories are rounded, and the default times are stated', async () => {
  const { fields, assumptions } = await parseCsv('calories', readFixture('myfitnesspal-calories'));
  expect(fields).toMatchObject([
    { mealType: 'breakfast', description: 'Oats', calories: 413, eatenAt: Date.parse('2025-02-17T07:00Z') },
    { mealType: 'dinner', description: '', calories: 1240, localDate: '2025-02-17' },
    { mealType: 'snack', calories: 180 },
  ]);
  expect(assumptions).toContainEqual(expect.stringContaining('breakfast is placed at 08:00'));
});

test('Plees Tracker: times are epoch milliseconds, and rating 0 is no rating', async () => {
  expect((await parseCsv('sleep', readFixture('plees-sleep'))).fields).toEqual([
    {
      startAt: 1729972800000,
      endAt: 1730005200000,
      quality: 4,
      localDate: '2024-10-27',
      nightDate: '2024-10-27',
    },
    { startAt: 1730030400123, endAt: 1730034000456, quality: null, localDate: '2024-10-27', nightDate: null },
  ]);
});

test('drip: consecutive bleeding days form a period, without spotting and excluded days', async () => {
  const { fields, skipped } = await parseCsv('cycle', readFixture('drip-cycle'));
  expect(fields).toEqual([
    { startDate: '2025-01-03', endDate: '2025-01-05', flow: 'heavy' },
    { startDate: '2025-01-31', endDate: '2025-02-01', flow: 'medium' },
  ]);
  expect(listLines(skipped)).toEqual([4, 5, 6]);
});

test('MedTimer: a dose has the minute at which it was taken, and a skipped reminder is no dose', async () => {
  const { fields, skipped } = await parseCsv('doses', readFixture('medtimer-doses'));
  expect(fields).toMatchObject([
    {
      medicationId: 'syrup',
      givenAt: Date.parse('2025-02-03T07:04Z'),
      amount: 5,
      unit: 'mL',
      note: 'With juice',
    },
    { medicationId: 'vitamin', givenAt: Date.parse('2025-02-03T19:30Z'), amount: 0.5, unit: 'tablet' },
  ]);
  expect(listLines(skipped)).toEqual([3]);
});

test("a parent's spreadsheet: the day order follows from one row, and a mistyped reading is rejected", async () => {
  expect(await parseCsv('temperature', readFixture('spreadsheet-temperature'))).toMatchObject({
    fields: [
      { valueC: 38.5, enteredUnit: 'C', takenAt: Date.parse('2025-01-12T02:15+01:00'), note: 'Shivering' },
      { valueC: 38.5, enteredUnit: 'F', takenAt: Date.parse('2025-01-13T14:40+01:00') },
    ],
    questions: [{ id: 'date-order', answer: 'dmy' }],
    skipped: [{ line: 1 }],
    rejected: [{ line: 6, reason: expect.stringContaining('Temp is “385”') }],
  });
});
