import { useCallback, useState } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { SplitView } from '@/components/layout/SplitView';
import type { TabScreenProps } from '@/navigation/routes';
import { useIsWideLayout } from '@/theme/useIsWideLayout';

import { QuoteDetailPane } from './QuoteDetailPane';
import { QuoteFilterBar } from './QuoteFilterBar';
import { QuoteListPane } from './QuoteListPane';
import { useQuoteFilter } from './useQuoteFilter';
import { useQuoteList } from './useQuoteList';

export function QuotesScreen({ navigation, route }: TabScreenProps<'Quotes'>) {
  const isWide = useIsWideLayout();
  const { filter, resetCount, changeFilter, resetFilter } = useQuoteFilter(route.params?.request);
  const list = useQuoteList(filter);
  const [selectedQuoteId, setSelectedQuoteId] = useState<string>();

  // The default selection is stored, so that the pane keeps its quote when an action reorders or filters the list.
  const firstQuoteId = list.read.data?.[0]?.id;
  if (isWide && selectedQuoteId === undefined && firstQuoteId !== undefined) {
    setSelectedQuoteId(firstQuoteId);
  }

  const openQuote = useCallback(
    (quoteId: string) => {
      setSelectedQuoteId(quoteId);
      if (!isWide) navigation.navigate('QuoteDetail', { quoteId });
    },
    [isWide, navigation],
  );

  const detailPane = selectedQuoteId ? (
    <QuoteDetailPane
      key={selectedQuoteId}
      quoteId={selectedQuoteId}
      onDuplicated={setSelectedQuoteId}
      onMissing={() => setSelectedQuoteId(list.read.data?.find(({ id }) => id !== selectedQuoteId)?.id)}
    />
  ) : (
    <Screen>
      {list.read.data && (
        <EmptyState icon="file-text" title="No quote selected" message="Choose a quote to see it here." />
      )}
    </Screen>
  );

  return (
    <SplitView
      primaryPane={
        <QuoteListPane
          list={list}
          filterBar={<QuoteFilterBar key={resetCount} filter={filter} onChange={changeFilter} />}
          highlightedQuoteId={isWide ? selectedQuoteId : undefined}
          onOpenQuote={openQuote}
          onClearFilters={() => resetFilter()}
        />
      }
      secondaryPane={list.isDatabaseEmpty ? null : detailPane}
    />
  );
}
