import * as v from 'valibot';

import { instantSchema } from '@/domain/field-schemas';
import { idSchema, medicationSchema, profileSchema, settingsSchema } from '@/domain/household-schemas';
import type { DeviceData } from '@/domain/restore-plan';
import {
  createEmptySnapshot,
  createRecordTemplate,
  ensureCollection,
  getMedications,
  getProfiles,
  MEDICATIONS,
  PROFILES,
  TOMBSTONES,
  type Snapshot,
  type SnapshotRecord,
  type Tombstone,
} from '@/domain/snapshot';
import type { Instant } from '@/domain/time';

import {
  assertWithinLimit,
  BackupError,
  FORMAT_SIGNATURE,
  FORMAT_VERSION,
  hasSignature,
  RECORDS_PER_LINE,
} from './backup-format';

export interface Backup extends DeviceData {
  createdAt: Instant;
}

type FieldsSchema = v.GenericSchema<unknown, object>;

/** The schema of each tracker's own fields, by tracker id. */
export type EntrySchemas = ReadonlyMap<string, FieldsSchema>;

const MAX_FIELD_COUNT = 100;
const PARSE_CONFIG = { abortEarly: true };

const countSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
const versionSchema = v.object({ version: v.pipe(countSchema, v.minValue(1)) });
const headerSchema = v.object({
  createdAt: instantSchema,
  recordCount: countSchema,
  settings: settingsSchema,
});
const batchSchema = v.object({
  collection: v.string(),
  fields: v.pipe(v.array(v.string()), v.maxLength(MAX_FIELD_COUNT)),
  rows: v.pipe(v.array(v.custom<unknown[]>(Array.isArray)), v.minLength(1), v.maxLength(RECORDS_PER_LINE)),
});
const recordSchema = v.object({ id: idSchema, createdAt: instantSchema, updatedAt: instantSchema });
const entrySchema = v.object({ ...recordSchema.entries, profileId: v.string() });
const tombstoneSchema = v.object({ id: idSchema, deletedAt: instantSchema });

/** Validates a backup's text as it arrives, holding at most one line of it. */
export class BackupReader {
  private readonly decoder = new TextDecoder('utf-8', { fatal: true });
  /** The schemas that together cover a row, by collection name. */
  private readonly rowSchemas = new Map<string, FieldsSchema[]>([
    [PROFILES, [recordSchema, profileSchema]],
    [MEDICATIONS, [entrySchema, medicationSchema]],
    [TOMBSTONES, [tombstoneSchema]],
  ]);
  private backup: Backup | undefined;
  private partialLine = '';
  private lineNumber = 0;
  private textBytes = 0;
  private remainingCount = 0;

  constructor(entrySchemas: EntrySchemas) {
    for (const [trackerId, schema] of entrySchemas) this.rowSchemas.set(trackerId, [entrySchema, schema]);
  }

  readChunk(bytes: Uint8Array): void {
    const signaturePart = FORMAT_SIGNATURE.slice(this.textBytes, this.textBytes + bytes.length);
    if (!hasSignature(bytes, signaturePart))
      throw new BackupError('foreignFile', 'The text does not start with FORMAT_SIGNATURE');
    assertWithinLimit('textBytes', (this.textBytes += bytes.length));

    const [firstPart = '', ...otherParts] = this.decoder.decode(bytes, { stream: true }).split('\n');
    this.partialLine += firstPart;
    assertWithinLimit('lineLength', this.partialLine.length);
    for (const part of otherParts) {
      this.readLine(this.partialLine);
      this.partialLine = part;
    }
  }

  finishBackup(): Backup {
    if (!this.backup || this.remainingCount > 0 || this.partialLine !== '')
      throw this.createDamageError('the file ends early');
    return this.backup;
  }

  private readLine(line: string): void {
    this.lineNumber += 1;
    const value: unknown = JSON.parse(line);
    if (this.backup) return this.readBatch(this.backup.snapshot, value);

    const { version } = this.parseValue(versionSchema, value);
    if (version > FORMAT_VERSION)
      throw new BackupError('newerFormat', `version ${version} exceeds FORMAT_VERSION ${FORMAT_VERSION}`);
    const { createdAt, recordCount, settings } = this.parseValue(headerSchema, value);
    assertWithinLimit('recordCount', (this.remainingCount = recordCount));
    this.backup = { createdAt, settings, snapshot: createEmptySnapshot(settings) };
  }

  private readBatch(snapshot: Snapshot, value: unknown): void {
    const { collection, fields, rows } = this.parseValue(batchSchema, value);
    const schemas = this.rowSchemas.get(collection);
    // Skipping an unknown collection or field would restore only a part of the file.
    if (!schemas) throw new BackupError('newerFormat', `Line ${this.lineNumber}: unknown collection`);
    if ((this.remainingCount -= rows.length) < 0) throw this.createDamageError('more rows than recordCount');

    const template = createRecordTemplate(fields);
    for (const row of rows) {
      if (row.length !== fields.length) throw this.createDamageError('a row does not match fields');
      const record: Record<string, unknown> = { ...template };
      fields.forEach((field, index) => (record[field] = row[index]));
      const outputs = schemas.map((schema) => this.parseValue(schema, record));
      if (row === rows[0] && !fields.every((field) => outputs.some((output) => Object.hasOwn(output, field))))
        throw new BackupError('newerFormat', `Line ${this.lineNumber}: unknown field`);
      Object.assign(record, ...outputs);

      if (collection === TOMBSTONES) {
        const { id, deletedAt } = record as unknown as Tombstone;
        snapshot.tombstones.set(id, deletedAt);
      } else this.addRecord(snapshot, collection, record as unknown as SnapshotRecord);
    }
    assertWithinLimit('profileCount', getProfiles(snapshot).size);
    assertWithinLimit('medicationCount', getMedications(snapshot).size);
  }

  /** Each reference is replaced by its parent's own id string, so that the heap holds that string once. */
  private addRecord(snapshot: Snapshot, collection: string, record: SnapshotRecord): void {
    if (record.profileId !== undefined) {
      record.profileId = getProfiles(snapshot).get(record.profileId)?.id;
      if (!record.profileId) throw this.createDamageError('unknown profileId');
    }
    if (record.medicationId !== undefined) {
      const medication = getMedications(snapshot).get(record.medicationId);
      if (!medication || medication.profileId !== record.profileId)
        throw this.createDamageError('medicationId is not a medication of profileId');
      record.medicationId = medication.id;
    }
    const records = ensureCollection(snapshot, collection);
    if (records.has(record.id)) throw this.createDamageError('duplicate id');
    records.set(record.id, record);
  }

  private parseValue<T>(schema: v.GenericSchema<unknown, T>, value: unknown): T {
    const result = v.safeParse(schema, value, PARSE_CONFIG);
    if (result.success) return result.output;
    throw this.createDamageError(
      `invalid ${(result.issues[0].path?.[0].key as string | undefined) ?? 'value'}`,
    );
  }

  private createDamageError(reason: string): BackupError {
    return new BackupError('damagedFile', `Line ${this.lineNumber}: ${reason}`);
  }
}
