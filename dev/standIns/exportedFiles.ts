/** Stands in for the phone's cache directory. It is empty after every reload. */
const filesByUri = new Map<string, File>();

/** Returns the URI that `getExportedFile` accepts. */
export function addExportedFile(file: File): string {
  const uri = `export:///${file.name}`;
  filesByUri.set(uri, file);
  return uri;
}

export function getExportedFile(uri: string): File {
  const file = filesByUri.get(uri);
  if (!file) throw new Error(`No exported file has uri ${uri}`);
  return file;
}
