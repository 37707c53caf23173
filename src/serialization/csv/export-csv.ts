import Papa from 'papaparse';

import type { Job } from '@/domain/job';
import type { Entry } from '@/domain/record';

import { processInBatches } from './batches';
import { PERSON_COLUMN } from './common-columns';
import type { CsvFormat, ExportCell } from './csv-format';
import type { CsvContext } from './row-reader';
import { escapeSpreadsheetText } from './spreadsheet-text';

/** Without it, Excel decodes the file in the system's legacy code page. */
const BYTE_ORDER_MARK = '\ufeff';

export function listExportHeaders(format: CsvFormat): string[] {
  return [...(format.exportColumns ?? format.columns), PERSON_COLUMN].map(({ label }) => label);
}

function formatCell(cell: ExportCell): string | number {
  return typeof cell === 'object' ? escapeSpreadsheetText(cell?.text ?? '') : cell;
}

/** Encodes one profile's `entries` as RFC 4180 CSV in UTF-8. */
export async function encodeCsv(
  format: CsvFormat,
  entries: readonly Entry[],
  context: CsvContext & { personName: string },
  job: Job,
): Promise<Uint8Array[]> {
  const encoder = new TextEncoder();
  const personCell = escapeSpreadsheetText(context.personName);
  const chunks = [encoder.encode(`${BYTE_ORDER_MARK}${Papa.unparse([listExportHeaders(format)])}\r\n`)];
  await processInBatches(entries, job, (batch) => {
    const rows = batch.map((entry) => [...format.formatRow(entry, context).map(formatCell), personCell]);
    chunks.push(encoder.encode(`${Papa.unparse(rows)}\r\n`));
  });
  return chunks;
}
