import { Inflate } from 'pako';

import { JobCancelledError, UNOBSERVED_JOB, type Job } from '@/domain/job';

import { assertWithinLimit, BackupError, hasSignature } from './backup-format';
import { BackupReader, type Backup, type EntrySchemas } from './backup-reader';
import { consumeStream, createByteStream, splitBytes } from './byte-streams';

const AGE_SIGNATURE = 'age-encryption.org/';
const GZIP_SIGNATURE = '\x1f\x8b';

/** Passes the text in `stream` to `reader`. Compression is optional, because some browsers unpack downloads. */
async function readPlaintext(stream: ReadableStream<Uint8Array>, reader: BackupReader): Promise<void> {
  const inflate = new Inflate();
  inflate.onData = (chunk): void => reader.readChunk(chunk);
  let isCompressed: boolean | undefined;
  await consumeStream(stream, (chunk) => {
    isCompressed ??= hasSignature(chunk, GZIP_SIGNATURE);
    if (!isCompressed) reader.readChunk(chunk);
    else if (!inflate.push(chunk)) throw new BackupError('damagedFile', `Invalid gzip data: ${inflate.msg}`);
  });
  if (isCompressed && !inflate.ended) throw new BackupError('damagedFile', 'The gzip data ends early');
}

/**
 * Decrypts, decompresses and validates a whole backup: every value, id and reference. Whatever `bytes` hold,
 * they cause no other error than `BackupError`.
 */
export async function parseBackup(
  bytes: Uint8Array,
  entrySchemas: EntrySchemas,
  { passphrase, job = UNOBSERVED_JOB }: { passphrase?: string; job?: Job } = {},
): Promise<Backup> {
  assertWithinLimit('fileBytes', bytes.length);
  const encryption = hasSignature(bytes, AGE_SIGNATURE) && (await import('./encryption'));
  const chunks = splitBytes(bytes);
  const reader = new BackupReader(entrySchemas);
  try {
    const stream = encryption
      ? await encryption.decryptChunks(chunks, passphrase, job)
      : createByteStream(chunks, job);
    await readPlaintext(stream, reader);
    return reader.finishBackup();
  } catch (error) {
    if (error instanceof BackupError || error instanceof JobCancelledError) throw error;
    // The original message is dropped, because JSON.parse quotes the text in it.
    throw new BackupError('damagedFile', `Decoding failed with ${(error as Error).name}`);
  }
}
