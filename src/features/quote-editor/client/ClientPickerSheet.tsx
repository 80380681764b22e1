import { useCallback, useState } from 'react';

import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { EmptyState } from '@/components/EmptyState';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { SearchField } from '@/components/SearchField';
import { Sheet } from '@/components/sheets/Sheet';
import type { Repositories } from '@/database/openRepositories';
import type { PageRequest } from '@/database/paging';
import { getClientName } from '@/domain/client';
import { usePagedRead } from '@/hooks/usePagedRead';

import { PickerList } from '../PickerList';
import { getClientSubtitle } from './getClientSubtitle';

interface ClientPickerSheetProps {
  selectedClientId: string | null;
  onSelect: (clientId: string | null) => void;
  /** Receives the search text, which is usually the name of the missing client. */
  onCreate: (initialName: string) => void;
  onClose: () => void;
}

export function ClientPickerSheet({ selectedClientId, onSelect, onCreate, onClose }: ClientPickerSheetProps) {
  const [searchText, setSearchText] = useState('');
  const clientList = usePagedRead(
    useCallback(
      ({ clients }: Repositories, pageRequest: PageRequest) =>
        clients.listClients({ filter: 'all', searchText }, pageRequest),
      [searchText],
    ),
  );

  return (
    <Sheet
      title="Choose a client"
      layout="list"
      onClose={onClose}
      toolbar={
        <SearchField
          accessibilityLabel="Search clients"
          placeholder="Company, contact or email"
          onChangeText={setSearchText}
        />
      }
      footer={
        <ButtonRow>
          {selectedClientId !== null && (
            <Button label="No client" variant="tinted" onPress={() => onSelect(null)} />
          )}
          <Button label="New client" icon="user-plus" onPress={() => onCreate(searchText.trim())} />
        </ButtonRow>
      }
    >
      <PickerList
        scrollResetKey={searchText}
        read={clientList}
        emptyState={<EmptyState icon="search" title="No clients found" message="Add them as a new client." />}
        renderItem={(client) => (
          <ListRow
            title={getClientName(client)}
            subtitle={getClientSubtitle(client)}
            leading={<Avatar name={getClientName(client)} />}
            trailing={client.id === selectedClientId ? <Icon name="check" /> : null}
            onPress={() => onSelect(client.id)}
          />
        )}
      />
    </Sheet>
  );
}
