import { shortTextSchema } from './valueSchemas';

export const DEFAULT_NUMBER_FORMAT = 'Q-{YYYY}-{SEQ:4}';

const SEQUENCE_TOKEN = /\{SEQ:([1-9]|10)\}/g;
const KNOWN_TOKEN = /\{(YYYY|YY|MM|SEQ:([1-9]|10))\}/g;

/** Returns the reason that `numberFormat` is refused, or null if it is valid. */
function findNumberFormatError(numberFormat: string): string | null {
  const unknownToken = /\{[^{}]*\}?|\}/.exec(numberFormat.replace(KNOWN_TOKEN, ' '))?.[0].trim();
  if (unknownToken?.startsWith('{SEQ')) {
    return 'Write the counter as {SEQ:n}, with n from 1 to 10.';
  }
  if (unknownToken) {
    return `${unknownToken} can’t be filled in. Use {YYYY}, {YY}, {MM} or {SEQ:4}.`;
  }
  if (!numberFormat.match(SEQUENCE_TOKEN)) {
    return 'Add a counter such as {SEQ:4}, so that every number is different.';
  }
  return null;
}

export const numberFormatSchema = shortTextSchema.superRefine((numberFormat, context) => {
  const message = findNumberFormatError(numberFormat);
  if (message) {
    context.addIssue({ code: 'custom', message });
  }
});

/** `issueDate` is `YYYY-MM-DD`. Padding never truncates `sequenceNumber`. */
export function formatQuoteNumber(numberFormat: string, issueDate: string, sequenceNumber: number): string {
  return numberFormat
    .replaceAll('{YYYY}', issueDate.slice(0, 4))
    .replaceAll('{YY}', issueDate.slice(2, 4))
    .replaceAll('{MM}', issueDate.slice(5, 7))
    .replace(SEQUENCE_TOKEN, (_token, digitCount: string) =>
      String(sequenceNumber).padStart(Number(digitCount), '0'),
    );
}
