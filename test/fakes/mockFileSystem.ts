import { Directory, File, Paths } from 'expo-file-system';

// These work on the in-memory file system that expo-file-system provides under Jest.

export function resetFileSystem() {
  for (const entry of [...Paths.cache.list(), ...Paths.document.list()]) entry.delete();
}

export function writeFile(directory: Directory, relativePath: string, content: string | Uint8Array) {
  const file = new File(directory, relativePath);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return file;
}

/** Returns the paths of all files under `directory`, relative to it. */
export function listFilePaths(directory: Directory): string[] {
  return directory
    .list()
    .flatMap((entry) =>
      entry instanceof Directory
        ? listFilePaths(entry).map((filePath) => `${entry.name}/${filePath}`)
        : [entry.name],
    )
    .sort();
}
