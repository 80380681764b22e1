import { MAX_CSV_BYTES } from '@/domain/limits';
import { RuleError } from '@/domain/RuleError';

const MAX_CSV_MEGABYTES = MAX_CSV_BYTES / 1024 ** 2;
/** ZIP (xlsx, ods, numbers) and OLE (xls) containers. */
const WORKBOOK_SIGNATURES = [
  [0x50, 0x4b, 0x03, 0x04],
  [0xd0, 0xcf, 0x11, 0xe0],
];
const SAVE_AS_CSV_ADVICE = 'Open it in your spreadsheet app, save it as “CSV UTF-8”, and pick the new file.';

/** Call with the picked file's size, so that a file past the limit is never read. */
export function assertCsvSize(sizeBytes: number): void {
  if (sizeBytes > MAX_CSV_BYTES) {
    throw new RuleError(
      `CSV sizeBytes ${sizeBytes} exceeds the limit of ${MAX_CSV_MEGABYTES} MB`,
      `This file is over the limit of ${MAX_CSV_MEGABYTES} MB. Split it into smaller files and import each one.`,
    );
  }
}

function createEncodingError(detail: string): RuleError {
  return new RuleError(
    `CSV bytes are not UTF-8 text: ${detail}`,
    `This file is not UTF-8 text, so its letters would come out wrong. ${SAVE_AS_CSV_ADVICE}`,
  );
}

function decodeUtf8(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (error) {
    throw createEncodingError(String(error));
  }
}

/** Returns the file's text without a byte order mark, with `\n` as its only line ending. */
export function decodeCsv(bytes: Uint8Array): string {
  assertCsvSize(bytes.length);
  if (WORKBOOK_SIGNATURES.some((signature) => signature.every((byte, index) => bytes[index] === byte))) {
    throw new RuleError(
      'File is a spreadsheet workbook or an archive, not CSV text',
      `This is a spreadsheet workbook or an archive, not a CSV file. ${SAVE_AS_CSV_ADVICE}`,
    );
  }
  const text = decodeUtf8(bytes);
  // ASCII text saved as UTF-16 without a byte order mark is valid UTF-8.
  if (text.includes('\0')) {
    throw createEncodingError('the text contains NUL characters');
  }
  if (text.trim() === '') {
    throw new RuleError('CSV file is empty', 'This file is empty. Export it again and pick the new file.');
  }
  return text.replace(/\r{1,2}\n|\r/g, '\n');
}
