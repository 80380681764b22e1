import { and, desc, eq, sql } from 'drizzle-orm';

import type { ActivityEntry } from '@/domain/activity';
import type { Quote } from '@/domain/quote';
import { createQuoteDocument, type QuoteDocument } from '@/domain/quoteDocument';
import type { QuoteFilter } from '@/domain/quoteFilter';
import type { QuoteExportRow, QuoteSummary } from '@/domain/quoteSummary';

import { selectClient } from '../clientRows';
import { selectCompany } from '../companyRepository';
import type { Session } from '../Database';
import { hasRows } from '../hasRows';
import { readLogo } from '../logoFiles';
import { createCursorCondition, createPage, type Page, type PageRequest } from '../paging';
import type { RepositoryContext } from '../RepositoryContext';
import { activityEntries, clients, quotes } from '../schema';
import { createFilterCondition } from './quoteConditions';
import { activityColumns, selectQuote } from './quoteRows';

export interface SavedQuoteDocument extends QuoteDocument {
  quote: Quote;
}

export const isQuoteClient = eq(quotes.clientId, clients.id);

/** The query must left-join `clients` on `isQuoteClient`. */
export const summaryColumns = {
  id: quotes.id,
  number: quotes.number,
  title: quotes.title,
  clientName: sql<string>`coalesce(nullif(${clients.company}, ''), ${clients.contactName}, '')`,
  currency: quotes.currency,
  totalMinor: quotes.totalMinor,
  status: quotes.status,
  issueDate: quotes.issueDate,
  validUntil: quotes.validUntil,
};

const exportColumns = {
  ...summaryColumns,
  subtotalMinor: quotes.subtotalMinor,
  discountMinor: quotes.discountMinor,
  taxName: quotes.taxName,
  taxRate: quotes.taxRate,
  taxMinor: quotes.taxMinor,
  secondTaxName: quotes.secondTaxName,
  secondTaxRate: quotes.secondTaxRate,
  secondTaxMinor: quotes.secondTaxMinor,
  pricesIncludeTax: quotes.pricesIncludeTax,
  createdAt: quotes.createdAt,
  sentAt: quotes.sentAt,
  respondedAt: quotes.respondedAt,
};

export async function selectQuotePage(
  session: Session,
  filter: QuoteFilter,
  { cursor, limit }: PageRequest,
): Promise<Page<QuoteSummary>> {
  // A scope has few quotes. The unary plus makes SQLite sort those, not scan all quotes in creation order.
  const createdAt = filter.scope ? sql`+${quotes.createdAt}` : quotes.createdAt;
  const rows = await session
    .select({
      item: summaryColumns,
      cursor: { createdAt: quotes.createdAt, insertionOrder: quotes.insertionOrder },
    })
    .from(quotes)
    .leftJoin(clients, isQuoteClient)
    .where(
      and(
        createFilterCondition(filter),
        createCursorCondition([createdAt, quotes.insertionOrder], 'descending', cursor),
      ),
    )
    .orderBy(desc(createdAt), desc(quotes.insertionOrder))
    .limit(limit + 1);
  return createPage(rows, limit);
}

export function createQuoteReads(context: RepositoryContext) {
  return {
    /** Lists newest first, without loading lines. `searchText` matches number, title and client name. */
    listQuotes: (filter: QuoteFilter, pageRequest: PageRequest): Promise<Page<QuoteSummary>> =>
      context.runQuery((session) => selectQuotePage(session, filter, pageRequest)),

    /** Lists every quote that matches `filter`, newest first, with its amounts and dates. */
    listQuotesForExport: (filter: QuoteFilter): Promise<QuoteExportRow[]> =>
      context.runQuery((session) =>
        session
          .select(exportColumns)
          .from(quotes)
          .leftJoin(clients, isQuoteClient)
          .where(createFilterCondition(filter))
          .orderBy(desc(quotes.createdAt), desc(quotes.insertionOrder)),
      ),

    /** Reports whether any quote exists. */
    hasQuotes: (): Promise<boolean> => context.runQuery((session) => hasRows(session, quotes)),

    /** Returns the quote with its lines, or null if no quote has `quoteId`. */
    getQuote: (quoteId: string): Promise<Quote | null> =>
      context.runQuery((session) => selectQuote(session, quoteId)),

    /** Returns everything that is needed to render the quote, or null if no quote has `quoteId`. */
    getQuoteDocument: (quoteId: string): Promise<SavedQuoteDocument | null> =>
      context.runQuery(async (session) => {
        const quote = await selectQuote(session, quoteId);
        if (!quote) return null;
        const client = await selectClient(session, quote.clientId);
        const company = await selectCompany(session);
        const logoBase64 = await readLogo(context, session);
        return { ...createQuoteDocument({ quote, client, company, logoBase64 }), quote };
      }),

    /** Lists the last logged entry first, also when timestamps are equal or the clock was changed. */
    listActivity: (quoteId: string): Promise<ActivityEntry[]> =>
      context.runQuery((session) =>
        session
          .select(activityColumns)
          .from(activityEntries)
          .where(eq(activityEntries.quoteId, quoteId))
          .orderBy(desc(activityEntries.insertionOrder)),
      ),
  };
}
