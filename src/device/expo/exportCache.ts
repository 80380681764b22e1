import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import { assertSafeFileName } from '../assertSafeFileName';

const EXPORTS_DIRECTORY_NAME = 'exports';

/** The cache directories in which Expo modules leave rendered PDFs and copies of picked files. */
const MODULE_DIRECTORY_NAMES = ['Print', 'DocumentPicker', 'ImagePicker', 'ImageManipulator'];

export interface ExportCache {
  /** Returns a file that does not exist yet, in a new directory. */
  allocateFile(fileName: string): File;
  /** Removes the exports of earlier launches, and the files that Expo modules left. */
  clear(): void;
}

/**
 * An Android app may read a shared or printed file long after its dialog closed. Each export therefore has
 * its own directory, so that a later one cannot overwrite it, and stays until a later launch.
 */
export function createExportCache(): ExportCache {
  const currentDirectoryNames = new Set<string>();

  return {
    allocateFile(fileName) {
      assertSafeFileName(fileName);
      const directory = new Directory(Paths.cache, EXPORTS_DIRECTORY_NAME, randomUUID());
      directory.create({ intermediates: true });
      currentDirectoryNames.add(directory.name);
      return new File(directory, fileName);
    },

    clear() {
      const exportsDirectory = new Directory(Paths.cache, EXPORTS_DIRECTORY_NAME);
      const staleEntries = [
        ...(exportsDirectory.exists ? exportsDirectory.list() : []),
        ...MODULE_DIRECTORY_NAMES.map((name) => new Directory(Paths.cache, name)),
      ].filter((entry) => entry.exists && !currentDirectoryNames.has(entry.name));
      for (const entry of staleEntries) entry.delete();
    },
  };
}
