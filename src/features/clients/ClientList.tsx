import { useCallback, useState } from 'react';

import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { EmptyState } from '@/components/EmptyState';
import { ScreenToolbar } from '@/components/layout/ScreenToolbar';
import { SearchField } from '@/components/SearchField';
import type { ClientFilter } from '@/database/clientRepository';
import type { Repositories } from '@/database/openRepositories';
import type { PageRequest } from '@/database/paging';
import { ReadList } from '@/features/common/ReadList';
import { usePagedRead } from '@/hooks/usePagedRead';

import { CLIENT_FILTER_CONTENT, CLIENT_FILTERS } from './clientFilters';
import { ClientRow } from './ClientRow';

export interface ClientListProps {
  highlightedClientId: string | null;
  onOpenClient: (clientId: string) => void;
}

export function ClientList({ highlightedClientId, onOpenClient }: ClientListProps) {
  const [filter, setFilter] = useState<ClientFilter>('all');
  const [searchText, setSearchText] = useState('');
  const clientsRead = usePagedRead(
    useCallback(
      ({ clients }: Repositories, pageRequest: PageRequest) =>
        clients.listClients({ filter, searchText }, pageRequest),
      [filter, searchText],
    ),
  );
  const { sectionTitle, emptyState } = CLIENT_FILTER_CONTENT[filter];

  return (
    <>
      <ScreenToolbar>
        <SearchField
          accessibilityLabel="Search clients"
          placeholder="Company, contact or email"
          onChangeText={setSearchText}
        />
        <ChipRow>
          {CLIENT_FILTERS.map((value) => (
            <Chip
              key={value}
              label={CLIENT_FILTER_CONTENT[value].label}
              isSelected={value === filter}
              onPress={() => setFilter(value)}
            />
          ))}
        </ChipRow>
      </ScreenToolbar>
      <ReadList
        read={clientsRead}
        scrollResetKey={`${filter} ${searchText}`}
        getSectionTitle={(client) => (client.favorite && !client.archived ? 'Favorites' : sectionTitle)}
        renderItem={(client) => (
          <ClientRow
            client={client}
            isHighlighted={client.id === highlightedClientId}
            onPress={onOpenClient}
          />
        )}
        emptyState={
          searchText.trim() === '' ? (
            <EmptyState {...emptyState} />
          ) : (
            <EmptyState icon="search" title="No matching clients" message="Try another word or filter." />
          )
        }
      />
    </>
  );
}
