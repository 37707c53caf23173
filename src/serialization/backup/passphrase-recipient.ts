import { chacha20poly1305 } from '@noble/ciphers/chacha.js';
import { scryptAsync } from '@noble/hashes/scrypt.js';
import { concatBytes, randomBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { base64nopad } from '@scure/base';
import { Stanza, type Identity, type Recipient } from 'age-encryption';

import type { Job } from '@/domain/job';

import { assertWithinLimit, BackupError } from './backup-format';

// age-encryption derives a passphrase's key synchronously, which would freeze a phone for seconds. This
// module supplies age's standard `scrypt` stanza through the library's Recipient and Identity interfaces,
// with the same primitives and their asynchronous scrypt.

const STANZA_TYPE = 'scrypt';
const SALT_LABEL = 'age-encryption.org/v1/scrypt';
const SALT_LENGTH = 16;
const NONCE_LENGTH = 12;
const WRAPPED_KEY_LENGTH = 32;

async function createKeyCipher(
  passphrase: string,
  salt: Uint8Array,
  workFactor: number,
  job: Job,
): Promise<ReturnType<typeof chacha20poly1305>> {
  let cancellation: Error | undefined;
  const key = await scryptAsync(passphrase, concatBytes(utf8ToBytes(SALT_LABEL), salt), {
    N: 2 ** workFactor,
    r: 8,
    p: 1,
    dkLen: 32,
    asyncTick: 50,
    // This callback is synchronous, so a cancellation is thrown from a later call.
    onProgress(fraction) {
      if (cancellation) throw cancellation;
      job.reportProgress(fraction).catch((error: unknown) => (cancellation = error as Error));
    },
  });
  return chacha20poly1305(key, new Uint8Array(NONCE_LENGTH));
}

export function createPassphraseRecipient(passphrase: string, workFactor: number, job: Job): Recipient {
  return {
    async wrapFileKey(fileKey) {
      const salt = randomBytes(SALT_LENGTH);
      const cipher = await createKeyCipher(passphrase, salt, workFactor, job);
      return [
        new Stanza([STANZA_TYPE, base64nopad.encode(salt), String(workFactor)], cipher.encrypt(fileKey)),
      ];
    },
  };
}

/** Checks the header before it needs `passphrase`, so that an unusable file is refused without asking for one. */
export function createPassphraseIdentity(passphrase: string | undefined, job: Job): Identity {
  return {
    async unwrapFileKey(stanzas) {
      const stanza = stanzas.find(({ args }) => args[0] === STANZA_TYPE);
      if (!stanza) throw new BackupError('unsupportedEncryption', 'The age header has no scrypt stanza');
      const [, saltText = '', workFactorText = '', ...extraArguments] = stanza.args;
      const salt = base64nopad.decode(saltText);
      if (
        stanzas.length !== 1 ||
        extraArguments.length > 0 ||
        salt.length !== SALT_LENGTH ||
        stanza.body.length !== WRAPPED_KEY_LENGTH ||
        !/^[1-9]\d*$/.test(workFactorText)
      ) {
        throw new BackupError('damagedFile', 'The scrypt stanza is malformed');
      }
      assertWithinLimit('workFactor', Number(workFactorText));
      if (passphrase === undefined) throw new BackupError('passphraseRequired', 'passphrase is undefined');

      const cipher = await createKeyCipher(passphrase, salt, Number(workFactorText), job);
      try {
        return cipher.decrypt(stanza.body);
      } catch {
        throw new BackupError('wrongPassphrase', 'passphrase does not unwrap the file key');
      }
    },
  };
}
