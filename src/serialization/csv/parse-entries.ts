import { createSubJob, type Job } from '@/domain/job';
import { csvRowMessages as messages } from '@/i18n/messages/csv-rows';

import { processInBatches } from './batches';
import { listMissingColumns, type ColumnMapping } from './column-matching';
import type { CsvColumn } from './csv-column';
import type { CsvFormat, ParsedEntry } from './csv-format';
import type { CsvRow } from './csv-rows';
import type { CsvTable } from './csv-table';
import { listExportHeaders } from './export-csv';
import { PersonFilter } from './person-filter';
import { QuestionLog, type Answers, type Question } from './question-log';
import { RowInterruption, RowReader, type CsvContext } from './row-reader';

export interface ParseRequest {
  table: CsvTable;
  format: CsvFormat;
  mapping: ColumnMapping;
  answers: Answers;
  context: CsvContext;
}

export interface RowReport {
  line: number;
  reason: string;
}

/** Once no column is missing and no question is open, each row is in `entries`, `skipped` or `rejected`. */
export interface ParseResult {
  entries: ParsedEntry[];
  skipped: RowReport[];
  rejected: RowReport[];
  missingColumns: CsvColumn[];
  questions: Question[];
  assumptions: string[];
  /** The name in a file that is about one person. */
  personName?: string;
}

export function isResultComplete({ missingColumns, questions }: ParseResult): boolean {
  return missingColumns.length === 0 && questions.every(({ answer }) => answer !== undefined);
}

/** Reports a row that cannot be an entry of any tracker. Returns false for any other. */
function reportMalformedRow(row: CsvRow, headers: readonly string[], result: ParseResult): boolean {
  const { line, cells } = row;
  if (row.hasUnbalancedQuote) result.rejected.push({ line, reason: messages.unbalancedQuote });
  else if (cells.length > headers.length && cells.slice(headers.length).some((cell) => cell.trim() !== ''))
    result.rejected.push({ line, reason: messages.tooManyCells });
  else if (cells.every((cell, index) => cell.trim() === headers[index]))
    result.skipped.push({ line, reason: messages.repeatedHeader });
  else if (!cells.some((cell) => /[\p{L}\p{N}]/u.test(cell)))
    result.skipped.push({ line, reason: messages.noValues });
  else if (!cells.some((cell) => /\p{N}/u.test(cell)))
    result.rejected.push({ line, reason: messages.noNumber });
  else return false;
  return true;
}

/** Converts the rows of a table to entries. It reads no stored entries and writes nothing. */
export async function parseEntries(
  { table, format, mapping, answers, context }: ParseRequest,
  job: Job,
): Promise<ParseResult> {
  const result: ParseResult = {
    entries: [],
    skipped: table.preambleRows.map(({ line }) => ({ line, reason: messages.preamble })),
    rejected: [],
    missingColumns: listMissingColumns(format, mapping),
    questions: [],
    assumptions: [],
  };
  if (result.missingColumns.length > 0) return result;

  const isOwnExport = table.headers.join(table.delimiter) === listExportHeaders(format).join();
  const questionLog = new QuestionLog(answers);
  if (isOwnExport) questionLog.addEvidence('decimal-mark', 'point');
  const reader = new RowReader(table, mapping, context, questionLog, isOwnExport);
  const rows: CsvRow[] = [];
  await processInBatches(table.rows, createSubJob(job, 0, 0.05), (batch) => {
    rows.push(...batch.filter((row) => !reportMalformedRow(row, table.headers, result)));
  });
  const personFilter = new PersonFilter(reader);
  await personFilter.collectPeople(rows, createSubJob(job, 0.05, 0.1));

  const assumptions = new Set<string>();
  /** Returns the rows that wait for an answer. */
  async function parseRows(pendingRows: CsvRow[], passJob: Job): Promise<CsvRow[]> {
    const deferredRows: CsvRow[] = [];
    await processInBatches(pendingRows, passJob, (batch) => {
      for (const row of batch) {
        try {
          reader.moveToRow(row);
          personFilter.requireChosenPerson();
          result.entries.push({ lines: [row.line], fields: format.parseRow(reader) });
          for (const assumption of reader.assumptions) assumptions.add(assumption);
        } catch (error) {
          if (!(error instanceof RowInterruption)) throw error;
          if (error.status === 'deferred') deferredRows.push(row);
          else result[error.status].push({ line: row.line, reason: error.reason });
        }
      }
    });
    return deferredRows;
  }

  let deferredRows = await parseRows(rows, createSubJob(job, 0.1, 0.9));
  while (questionLog.inferAnswers()) deferredRows = await parseRows(deferredRows, createSubJob(job, 0.9, 1));
  result.entries.sort((left, right) => left.lines[0] - right.lines[0]);
  const entries = format.mergeEntries?.(result.entries, reader) ?? result.entries;
  return {
    ...result,
    entries,
    questions: questionLog.listQuestions(),
    assumptions: [...assumptions],
    personName: personFilter.onlyName,
  };
}
