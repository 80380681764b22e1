import { and, eq, inArray, isNotNull, sql } from 'drizzle-orm';

import type { ActivityEntry } from '@/domain/activity';
import type { Quote } from '@/domain/quote';
import { createSearchKey } from '@/domain/textKeys';
import { calculateTotals } from '@/domain/totals';

import { insertRows } from '../batches';
import { omitColumns } from '../columns';
import type { Session } from '../Database';
import type { RepositoryContext } from '../RepositoryContext';
import { activityEntries, lineItems, quotes, services } from '../schema';
import { requireRow } from '../validation';

export const quoteColumns = omitColumns(quotes, [
  'insertionOrder',
  'searchKey',
  'subtotalMinor',
  'discountMinor',
  'taxMinor',
  'secondTaxMinor',
  'totalMinor',
]);
export const lineItemColumns = omitColumns(lineItems, ['quoteId', 'sortOrder']);
export const activityColumns = omitColumns(activityEntries, ['insertionOrder']);

export type NewActivity = Pick<ActivityEntry, 'quoteId' | 'kind'> & { detail?: string };

/** Every write of a quote row goes through here, so the stored totals always match the lines. */
export function createQuoteRow(quote: Quote): typeof quotes.$inferInsert {
  const { lineItems: _lineItems, ...fields } = quote;
  const { optionalTotalMinor: _optionalTotalMinor, ...totals } = calculateTotals(quote);
  return { ...fields, ...totals, searchKey: createSearchKey(`${quote.number} ${quote.title}`) };
}

export function createLineItemRows(quote: Quote): (typeof lineItems.$inferInsert)[] {
  return quote.lineItems.map((lineItem, sortOrder) => ({ ...lineItem, quoteId: quote.id, sortOrder }));
}

export async function selectQuote(session: Session, quoteId: string): Promise<Quote | null> {
  const [row] = await session.select(quoteColumns).from(quotes).where(eq(quotes.id, quoteId));
  if (!row) return null;
  const lineItemRows = await session
    .select(lineItemColumns)
    .from(lineItems)
    .where(eq(lineItems.quoteId, quoteId))
    .orderBy(lineItems.sortOrder);
  return { ...row, lineItems: lineItemRows };
}

export async function requireQuote(session: Session, quoteId: string): Promise<Quote> {
  const quote = await selectQuote(session, quoteId);
  return requireRow(quote ? [quote] : [], 'quote', quoteId);
}

async function changeServiceUseCounts(session: Session, quoteId: string, change: 1 | -1): Promise<void> {
  const serviceIds = session
    .select({ id: lineItems.sourceServiceId })
    .from(lineItems)
    .where(and(eq(lineItems.quoteId, quoteId), isNotNull(lineItems.sourceServiceId)));
  await session
    .update(services)
    .set({ useCount: sql`${services.useCount} + ${change}` })
    .where(inArray(services.id, serviceIds));
}

export async function insertLineItems(session: Session, quote: Quote): Promise<void> {
  await insertRows(session, lineItems, createLineItemRows(quote));
  await changeServiceUseCounts(session, quote.id, 1);
}

export async function deleteLineItems(session: Session, quoteId: string): Promise<void> {
  await changeServiceUseCounts(session, quoteId, -1);
  await session.delete(lineItems).where(eq(lineItems.quoteId, quoteId));
}

/** Replaces the stored quote, its lines and its totals. */
export async function updateQuote(session: Session, quote: Quote): Promise<void> {
  // Assigning the parent key, even to its own value, would make SQLite check every child table.
  const { id, ...changes } = createQuoteRow(quote);
  await session.update(quotes).set(changes).where(eq(quotes.id, id));
  await deleteLineItems(session, id);
  await insertLineItems(session, quote);
}

export function logActivity(
  context: RepositoryContext,
  session: Session,
  entries: NewActivity[],
): Promise<void> {
  const at = context.getTimestamp();
  const rows = entries.map(({ detail = '', ...entry }) => ({
    ...entry,
    detail,
    at,
    id: context.ids.createId(),
  }));
  return insertRows(session, activityEntries, rows);
}
