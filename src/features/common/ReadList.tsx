import type { ComponentProps, ReactElement } from 'react';

import { GroupedList } from '@/components/layout/GroupedList';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { ReadFallback } from '@/components/ReadFallback';
import type { Read } from '@/hooks/useRead';

interface ReadListProps<Item extends { id: string }> extends Omit<
  ComponentProps<typeof GroupedList<Item>>,
  'items' | 'onEndReached'
> {
  read: Read<Item[]> & { loadNextPage?: () => void };
  emptyState?: ReactElement;
}

/** A GroupedList over the result of useRead or usePagedRead, with its loading, failed and empty states. */
export function ReadList<Item extends { id: string }>({
  read,
  emptyState,
  ...listProps
}: ReadListProps<Item>) {
  if (!read.data?.length) {
    return <ScreenScrollView>{read.data ? emptyState : <ReadFallback read={read} />}</ScreenScrollView>;
  }
  return <GroupedList {...listProps} items={read.data} onEndReached={read.loadNextPage} />;
}
