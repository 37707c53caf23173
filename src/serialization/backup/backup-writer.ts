import { Deflate } from 'pako';

import type { Settings } from '@/domain/settings';
import type { Instant } from '@/domain/time';

import { assertWithinLimit, FORMAT_NAME, FORMAT_VERSION, RECORDS_PER_LINE } from './backup-format';

interface BackupHeader {
  createdAt: Instant;
  /** The number of rows in all collections, tombstones included. */
  recordCount: number;
  settings: Settings;
}

/** Compresses a backup as its records arrive. It refuses one that would be too large to restore. */
export class BackupWriter {
  private readonly chunks: Uint8Array[] = [];
  private readonly encoder = new TextEncoder();
  // Random ids dominate the output, so higher levels cost time and save little.
  private readonly deflate = new Deflate({ gzip: true, level: 1 });
  private textBytes = 0;

  constructor(header: BackupHeader) {
    assertWithinLimit('recordCount', header.recordCount);
    this.deflate.onData = (chunk): void => void this.chunks.push(chunk);
    this.writeLine({ format: FORMAT_NAME, version: FORMAT_VERSION, ...header });
  }

  /** Profiles must precede medications, and medications entries. All `records` have the same fields. */
  writeRecords(collection: string, records: readonly object[]): void {
    const fields = Object.keys(records[0] ?? {}) as (keyof object)[];
    for (let offset = 0; offset < records.length; offset += RECORDS_PER_LINE) {
      const rows = records
        .slice(offset, offset + RECORDS_PER_LINE)
        .map((record) => fields.map((field) => record[field]));
      this.writeLine({ collection, fields, rows });
    }
  }

  finishFile(): Uint8Array[] {
    this.deflate.push(new Uint8Array(), true);
    return this.chunks;
  }

  private writeLine(value: object): void {
    const bytes = this.encoder.encode(`${JSON.stringify(value)}\n`);
    assertWithinLimit('textBytes', (this.textBytes += bytes.length));
    this.deflate.push(bytes);
  }
}
