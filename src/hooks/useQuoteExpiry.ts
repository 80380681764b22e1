import { useCallback } from 'react';

import { useWrite } from './useWrite';

/** Returns a function that marks lapsed Sent quotes as Expired. */
export function useQuoteExpiry() {
  const write = useWrite();
  return useCallback(() => {
    void write(({ quotes }) => quotes.expireQuotes(), {
      failureMessage: 'Couldn’t update expired quotes.',
      shouldNotify: (expiredCount) => expiredCount > 0,
    });
  }, [write]);
}
