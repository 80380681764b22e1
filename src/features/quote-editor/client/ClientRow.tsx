import { useCallback, useState } from 'react';

import { Avatar } from '@/components/Avatar';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import type { Repositories } from '@/database/openRepositories';
import { getClientName } from '@/domain/client';
import { useRead } from '@/hooks/useRead';

import { ClientPickerSheet } from './ClientPickerSheet';
import { getClientSubtitle } from './getClientSubtitle';
import { NewClientSheet } from './NewClientSheet';
import { changeContent } from '../state/edits';
import { useAppDispatch, useContentFields } from '../state/hooks';

type OpenSheet = { kind: 'picker' } | { kind: 'newClient'; initialName: string };

const readHasClients = ({ clients }: Repositories) => clients.hasClients();

export function ClientRow() {
  const dispatch = useAppDispatch();
  const { clientId } = useContentFields('clientId');
  const [openSheet, setOpenSheet] = useState<OpenSheet | null>(null);
  const hasClients = useRead(readHasClients).data ?? true;
  const { data: client } = useRead(
    useCallback(
      async ({ clients }: Repositories) => (clientId === null ? null : clients.getClient(clientId)),
      [clientId],
    ),
  );

  const closeSheet = () => setOpenSheet(null);
  const openFirstSheet = () =>
    setOpenSheet(hasClients ? { kind: 'picker' } : { kind: 'newClient', initialName: '' });

  function selectClient(nextClientId: string | null) {
    dispatch(changeContent({ clientId: nextClientId }));
    closeSheet();
  }

  return (
    <>
      {client ? (
        <ListRow
          title={getClientName(client)}
          subtitle={getClientSubtitle(client)}
          accessibilityLabel={`Client, ${getClientName(client)}`}
          leading={<Avatar name={getClientName(client)} />}
          onPress={openFirstSheet}
        />
      ) : (
        <ListRow
          title={clientId === null ? 'Choose or add a client' : 'Client'}
          subtitle=""
          leading={<IconTile icon="user-plus" isRound />}
          onPress={openFirstSheet}
        />
      )}
      {openSheet?.kind === 'picker' && (
        <ClientPickerSheet
          selectedClientId={clientId}
          onSelect={selectClient}
          onCreate={(initialName) => setOpenSheet({ kind: 'newClient', initialName })}
          onClose={closeSheet}
        />
      )}
      {openSheet?.kind === 'newClient' && (
        <NewClientSheet initialName={openSheet.initialName} onCreated={selectClient} onClose={closeSheet} />
      )}
    </>
  );
}
