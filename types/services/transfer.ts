export type FileFormat = 'json' | 'zip' | 'gpx';

/** A file in the app's cache, open for writing. */
export interface OutputFile {
  appendBytes(bytes: Uint8Array): void;
  /** Closes the file and opens the system's share sheet. */
  share(): Promise<void>;
  /** Closes and deletes the file. */
  discard(): void;
}

export interface FileSharing {
  /** Deletes the file of the previous call. `format` is also the extension. */
  createFile(baseName: string, format: FileFormat): OutputFile;
}

export interface InputFile {
  name: string;
  sizeBytes: number;
  /** Returns fewer than `length` bytes at the end of the file. */
  readBytes(offset: number, length: number): Uint8Array;
}

export interface FilePicker {
  /** Resolves with null when the user cancels. A file is readable until another is picked. */
  pickFile(): Promise<InputFile | null>;
}

export interface TransferServices {
  filePicker: FilePicker;
  fileSharing: FileSharing;
}
