import { eq } from 'drizzle-orm';

import type { Client, ClientInput } from '@/domain/client';
import { createSearchKey } from '@/domain/textKeys';

import { omitColumns } from './columns';
import type { Session } from './Database';
import { clients } from './schema';

export const clientColumns = omitColumns(clients, ['nameSearchKey', 'emailSearchKey', 'sortKey']);

/** Adds the derived columns. */
export function createClientRow<Fields extends ClientInput>(client: Fields) {
  return {
    ...client,
    nameSearchKey: createSearchKey(`${client.company} ${client.contactName}`),
    emailSearchKey: createSearchKey(client.email),
  };
}

export async function selectClient(session: Session, clientId: string | null): Promise<Client | null> {
  if (clientId === null) return null;
  const [client] = await session.select(clientColumns).from(clients).where(eq(clients.id, clientId));
  return client ?? null;
}
