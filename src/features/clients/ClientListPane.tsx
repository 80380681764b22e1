import { Screen } from '@/components/layout/Screen';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { ReadFallback } from '@/components/ReadFallback';
import { formatClientCsv } from '@/csv/csvExport';
import type { Repositories } from '@/database/openRepositories';
import { CsvMenuButton } from '@/features/common/CsvMenuButton';
import { EmptyListState } from '@/features/common/EmptyListState';
import type { Read } from '@/hooks/useRead';
import { useStackNavigation } from '@/navigation/routes';

import { ClientList, type ClientListProps } from './ClientList';

interface ClientListPaneProps extends ClientListProps {
  hasClientsRead: Read<boolean>;
}

const readClientCsv = async ({ clients }: Repositories) => formatClientCsv(await clients.listAllClients());

export function ClientListPane({ hasClientsRead, ...listProps }: ClientListPaneProps) {
  const navigation = useStackNavigation();
  const hasClients = hasClientsRead.data;
  const createAction = { label: 'New client', onPress: () => navigation.navigate('ClientEditor') };

  return (
    <Screen
      title="Clients"
      headerAction={<CsvMenuButton recordType="clients" readCsvText={hasClients ? readClientCsv : null} />}
      floatingAction={hasClients ? createAction : undefined}
    >
      {hasClients ? (
        <ClientList {...listProps} />
      ) : (
        <ScreenScrollView>
          {hasClients === undefined ? (
            <ReadFallback read={hasClientsRead} />
          ) : (
            <EmptyListState
              icon="users"
              title="No clients yet"
              message="Add the people you quote for, or bring in the list you already have."
              createAction={createAction}
              recordType="clients"
            />
          )}
        </ScreenScrollView>
      )}
    </Screen>
  );
}
