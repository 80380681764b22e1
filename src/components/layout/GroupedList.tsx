import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

import { ListCell } from '../ListCell';
import { SectionHeader } from '../SectionHeader';
import { ItemList } from './ItemList';
import { useScreenInsets } from './screenInsets';

interface GroupedListProps<Item> {
  items: readonly Item[];
  renderItem: (item: Item) => ReactElement;
  /** Adjacent items with the same title share a card under that title. */
  getSectionTitle?: (item: Item) => string;
  header?: ReactElement;
  footer?: ReactElement;
  onEndReached?: () => void;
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
    <ItemList
      data={items}
      renderItem={renderCell}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      onEndReached={onEndReached}
      scrollResetKey={scrollResetKey}
      contentContainerStyle={insets}
    />
  );
}

const styles = StyleSheet.create({
  sectionGap: { paddingTop: spacing.md },
});
