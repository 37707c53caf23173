import { Decrypter, Encrypter } from 'age-encryption';

import { splitJob, type Job } from '@/domain/job';

import { BackupError } from './backup-format';
import { consumeStream, createByteStream } from './byte-streams';
import { createPassphraseIdentity, createPassphraseRecipient } from './passphrase-recipient';

/** The base-2 logarithm of scrypt's cost. docs/backup.md has the measurement behind it. */
const WORK_FACTOR = 15;

// Both functions pass streams: given bytes, age-encryption reads its output through `Response`, and React
// Native's `Response` does not accept a stream.

export async function encryptChunks(
  chunks: readonly Uint8Array[],
  passphrase: string,
  job: Job,
  workFactor = WORK_FACTOR,
): Promise<Uint8Array[]> {
  const createStep = splitJob(job, 2);
  const encrypter = new Encrypter();
  encrypter.addRecipient(createPassphraseRecipient(passphrase, workFactor, createStep()));
  const encryptedChunks: Uint8Array[] = [];
  const stream = await encrypter.encrypt(createByteStream(chunks, createStep()));
  await consumeStream(stream, (chunk) => encryptedChunks.push(chunk));
  return encryptedChunks;
}

export async function decryptChunks(
  chunks: readonly Uint8Array[],
  passphrase: string | undefined,
  job: Job,
): Promise<ReadableStream<Uint8Array>> {
  // age-encryption would buffer a header of any length.
  if (!new TextDecoder().decode(chunks[0]).includes('\n--- '))
    throw new BackupError('damagedFile', 'The age header does not end within the first chunk');
  const createStep = splitJob(job, 2);
  const decrypter = new Decrypter();
  decrypter.addIdentity(createPassphraseIdentity(passphrase, createStep()));
  return decrypter.decrypt(createByteStream(chunks, createStep()));
}
