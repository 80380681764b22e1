import { emailSchema } from '@/domain/valueSchemas';

import type { MappedCell } from './columnMapping';

const ENTRY_SEPARATOR = /:::|[;,\n]|\s(?:[/|&]|or|and)\s/;
const BRACKETED_ADDRESS = /<([^<>]+)>$/;
const PLACEHOLDER = /^(-*|n\/?a|none|null)$/i;

/** Returns the addresses of an entry such as "Jo <jo@example.com>", or null if any part is not valid. */
function parseEntry(entry: string): string[] | null {
  const addressText = BRACKETED_ADDRESS.exec(entry)?.[1] ?? entry;
  const emails = addressText.split(/\s+/).map((word) => word.replace(/^mailto:/i, ''));
  return emails.every((email) => email !== '' && emailSchema.safeParse(email).success) ? emails : null;
}

/** Returns the distinct valid addresses in `cells`, and the entries that are not addresses. */
export function readEmails(cells: MappedCell[]): { emails: string[]; invalidEntries: string[] } {
  const emailByKey = new Map<string, string>();
  const invalidEntries: string[] = [];
  const entries = cells.flatMap(({ text }) => text.split(ENTRY_SEPARATOR)).map((entry) => entry.trim());
  for (const entry of entries.filter((text) => !PLACEHOLDER.test(text))) {
    const emails = parseEntry(entry);
    if (!emails) {
      invalidEntries.push(entry);
    }
    for (const email of emails ?? []) {
      emailByKey.set(email.toLowerCase(), emailByKey.get(email.toLowerCase()) ?? email);
    }
  }
  return { emails: [...emailByKey.values()], invalidEntries };
}
