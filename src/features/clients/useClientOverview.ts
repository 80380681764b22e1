import { useCallback } from 'react';

import type { Repositories } from '@/database/openRepositories';
import type { Client } from '@/domain/client';
import type { QuoteStatus } from '@/domain/status';
import { type Read, useRead } from '@/hooks/useRead';

export interface ClientOverview {
  client: Client;
  quoteCounts: Record<QuoteStatus, number>;
  hasQuotes: boolean;
}

/** The data is null if no client has `clientId`. */
export function useClientOverview(clientId: string): Read<ClientOverview | null> {
  return useRead(
    useCallback(
      async ({ clients }: Repositories) => {
        const client = await clients.getClient(clientId);
        const quoteCounts = await clients.countQuotesByStatus(clientId);
        const hasQuotes = Object.values(quoteCounts).some((quoteCount) => quoteCount > 0);
        return client && { client, quoteCounts, hasQuotes };
      },
      [clientId],
    ),
  );
}
