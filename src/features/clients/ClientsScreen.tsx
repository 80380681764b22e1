import { useCallback, useState } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { SplitView } from '@/components/layout/SplitView';
import type { Repositories } from '@/database/openRepositories';
import { useRead } from '@/hooks/useRead';
import { useStackNavigation } from '@/navigation/routes';
import { useIsWideLayout } from '@/theme/useIsWideLayout';

import { ClientDetailPane } from './ClientDetailPane';
import { ClientListPane } from './ClientListPane';

const readHasClients = ({ clients }: Repositories) => clients.hasClients();

async function readFirstClientId({ clients }: Repositories) {
  const { items } = await clients.listClients({ filter: 'all' }, { cursor: null, limit: 1 });
  return items[0]?.id;
}

export function ClientsScreen() {
  const navigation = useStackNavigation();
  const isWideLayout = useIsWideLayout();
  const hasClientsRead = useRead(readHasClients);
  const firstClientId = useRead(readFirstClientId).data;
  // Undefined before the first selection, and null after the selected client was deleted.
  const [selectedClientId, setSelectedClientId] = useState<string | null>();

  // The default is stored, so that the pane keeps its client when a star reorders the list.
  if (isWideLayout && selectedClientId === undefined && firstClientId !== undefined) {
    setSelectedClientId(firstClientId);
  }

  const openClient = useCallback(
    (clientId: string) => {
      setSelectedClientId(clientId);
      if (!isWideLayout) {
        navigation.navigate('ClientDetail', { clientId });
      }
    },
    [isWideLayout, navigation],
  );

  const detailPane = selectedClientId ? (
    <ClientDetailPane
      key={selectedClientId}
      clientId={selectedClientId}
      onDeleted={() => setSelectedClientId(null)}
    />
  ) : (
    <Screen>
      <EmptyState icon="user" title="Select a client" message="Their details and quotes appear here." />
    </Screen>
  );

  return (
    <SplitView
      primaryPane={
        <ClientListPane
          hasClientsRead={hasClientsRead}
          highlightedClientId={isWideLayout ? (selectedClientId ?? null) : null}
          onOpenClient={openClient}
        />
      }
      secondaryPane={hasClientsRead.data ? detailPane : null}
    />
  );
}
