import { useCallback } from 'react';

import type { ServiceWithCategory } from '@/database/library/serviceRepository';
import type { Repositories } from '@/database/openRepositories';
import type { Page, PageRequest } from '@/database/paging';
import type { PackageWithServices } from '@/domain/library';
import { usePagedRead } from '@/hooks/usePagedRead';

export type LibraryEntry = ServiceWithCategory | PackageWithServices;

/** `categoryId` null selects Uncategorized. */
export type LibraryFilter = 'all' | 'packages' | { categoryId: string | null };

/** Reads the matching packages that have services, followed by the matching services page by page. */
export function useLibraryEntries(filter: LibraryFilter, searchText: string) {
  return usePagedRead(
    useCallback(
      async ({ packages, services }: Repositories, pageRequest: PageRequest): Promise<Page<LibraryEntry>> => {
        const isCategory = typeof filter === 'object';
        const matchingPackages =
          !isCategory && pageRequest.cursor === null ? await packages.listPackages({ searchText }) : [];
        const servicePage =
          filter === 'packages'
            ? { items: [], nextCursor: null }
            : await services.listServices({ searchText, ...(isCategory && filter) }, pageRequest);
        return {
          items: [...matchingPackages.filter(({ items }) => items.length > 0), ...servicePage.items],
          nextCursor: servicePage.nextCursor,
        };
      },
      [filter, searchText],
    ),
  );
}
