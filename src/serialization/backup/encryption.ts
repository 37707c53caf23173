import { Decrypter, Encrypter, type Stanza } from 'age-encryption';

import type { Job } from '@/domain/job';

import { assertWithinLimit, BackupError } from './backup-format';
import { consumeStream, createByteStream } from './byte-streams';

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
  const encrypter = new Encrypter();
  encrypter.setPassphrase(passphrase);
  encrypter.setScryptWorkFactor(workFactor);
  await job.reportProgress(0, { isBeforeBlockingCall: true });
  const encryptedChunks: Uint8Array[] = [];
  const stream = await encrypter.encrypt(createByteStream(chunks, job));
  await consumeStream(stream, (chunk) => encryptedChunks.push(chunk));
  await job.reportProgress(1);
  return encryptedChunks;
}

function validateHeader(stanzas: readonly Stanza[]): void {
  const [type, , workFactor] = stanzas[0]?.args ?? [];
  if (type !== 'scrypt')
    throw new BackupError('unsupportedEncryption', 'The age header has no scrypt stanza');
  // age-encryption itself rejects a work factor that is not a number.
  assertWithinLimit('workFactor', Number(workFactor) || 0);
}

export async function decryptChunks(
  chunks: readonly Uint8Array[],
  passphrase: string | undefined,
  job: Job,
): Promise<ReadableStream<Uint8Array>> {
  // age-encryption would buffer a header of any length.
  if (!new TextDecoder().decode(chunks[0]).includes('\n--- '))
    throw new BackupError('damagedFile', 'The age header does not end within the first chunk');

  // Identities are tried in order. The first refuses an unusable file before a passphrase is requested, and
  // the last is reached only if `passphrase` did not match.
  const decrypter = new Decrypter();
  decrypter.addIdentity({
    async unwrapFileKey(stanzas) {
      validateHeader(stanzas);
      if (passphrase === undefined) throw new BackupError('passphraseRequired', 'passphrase is undefined');
      await job.reportProgress(0, { isBeforeBlockingCall: true });
      return null;
    },
  });
  if (passphrase !== undefined) decrypter.addPassphrase(passphrase);
  decrypter.addIdentity({
    unwrapFileKey() {
      throw new BackupError('wrongPassphrase', 'passphrase does not unwrap the file key');
    },
  });
  return decrypter.decrypt(createByteStream(chunks, job));
}
