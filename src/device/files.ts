export interface PickedFile {
  name: string;
  /** Known before reading, so that a file past a limit is refused at once. */
  sizeBytes: number;
  /** Decodes as UTF-8. A byte order mark may remain. */
  readText(): Promise<string>;
  readBytes(): Promise<Uint8Array>;
}

export interface TextFile {
  fileName: string;
  mimeType: string;
  text: string;
}

export interface FileService {
  /** Documents are permanent files, addressed by a name relative to the app's document directory. */
  writeDocument(fileName: string, base64: string): Promise<void>;
  /** Returns base64, or null if the file does not exist. */
  readDocument(fileName: string): Promise<string | null>;
  /** Does nothing if the file does not exist. */
  deleteDocument(fileName: string): Promise<void>;

  /** Writes UTF-8 text to the cache for sharing, and returns its URI. */
  writeExport(fileName: string, text: string): Promise<string>;
  /** Removes the cached exports and picked copies of earlier launches. */
  clearExports(): Promise<void>;

  /** Returns null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Asks for a directory and writes `file` there. Null on iOS, whose share sheet has "Save to Files". */
  saveToDirectory: ((file: TextFile) => Promise<'saved' | 'cancelled'>) | null;
}
