import type { FileExporter, FilePicker } from '@/ports/files';

const OBJECT_URL_LIFETIME_MS = 60_000;

export const browserFileExporter: FileExporter = {
  exportFile({ name, mimeType, chunks }) {
    const link = document.createElement('a');
    link.download = name;
    link.href = URL.createObjectURL(new Blob(chunks as BlobPart[], { type: mimeType }));
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
    return Promise.resolve();
  },
};

export const browserFilePicker: FilePicker = {
  pickFile: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(
          file
            ? {
                name: file.name,
                byteLength: file.size,
                readBytes: async () => new Uint8Array(await file.arrayBuffer()),
              }
            : null,
        );
      };
      input.click();
    }),
};
