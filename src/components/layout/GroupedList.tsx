import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

import { ListCell } from '../ListCell';
import { SectionHeader } from '../SectionHeader';
import { useScreenInsets } from './screenInsets';

interface GroupedListProps<Item> {
  items: readonly Item[];
  renderItem: (item: Item) => ReactElement;
  /** Adjacent items with the same title share a card under that title. */
  getSectionTitle?: (item: Item) => string;
  header?: ReactElement;
  footer?: ReactElement;
  onEndReached?: () => void;
  /** The list scrolls to the top when this changes, as for a new search or filter. */
  scrollResetKey?: string;
}

/** The virtualized content of a Screen: rows inside cards. */
export function GroupedList<Item extends { id: string }>({
  items,
  renderItem,
  getSectionTitle,
  header,
  footer,
  onEndReached,
  scrollResetKey,
}: GroupedListProps<Item>) {
  const insets = useScreenInsets();
  const listRef = useRef<FlashListRef<Item>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  function isInSameSection(item: Item, otherItem: Item | undefined) {
    return otherItem !== undefined && getSectionTitle?.(item) === getSectionTitle?.(otherItem);
  }

  function renderCell({ item, index }: { item: Item; index: number }) {
    const isFirst = !isInSameSection(item, items[index - 1]);
    return (
      <View style={isFirst && index > 0 && styles.sectionGap}>
        {isFirst && getSectionTitle && <SectionHeader title={getSectionTitle(item)} />}
        <ListCell isFirst={isFirst} isLast={!isInSameSection(item, items[index + 1])}>
          {renderItem(item)}
        </ListCell>
      </View>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={renderCell}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      // Otherwise a row that is added at the top stays scrolled out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={insets}
    />
  );
}

const styles = StyleSheet.create({
  sectionGap: { paddingTop: spacing.md },
});
