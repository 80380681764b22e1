import { and, count, desc, eq, exists, inArray, or, type SQL, sql } from 'drizzle-orm';

import { type Client, type ClientInput, clientInputSchema } from '@/domain/client';
import { createClientImportKey } from '@/domain/importKeys';
import { RuleError } from '@/domain/RuleError';
import { OPEN_STATUSES, type QuoteStatus } from '@/domain/status';

import { insertRows, type ProgressListener, selectInBatches } from './batches';
import { clientColumns, createClientRow, selectClient } from './clientRows';
import type { Session } from './Database';
import { hasRows } from './hasRows';
import { importRecords } from './importRecords';
import { createCursorCondition, createPage, type Page, type PageRequest } from './paging';
import type { RepositoryContext } from './RepositoryContext';
import { clients, quotes } from './schema';
import { createContainsCondition, createSearchCondition } from './search';
import { parseInput, requireRow } from './validation';

export type ClientFilter = 'all' | 'favorites' | 'open' | 'archived';

export interface ClientListItem extends Client {
  openQuoteCount: number;
}

/** How many of the newest quotes `listRecentClients` looks at. */
const RECENT_QUOTE_COUNT = 100;

const isActive = eq(clients.archived, false);
const isOpenQuoteOfClient = and(eq(quotes.clientId, clients.id), inArray(quotes.status, OPEN_STATUSES));

function createFilterCondition(session: Session, filter: ClientFilter): SQL | undefined {
  switch (filter) {
    case 'all':
      return isActive;
    case 'favorites':
      // A favorite's sortKey starts with 0, which makes this an index range.
      return and(isActive, sql`${clients.sortKey} < '1'`);
    case 'open':
      return and(
        isActive,
        exists(
          session
            .select({ id: sql`1` })
            .from(quotes)
            .where(isOpenQuoteOfClient),
        ),
      );
    case 'archived':
      return eq(clients.archived, true);
  }
}

function selectAllClients(session: Session): Promise<Client[]> {
  return selectInBatches((limit, offset) =>
    session
      .select(clientColumns)
      .from(clients)
      .orderBy(clients.archived, clients.sortKey, clients.id)
      .limit(limit)
      .offset(offset),
  );
}

async function selectRecentClients(session: Session, limit: number): Promise<Client[]> {
  const recentQuotes = await session
    .select({ clientId: quotes.clientId })
    .from(quotes)
    .orderBy(desc(quotes.createdAt), desc(quotes.insertionOrder))
    .limit(RECENT_QUOTE_COUNT);
  const quotedIds = [...new Set(recentQuotes.flatMap(({ clientId }) => clientId ?? []))];
  const quotedClients = await session
    .select(clientColumns)
    .from(clients)
    .where(inArray(clients.id, quotedIds));
  quotedClients.sort((first, second) => quotedIds.indexOf(first.id) - quotedIds.indexOf(second.id));
  const newestClients = await session
    .select(clientColumns)
    .from(clients)
    .where(isActive)
    .orderBy(desc(clients.createdAt))
    .limit(limit);
  return [...quotedClients, ...newestClients.filter(({ id }) => !quotedIds.includes(id))]
    .filter((client) => !client.archived)
    .slice(0, limit);
}

export function createClientRepository(context: RepositoryContext) {
  function buildClient(input: ClientInput): Client {
    const now = context.getTimestamp();
    const id = context.ids.createId();
    return { ...input, id, favorite: false, archived: false, createdAt: now, updatedAt: now };
  }

  function updateClientRow(clientId: string, changes: Partial<typeof clients.$inferInsert>): Promise<void> {
    return context.runChange(async (session) => {
      const rows = await session
        .update(clients)
        .set({ ...changes, updatedAt: context.getTimestamp() })
        .where(eq(clients.id, clientId))
        .returning({ id: clients.id });
      requireRow(rows, 'client', clientId);
    });
  }

  return {
    /** Lists favorites first, then by name. `searchText` matches company, contact name and email. */
    listClients: (
      { filter, searchText }: { filter: ClientFilter; searchText?: string },
      { cursor, limit }: PageRequest,
    ): Promise<Page<ClientListItem>> =>
      context.runQuery(async (session) => {
        const rows = await session
          .select({
            item: { ...clientColumns, openQuoteCount: session.$count(quotes, isOpenQuoteOfClient) },
            cursor: { sortKey: clients.sortKey, id: clients.id },
          })
          .from(clients)
          .where(
            and(
              createFilterCondition(session, filter),
              createSearchCondition(searchText, (word) =>
                or(
                  createContainsCondition(clients.nameSearchKey, word),
                  createContainsCondition(clients.emailSearchKey, word),
                ),
              ),
              createCursorCondition([clients.sortKey, clients.id], 'ascending', cursor),
            ),
          )
          .orderBy(clients.sortKey, clients.id)
          .limit(limit + 1);
        return createPage(rows, limit);
      }),

    /** Reports whether any client exists, archived ones included. */
    hasClients: (): Promise<boolean> => context.runQuery((session) => hasRows(session, clients)),

    /** Lists the most recently quoted clients, then the newest ones. None is archived. */
    listRecentClients: (limit: number): Promise<Client[]> =>
      context.runQuery((session) => selectRecentClients(session, limit)),

    /** Lists every client in the order of `listClients`, with the archived ones last. */
    listAllClients: (): Promise<Client[]> => context.runQuery(selectAllClients),

    /** Returns null if no client has `clientId`. */
    getClient: (clientId: string): Promise<Client | null> =>
      context.runQuery((session) => selectClient(session, clientId)),

    /** Returns a count for each of the five statuses. */
    countQuotesByStatus: (clientId: string): Promise<Record<QuoteStatus, number>> =>
      context.runQuery(async (session) => {
        const rows = await session
          .select({ status: quotes.status, quoteCount: count() })
          .from(quotes)
          .where(eq(quotes.clientId, clientId))
          .groupBy(quotes.status);
        const counts = { Draft: 0, Sent: 0, Accepted: 0, Declined: 0, Expired: 0 };
        for (const { status, quoteCount } of rows) counts[status] = quoteCount;
        return counts;
      }),

    /** Returns the stored client. */
    createClient: (input: ClientInput): Promise<Client> =>
      context.runChange(async (session) => {
        const client = buildClient(parseInput(clientInputSchema, input));
        await insertRows(session, clients, [createClientRow(client)]);
        return client;
      }),

    /** Quotes that were already sent keep the previous details. */
    updateClient: async (clientId: string, input: ClientInput): Promise<void> =>
      updateClientRow(clientId, createClientRow(parseInput(clientInputSchema, input))),

    setFavorite: (clientId: string, favorite: boolean) => updateClientRow(clientId, { favorite }),

    setArchived: (clientId: string, archived: boolean) => updateClientRow(clientId, { archived }),

    /** Refuses a client that has quotes. */
    deleteClient: (clientId: string): Promise<void> =>
      context.runChange(async (session) => {
        const quoteCount = await session.$count(quotes, eq(quotes.clientId, clientId));
        if (quoteCount > 0) {
          throw new RuleError(
            `clientId ${clientId} has ${quoteCount} quotes`,
            'A client with quotes cannot be deleted. Archive the client instead.',
          );
        }
        await session.delete(clients).where(eq(clients.id, clientId));
      }),

    /** Adds the clients that are not yet present, in one transaction. Returns the added count. */
    importClients: (inputs: ClientInput[], onProgress?: ProgressListener): Promise<number> =>
      context.runChange(async (session) =>
        importRecords({
          inputs,
          onProgress,
          schema: clientInputSchema,
          createKey: createClientImportKey,
          storedRecords: await selectAllClients(session),
          insertBatch: (batch) => insertRows(session, clients, batch.map(buildClient).map(createClientRow)),
        }),
      ),
  };
}
