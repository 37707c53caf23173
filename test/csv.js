import { readFileSync } from 'node:fs';
import path from 'node:path';

import { UNOBSERVED_JOB } from '@/domain/job';
import { matchColumns } from '@/serialization/csv/column-matching';
import { readCsvTable } from '@/serialization/csv/csv-table';
import { planImport } from '@/serialization/csv/import-plan';
import { parseEntries } from '@/serialization/csv/parse-entries';

import { TEST_LOCALE, TEST_NOW } from './sqlite';

export const MEDICATIONS = [
  { id: 'syrup', name: 'Syrup A', doseAmount: 5, doseUnit: 'mL', archived: false },
  { id: 'vitamin', name: 'Vitamin D', doseAmount: 1, doseUnit: 'tablet', archived: false },
];

export function readFixture(name) {
  return readFileSync(path.join(__dirname, 'fixtures/csv', `${name}.csv`), 'utf8');
}

export async function loadTracker(trackerId) {
  const directory = `../src/features/${trackerId}`;
  return { ...(await import(`${directory}/csv-format`)), ...(await import(`${directory}/entry-schema`)) };
}

/** Builds a `ParseRequest` for `content`, which is text or bytes. `overrides` replaces parts of its context. */
export async function createImportRequest(trackerId, content, answers = {}, overrides = {}) {
  const { csvFormat: format } = await loadTracker(trackerId);
  const bytes = new Uint8Array(Buffer.from(content));
  const table = await readCsvTable(
    { byteLength: bytes.length, readBytes: async () => bytes },
    [format],
    UNOBSERVED_JOB,
  );
  const context = { now: TEST_NOW, timeZone: TEST_LOCALE.timeZone, medications: MEDICATIONS, ...overrides };
  return { table, format, mapping: matchColumns(table.headers, format), answers, context };
}

/** Plans `request` against an empty log. `fields` holds the fields of each entry. */
export async function planRequest(request) {
  const plan = await planImport(await parseEntries(request, UNOBSERVED_JOB), request, [], UNOBSERVED_JOB);
  return { ...plan, fields: plan.entries.map(({ fields }) => fields) };
}

export async function parseCsv(...parameters) {
  return planRequest(await createImportRequest(...parameters));
}
