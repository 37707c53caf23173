import Papa from 'papaparse';

import type { Job } from '@/domain/job';

export const CSV_LIMITS = { byteLength: 100_000_000, rowCount: 1_000_000, cellCount: 25_000_000 } as const;

/** Blank lines count here only. A spreadsheet can append a million of them. */
const MAX_LINE_COUNT = 3_000_000;
/** Also bounds the length of a row. */
const CHUNK_LENGTH = 131_072;
/** Each malformed row restarts the parser, so their number is bounded. */
const MAX_MALFORMED_ROWS = 100;

export type CsvFileErrorCode = 'tooLarge' | 'notUtf8' | 'empty' | 'malformed';

/** The file as a whole cannot be read. */
export class CsvFileError extends Error {
  override name = 'CsvFileError';

  constructor(
    readonly code: CsvFileErrorCode,
    readonly line = 1,
  ) {
    super(`CSV file rejected at line ${line}: ${code}`);
  }
}

export interface CsvRow {
  /** The line on which the row starts, counted from 1. */
  line: number;
  cells: string[];
  hasUnbalancedQuote?: boolean;
}

/** Outside quoted fields, converts every line end to LF and removes the spaces before an opening quote. */
function normalizeChunk(text: string, delimiter: string): string {
  const pattern = new RegExp(`(^|[${delimiter}\\n]|\\r\\n?) *((?:"[^"]*(?:"|$))+)|\\r\\n?`, 'g');
  return text.replace(pattern, (_match, prefix: string = '\n', quotedField: string = '') =>
    prefix.startsWith('\r') ? `\n${quotedField}` : prefix + quotedField,
  );
}

interface ParsedChunk {
  /** Without blank rows. */
  rows: CsvRow[];
  /** The text that is left to parse, which starts on `nextLine`. */
  remainder: string;
  nextLine: number;
}

/** Parses the complete rows of `chunk`. Stops after a line with an unbalanced quote, so that it absorbs no others. */
export function parseChunk(chunk: string, delimiter: string, firstLine = 1, isLast = true): ParsedChunk {
  const text = normalizeChunk(chunk, delimiter);
  const rows: CsvRow[] = [];
  let line = firstLine;
  let offset = 0;
  // Papa drops a leading U+FEFF without counting it in `cursor`.
  const cursorShift = text.startsWith('\ufeff') ? 1 : 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step({ data: cells, errors, meta }, parser) {
      const endOffset = meta.cursor + cursorShift;
      if (!isLast && endOffset >= text.length && offset > 0) return parser.abort();
      if (errors.length > 0) {
        rows.push({ line, cells: [], hasUnbalancedQuote: true });
        line += 1;
        offset += /^[^\r\n]*\r?\n?/.exec(text.slice(offset))?.[0].length ?? 0;
        return parser.abort();
      }
      if (cells.some((cell) => cell.trim() !== '')) rows.push({ line, cells });
      line += text.slice(offset, endOffset).match(/\r\n?|\n/g)?.length ?? 0;
      offset = endOffset;
    },
  });
  // Only a row that fills the whole chunk leaves no remainder.
  if (!isLast && offset >= text.length) throw new CsvFileError('malformed', firstLine);
  return { rows, remainder: text.slice(offset), nextLine: line };
}

/** Splits `text` into its non-blank rows, a chunk at a time. Throws `CsvFileError`. */
export async function parseRows(text: string, delimiter: string, job: Job): Promise<CsvRow[]> {
  const rows: CsvRow[] = [];
  let chunk: ParsedChunk = { rows: [], remainder: '', nextLine: 1 };
  let offset = 0;
  let cellCount = 0;
  let malformedRowCount = 0;
  while (offset < text.length || chunk.remainder !== '') {
    let endOffset = offset + Math.max(0, CHUNK_LENGTH - chunk.remainder.length);
    if (text.startsWith('\r\n', endOffset - 1)) endOffset += 1;
    const chunkText = chunk.remainder + text.slice(offset, endOffset);
    chunk = parseChunk(chunkText, delimiter, chunk.nextLine, endOffset >= text.length);
    offset = endOffset;
    for (const row of chunk.rows) {
      rows.push(row);
      cellCount += row.cells.length;
      if (row.hasUnbalancedQuote) malformedRowCount += 1;
      if (malformedRowCount > MAX_MALFORMED_ROWS) throw new CsvFileError('malformed', row.line);
    }
    if (
      rows.length > CSV_LIMITS.rowCount + 1 ||
      chunk.nextLine > MAX_LINE_COUNT ||
      cellCount > CSV_LIMITS.cellCount
    )
      throw new CsvFileError('tooLarge');
    await job.reportProgress(Math.min(1, offset / text.length));
  }
  return rows;
}
