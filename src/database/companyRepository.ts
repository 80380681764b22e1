import { eq } from 'drizzle-orm';

import { type Company, companySchema } from '@/domain/company';
import { formatQuoteNumber } from '@/domain/quoteNumber';

import type { Session } from './Database';
import { readLogo, runLogoChange } from './logoFiles';
import { recordChange, type RepositoryContext } from './RepositoryContext';
import { company, quotes } from './schema';
import { parseInput } from './validation';

export async function selectCompany(session: Session): Promise<Company> {
  const [row] = await session.select().from(company);
  if (!row) throw new Error('The company table has no row');
  return row;
}

/** Returns the first number from `nextSeq` on that no quote has. */
async function findUnusedQuoteNumber(session: Session, issueDate: string) {
  const { numberFormat, nextSeq } = await selectCompany(session);
  for (let sequenceNumber = nextSeq; ; sequenceNumber += 1) {
    const number = formatQuoteNumber(numberFormat, issueDate, sequenceNumber);
    const matches = await session.select({ id: quotes.id }).from(quotes).where(eq(quotes.number, number));
    if (matches.length === 0) return { number, sequenceNumber };
  }
}

/** Returns the next unused number and advances the sequence past it. */
export async function assignQuoteNumber(session: Session, issueDate: string): Promise<string> {
  const { number, sequenceNumber } = await findUnusedQuoteNumber(session, issueDate);
  await session.update(company).set({ nextSeq: sequenceNumber + 1 });
  return number;
}

export function createCompanyRepository(context: RepositoryContext) {
  return {
    /** Returns the single company record, which always exists. */
    getCompany: (): Promise<Company> => context.runQuery(selectCompany),

    /** Changes only the given fields. The logo changes through `setLogo`. */
    updateCompany: (changes: Partial<Omit<Company, 'logoPath'>>): Promise<void> =>
      context.runChange(async (session) => {
        const current = await selectCompany(session);
        const updated = parseInput(companySchema, { ...current, ...changes, logoPath: current.logoPath });
        await session.update(company).set(updated);
      }),

    /** Returns the logo as PNG base64, or null if there is none. */
    getLogoBase64: (): Promise<string | null> => context.runQuery((session) => readLogo(context, session)),

    /** Replaces the logo, or removes it for null. A failure keeps the previous logo. */
    setLogo: (pngBase64: string | null): Promise<void> =>
      runLogoChange(context, async (session) => {
        await recordChange(session, context.getTimestamp());
        return pngBase64;
      }),

    /** Returns the number that a quote issued on `issueDate` would get, without using it up. */
    peekNextQuoteNumber: (issueDate: string): Promise<string> =>
      context.runQuery(async (session) => (await findUnusedQuoteNumber(session, issueDate)).number),
  };
}
