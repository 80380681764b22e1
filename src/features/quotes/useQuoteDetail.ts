import { useCallback } from 'react';

import type { Repositories } from '@/database/openRepositories';
import type { SavedQuoteDocument } from '@/database/quotes/quoteReads';
import type { ActivityEntry } from '@/domain/activity';
import { type Read, useRead } from '@/hooks/useRead';

export interface QuoteDetailData {
  quoteDocument: SavedQuoteDocument;
  activityEntries: ActivityEntry[];
  hasCompanyName: boolean;
}

/** The read's data is null if no quote has `quoteId`. */
export function useQuoteDetail(quoteId: string): Read<QuoteDetailData | null> {
  return useRead(
    useCallback(
      async ({ quotes, company }: Repositories) => {
        const [quoteDocument, activityEntries, { name }] = await Promise.all([
          quotes.getQuoteDocument(quoteId),
          quotes.listActivity(quoteId),
          company.getCompany(),
        ]);
        return quoteDocument && { quoteDocument, activityEntries, hasCompanyName: name !== '' };
      },
      [quoteId],
    ),
  );
}
