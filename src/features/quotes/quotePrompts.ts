import type { Prompt } from '@/components/sheets/promptContext';
import { formatShortDate } from '@/domain/dateLabels';
import { joinNonEmpty } from '@/domain/formatting';
import type { Quote } from '@/domain/quote';
import { describeMissingForSending } from '@/domain/status';
import { restartValidity } from '@/domain/validity';

export function createRestartConfirmation(quote: Quote, today: string) {
  const lapsedDate = formatShortDate(quote.validUntil, today);
  const restartedDate = formatShortDate(restartValidity(quote, today).validUntil, today);
  return {
    title: 'This draft is out of date',
    message: `It was valid until ${lapsedDate}. Dated today, it will be valid until ${restartedDate}.`,
    confirmLabel: 'Restart from today',
  };
}

export function createRestartPrompt(quote: Quote, today: string): Prompt<'restart' | 'keep'> {
  const { confirmLabel, ...prompt } = createRestartConfirmation(quote, today);
  return {
    ...prompt,
    choices: [
      { value: 'restart', label: confirmLabel },
      { value: 'keep', label: 'Keep the old dates', variant: 'tinted' },
    ],
  };
}

export function createLapsedConfirmation(quote: Quote, today: string) {
  return {
    title: 'This quote has lapsed',
    message: `It was valid until ${formatShortDate(quote.validUntil, today)}. Check that its prices still hold.`,
    confirmLabel: 'Accept anyway',
  };
}

export function createShareOutcomePrompt(quote: Quote): Prompt<'sent' | 'saved'> {
  const becomesSent = quote.status === 'Draft' && describeMissingForSending(quote) === null;
  return {
    title: 'Did you send the PDF?',
    message: becomesSent
      ? `If you did, ${quote.number} is marked as sent.`
      : `Your answer goes in the activity of ${quote.number}.`,
    choices: [
      { value: 'sent', label: 'I sent it' },
      { value: 'saved', label: 'I saved a copy', variant: 'tinted' },
    ],
    cancelLabel: 'I cancelled',
  };
}

export function createRevertConfirmation(quote: Quote) {
  const clearedParts = joinNonEmpty(
    [
      quote.signature && 'the client’s signature',
      quote.lineItems.some((lineItem) => lineItem.selectedByClient) && 'the choice of optional items',
    ],
    ' and ',
  );
  return {
    title: 'Revert to draft?',
    message: joinNonEmpty(
      [
        clearedParts && `This clears ${clearedParts}.`,
        'A draft can be edited, no longer counts as sent, and shows your current company and client details.',
      ],
      ' ',
    ),
    confirmLabel: 'Revert to draft',
    isDestructive: clearedParts !== '',
  };
}

export function createDeleteConfirmation(quote: Quote) {
  const deletedParts = quote.signature ? 'items, activity and signature' : 'items and activity';
  return {
    title: 'Delete this quote?',
    message: `${quote.number} will be deleted with its ${deletedParts}. This can’t be undone.`,
    confirmLabel: 'Delete',
    isDestructive: true,
  };
}
