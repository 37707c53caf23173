import fc from 'fast-check';
import * as v from 'valibot';

import { FLOWS } from '@/domain/cycle';
import { UNOBSERVED_JOB } from '@/domain/job';
import { addDays } from '@/domain/local-date';
import { MEAL_TYPES } from '@/domain/meal';
import { getSleepDates } from '@/domain/sleep';
import { TEMPERATURE_SITES, toCelsius } from '@/domain/temperature';
import { sanitizeText, splitList } from '@/domain/text';
import { DAY_MS, floorToMinute } from '@/domain/time';
import { fromPoundsAndOunces, toKilograms } from '@/domain/weight';
import { toLocalDate } from '@/domain/zoned-time';
import { parseSymptomNames } from '@/i18n/describe-symptoms';

import { createImportRequest, loadTracker, MEDICATIONS, parseCsv, planRequest } from '../../../test/csv';
import { TEST_NOW } from '../../../test/sqlite';
import { CsvFileError } from './csv-rows';
import { encodeCsv } from './export-csv';
import { escapeSpreadsheetText, unescapeSpreadsheetText } from './spreadsheet-text';

const SEED = 20_250_310;
const FRAGMENTS = [
  ...`'"=+-@,;|\t\n\r ./:10e`,
  '\r\n',
  ', "',
  'TRUE',
  'May',
  'n/a',
  'a',
  'é',
  '熱',
  '😷',
  '\ufeff',
];

const rawText = fc.array(fc.constantFrom(...FRAGMENTS), { maxLength: 5 }).map((parts) => parts.join(''));
const label = rawText.map(sanitizeText).filter(Boolean);
const note = fc.option(label);
const timeZone = fc.constantFrom(
  'Europe/Berlin',
  'America/St_Johns',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
);
const instant = fc.oneof(
  fc.integer({ min: Date.parse('1900-02-01'), max: TEST_NOW - 9 * DAY_MS }),
  // The hour that Berlin repeats.
  fc.integer({ min: Date.parse('2024-10-27T00:00Z'), max: Date.parse('2024-10-27T02:00Z') }),
);
const createInteger = (min, max) => fc.integer({ min, max });
const createOption = (values) => fc.constantFrom(null, ...values);

/** Each generates what a form can save at `time` in `zone`. `generateValue` takes a value from an arbitrary. */
const FIELD_GENERATORS = {
  temperature(generateValue, time) {
    const tenths = generateValue(fc.oneof(createInteger(300, 450), createInteger(860, 1130)));
    const enteredUnit = tenths > 450 ? 'F' : 'C';
    const site = generateValue(createOption(TEMPERATURE_SITES));
    return {
      valueC: toCelsius(tenths / 10, enteredUnit),
      enteredUnit,
      site,
      takenAt: time,
      note: generateValue(note),
    };
  },
  weight: (generateValue, time, zone) => ({
    ...generateValue(
      fc.oneof(
        createInteger(500, 500_000).map((grams) => ({ valueKg: grams / 1000, enteredUnit: 'kg' })),
        createInteger(111, 110_231).map((value) => ({
          valueKg: toKilograms(value / 100, 'lb'),
          enteredUnit: 'lb',
        })),
        createInteger(177, 176_369).map((value) => ({
          valueKg: fromPoundsAndOunces(0, value / 10),
          enteredUnit: 'lbOz',
        })),
      ),
    ),
    measuredOn: toLocalDate(time, zone),
    note: generateValue(note),
  }),
  water: (generateValue, time, zone) => ({
    amountMl: generateValue(createInteger(1, 5000)),
    loggedAt: time,
    localDate: toLocalDate(time, zone),
  }),
  calories: (generateValue, time, zone) => ({
    mealType: generateValue(fc.constantFrom(...MEAL_TYPES)),
    description: generateValue(note) ?? '',
    calories: generateValue(createInteger(0, 10_000)),
    eatenAt: time,
    localDate: toLocalDate(time, zone),
  }),
  sleep(generateValue, time, zone) {
    const range = { startAt: time, endAt: time + generateValue(createInteger(1, DAY_MS)) };
    return { ...range, ...getSleepDates(range, zone), quality: generateValue(createOption([1, 3, 5])) };
  },
  gym: (generateValue, time, zone) => ({
    date: toLocalDate(time, zone),
    activity: generateValue(label),
    durationMin: generateValue(createInteger(1, 600)),
    note: generateValue(note),
  }),
  cycle(generateValue, time, zone) {
    const startDate = toLocalDate(time, zone);
    return {
      startDate,
      endDate: generateValue(createOption([startDate, addDays(startDate, 2)])),
      flow: generateValue(createOption(FLOWS)),
    };
  },
  symptoms: (generateValue, time) => ({
    ...parseSymptomNames(
      splitList(`${generateValue(fc.constantFrom('Cough,Wet nappy', '=x'))},${generateValue(label)}`),
    ),
    observedAt: time,
    note: generateValue(note),
  }),
  doses(generateValue, time) {
    const [amount, unit] = [generateValue(createInteger(1, 2_000_000)) / 1000, generateValue(label)];
    const warningReason = generateValue(
      createOption([[{ code: 'doseAmountExceeded', amount, savedAmount: 5, unit }]]),
    );
    return {
      medicationId: 'syrup',
      givenAt: floorToMinute(time),
      amount,
      unit,
      overrideWarning: warningReason !== null,
      warningReason,
      note: generateValue(note),
    };
  },
};

async function generateExport(trackerId, generator) {
  const generateValue = (arbitrary) => generator(() => arbitrary);
  const { csvFormat } = await loadTracker(trackerId);
  const firstTime = generateValue(instant);
  const entries = [0, 5].map((dayCount) =>
    FIELD_GENERATORS[trackerId](generateValue, firstTime + dayCount * DAY_MS, generateValue(timeZone)),
  );
  const context = {
    timeZone: generateValue(timeZone),
    medications: MEDICATIONS,
    personName: generateValue(label),
  };
  const text = Buffer.concat(await encodeCsv(csvFormat, entries, context, UNOBSERVED_JOB)).toString();
  return { generateValue, entries, text };
}

describe.each(Object.keys(FIELD_GENERATORS))('%s', (trackerId) => {
  test('export then import is the identity, across time zones, and no cell starts a formula', () =>
    fc.assert(
      fc.asyncProperty(fc.gen(), async (generator) => {
        const { generateValue, entries, text } = await generateExport(trackerId, generator);
        expect(text).toMatch(/^\ufeff/);
        expect(text.replace(/"[^"]*"/g, (field) => field.replaceAll(',', 'x'))).not.toMatch(
          /[,;\t\r\n][" ]*[=+\-@]/,
        );
        const { fields, rejected } = await parseCsv(
          trackerId,
          text,
          {},
          { timeZone: generateValue(timeZone) },
        );
        expect({ fields, rejected }).toEqual({ fields: entries, rejected: [] });
      }),
      { seed: SEED, numRuns: 60 },
    ));

  test('a corrupted file yields only valid entries, and accounts for each row once', () =>
    fc.assert(
      fc.asyncProperty(fc.gen(), async (generator) => {
        const { generateValue, text } = await generateExport(trackerId, generator);
        const insertion = fc.oneof(
          rawText,
          fc.string({ unit: 'binary', maxLength: 2 }),
          fc.nat().map(String),
        );
        const edits = generateValue(
          fc.array(fc.tuple(fc.noBias(fc.nat(text.length)), fc.nat(8), insertion), { maxLength: 4 }),
        );
        const corruptedText = edits.reduce(
          (result, [index, deleteCount, inserted]) =>
            result.slice(0, index) + inserted + result.slice(index + deleteCount),
          text,
        );
        const request = await createImportRequest(trackerId, corruptedText).catch((error) => {
          if (!(error instanceof CsvFileError)) throw error;
        });
        fc.pre(request !== undefined);
        let plan = await planRequest(request);
        while (plan.questions.some(({ answer }) => answer === undefined)) {
          for (const { id, choices } of plan.questions)
            request.answers[id] ??= generateValue(fc.constantFrom(...choices)).value;
          plan = await planRequest(request);
        }
        fc.pre(plan.missingColumns.length === 0);

        expect(v.parse(v.array((await loadTracker(trackerId)).entrySchema), plan.fields)).toEqual(
          plan.fields,
        );
        const listLines = (items) => items.flatMap(({ line, lines }) => lines ?? line).sort();
        expect(listLines([...plan.entries, ...plan.skipped, ...plan.rejected])).toEqual(
          listLines([...request.table.preambleRows, ...request.table.rows]),
        );
      }),
      { seed: SEED, numRuns: 60 },
    ));
});

test('unescaping reverses escaping for any text', () => {
  fc.assert(
    fc.property(rawText, (text) => unescapeSpreadsheetText(escapeSpreadsheetText(text)) === text),
    { seed: SEED, numRuns: 5000 },
  );
});

test.each([
  ['=1+1', "'=1+1"],
  ["'=1+1", "''=1+1"],
  ['007', "'007"],
  ['1/2', "'1/2"],
  ['Mar 5', "'Mar 5"],
  ['2 eggs', '2 eggs'],
  ["'tis better", "'tis better"],
])('exports the text %s as %s', (text, expected) => {
  expect(escapeSpreadsheetText(text)).toBe(expected);
});
