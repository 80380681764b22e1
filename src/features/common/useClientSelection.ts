import { useMemo, useState } from 'react';

import { applyClientSelection } from '@/domain/lineItem';
import type { Quote } from '@/domain/quote';
import { getUserMessage } from '@/domain/RuleError';
import { calculateTotals } from '@/domain/totals';
import { showErrorToast } from '@/hooks/toasts';

function selectLineItems(quote: Quote, lineItemIds: string[]): Quote {
  return { ...quote, lineItems: applyClientSelection(quote.lineItems, lineItemIds) };
}

/** Holds the optional lines that the client takes, before the acceptance is stored. */
export function useClientSelection(quote: Quote) {
  const [selectedLineItemIds, setSelectedLineItemIds] = useState<string[]>([]);
  const quoteWithSelection = useMemo(
    () => selectLineItems(quote, selectedLineItemIds),
    [quote, selectedLineItemIds],
  );

  function toggleLineItem(lineItemId: string) {
    const nextIds = selectedLineItemIds.includes(lineItemId)
      ? selectedLineItemIds.filter((id) => id !== lineItemId)
      : [...selectedLineItemIds, lineItemId];
    try {
      // Throws if the line takes the subtotal past its limit.
      calculateTotals(selectLineItems(quote, nextIds));
      setSelectedLineItemIds(nextIds);
    } catch (error) {
      showErrorToast(getUserMessage(error, 'Couldn’t add this item.'));
    }
  }

  return { selectedLineItemIds, quoteWithSelection, toggleLineItem };
}
