import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { createPlatformDependencies } from '@/adapters/platform-dependencies';
import { UNOBSERVED_JOB } from '@/domain/job';
import { encryptChunks } from '@/serialization/backup/encryption';

import { createSampleBackup } from '../dev/sample-backup';
import { generateTestHousehold, parseTestBackup } from './backup-device';
import { TEST_NOW } from './sqlite';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));

const isAndroid = Platform.OS === 'android';

afterEach(() => jest.useRealTimers());

/** Exports three bytes, as views of a larger buffer. Returns the shared file. */
async function exportSampleFile() {
  const buffer = Uint8Array.of(0, 1, 2, 3, 4);
  let file;
  shareAsync.mockImplementationOnce(async (uri) => {
    file = new File(uri);
    expect([...(await file.bytes())]).toEqual([1, 2, 3]);
  });
  const chunks = [buffer.subarray(1, 3), buffer.subarray(3, 4)];
  await createPlatformDependencies().fileExporter.exportFile({
    name: 'backup.gz',
    mimeType: 'application/gzip',
    chunks,
  });
  return file;
}

test.each([
  ['after ten minutes', () => jest.advanceTimersByTime(600_000)],
  ['at the next start', createPlatformDependencies],
])(
  'a shared file outlives the share sheet only on Android, and is deleted %s',
  async (_name, triggerDeletion) => {
    jest.useFakeTimers();
    const file = await exportSampleFile();
    expect(file.exists).toBe(isAndroid);
    triggerDeletion();
    expect(file.exists).toBe(false);
  },
);

test("the copy that iOS picks is deleted, and the user's own file on Android is not", async () => {
  jest.useFakeTimers();
  const file = new File(Paths.document, 'picked');
  await file.write(Uint8Array.of(1, 2));
  getDocumentAsync.mockResolvedValueOnce({ assets: [{ uri: file.uri, name: 'picked', size: 2 }] });

  const pickedFile = await createPlatformDependencies().filePicker.pickFile();
  expect([...(await pickedFile.readBytes())]).toEqual([1, 2]);
  expect(file.exists).toBe(isAndroid);
  const transfers = new Directory(Paths.cache, 'transfers');
  expect(transfers.exists ? transfers.list() : []).toEqual([]);
});

test("encryption works with a phone's globals: Expo's streams, and no Web Crypto or Response", async () => {
  // jest-expo has already replaced Node's streams with Expo's.
  for (const name of ['crypto', 'Response', 'Blob'])
    Object.defineProperty(globalThis, name, { value: undefined, writable: true, configurable: true });
  createPlatformDependencies();

  const plaintext = createSampleBackup(generateTestHousehold(100), TEST_NOW);
  const bytes = Buffer.concat(await encryptChunks([plaintext], 'passphrase', UNOBSERVED_JOB, 2));
  expect(await parseTestBackup(bytes, { passphrase: 'passphrase' })).toEqual(
    await parseTestBackup(plaintext),
  );
});
