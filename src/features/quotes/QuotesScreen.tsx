import { useCallback } from 'react';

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
import { useQuoteSelection } from './useQuoteSelection';

export function QuotesScreen({ navigation, route }: TabScreenProps<'Quotes'>) {
  const isWide = useIsWideLayout();
  const { filter, resetCount, changeFilter, resetFilter } = useQuoteFilter(route.params?.request);
  const list = useQuoteList(filter);
  const { selectedQuoteId, setSelectedQuoteId } = useQuoteSelection(list.read.data, route.params?.request);

  const openQuote = useCallback(
    (quoteId: string) => {
      setSelectedQuoteId(quoteId);
      if (!isWide) navigation.navigate('QuoteDetail', { quoteId });
    },
    [isWide, navigation, setSelectedQuoteId],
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
