import { useCallback } from 'react';

import type { Repositories } from '@/database/openRepositories';
import { ReadGate } from '@/features/common/ReadGate';
import { useRead } from '@/hooks/useRead';
import type { StackScreenProps } from '@/navigation/routes';

import { ClientForm } from './ClientForm';

export function ClientEditorScreen({ route, navigation }: StackScreenProps<'ClientEditor'>) {
  const clientId = route.params?.clientId;
  const clientRead = useRead(
    useCallback(
      async ({ clients }: Repositories) => (clientId ? clients.getClient(clientId) : null),
      [clientId],
    ),
  );

  if (!clientId) {
    return <ClientForm title="New client" />;
  }
  return (
    <ReadGate read={clientRead} title="Edit client" onBack={navigation.goBack} retainsData>
      {(client) => <ClientForm title="Edit client" client={client} />}
    </ReadGate>
  );
}
