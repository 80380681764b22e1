import { useState } from 'react';

import { usePrompt } from '@/components/sheets/promptContext';
import type { Repositories } from '@/database/openRepositories';
import type { Quote } from '@/domain/quote';
import { describeMissingForSending } from '@/domain/status';
import { isLapsedDraft, isPastValidity } from '@/domain/validity';
import { useDeviceServices } from '@/hooks/useDeviceServices';
import { useFormatters } from '@/hooks/useFormatters';
import { useWrite } from '@/hooks/useWrite';
import { useStackNavigation } from '@/navigation/routes';

import {
  createLapsedConfirmation,
  createRestartConfirmation,
  createRestartPrompt,
  createRevertConfirmation,
} from './quotePrompts';

/** The status changes of `quote`, each with the questions that precede it. */
export function useStatusActions(quote: Quote) {
  const { haptics } = useDeviceServices();
  const { getToday } = useFormatters();
  const { askChoice, askConfirmation } = usePrompt();
  const navigation = useStackNavigation();
  const write = useWrite();
  const [isSelectingItems, setIsSelectingItems] = useState(false);

  const editQuote = () => navigation.navigate('QuoteEditor', { quoteId: quote.id });

  async function changeStatus(operation: (repositories: Repositories) => Promise<void>): Promise<boolean> {
    const { isSuccess } = await write(operation);
    if (isSuccess) haptics.playFeedback('success');
    return isSuccess;
  }

  /** Returns false, and offers the editor, if the quote lacks a client or lines. */
  async function checkCompleteness(title: string): Promise<boolean> {
    const message = describeMissingForSending(quote);
    if (message !== null && (await askConfirmation({ title, message, confirmLabel: 'Edit quote' }))) {
      editQuote();
    }
    return message === null;
  }

  async function confirmIfLapsed(): Promise<boolean> {
    const today = getToday();
    if (quote.status !== 'Expired' && !isPastValidity(quote.validUntil, today)) return true;
    const createConfirmation =
      quote.status === 'Draft' ? createRestartConfirmation : createLapsedConfirmation;
    return askConfirmation(createConfirmation(quote, today));
  }

  async function markSent() {
    if (!(await checkCompleteness('Not ready to send'))) return;
    const today = getToday();
    const dateChoice = isLapsedDraft(quote, today)
      ? await askChoice(createRestartPrompt(quote, today))
      : 'keep';
    if (dateChoice === null) return;
    await changeStatus(({ quotes }) =>
      quotes.markSent(quote.id, { restartValidity: dateChoice === 'restart' }),
    );
  }

  async function acceptWithItems(selectedLineItemIds: string[]) {
    if (await changeStatus(({ quotes }) => quotes.markAccepted(quote.id, { selectedLineItemIds }))) {
      setIsSelectingItems(false);
    }
  }

  async function markAccepted() {
    if (!(await confirmIfLapsed())) return;
    if (quote.lineItems.some((lineItem) => lineItem.optional)) {
      setIsSelectingItems(true);
    } else {
      await acceptWithItems([]);
    }
  }

  async function revertToDraft() {
    if (await askConfirmation(createRevertConfirmation(quote))) {
      await changeStatus(({ quotes }) => quotes.revertToDraft(quote.id));
    }
  }

  async function startSigning() {
    if ((await checkCompleteness('Not ready to sign')) && (await confirmIfLapsed())) {
      navigation.navigate('Signature', { quoteId: quote.id });
    }
  }

  return {
    editQuote,
    markSent,
    markAccepted,
    markDeclined: () => changeStatus(({ quotes }) => quotes.markDeclined(quote.id)),
    revertToDraft,
    startSigning,
    isSelectingItems,
    acceptWithItems,
    cancelItemSelection: () => setIsSelectingItems(false),
  };
}

export type StatusActions = ReturnType<typeof useStatusActions>;
