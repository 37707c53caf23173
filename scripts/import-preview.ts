import { globSync } from 'node:fs';
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { parseArgs } from 'node:util';

import { UNOBSERVED_JOB } from '@/domain/job';
import { DOSE_AMOUNT_RULE } from '@/domain/medication';
import { parseNumber } from '@/domain/number-parser';
import { normalizeText } from '@/domain/text';
import { csvFileMessages } from '@/i18n/messages/csv-rows';
import {
  assignColumn,
  listColumns,
  listUnusedHeaders,
  matchColumns,
  toNameKey,
  type ColumnMapping,
} from '@/serialization/csv/column-matching';
import type { CsvFormat } from '@/serialization/csv/csv-format';
import { CsvFileError } from '@/serialization/csv/csv-rows';
import { readCsvTable } from '@/serialization/csv/csv-table';
import { planImport, type ImportPlan } from '@/serialization/csv/import-plan';
import { parseEntries, type ParseRequest, type RowReport } from '@/serialization/csv/parse-entries';
import type { Question } from '@/serialization/csv/question-log';

const USAGE = `Usage: npm run -s import:preview -- --tracker ID [OPTION]... FILE

Prints { "entries", "errors" } as JSON, and exits with 1 if there is an error.
Skipped rows, unused columns and assumptions go to standard error.

  --tracker ID                TRACKER_IDS
  --time-zone NAME            IANA zone of times without an offset (default: the system's)
  --column FIELD=HEADER       read FIELD from that column, or from none if HEADER is empty
  --unit UNIT                 unit of numbers for which the file names none
  --date-order dmy|mdy|ymd
  --decimal-mark point|comma
  --person ID|NAME|*          whose rows to read; * reads all
  --repeated-time first|second
  --missing-date above|reject
  --sleep-date start|end
  --duration-format h:mm|m:ss
  --close-periods separate|join
  --medication NAME=TARGET    read NAME as the medication TARGET, or skip it if TARGET is empty
  --missing-amount saved|skip
  --saved-dose NUMBER         the amount for --missing-amount saved`;

const STRING_OPTION = { type: 'string' } as const;
/** Each is named after the id of the question that it answers. */
const ANSWER_OPTIONS = {
  unit: STRING_OPTION,
  person: STRING_OPTION,
  'date-order': STRING_OPTION,
  'decimal-mark': STRING_OPTION,
  'repeated-time': STRING_OPTION,
  'missing-date': STRING_OPTION,
  'sleep-date': STRING_OPTION,
  'duration-format': STRING_OPTION,
  'close-periods': STRING_OPTION,
  'missing-amount': STRING_OPTION,
};
const OPTIONS = {
  ...ANSWER_OPTIONS,
  tracker: STRING_OPTION,
  'time-zone': STRING_OPTION,
  'saved-dose': STRING_OPTION,
  column: { type: 'string', multiple: true },
  medication: { type: 'string', multiple: true },
} as const;

const FEATURES_DIRECTORY = path.join(__dirname, '../src/features');
const TRACKER_IDS = globSync('*/csv-format.ts', { cwd: FEATURES_DIRECTORY })
  .map((file) => path.dirname(file))
  .sort();

interface Output {
  entries: object[];
  /** `line` is unset for an error in the arguments or the columns. */
  errors: Partial<RowReport>[];
}

function splitAssignment(text: string): [string, string] {
  const index = text.indexOf('=');
  if (index < 0) throw new Error(`Expected NAME=VALUE, received "${text}"`);
  return [text.slice(0, index), text.slice(index + 1)];
}

async function loadFormat(trackerId = ''): Promise<CsvFormat> {
  if (!TRACKER_IDS.includes(trackerId))
    throw new Error(`--tracker must be one of: ${TRACKER_IDS.join(', ')}`);
  const url = pathToFileURL(path.join(FEATURES_DIRECTORY, trackerId, 'csv-format.ts'));
  return ((await import(url.href)) as { csvFormat: CsvFormat }).csvFormat;
}

function createMapping(headers: string[], format: CsvFormat, assignments: string[]): ColumnMapping {
  const columns = listColumns(format);
  return assignments.map(splitAssignment).reduce(
    (mapping, [field, header]) => {
      const column = columns.find(({ label }) =>
        [label, label.replace(/\(.*/, '')].map(toNameKey).includes(toNameKey(field)),
      );
      if (!column)
        throw new Error(`--column: FIELD must be one of: ${columns.map(({ label }) => label).join(', ')}`);
      const index = headers.findIndex((candidate) => normalizeText(candidate) === normalizeText(header));
      if (header !== '' && index < 0)
        throw new Error(`--column: HEADER must be one of: ${headers.join(', ')}`);
      return assignColumn(mapping, column, header === '' ? undefined : index);
    },
    matchColumns(headers, format),
  );
}

/** There is no database here, so each medication that `questions` ask about is represented by its name. */
function addMedications(
  request: ParseRequest,
  questions: Question[],
  assignments: string[],
  savedDoseText = '',
): ParseRequest {
  const savedDose = parseNumber(savedDoseText, DOSE_AMOUNT_RULE, '.');
  if (request.answers['missing-amount'] === 'saved' && savedDose.status !== 'valid')
    throw new Error('--missing-amount saved requires --saved-dose NUMBER');
  const targets = new Map(
    assignments.map(splitAssignment).map(([name, target]) => [normalizeText(name), target]),
  );
  const answers = { ...request.answers };
  const medications = questions.flatMap(({ id, medicationName = '' }) => {
    const name = targets.get(normalizeText(medicationName)) ?? medicationName;
    answers[id] = name || 'skip';
    const doseAmount = savedDose.status === 'valid' ? savedDose.value : NaN;
    return name ? { id: name, name, doseAmount, doseUnit: answers.unit ?? '', archived: false } : [];
  });
  return { ...request, answers, context: { ...request.context, medications } };
}

function listErrors(
  { missingColumns, questions, rejected }: ImportPlan,
  { answers }: ParseRequest,
): Output['errors'] {
  const errors: Output['errors'] = missingColumns.map(({ label }) => ({
    reason: `${csvFileMessages.missingColumns([label])} Pass --column "${label}=HEADER".`,
  }));
  for (const { id, line, prompt, choices, answer } of questions) {
    if (answer !== undefined && answer === (answers[id] ?? answer)) continue;
    const values = choices.map(({ value }) => JSON.stringify(value)).join(', ');
    errors.push({ line, reason: `Ambiguous: ${prompt} Pass --${id} with one of: ${values}.` });
  }
  return [...errors, ...rejected];
}

function printNotes({ skipped, assumptions, questions }: ImportPlan, request: ParseRequest): void {
  const notes = [
    ...listUnusedHeaders(request.table.headers, request.mapping).map((header) => `Unused column: ${header}`),
    ...assumptions,
    ...questions
      .filter(({ id, answer }) => answer !== undefined && request.answers[id] === undefined)
      .map(({ id, answer }) => `Read as with --${id} ${answer}.`),
    ...skipped.map(({ line, reason }) => `Skipped line ${line}: ${reason}`),
  ];
  // A header can contain terminal control sequences.
  if (notes.length > 0) console.error(notes.map((note) => note.replace(/\p{Cc}/gu, ' ')).join('\n'));
}

async function previewFile(): Promise<Output> {
  const { values, positionals } = parseArgs({ options: OPTIONS, allowPositionals: true });
  const {
    tracker,
    column = [],
    medication = [],
    'time-zone': timeZoneName,
    'saved-dose': savedDose,
    ...answers
  } = values;
  const format = await loadFormat(tracker);
  const [filePath, ...otherPaths] = positionals;
  if (filePath === undefined || otherPaths.length > 0) throw new Error('Expected exactly one FILE');
  // npm runs scripts in the package's directory, and reports the caller's in INIT_CWD.
  const absolutePath = path.resolve(process.env.INIT_CWD ?? '.', filePath);
  const file = { byteLength: (await stat(absolutePath)).size, readBytes: () => readFile(absolutePath) };
  const { timeZone } = new Intl.DateTimeFormat('en', { timeZone: timeZoneName }).resolvedOptions();

  const table = await readCsvTable(file, [format], UNOBSERVED_JOB);
  const mapping = createMapping(table.headers, format, column);
  let request: ParseRequest = {
    table,
    format,
    mapping,
    answers,
    context: { now: Date.now(), timeZone, medications: [] },
  };
  let result = await parseEntries(request, UNOBSERVED_JOB);
  const medicationQuestions = result.questions.filter(({ medicationName }) => medicationName);
  if (medicationQuestions.length > 0) {
    request = addMedications(request, medicationQuestions, medication, savedDose);
    result = await parseEntries(request, UNOBSERVED_JOB);
  }
  const plan = await planImport(result, request, [], UNOBSERVED_JOB);
  printNotes(plan, request);
  const entries = plan.entries.map(({ fields }) => {
    const { medicationId: medicationName, ...otherFields } = fields as { medicationId?: string };
    return { medicationName, ...otherFields };
  });
  return { entries, errors: listErrors(plan, request) };
}

function toErrorOutput(error: Error): Output {
  const report =
    error instanceof CsvFileError
      ? { line: error.line, reason: csvFileMessages[error.code](error.line) }
      : { reason: error.message };
  return { entries: [], errors: [report] };
}

/** Every field that holds an `Instant` has a name that ends in "At". */
function formatInstants(key: string, value: unknown): unknown {
  return key.endsWith('At') && typeof value === 'number' ? new Date(value).toISOString() : value;
}

function printOutput(output: Output): void {
  console.log(JSON.stringify(output, formatInstants, 2));
  process.exitCode = output.errors.length > 0 ? 1 : 0;
}

if (process.argv.includes('--help')) console.log(USAGE.replace('TRACKER_IDS', TRACKER_IDS.join('|')));
else void previewFile().catch(toErrorOutput).then(printOutput);
