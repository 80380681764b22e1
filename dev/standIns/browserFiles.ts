import type { FileService } from '@/device/files';
import { del, get, set } from 'idb-keyval';

import { chooseFile } from './chooseFile';
import { addExportedFile } from './exportedFiles';

export const browserFiles: FileService = {
  writeDocument: (fileName, base64) => set(`documents/${fileName}`, base64),
  readDocument: async (fileName) => (await get<string>(`documents/${fileName}`)) ?? null,
  deleteDocument: (fileName) => del(`documents/${fileName}`),

  writeExport: async (fileName, text) => addExportedFile(new File([text], fileName)),
  // Exports are in memory, so none remain from an earlier launch.
  clearExports: async () => {},

  async pickFile() {
    const file = await chooseFile();
    return (
      file && {
        name: file.name,
        sizeBytes: file.size,
        readText: () => file.text(),
        readBytes: async () => new Uint8Array(await file.arrayBuffer()),
      }
    );
  },
  saveToDirectory: null,
};
