import { Buffer } from 'node:buffer';

import { assertSafeFileName } from '@/device/assertSafeFileName';
import type { FileService, PickedFile, TextFile } from '@/device/files';

export interface FakeFiles extends FileService {
  /** Base64 by file name. */
  documents: Map<string, string>;
  /** Text by URI. */
  exports: Map<string, string>;
  /** The files that `saveToDirectory` wrote. */
  savedFiles: TextFile[];
  failsOnWrite: boolean;
  failsOnRead: boolean;
  cancelsSave: boolean;
  /** Sets the result of the next `pickFile`, which is otherwise cancelled. */
  setNextPickedFile(name: string, content: string | Uint8Array, sizeBytes?: number): void;
}

export function createFakeFiles(platform = 'ios'): FakeFiles {
  let nextPickedFile: PickedFile | null = null;

  function assertWritable(fileName: string) {
    assertSafeFileName(fileName);
    if (files.failsOnWrite) throw new Error(`No space left on device: ${fileName}`);
  }

  function assertReadable(fileName: string) {
    if (files.failsOnRead) throw new Error(`I/O error: ${fileName}`);
  }

  async function saveToDirectory(file: TextFile) {
    if (files.cancelsSave) return 'cancelled';
    assertWritable(file.fileName);
    files.savedFiles.push(file);
    return 'saved';
  }

  const files: FakeFiles = {
    documents: new Map(),
    exports: new Map(),
    savedFiles: [],
    failsOnWrite: false,
    failsOnRead: false,
    cancelsSave: false,

    setNextPickedFile(name, content, sizeBytes) {
      const buffer = Buffer.from(content);
      nextPickedFile = {
        name,
        sizeBytes: sizeBytes ?? buffer.length,
        async readText() {
          assertReadable(name);
          return buffer.toString('utf8');
        },
        async readBytes() {
          assertReadable(name);
          return new Uint8Array(buffer);
        },
      };
    },

    async writeDocument(fileName, base64) {
      assertWritable(fileName);
      files.documents.set(fileName, base64);
    },
    async readDocument(fileName) {
      assertReadable(fileName);
      return files.documents.get(fileName) ?? null;
    },
    async deleteDocument(fileName) {
      files.documents.delete(fileName);
    },
    async writeExport(fileName, text) {
      assertWritable(fileName);
      const uri = `file:///cache/exports/${fileName}`;
      files.exports.set(uri, text);
      return uri;
    },
    async clearExports() {
      files.exports.clear();
    },
    async pickFile() {
      const pickedFile = nextPickedFile;
      nextPickedFile = null;
      return pickedFile;
    },
    saveToDirectory: platform === 'android' ? saveToDirectory : null,
  };
  return files;
}
