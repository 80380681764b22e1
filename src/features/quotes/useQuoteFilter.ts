import { useState } from 'react';

import type { QuoteFilter, QuoteScope } from '@/domain/quoteFilter';

/** Holds the list's filter. Each new `request` object replaces the filter with that request's scope. */
export function useQuoteFilter(request: { scope?: QuoteScope } | undefined) {
  const [filter, setFilter] = useState<QuoteFilter>({ scope: request?.scope });
  const [appliedRequest, setAppliedRequest] = useState(request);
  // The search field holds its own text, and uses this count as its key.
  const [resetCount, setResetCount] = useState(0);

  function resetFilter(scope?: QuoteScope) {
    setFilter({ scope });
    setResetCount(resetCount + 1);
  }

  function changeFilter(changes: QuoteFilter) {
    setFilter((currentFilter) => ({ ...currentFilter, ...changes }));
  }

  if (request && request !== appliedRequest) {
    setAppliedRequest(request);
    resetFilter(request.scope);
  }

  return { filter, resetCount, changeFilter, resetFilter };
}
