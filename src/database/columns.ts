import { getTableColumns } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

/** Returns the columns of `table` without `omittedNames`, to select an entity without its derived columns. */
export function omitColumns<Table extends SQLiteTable, Name extends keyof Table['_']['columns'] & string>(
  table: Table,
  omittedNames: Name[],
): Omit<Table['_']['columns'], Name> {
  const entries = Object.entries(getTableColumns(table)).filter(
    ([name]) => !omittedNames.includes(name as Name),
  );
  return Object.fromEntries(entries) as Omit<Table['_']['columns'], Name>;
}
