import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { formatQuoteCsv } from '@/csv/csvExport';
import type { Repositories } from '@/database/openRepositories';
import type { PageRequest } from '@/database/paging';
import type { QuoteFilter } from '@/domain/quoteFilter';
import { useCsvExport } from '@/features/common/useCsvExport';
import { usePagedRead } from '@/hooks/usePagedRead';
import { useQuoteExpiry } from '@/hooks/useQuoteExpiry';
import { useRead } from '@/hooks/useRead';

const readHasQuotes = ({ quotes }: Repositories) => quotes.hasQuotes();

/** Reads the quotes that match `filter`, and expires lapsed quotes whenever the screen gains focus. */
export function useQuoteList(filter: QuoteFilter) {
  useFocusEffect(useQuoteExpiry());
  const exportCsv = useCsvExport();
  const hasQuotesRead = useRead(readHasQuotes);
  const pagedRead = usePagedRead(
    useCallback(
      ({ quotes }: Repositories, pageRequest: PageRequest) => quotes.listQuotes(filter, pageRequest),
      [filter],
    ),
  );

  return {
    filter,
    isDatabaseEmpty: hasQuotesRead.data === false,
    read: {
      // Waiting for both reads keeps an empty database from showing as "no matches".
      data: hasQuotesRead.data === undefined ? undefined : pagedRead.data,
      hasFailed: hasQuotesRead.hasFailed || pagedRead.hasFailed,
      retry() {
        hasQuotesRead.retry();
        pagedRead.retry();
      },
      loadNextPage: pagedRead.loadNextPage,
    },
    exportQuotes: () =>
      exportCsv('quotes', async ({ quotes }) => formatQuoteCsv(await quotes.listQuotesForExport(filter))),
  };
}

export type QuoteList = ReturnType<typeof useQuoteList>;
