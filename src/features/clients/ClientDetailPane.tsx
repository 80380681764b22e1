import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/layout/Screen';
import { TextButton } from '@/components/TextButton';
import { ReadGate } from '@/features/common/ReadGate';
import { useStackNavigation } from '@/navigation/routes';

import { ClientProfile } from './ClientProfile';
import { QuoteHistory } from './QuoteHistory';
import { useClientActions } from './useClientActions';
import { useClientOverview } from './useClientOverview';

interface ClientDetailPaneProps {
  clientId: string;
  /** Omitted beside the list. */
  onBack?: () => void;
  onDeleted: () => void;
}

export function ClientDetailPane({ clientId, onBack, onDeleted }: ClientDetailPaneProps) {
  const navigation = useStackNavigation();
  const overviewRead = useClientOverview(clientId);
  const { deleteClient, archiveClient, restoreClient } = useClientActions(clientId, onDeleted);

  return (
    <ReadGate read={overviewRead} title="" onBack={onBack}>
      {(overview) => (
        <Screen
          title=""
          onBack={onBack}
          headerAction={
            <>
              {!overview.hasQuotes && (
                <IconButton
                  icon="trash-2"
                  size={20}
                  color="danger"
                  label="Delete client"
                  onPress={deleteClient}
                />
              )}
              {overview.hasQuotes && !overview.client.archived && (
                <IconButton icon="archive" size={20} label="Archive client" onPress={archiveClient} />
              )}
              <TextButton label="Edit" onPress={() => navigation.navigate('ClientEditor', { clientId })} />
            </>
          }
          footer={
            overview.client.archived ? (
              <Button label="Restore client" icon="rotate-ccw" onPress={restoreClient} />
            ) : (
              <Button
                label="New quote for this client"
                icon="plus"
                onPress={() => navigation.navigate('QuoteEditor', { clientId })}
              />
            )
          }
        >
          <QuoteHistory overview={overview} header={<ClientProfile client={overview.client} />} />
        </Screen>
      )}
    </ReadGate>
  );
}
