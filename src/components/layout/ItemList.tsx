import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';

interface ItemListProps<Item> extends FlashListProps<Item> {
  /** The list scrolls to the top when this changes, as for a new search or filter. */
  scrollResetKey?: string;
}

/** A virtualized list with the paging, keyboard and scroll behavior that screens and sheets share. */
export function ItemList<Item extends { id: string }>({ scrollResetKey, ...listProps }: ItemListProps<Item>) {
  const listRef = useRef<FlashListRef<Item>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <FlashList
      ref={listRef}
      keyExtractor={(item) => item.id}
      onEndReachedThreshold={1}
      // Otherwise a row that is added at the top stays scrolled out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      {...listProps}
    />
  );
}
