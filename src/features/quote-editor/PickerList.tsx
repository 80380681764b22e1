import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ReadFallback } from '@/components/ReadFallback';
import { Separator } from '@/components/Separator';
import type { Read } from '@/hooks/useRead';
import { sizes } from '@/theme/tokens';

interface PickerListProps<Item> {
  read: Read<Item[]>;
  renderItem: (item: Item) => ReactElement;
  emptyState: ReactElement;
  /** A change returns the list to its top, as after a new search. */
  scrollResetKey: string;
  onEndReached: () => void;
}

/** The paged rows of a picker sheet, with their loading, failed and empty states. */
export function PickerList<Item extends { id: string }>({
  read,
  renderItem,
  emptyState,
  scrollResetKey,
  onEndReached,
}: PickerListProps<Item>) {
  if (!read.data?.length) {
    return (
      <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.fallback}>
        {read.data ? emptyState : <ReadFallback read={read} />}
      </ScrollView>
    );
  }
  return (
    <FlashList
      key={scrollResetKey}
      data={read.data}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => renderItem(item)}
      ItemSeparatorComponent={Separator}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({
  fallback: { flexGrow: 1, padding: sizes.gutter },
});
