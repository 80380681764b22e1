import { eq } from 'drizzle-orm';

import type { EditorDraft } from '@/domain/editorDraft';
import { extractQuoteContent, type Quote, type QuoteContent, quoteContentSchema } from '@/domain/quote';
import { DRAFT_FIELDS, normalizeDraftContent } from '@/domain/quoteLifecycle';
import { RuleError } from '@/domain/RuleError';
import { calculateValidUntil } from '@/domain/validity';
import { calendarDateSchema, idSchema } from '@/domain/valueSchemas';

import { insertRows } from '../batches';
import { assignQuoteNumber } from '../companyRepository';
import type { Session } from '../Database';
import type { RepositoryContext } from '../RepositoryContext';
import { clients, editorDrafts, quotes } from '../schema';
import { parseInput, requireRow } from '../validation';
import {
  createQuoteRow,
  deleteLineItems,
  insertLineItems,
  logActivity,
  type NewActivity,
  requireQuote,
  selectQuote,
  updateQuote,
} from './quoteRows';

async function parseContent(session: Session, rawContent: QuoteContent): Promise<QuoteContent> {
  const content = normalizeDraftContent(parseInput(quoteContentSchema, rawContent));
  if (new Set(content.lineItems.map((lineItem) => lineItem.id)).size < content.lineItems.length) {
    throw new Error('content.lineItems contains a duplicate id');
  }
  if (content.clientId !== null) {
    const rows = await session
      .select({ id: clients.id })
      .from(clients)
      .where(eq(clients.id, content.clientId));
    requireRow(rows, 'client', content.clientId);
  }
  return content;
}

function parseValidUntil({ issueDate, validityDays }: QuoteContent): string {
  return parseInput(calendarDateSchema, calculateValidUntil(issueDate, validityDays));
}

function assertEditable({ id, status }: Quote): void {
  if (status !== 'Draft') {
    throw new RuleError(
      `quoteId ${id} has status ${status} and cannot be edited`,
      'Only a draft can be edited. Revert this quote to a draft first.',
    );
  }
}

/** Both sides come from the same zod schema, so their keys are in the same order. */
function hasSameContent(quote: Quote, content: QuoteContent): boolean {
  return JSON.stringify(extractQuoteContent(quote)) === JSON.stringify(content);
}

export function createQuoteWrites(context: RepositoryContext) {
  async function insertDraft(session: Session, id: string, content: QuoteContent): Promise<Quote> {
    const now = context.getTimestamp();
    const quote = {
      ...content,
      ...DRAFT_FIELDS,
      id,
      number: await assignQuoteNumber(session, content.issueDate),
      validUntil: parseValidUntil(content),
      createdAt: now,
      updatedAt: now,
    };
    await insertRows(session, quotes, [createQuoteRow(quote)]);
    await insertLineItems(session, quote);
    return quote;
  }

  async function updateDraft(session: Session, storedQuote: Quote, content: QuoteContent): Promise<Quote> {
    const updatedAt = context.getTimestamp();
    const quote = { ...storedQuote, ...content, validUntil: parseValidUntil(content), updatedAt };
    await updateQuote(session, quote);
    return quote;
  }

  return {
    /**
     * Creates or updates the Draft with `draft.quoteId`, removes its persisted editor draft, and returns
     * the stored quote. Saving unchanged content, as a double tap does, logs nothing.
     */
    saveQuote: (draft: EditorDraft): Promise<Quote> =>
      context.runChange(async (session) => {
        const quoteId = parseInput(idSchema, draft.quoteId);
        const content = await parseContent(session, draft.content);
        const storedQuote = await selectQuote(session, quoteId);
        await session.delete(editorDrafts).where(eq(editorDrafts.quoteId, quoteId));
        if (storedQuote) {
          assertEditable(storedQuote);
          if (hasSameContent(storedQuote, content)) return storedQuote;
        }

        const quote = storedQuote
          ? await updateDraft(session, storedQuote, content)
          : await insertDraft(session, quoteId, content);
        await logActivity(context, session, [
          { quoteId, kind: storedQuote ? 'edited' : 'created' },
          ...draft.priceAdjustments.map(({ factor }): NewActivity => ({
            quoteId,
            kind: 'priceAdjusted',
            detail: String(factor),
          })),
        ]);
        return quote;
      }),

    /** Moves a Draft's validity period to start on `issueDate`, and logs `edited`. */
    changeIssueDate: (quoteId: string, issueDate: string): Promise<void> =>
      context.runChange(async (session) => {
        const quote = await requireQuote(session, quoteId);
        assertEditable(quote);
        await updateDraft(session, quote, parseInput(quoteContentSchema, { ...quote, issueDate }));
        await logActivity(context, session, [{ quoteId, kind: 'edited' }]);
      }),

    /** Creates a Draft with a new number, today's date and no response. Returns its id. */
    duplicateQuote: (sourceQuoteId: string): Promise<string> =>
      context.runChange(async (session) => {
        const source = await requireQuote(session, sourceQuoteId);
        const content = normalizeDraftContent({
          ...extractQuoteContent(source),
          issueDate: context.getToday(),
          lineItems: source.lineItems.map((lineItem) => ({ ...lineItem, id: context.ids.createId() })),
        });
        const { id } = await insertDraft(session, context.ids.createId(), content);
        await logActivity(context, session, [{ quoteId: id, kind: 'duplicatedFrom', detail: source.number }]);
        return id;
      }),

    /** Deletes the quote with its lines, activity and persisted editor draft. */
    deleteQuote: (quoteId: string): Promise<void> =>
      context.runChange(async (session) => {
        await deleteLineItems(session, quoteId);
        await session.delete(editorDrafts).where(eq(editorDrafts.quoteId, quoteId));
        await session.delete(quotes).where(eq(quotes.id, quoteId));
      }),
  };
}
