import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import type { SqlValue } from '@/device/database';

/** The sort key of the last item of the previous page. */
export type PageCursor = readonly SqlValue[];

export interface PageRequest {
  /** Null requests the first page. */
  cursor: PageCursor | null;
  limit: number;
}

export interface Page<Item> {
  items: Item[];
  /** Null on the last page. */
  nextCursor: PageCursor | null;
}

/** Returns the condition for the rows that follow `cursor` when sorted by `sortColumns`. */
export function createCursorCondition(
  sortColumns: SQLWrapper[],
  direction: 'ascending' | 'descending',
  cursor: PageCursor | null,
): SQL | undefined {
  if (cursor === null) return undefined;
  return direction === 'ascending' ? sql`${sortColumns} > ${cursor}` : sql`${sortColumns} < ${cursor}`;
}

/** `rows` were selected with `limit + 1`: the extra row shows that another page follows. */
export function createPage<Item>(
  rows: { item: Item; cursor: Record<string, SqlValue> }[],
  limit: number,
): Page<Item> {
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map((row) => row.item),
    nextCursor: lastRow ? Object.values(lastRow.cursor) : null,
  };
}
