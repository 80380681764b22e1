import type { Repositories } from '@/database/openRepositories';
import type { IdGenerator } from '@/device/system';
import type { EditorDraft } from '@/domain/editorDraft';
import { createQuoteContent, extractQuoteContent, type QuoteContent } from '@/domain/quote';

import type { EditorSession } from '../state/editorSlice';

export type SessionStart = Pick<EditorSession, 'draft' | 'initialContent' | 'notice'>;

function createCleanStart(quoteId: string, isNew: boolean, content: QuoteContent): SessionStart {
  return { draft: { quoteId, isNew, content, priceAdjustments: [] }, initialContent: content, notice: null };
}

export async function readNewQuoteStart(
  { company }: Repositories,
  { quoteId, clientId, issueDate }: { quoteId: string; clientId: string | null; issueDate: string },
): Promise<SessionStart> {
  const content = createQuoteContent(await company.getCompany(), issueDate);
  return createCleanStart(quoteId, true, { ...content, clientId });
}

/** Returns null if no quote has `quoteId`. */
export async function readSavedQuoteStart(
  { quotes }: Repositories,
  quoteId: string,
): Promise<SessionStart | null> {
  const quote = await quotes.getQuote(quoteId);
  return quote && createCleanStart(quoteId, false, extractQuoteContent(quote));
}

/** A draft whose quote can no longer be edited continues as a new quote, so that no work is lost. */
export async function readResumedStart(
  { quotes }: Repositories,
  draft: EditorDraft,
  ids: IdGenerator,
): Promise<SessionStart> {
  const quote = await quotes.getQuote(draft.quoteId);
  if (quote ? quote.status === 'Draft' : draft.isNew) {
    return { draft, initialContent: null, notice: null };
  }
  const lineItems = draft.content.lineItems.map((lineItem) => ({ ...lineItem, id: ids.createId() }));
  const reason = quote ? `${quote.number} was sent` : 'The original quote was deleted';
  return {
    draft: { ...draft, quoteId: ids.createId(), isNew: true, content: { ...draft.content, lineItems } },
    initialContent: null,
    notice: `${reason} in the meantime, so your changes continue as a new quote.`,
  };
}
