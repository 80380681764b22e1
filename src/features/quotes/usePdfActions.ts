import { useRef, useState } from 'react';

import { usePrompt } from '@/components/sheets/promptContext';
import { createFileName } from '@/domain/fileName';
import type { Quote } from '@/domain/quote';
import { getUserMessage, RuleError } from '@/domain/RuleError';
import { describeMissingForSending } from '@/domain/status';
import { isLapsedDraft, restartValidity } from '@/domain/validity';
import { useDataStore } from '@/hooks/dataStore';
import { showErrorToast, showSuccessToast } from '@/hooks/toasts';
import { useDeviceServices } from '@/hooks/useDeviceServices';
import { useFormatters } from '@/hooks/useFormatters';
import { useWrite } from '@/hooks/useWrite';
import { useStackNavigation } from '@/navigation/routes';
import { renderQuoteHtml } from '@/pdf/renderQuoteHtml';

import { createRestartPrompt, createShareOutcomePrompt } from './quotePrompts';

type PdfAction = 'share' | 'print';

const FAILURE_MESSAGES = {
  render: 'Couldn’t create the PDF. The quote is unchanged, so please try again.',
  share: 'Couldn’t open the share sheet. Please try again.',
  print: 'Couldn’t print. Please try again.',
};

/**
 * Shares or prints the stored quote with `quoteId`. A new request supersedes one that is still rendering,
 * so a double tap opens one dialog, and a call that never settles blocks nothing.
 */
export function usePdfActions(quoteId: string) {
  const { repositories } = useDataStore();
  const { pdf, sharing, haptics } = useDeviceServices();
  const { getToday } = useFormatters();
  const { askChoice } = usePrompt();
  const navigation = useStackNavigation();
  const write = useWrite();
  const latestRequestIdRef = useRef(0);
  const [renderingAction, setRenderingAction] = useState<PdfAction>();

  /** Returns null if the user cancels, the write fails, or `isCurrent` becomes false. */
  async function createPdf(isCurrent: () => boolean): Promise<{ uri: string; quote: Quote } | null> {
    const quoteDocument = await repositories.quotes.getQuoteDocument(quoteId);
    if (!quoteDocument) {
      throw new RuleError(`No quote has quoteId ${quoteId}`, 'This quote no longer exists.');
    }
    if (!isCurrent()) return null;

    const today = getToday();
    const dateChoice = isLapsedDraft(quoteDocument.quote, today)
      ? await askChoice(createRestartPrompt(quoteDocument.quote, today))
      : 'keep';
    if (dateChoice === null) return null;

    const quote =
      dateChoice === 'restart' ? restartValidity(quoteDocument.quote, today) : quoteDocument.quote;
    const uri = await pdf.createPdf({
      html: renderQuoteHtml({ ...quoteDocument, quote }, pdf),
      fileName: createFileName(quote.number, 'pdf'),
      paperSize: quote.paperSize,
    });
    if (!isCurrent()) return null;

    // New dates are stored after rendering, so that a failure changes nothing, and before the file leaves
    // the app, so that no PDF disagrees with the stored quote.
    if (dateChoice === 'restart') {
      const { isSuccess } = await write(({ quotes }) => quotes.changeIssueDate(quoteId, today));
      if (!isSuccess) return null;
    }
    return { uri, quote };
  }

  async function shareFile(uri: string, quote: Quote) {
    await sharing.shareFile({ uri, mimeType: 'application/pdf', dialogTitle: `Share ${quote.number}` });
    const outcome = await askChoice(createShareOutcomePrompt(quote));
    if (outcome === null) return;

    const missingMessage = describeMissingForSending(quote);
    const { isSuccess } = await write(({ quotes }) =>
      quotes.recordShare(quoteId, { outcome, markSent: missingMessage === null }),
    );
    if (!isSuccess || outcome !== 'sent' || quote.status !== 'Draft') return;
    if (missingMessage === null) {
      haptics.playFeedback('success');
    } else {
      showSuccessToast(`Shared, but still a draft. ${missingMessage}`, {
        label: 'Edit',
        onPress: () => navigation.navigate('QuoteEditor', { quoteId }),
      });
    }
  }

  async function printFile(uri: string) {
    if ((await pdf.printPdf(uri)) === 'printed') {
      await write(({ quotes }) => quotes.recordPrint(quoteId));
    }
  }

  async function runAction(action: PdfAction) {
    const requestId = ++latestRequestIdRef.current;
    const isLatest = () => requestId === latestRequestIdRef.current;

    setRenderingAction(action);
    const file = await createPdf(() => isLatest() && navigation.isFocused()).catch((error: unknown) => {
      if (isLatest()) showErrorToast(getUserMessage(error, FAILURE_MESSAGES.render));
      return null;
    });
    if (isLatest()) setRenderingAction(undefined);
    if (!file) return;

    try {
      await (action === 'share' ? shareFile(file.uri, file.quote) : printFile(file.uri));
    } catch (error) {
      showErrorToast(getUserMessage(error, FAILURE_MESSAGES[action]));
    }
  }

  return {
    renderingAction,
    sharePdf: () => void runAction('share'),
    printPdf: () => void runAction('print'),
  };
}

export type PdfActions = ReturnType<typeof usePdfActions>;
