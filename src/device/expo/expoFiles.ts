import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { assertSafeFileName } from '../assertSafeFileName';
import type { FileService, PickedFile, TextFile } from '../files';
import type { ExportCache } from './exportCache';
import { hasErrorCode } from './hasErrorCode';

function getDocumentFile(fileName: string): File {
  assertSafeFileName(fileName);
  return new File(Paths.document, fileName);
}

async function pickFile(): Promise<PickedFile | null> {
  // Android providers disagree on the MIME types of CSV and JSON, so callers validate the content instead.
  const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
  const asset = result.assets?.[0];
  if (!asset) return null;
  // `asset.size` can be missing on Android; the size of the copy never is.
  const file = new File(asset.uri);
  return {
    name: asset.name,
    sizeBytes: file.size,
    readText: () => file.text(),
    readBytes: () => file.bytes(),
  };
}

async function saveToDirectory({ fileName, mimeType, text }: TextFile): Promise<'saved' | 'cancelled'> {
  let directory: Directory;
  try {
    directory = await Directory.pickDirectoryAsync();
  } catch (error) {
    if (hasErrorCode(error, 'ERR_PICKER_CANCELLED')) return 'cancelled';
    throw error;
  }

  const file = directory.createFile(fileName, mimeType);
  try {
    file.write(text);
  } catch (error) {
    // A truncated file could be mistaken for a complete backup.
    file.delete();
    throw error;
  }
  return 'saved';
}

export function createExpoFiles(exportCache: ExportCache): FileService {
  return {
    async writeDocument(fileName, base64) {
      // `write` is not atomic, so an existing document is replaced only by a complete file.
      const temporaryFile = exportCache.allocateFile(fileName);
      temporaryFile.write(base64, { encoding: 'base64' });
      await temporaryFile.move(getDocumentFile(fileName), { overwrite: true });
    },

    async readDocument(fileName) {
      const file = getDocumentFile(fileName);
      return file.exists ? file.base64() : null;
    },

    async deleteDocument(fileName) {
      const file = getDocumentFile(fileName);
      if (file.exists) file.delete();
    },

    async writeExport(fileName, text) {
      const file = exportCache.allocateFile(fileName);
      file.write(text);
      return file.uri;
    },

    clearExports: async () => exportCache.clear(),
    pickFile,
    saveToDirectory: Platform.OS === 'android' ? saveToDirectory : null,
  };
}
