import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { FileExporter, FilePicker } from '@/ports/files';

const TEMPORARY_DIRECTORY_NAME = 'transfers';

/** On Android `shareAsync` can resolve before the receiving app has read the file, and nothing signals when it has. */
const TEMPORARY_FILE_LIFETIME_MS = 10 * 60_000;

function deleteDirectory(directory: Directory): void {
  try {
    if (directory.exists) directory.delete();
  } catch {
    // The error is not logged, because its message can contain a file name with a profile's name.
    console.warn('A temporary directory was not deleted; the next start retries');
  }
}

/** Creates a directory for one transfer, and deletes it after `TEMPORARY_FILE_LIFETIME_MS` at the latest. */
function createTemporaryDirectory(): Directory {
  const directory = new Directory(Paths.cache, TEMPORARY_DIRECTORY_NAME, randomUUID());
  directory.create({ intermediates: true });
  setTimeout(() => deleteDirectory(directory), TEMPORARY_FILE_LIFETIME_MS);
  return directory;
}

/** Deletes the copies that an earlier run left behind when it was terminated. */
export function deleteTemporaryFiles(): void {
  deleteDirectory(new Directory(Paths.cache, TEMPORARY_DIRECTORY_NAME));
}

export const phoneFileExporter: FileExporter = {
  async exportFile({ name, mimeType, chunks }) {
    const directory = createTemporaryDirectory();
    const isAndroid = Platform.OS === 'android';
    try {
      const file = new File(directory, name);
      file.create();
      // A chunk can be a view of a larger buffer, and the native side takes an ArrayBuffer.
      for (const chunk of chunks) await file.write(chunk.slice(), { append: true });
      // iOS takes the type from the extension. Given a type, expo-sharing may stage a renamed copy there.
      await shareAsync(file.uri, isAndroid ? { mimeType } : {});
    } catch (error) {
      deleteDirectory(directory);
      throw error;
    }
    if (!isAndroid) deleteDirectory(directory);
  },
};

export const phoneFilePicker: FilePicker = {
  async pickFile() {
    const asset = (await getDocumentAsync({ copyToCacheDirectory: false })).assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    const description = { name: asset.name, byteLength: asset.size ?? file.size };
    // Android returns the user's own file, which must not be deleted. iOS always returns a copy.
    if (Platform.OS === 'android') return { ...description, readBytes: () => file.bytes() };

    const directory = createTemporaryDirectory();
    await file.move(directory);
    let bytes: Promise<Uint8Array> | undefined;
    return {
      ...description,
      readBytes: () => (bytes ??= file.bytes().finally(() => deleteDirectory(directory))),
    };
  },
};
