import { useState } from 'react';

import type { QuoteSummary } from '@/domain/quoteSummary';
import { useIsWideLayout } from '@/theme/useIsWideLayout';

/** Holds the quote of the detail pane. It starts as the first of `quotes`, and again after each new `request`. */
export function useQuoteSelection(quotes: QuoteSummary[] | undefined, request: object | undefined) {
  const isWide = useIsWideLayout();
  const [selectedQuoteId, setSelectedQuoteId] = useState<string>();
  // The list still shows the previous request's quotes until its reload finishes.
  const [lastReset, setLastReset] = useState<{ request?: object; staleQuotes?: QuoteSummary[] }>({ request });

  // The default selection is stored, so that the pane keeps its quote when an action reorders or filters the list.
  const firstQuoteId = quotes === lastReset.staleQuotes ? undefined : quotes?.[0]?.id;
  if (request !== lastReset.request) {
    setLastReset({ request, staleQuotes: quotes });
    setSelectedQuoteId(undefined);
  } else if (isWide && selectedQuoteId === undefined && firstQuoteId !== undefined) {
    setSelectedQuoteId(firstQuoteId);
  }

  return { selectedQuoteId, setSelectedQuoteId };
}
