import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ItemList } from '@/components/layout/ItemList';
import { ReadFallback } from '@/components/ReadFallback';
import { Separator } from '@/components/Separator';
import type { Read } from '@/hooks/useRead';
import { sizes } from '@/theme/tokens';

interface PickerListProps<Item> {
  read: Read<Item[]> & { loadNextPage: () => void };
  renderItem: (item: Item) => ReactElement;
  emptyState: ReactElement;
  scrollResetKey: string;
}

/** The paged rows of a picker sheet, with their loading, failed and empty states. */
export function PickerList<Item extends { id: string }>({
  read,
  renderItem,
  emptyState,
  scrollResetKey,
}: PickerListProps<Item>) {
  if (!read.data?.length) {
    return (
      <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.fallback}>
        {read.data ? emptyState : <ReadFallback read={read} />}
      </ScrollView>
    );
  }
  return (
    <ItemList
      data={read.data}
      renderItem={({ item }) => renderItem(item)}
      ItemSeparatorComponent={Separator}
      onEndReached={read.loadNextPage}
      scrollResetKey={scrollResetKey}
    />
  );
}

const styles = StyleSheet.create({
  fallback: { flexGrow: 1, padding: sizes.gutter },
});
