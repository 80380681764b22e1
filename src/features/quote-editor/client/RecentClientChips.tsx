import { useState } from 'react';

import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import type { Repositories } from '@/database/openRepositories';
import { getClientName } from '@/domain/client';
import { useRead } from '@/hooks/useRead';

import { changeContent } from '../state/edits';
import { useAppDispatch, useContentFields } from '../state/hooks';

const RECENT_CLIENT_COUNT = 6;

const readRecentClients = ({ clients }: Repositories) => clients.listRecentClients(RECENT_CLIENT_COUNT);

/** Shown if the quote starts without a client. They stay after a choice, so nothing moves under the next tap. */
export function RecentClientChips() {
  const dispatch = useAppDispatch();
  const { clientId } = useContentFields('clientId');
  const [startsWithoutClient] = useState(clientId === null);
  const { data: clients = [] } = useRead(readRecentClients);

  if (!startsWithoutClient || clients.length === 0) {
    return null;
  }
  return (
    <ChipRow>
      {clients.map((client) => (
        <Chip
          key={client.id}
          icon={client.id === clientId ? 'check' : undefined}
          label={getClientName(client)}
          onPress={() => dispatch(changeContent({ clientId: client.id }))}
        />
      ))}
    </ChipRow>
  );
}
