import { useCallback } from 'react';

import type { Repositories } from '@/database/openRepositories';
import type { PageRequest } from '@/database/paging';
import { usePagedRead } from '@/hooks/usePagedRead';

export function useServiceSearch(searchText: string) {
  return usePagedRead(
    useCallback(
      ({ services }: Repositories, pageRequest: PageRequest) =>
        services.listServices({ searchText }, pageRequest),
      [searchText],
    ),
  );
}
