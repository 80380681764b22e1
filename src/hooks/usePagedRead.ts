import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useRef, useState } from 'react';

import type { Repositories } from '@/database/openRepositories';
import type { Page, PageRequest } from '@/database/paging';

import { useDataStore } from './dataStore';
import { showErrorToast } from './toasts';
import { type Read, useRead } from './useRead';

const PAGE_SIZE = 30;

type ReadPageFunction<Item> = (repositories: Repositories, pageRequest: PageRequest) => Promise<Page<Item>>;

/** useRead for a list that loads page by page. A reload fetches as many items as were shown, so the scroll offset holds. */
export function usePagedRead<Item>(
  readPage: ReadPageFunction<Item>,
): Read<Item[]> & { loadNextPage: () => void } {
  const { repositories } = useDataStore();
  const navigation = useContext(NavigationContext);
  const loadedRef = useRef({ readPage, itemCount: PAGE_SIZE });

  const readLoadedItems = useCallback(() => {
    const limit = loadedRef.current.readPage === readPage ? loadedRef.current.itemCount : PAGE_SIZE;
    return readPage(repositories, { cursor: null, limit });
  }, [readPage, repositories]);
  const { data: firstPage, hasFailed, retry } = useRead(readLoadedItems);

  // Appended pages belong to one firstPage, and are dropped when a reload replaces it.
  const [appended, setAppended] = useState<{ firstPage: Page<Item>; mergedPage: Page<Item> }>();
  const page = appended && appended.firstPage === firstPage ? appended.mergedPage : firstPage;

  async function loadNextPage() {
    // A hidden list can have rows of zero height, which would reach its end again after every page.
    if (!firstPage || !page?.nextCursor || navigation?.isFocused() === false) {
      return;
    }
    try {
      const nextPage = await readPage(repositories, { cursor: page.nextCursor, limit: PAGE_SIZE });
      const items = [...page.items, ...nextPage.items];
      loadedRef.current = { readPage, itemCount: items.length };
      setAppended({ firstPage, mergedPage: { items, nextCursor: nextPage.nextCursor } });
    } catch {
      showErrorToast('Couldn’t load more. Scroll down to try again.');
    }
  }

  return { data: page?.items, hasFailed, retry, loadNextPage };
}
