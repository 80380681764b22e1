import { and, eq, gte, inArray, lt, lte, ne, or, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { getMonthRange } from '@/domain/calendar';
import type { QuoteFilter, QuoteScope } from '@/domain/quoteFilter';
import type { QuoteStatus } from '@/domain/status';

import { clients, quotes } from '../schema';
import { createContainsCondition, createSearchCondition } from '../search';

const DECIDED_STATUSES: QuoteStatus[] = ['Accepted', 'Declined', 'Expired'];

/** A unary plus keeps SQLite from choosing a status index, which spans all years, over a narrower one. */
export const unindexedStatus = sql<QuoteStatus>`+${quotes.status}`;

function createMonthCondition(timestampColumn: SQLiteColumn, month: string): SQL | undefined {
  const { start, end } = getMonthRange(month);
  return and(gte(timestampColumn, start), lt(timestampColumn, end));
}

function createResponseCondition(status: QuoteStatus, month: string): SQL | undefined {
  return and(eq(quotes.status, status), createMonthCondition(quotes.respondedAt, month));
}

/** Shared by the Dashboard's figures and the Quotes list, so that a figure opens what it counted. */
export function createScopeCondition(scope: QuoteScope): SQL | undefined {
  switch (scope.kind) {
    case 'created':
      return createMonthCondition(quotes.createdAt, scope.month);
    case 'sent':
      return createMonthCondition(quotes.sentAt, scope.month);
    case 'accepted':
      return createResponseCondition('Accepted', scope.month);
    case 'declined':
      return createResponseCondition('Declined', scope.month);
    case 'acceptedValue':
      return and(createResponseCondition('Accepted', scope.month), eq(quotes.currency, scope.currency));
    case 'acceptedOtherCurrency':
      return and(createResponseCondition('Accepted', scope.month), ne(quotes.currency, scope.currency));
    case 'decided':
      return and(
        createMonthCondition(quotes.sentAt, scope.month),
        inArray(unindexedStatus, DECIDED_STATUSES),
      );
    case 'expiring':
      return and(eq(quotes.status, 'Sent'), lte(quotes.validUntil, scope.lastDate));
  }
}

/** The query must join `clients`. */
export function createFilterCondition({ status, searchText, clientId, scope }: QuoteFilter): SQL | undefined {
  const hasNarrowerIndex = scope !== undefined || clientId !== undefined;
  return and(
    status && (hasNarrowerIndex ? eq(unindexedStatus, status) : eq(quotes.status, status)),
    clientId === undefined ? undefined : eq(quotes.clientId, clientId),
    scope && createScopeCondition(scope),
    createSearchCondition(searchText, (word) =>
      or(
        createContainsCondition(quotes.searchKey, word),
        createContainsCondition(clients.nameSearchKey, word),
      ),
    ),
  );
}
