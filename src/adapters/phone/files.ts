import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileExporter, FilePicker } from '@/ports/files';

export const phoneFileExporter: FileExporter = {
  async exportFile({ name, mimeType, chunks }) {
    const directory = new Directory(Paths.cache, 'exports');
    directory.create({ idempotent: true });
    try {
      const file = new File(directory, name);
      file.create({ overwrite: true });
      for (const chunk of chunks) await file.write(chunk, { append: true });
      await shareAsync(file.uri, { mimeType });
    } finally {
      directory.delete();
    }
  },
};

export const phoneFilePicker: FilePicker = {
  async pickFile() {
    const asset = (await getDocumentAsync({ copyToCacheDirectory: false })).assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { name: asset.name, byteLength: asset.size ?? file.size, readBytes: () => file.bytes() };
  },
};
