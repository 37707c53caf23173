export interface ExportedFile {
  name: string;
  mimeType: string;
  chunks: Uint8Array[];
}

export interface FileExporter {
  /**
   * Opens the share sheet on a phone, or starts a download in a browser. Any temporary copy is deleted.
   * Call it inside the job that made `file`: iOS drops a sheet that opens over a closing progress dialog.
   */
  exportFile(file: ExportedFile): Promise<void>;
}

export interface PickedFile {
  name: string;
  byteLength: number;
  readBytes(): Promise<Uint8Array>;
}

export interface FilePicker {
  /** Resolves to null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}
