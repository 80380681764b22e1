/** Leaves room for the extension within the 255-byte limit of both platforms. */
const MAX_BASE_NAME_LENGTH = 120;

/** Replaces every character of `baseName` but ASCII letters, digits, dot, underscore and hyphen with a hyphen. */
export function createFileName(baseName: string, extension: string): string {
  const safeBaseName = baseName
    .replace(/[^A-Za-z0-9._-]/gu, '-')
    // A leading dot would hide the file.
    .replace(/^\./, '-')
    .slice(0, MAX_BASE_NAME_LENGTH);
  return `${safeBaseName}.${extension}`;
}
