/**
 * Throws unless `fileName` has only the characters that `createFileName` produces. A slash would address
 * another directory, and Android's URI parser rejects brackets and pipes.
 */
export function assertSafeFileName(fileName: string): void {
  if (!/^[\w-][\w.-]*$/.test(fileName)) throw new Error(`Unsafe fileName ${JSON.stringify(fileName)}`);
}
