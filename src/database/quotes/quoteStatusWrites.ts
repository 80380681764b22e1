import { and, eq, lt } from 'drizzle-orm';

import { createStatusDetail } from '@/domain/activity';
import { applyClientSelection } from '@/domain/lineItem';
import type { Quote } from '@/domain/quote';
import { createSentDetails, DRAFT_FIELDS } from '@/domain/quoteLifecycle';
import { RuleError } from '@/domain/RuleError';
import { type Signature, signatureSchema } from '@/domain/signature';
import { assertTransition, describeMissingForSending } from '@/domain/status';
import { calculateValidUntil } from '@/domain/validity';

import { selectClient } from '../clientRows';
import { selectCompany } from '../companyRepository';
import type { Session } from '../Database';
import type { RepositoryContext } from '../RepositoryContext';
import { quotes } from '../schema';
import { parseInput } from '../validation';
import { logActivity, requireQuote, updateQuote } from './quoteRows';

interface SendOptions {
  /** Moves the issue date to today, so that the validity period starts again. */
  restartValidity?: boolean;
}

interface AcceptOptions {
  /** The optional lines that the client took. */
  selectedLineItemIds?: string[];
}

type SignOptions = SendOptions & AcceptOptions & Pick<Signature, 'signerName' | 'pathData'>;

interface ShareOptions extends SendOptions {
  outcome: 'sent' | 'saved';
  /** Makes a Draft Sent when `outcome` is `sent`. Ignored for other statuses. */
  markSent?: boolean;
}

/** Expires the Sent quotes whose last valid day is over, and returns their count. */
export async function expireLapsedQuotes(context: RepositoryContext, session: Session): Promise<number> {
  const rows = await session
    .update(quotes)
    .set({ status: 'Expired', updatedAt: context.getTimestamp() })
    .where(and(eq(quotes.status, 'Sent'), lt(quotes.validUntil, context.getToday())))
    .returning({ quoteId: quotes.id });
  const detail = createStatusDetail('Expired');
  await logActivity(
    context,
    session,
    rows.map(({ quoteId }) => ({ quoteId, kind: 'statusChanged', detail })),
  );
  return rows.length;
}

export function createQuoteStatusWrites(context: RepositoryContext) {
  function changeQuote(
    quoteId: string,
    change: (session: Session, quote: Quote) => Promise<unknown>,
  ): Promise<void> {
    return context.runChange(async (session) => {
      await change(session, await requireQuote(session, quoteId));
    });
  }

  async function changeStatus(
    session: Session,
    quote: Quote,
    changes: Partial<Quote> & Pick<Quote, 'status'>,
  ) {
    assertTransition(quote, changes.status);
    const updated = { ...quote, ...changes, updatedAt: context.getTimestamp() };
    await updateQuote(session, updated);
    const detail = createStatusDetail(updated.status, updated.signature?.signerName);
    await logActivity(context, session, [{ quoteId: quote.id, kind: 'statusChanged', detail }]);
    return updated;
  }

  async function sendQuote(session: Session, quote: Quote, { restartValidity }: SendOptions): Promise<Quote> {
    const client = await selectClient(session, quote.clientId);
    const missingMessage = describeMissingForSending(quote);
    if (client === null || missingMessage !== null) {
      throw new RuleError(
        `quoteId ${quote.id} has clientId ${quote.clientId} and ${quote.lineItems.length} lines`,
        missingMessage ?? 'This client no longer exists.',
      );
    }
    const issueDate = restartValidity ? context.getToday() : quote.issueDate;
    return changeStatus(session, quote, {
      status: 'Sent',
      sentAt: context.getTimestamp(),
      sentDetails: createSentDetails(client, await selectCompany(session)),
      issueDate,
      validUntil: calculateValidUntil(issueDate, quote.validityDays),
    });
  }

  function acceptQuote(session: Session, quote: Quote, options: AcceptOptions, signature: Signature | null) {
    return changeStatus(session, quote, {
      status: 'Accepted',
      respondedAt: context.getTimestamp(),
      lineItems: applyClientSelection(quote.lineItems, options.selectedLineItemIds ?? []),
      signature,
    });
  }

  return {
    /** Draft to Sent. Needs a client and a line, and keeps the current client and company details. */
    markSent: (quoteId: string, options: SendOptions = {}) =>
      changeQuote(quoteId, (session, quote) => sendQuote(session, quote, options)),

    /** Sent or Expired to Accepted. The selected optional lines join the total. */
    markAccepted: (quoteId: string, options: AcceptOptions = {}) =>
      changeQuote(quoteId, (session, quote) => acceptQuote(session, quote, options, null)),

    /** Accepts with a signature dated today. A Draft passes through Sent. */
    acceptWithSignature: (quoteId: string, options: SignOptions) =>
      changeQuote(quoteId, async (session, quote) => {
        const signature = parseInput(signatureSchema, { ...options, signedOn: context.getToday() });
        const sentQuote = quote.status === 'Draft' ? await sendQuote(session, quote, options) : quote;
        await acceptQuote(session, sentQuote, options, signature);
      }),

    /** Sent to Declined. */
    markDeclined: (quoteId: string) =>
      changeQuote(quoteId, (session, quote) =>
        changeStatus(session, quote, { status: 'Declined', respondedAt: context.getTimestamp() }),
      ),

    /** Any other status to Draft. Clears the dates, the sent details, the signature and the selection. */
    revertToDraft: (quoteId: string) =>
      changeQuote(quoteId, (session, quote) =>
        changeStatus(session, quote, {
          ...DRAFT_FIELDS,
          lineItems: applyClientSelection(quote.lineItems, []),
        }),
      ),

    /** Expires and logs the lapsed Sent quotes, and returns their count. Not a change for the backup reminder. */
    expireQuotes: (): Promise<number> =>
      context.runTransaction((session) => expireLapsedQuotes(context, session)),

    /** Logs the answer to the prompt after the share sheet: `exported`, and for `sent` also `shared`. */
    recordShare: (quoteId: string, options: ShareOptions) =>
      changeQuote(quoteId, async (session, quote) => {
        await logActivity(context, session, [{ quoteId, kind: 'exported' }]);
        if (options.outcome === 'saved') return;
        await logActivity(context, session, [{ quoteId, kind: 'shared' }]);
        if (options.markSent && quote.status === 'Draft') await sendQuote(session, quote, options);
      }),

    /** Logs `printed`. */
    recordPrint: (quoteId: string) =>
      changeQuote(quoteId, (session) => logActivity(context, session, [{ quoteId, kind: 'printed' }])),
  };
}
