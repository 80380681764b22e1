import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { GroupedList } from '@/components/layout/GroupedList';
import { Screen } from '@/components/layout/Screen';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { ReadFallback } from '@/components/ReadFallback';
import { MenuButton } from '@/components/sheets/MenuButton';
import { QuoteRow } from '@/features/common/QuoteRow';
import { useStackNavigation } from '@/navigation/routes';

import type { QuoteList } from './useQuoteList';

interface QuoteListPaneProps {
  list: QuoteList;
  filterBar: ReactNode;
  highlightedQuoteId?: string;
  onOpenQuote: (quoteId: string) => void;
  onClearFilters: () => void;
}

export function QuoteListPane({
  list,
  filterBar,
  highlightedQuoteId,
  onOpenQuote,
  onClearFilters,
}: QuoteListPaneProps) {
  const navigation = useStackNavigation();
  const newQuoteAction = { label: 'New quote', onPress: () => navigation.navigate('QuoteEditor') };
  const { quotes } = list;
  const hasRows = quotes !== undefined && quotes.length > 0;

  if (list.isDatabaseEmpty) {
    return (
      <Screen title="Quotes">
        <ScreenScrollView>
          <EmptyState
            icon="file-text"
            title="No quotes yet"
            message="Price a job and send it as a PDF before you leave the site."
          >
            <Button icon="plus" {...newQuoteAction} />
          </EmptyState>
        </ScreenScrollView>
      </Screen>
    );
  }

  return (
    <Screen
      title="Quotes"
      floatingAction={newQuoteAction}
      headerAction={
        hasRows && (
          <MenuButton
            label="Quote list menu"
            title="Quotes in this list"
            items={[{ label: 'Export as CSV', icon: 'share', onPress: list.exportQuotes }]}
          />
        )
      }
    >
      {filterBar}
      {hasRows ? (
        <GroupedList
          items={quotes}
          scrollResetKey={JSON.stringify(list.filter)}
          renderItem={(quote) => (
            <QuoteRow quote={quote} isHighlighted={quote.id === highlightedQuoteId} onPress={onOpenQuote} />
          )}
          onEndReached={list.loadNextPage}
        />
      ) : (
        <ScreenScrollView>
          {quotes ? (
            <EmptyState icon="search" title="No matching quotes" message="Try another search or filter.">
              <Button label="Show all quotes" variant="tinted" onPress={onClearFilters} />
            </EmptyState>
          ) : (
            <ReadFallback read={list} />
          )}
        </ScreenScrollView>
      )}
    </Screen>
  );
}
