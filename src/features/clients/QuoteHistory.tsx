import { type ReactNode, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { GroupedList } from '@/components/layout/GroupedList';
import { ReadFallback } from '@/components/ReadFallback';
import { SectionHeader } from '@/components/SectionHeader';
import type { Repositories } from '@/database/openRepositories';
import type { PageRequest } from '@/database/paging';
import type { QuoteStatus } from '@/domain/status';
import { QuoteRow } from '@/features/common/QuoteRow';
import { usePagedRead } from '@/hooks/usePagedRead';
import { useStackNavigation } from '@/navigation/routes';
import { spacing } from '@/theme/tokens';

import { StatusCounts } from './StatusCounts';
import type { ClientOverview } from './useClientOverview';

interface QuoteHistoryProps {
  overview: ClientOverview;
  /** Scrolls with the list, above the counts. */
  header: ReactNode;
}

/** A client's quotes, under the counts by status that filter them. */
export function QuoteHistory({ overview: { client, quoteCounts, hasQuotes }, header }: QuoteHistoryProps) {
  const navigation = useStackNavigation();
  const [status, setStatus] = useState<QuoteStatus>();
  const quotesRead = usePagedRead(
    useCallback(
      ({ quotes }: Repositories, pageRequest: PageRequest) =>
        quotes.listQuotes({ clientId: client.id, status }, pageRequest),
      [client.id, status],
    ),
  );
  const openQuote = useCallback(
    (quoteId: string) => navigation.navigate('QuoteDetail', { quoteId }),
    [navigation],
  );

  return (
    <GroupedList
      items={quotesRead.data ?? []}
      renderItem={(quote) => <QuoteRow quote={quote} hidesClient onPress={openQuote} />}
      onEndReached={quotesRead.loadNextPage}
      header={
        <View style={styles.header}>
          {header}
          {hasQuotes && (
            <StatusCounts quoteCounts={quoteCounts} selectedStatus={status} onSelect={setStatus} />
          )}
          <SectionHeader
            title={status ? `${status} quotes` : 'Quote history'}
            action={status && { label: 'Show all', onPress: () => setStatus(undefined) }}
          />
        </View>
      }
      footer={
        <>
          {!quotesRead.data && <ReadFallback read={quotesRead} />}
          {quotesRead.data?.length === 0 && (
            <Card isPadded>
              <AppText color="secondaryText" align="center">
                {status
                  ? `No ${status.toLowerCase()} quotes for this client.`
                  : 'No quotes for this client yet.'}
              </AppText>
            </Card>
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
});
