import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { MenuButton } from '@/components/sheets/MenuButton';
import { EmptyListState } from '@/features/common/EmptyListState';
import { QuoteRow } from '@/features/common/QuoteRow';
import { ReadList } from '@/features/common/ReadList';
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
  const hasRows = Boolean(list.read.data?.length);

  if (list.isDatabaseEmpty) {
    return (
      <Screen title="Quotes">
        <ScreenScrollView>
          <EmptyListState
            icon="file-text"
            title="No quotes yet"
            message="Price a job and send it as a PDF before you leave the site."
            createAction={newQuoteAction}
          />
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
      <ReadList
        read={list.read}
        scrollResetKey={JSON.stringify(list.filter)}
        renderItem={(quote) => (
          <QuoteRow quote={quote} isHighlighted={quote.id === highlightedQuoteId} onPress={onOpenQuote} />
        )}
        emptyState={
          <EmptyState icon="search" title="No matching quotes" message="Try another search or filter.">
            <Button label="Show all quotes" variant="tinted" onPress={onClearFilters} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
