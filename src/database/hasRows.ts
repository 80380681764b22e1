import { sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Session } from './Database';

/** Unlike a count, this reads at most one row. */
export async function hasRows(session: Session, table: SQLiteTable): Promise<boolean> {
  const rows = await session
    .select({ one: sql`1` })
    .from(table)
    .limit(1);
  return rows.length > 0;
}
