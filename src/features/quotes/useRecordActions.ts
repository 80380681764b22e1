import { usePrompt } from '@/components/sheets/promptContext';
import type { Quote } from '@/domain/quote';
import { showSuccessToast } from '@/hooks/toasts';
import { useWrite } from '@/hooks/useWrite';

import { createDeleteConfirmation } from './quotePrompts';

export interface RecordCallbacks {
  onDuplicated: (duplicateQuoteId: string) => void;
  onDeleted?: () => void;
}

/** The actions after which the detail shows another quote, or none. */
export function useRecordActions(quote: Quote, { onDuplicated, onDeleted }: RecordCallbacks) {
  const { askConfirmation } = usePrompt();
  const write = useWrite();

  async function duplicateQuote() {
    const result = await write(({ quotes }) => quotes.duplicateQuote(quote.id));
    if (result.isSuccess) {
      showSuccessToast('Copied to a new draft');
      onDuplicated(result.value);
    }
  }

  async function deleteQuote() {
    if (!(await askConfirmation(createDeleteConfirmation(quote)))) return;
    const { isSuccess } = await write(({ quotes }) => quotes.deleteQuote(quote.id), {
      failureMessage: 'Couldn’t delete this quote. Please try again.',
    });
    if (isSuccess) {
      showSuccessToast('Quote deleted');
      onDeleted?.();
    }
  }

  return { duplicateQuote, deleteQuote };
}
