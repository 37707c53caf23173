import { spawnSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { gunzipSync, gzipSync } from 'node:zlib';

import fc from 'fast-check';

import { JobCancelledError, UNOBSERVED_JOB } from '@/domain/job';

import { createSampleBackup } from '../../../dev/sample-backup';
import { generateTestHousehold, parseTestBackup, TestDevice } from '../../../test/backup-device';
import { TEST_NOW } from '../../../test/sqlite';
import { registerTemporaryDirectory } from '../../../test/temporary-directory';
import { BACKUP_LIMITS, BackupError, FORMAT_SIGNATURE } from './backup-format';
import { encryptChunks } from './encryption';

const PASSPHRASE = 'grüne äpfel am fenster';
const FAST_WORK_FACTOR = 2;

const compressedFile = createSampleBackup(generateTestHousehold(150), TEST_NOW);
const text = gunzipSync(compressedFile).toString();
const lines = text.trimEnd().split('\n');

const encryptFile = async (bytes, workFactor, job = UNOBSERVED_JOB) =>
  Buffer.concat(await encryptChunks([bytes], PASSPHRASE, job, workFactor));
const replaceBytes = (bytes, pattern, replacement) =>
  Buffer.from(bytes.toString('latin1').replace(pattern, replacement), 'latin1');
const joinLines = (values) => Buffer.from(values.map((value) => `${JSON.stringify(value)}\n`).join(''));

/** Returns the sample's text with `field` of the second row of `collection` replaced by `getValue(firstRowValue)`. */
function replaceField(collection, field, getValue) {
  const values = lines.map((line) => JSON.parse(line));
  const { fields, rows } = values.find((value) => value.collection === collection);
  rows[1][fields.indexOf(field)] = getValue(rows[0][fields.indexOf(field)]);
  return joinLines(values);
}

async function expectRefusal(bytes, code, options) {
  await expect(parseTestBackup(Buffer.from(bytes), options)).rejects.toMatchObject({
    name: 'BackupError',
    code,
  });
}

describe('refusals', () => {
  test.each([
    ['a spreadsheet', 'foreignFile', 'date,value\n2025-01-01,38.5\n'],
    ['another gzip file', 'foreignFile', gzipSync('{"format":"other"}\n')],
    ['a newer version', 'newerFormat', `${FORMAT_SIGNATURE},"version":2}\n`],
    ['an unknown collection', 'newerFormat', text.replace('"collection":"water"', '"collection":"mood"')],
    ['an empty file', 'damagedFile', ''],
    ['a truncated gzip file', 'damagedFile', compressedFile.subarray(0, -1)],
    ['a wrong gzip checksum', 'damagedFile', replaceBytes(gzipSync(text, { level: 0 }), 'Mia', 'Mio')],
    ['a missing last line', 'damagedFile', `${lines.slice(0, -1).join('\n')}\n`],
    ['an extra line', 'damagedFile', `${text}${lines.at(-1)}\n`],
    ['a value out of range', 'damagedFile', replaceField('temperature', 'valueC', () => 385)],
    ['a duplicate id', 'damagedFile', replaceField('water', 'id', (id) => id)],
    ['an unknown profile', 'damagedFile', replaceField('water', 'profileId', () => 'unknown')],
    ['an unknown medication', 'damagedFile', replaceField('doses', 'medicationId', () => 'unknown')],
    ['too many records', 'tooLarge', text.replace(/"recordCount":\d+/, '"recordCount":1000001')],
  ])('%s is refused as %s', (_name, code, bytes) => expectRefusal(bytes, code));

  test('an unknown field is refused instead of dropped', async () => {
    const values = lines.map((line) => JSON.parse(line));
    values[1].fields.push('bloodType');
    for (const row of values[1].rows) row.push('A');
    await expectRefusal(joinLines(values), 'newerFormat');
  });

  test('a decompression bomb is refused within its first chunk', async () => {
    const members = Array(100).fill(gzipSync(Buffer.alloc(2 * BACKUP_LIMITS.lineLength, ' ')));
    const job = { reportProgress: jest.fn() };
    await expectRefusal(Buffer.concat([gzipSync(FORMAT_SIGNATURE), ...members]), 'tooLarge', { job });
    expect(job.reportProgress).not.toHaveBeenCalled();
  });

  test('each problem of an encrypted file has its own code', async () => {
    const bytes = await encryptFile(compressedFile, FAST_WORK_FACTOR);
    await expectRefusal(bytes, 'passphraseRequired');
    await expectRefusal(bytes, 'wrongPassphrase', { passphrase: PASSPHRASE.toUpperCase() });
    await expectRefusal(bytes.subarray(0, -1), 'damagedFile', { passphrase: PASSPHRASE });
    await expectRefusal(bytes.subarray(0, 60), 'damagedFile');
    await expectRefusal(replaceBytes(bytes, ` ${FAST_WORK_FACTOR}\n`, ' 19\n'), 'excessiveWorkFactor');
    await expectRefusal(replaceBytes(bytes, 'scrypt', 'X25519'), 'unsupportedEncryption');
  });
});

describe('fuzzing', () => {
  /** Resolves to undefined if `bytes` are refused with a `BackupError` that quotes none of the sample's text. */
  function parseOrRefuse(bytes) {
    return parseTestBackup(bytes, { passphrase: PASSPHRASE }).catch((error) => {
      expect(error).toBeInstanceOf(BackupError);
      expect(error.message).not.toMatch(/Mia|syrup/);
    });
  }

  test('a changed or truncated file is refused, or yields exactly the original', async () => {
    const expected = await parseTestBackup(compressedFile);
    const files = [compressedFile, await encryptFile(compressedFile, FAST_WORK_FACTOR)];
    const property = fc.asyncProperty(
      fc.nat(1),
      fc.nat(),
      fc.nat(8),
      async (fileIndex, position, bitIndex) => {
        const bytes = Buffer.from(files[fileIndex]);
        const index = position % bytes.length;
        bytes[index] ^= 1 << bitIndex;
        const backup = await parseOrRefuse(bitIndex === 8 ? bytes.subarray(0, index) : bytes);
        if (backup) expect(backup).toEqual(expected);
      },
    );
    await fc.assert(property, { seed: 5, numRuns: 120 });
  });

  test('a file with any value replaced is refused, or restores and backs up again', async () => {
    const valueArbitrary = fc.oneof(
      fc.jsonValue({ maxDepth: 2 }),
      fc.nat(40),
      fc.constantFrom('__proto__', '', '\0', 1e308),
    );
    const property = fc.asyncProperty(
      fc.array(fc.nat(999), { minLength: 4, maxLength: 6 }),
      valueArbitrary,
      async (path, value) => {
        const values = lines.map((line) => JSON.parse(line));
        let parent = values;
        for (const [depth, selector] of path.entries()) {
          const key = Object.keys(parent)[selector % Object.keys(parent).length];
          if (
            depth < path.length - 1 &&
            typeof parent[key] === 'object' &&
            Object.keys(parent[key] ?? {}).length > 0
          ) {
            parent = parent[key];
            continue;
          }
          parent[key] = value;
          break;
        }
        const backup = await parseOrRefuse(joinLines(values));
        if (!backup) return;
        const device = await TestDevice.create();
        await device.restoreBackup(joinLines(values));
        expect((await parseTestBackup(await device.createBackup())).snapshot).toEqual(backup.snapshot);
      },
    );
    await fc.assert(property, { seed: 5, numRuns: 120 });
  });
});

describe('encryption', () => {
  const resolvePath = registerTemporaryDirectory();

  test.each([
    ['before', (_fraction, options) => options?.isBeforeBlockingCall],
    ['after', (fraction) => fraction > 0],
  ])('encryption can be cancelled %s the key derivation', async (_name, isCancelled) => {
    const reportProgress = async (...report) =>
      isCancelled(...report) && Promise.reject(new JobCancelledError());
    await expect(encryptFile(compressedFile, FAST_WORK_FACTOR, { reportProgress })).rejects.toThrow(
      JobCancelledError,
    );
  });

  test('decryption shows progress before the key derivation', async () => {
    const job = { reportProgress: jest.fn() };
    await parseTestBackup(await encryptFile(compressedFile, FAST_WORK_FACTOR), {
      passphrase: PASSPHRASE,
      job,
    });
    expect(job.reportProgress).toHaveBeenCalledWith(0, { isBeforeBlockingCall: true });
  });

  /** `age` reads a passphrase only from a terminal, which `script` provides. */
  function runAge(argumentText) {
    const command = `age ${argumentText}`;
    const scriptArguments =
      process.platform === 'darwin'
        ? ['-q', '/dev/null', 'sh', '-c', command]
        : ['-qec', command, '/dev/null'];
    const { status } = spawnSync('script', scriptArguments, {
      cwd: resolvePath('.'),
      input: `${PASSPHRASE}\n`.repeat(2),
      timeout: 50_000,
    });
    expect(status).toBe(0);
  }

  const hasAge = !spawnSync('age', ['--version']).error;
  (hasAge ? test : test.skip)(
    'the age program reads our file, and we read its (skipped if age is not on PATH)',
    async () => {
      writeFileSync(resolvePath('ours.age'), await encryptFile(compressedFile, 10));
      runAge('--decrypt --output plain.gz ours.age');
      expect(readFileSync(resolvePath('plain.gz')).equals(compressedFile)).toBe(true);

      runAge('--passphrase --output theirs.age plain.gz');
      const backup = await parseTestBackup(readFileSync(resolvePath('theirs.age')), {
        passphrase: PASSPHRASE,
      });
      expect(backup).toEqual(await parseTestBackup(compressedFile));
    },
  );
});
