import { createSubJob, type Job } from '@/domain/job';
import { calculateSum, findMaximumBy } from '@/domain/math';
import { csvColumnLabels } from '@/i18n/messages/csv-columns';
import type { PickedFile } from '@/ports/files';

import { processInBatches } from './batches';
import { matchColumns } from './column-matching';
import type { ColumnLayout } from './csv-column';
import { CSV_LIMITS, CsvFileError, parseChunk, parseRows, type CsvRow } from './csv-rows';

export interface CsvTable {
  delimiter: string;
  /** One name per column. A column that has values but no header is named by its position. */
  headers: string[];
  /** The rows above the header, such as a title. */
  preambleRows: CsvRow[];
  rows: CsvRow[];
}

const DELIMITERS = ['\t', ';', ',', '|'];
const SAMPLE_LENGTH = 32_768;
const SAMPLE_ROW_COUNT = 30;
const MAX_COLUMN_COUNT = 1000;

/** Whether a cell of `row` starts like a date or a timestamp, which a column name does not. */
function isDataRow({ cells }: CsvRow): boolean {
  return cells.some((cell) => /^\s*(?:\d{1,4}[-./]\d\d?[-./]\d|\d{10})/.test(cell));
}

/** Returns the row with the most known column names or, without two of them, the first of the widest rows. */
function findHeader(
  rows: readonly CsvRow[],
  formats: readonly ColumnLayout[],
): { index: number; matchCount: number } {
  const candidates = rows.slice(0, SAMPLE_ROW_COUNT).map(({ cells }, index) => {
    const names = cells.slice(0, MAX_COLUMN_COUNT).filter((cell) => cell.trim() !== '');
    const matchCount = Math.max(...formats.map((format) => matchColumns(names, format).size));
    return { index, matchCount: matchCount < 2 ? 0 : matchCount, width: names.length };
  });
  const hasMatch = candidates.some(({ matchCount }) => matchCount > 0);
  const header = findMaximumBy(candidates, ({ matchCount, width }) => (hasMatch ? matchCount : width));
  return header ?? { index: 0, matchCount: 0 };
}

/** Prefers the delimiter that reveals the most known column names, then the one that splits the most rows. */
function detectDelimiter(text: string, formats: readonly ColumnLayout[]): string {
  const sample = text.slice(0, SAMPLE_LENGTH);
  return findMaximumBy(DELIMITERS, (delimiter) => {
    const rows = parseChunk(sample, delimiter).rows.slice(0, SAMPLE_ROW_COUNT);
    const splitScore = calculateSum(rows.map(({ cells }) => 1 - 1 / Math.max(1, cells.length)));
    return findHeader(rows, formats).matchCount * SAMPLE_ROW_COUNT + splitScore;
  }) as string;
}

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new CsvFileError('notUtf8');
  }
}

/** Reads `file` as a table, using the column names of `formats` to find its header. Throws `CsvFileError`. */
export async function readCsvTable(
  file: Pick<PickedFile, 'byteLength' | 'readBytes'>,
  formats: readonly ColumnLayout[],
  job: Job,
): Promise<CsvTable> {
  if (file.byteLength > CSV_LIMITS.byteLength) throw new CsvFileError('tooLarge');
  const text = decodeText(await file.readBytes());
  const delimiter = detectDelimiter(text, formats);
  const rows = await parseRows(text, delimiter, createSubJob(job, 0, 0.9));
  const { index, matchCount } = findHeader(rows, formats);
  const headerRow = rows[index];
  if (!headerRow) throw new CsvFileError('empty');
  if (headerRow.cells.length > MAX_COLUMN_COUNT) throw new CsvFileError('malformed', headerRow.line);

  const hasHeader = matchCount > 0 || !isDataRow(headerRow);
  const dataRows = hasHeader ? rows.slice(index + 1) : rows;
  const nonEmptyIndexes = new Set<number>();
  await processInBatches(dataRows, createSubJob(job, 0.9, 1), (batch) => {
    for (const { cells } of batch)
      cells.forEach((cell, columnIndex) => cell.trim() && nonEmptyIndexes.add(columnIndex));
  });
  const headers = headerRow.cells.map((cell, columnIndex) => {
    if (hasHeader && cell.trim() !== '') return cell.trim();
    return nonEmptyIndexes.has(columnIndex) ? csvColumnLabels.unnamed(columnIndex + 1) : '';
  });
  return { delimiter, headers, preambleRows: hasHeader ? rows.slice(0, index) : [], rows: dataRows };
}
