import { joinNonEmpty } from './formatting';
import { RuleError } from './RuleError';

export const QUOTE_STATUSES = ['Draft', 'Sent', 'Accepted', 'Declined', 'Expired'] as const;
export type QuoteStatus = (typeof QUOTE_STATUSES)[number];

export const OPEN_STATUSES = ['Draft', 'Sent'] as const satisfies QuoteStatus[];

const NEXT_STATUSES: Record<QuoteStatus, QuoteStatus[]> = {
  Draft: ['Sent'],
  Sent: ['Accepted', 'Declined', 'Expired', 'Draft'],
  Accepted: ['Draft'],
  Declined: ['Draft'],
  Expired: ['Accepted', 'Draft'],
};

const REFUSAL_MESSAGES: Record<QuoteStatus, string> = {
  Draft: 'This quote is still a draft.',
  Sent: 'This quote was already sent.',
  Accepted: 'This quote was already accepted.',
  Declined: 'This quote was already declined.',
  Expired: 'This quote has expired.',
};

export function canTransition(currentStatus: QuoteStatus, nextStatus: QuoteStatus): boolean {
  return NEXT_STATUSES[currentStatus].includes(nextStatus);
}

export function assertTransition(quote: { id: string; status: QuoteStatus }, nextStatus: QuoteStatus): void {
  if (!canTransition(quote.status, nextStatus)) {
    throw new RuleError(
      `Invalid status transition from ${quote.status} to ${nextStatus} for quoteId ${quote.id}`,
      REFUSAL_MESSAGES[quote.status],
    );
  }
}

/** Returns a sentence that names what a draft lacks to become Sent, or null if it lacks nothing. */
export function describeMissingForSending(quote: {
  clientId: string | null;
  lineItems: readonly unknown[];
}): string | null {
  const missingParts = joinNonEmpty(
    [quote.clientId === null && 'a client', quote.lineItems.length === 0 && 'at least one item'],
    ' and ',
  );
  return missingParts ? `Add ${missingParts} before marking this quote as sent.` : null;
}
