import type { SqlConnection, SqlValue } from '@/device/database';
import type { Database } from 'sql.js';

/** Adapts an open sql.js database, in Node or in a browser. Closing the connection closes `database`. */
export function createSqlJsConnection(database: Database): SqlConnection {
  return {
    async executeSql(sql, parameters) {
      const statement = database.prepare(sql);
      try {
        statement.bind(parameters);
        const rows: SqlValue[][] = [];
        // The schema has no BLOB column, so no value is a Uint8Array.
        while (statement.step()) rows.push(statement.get() as SqlValue[]);
        return rows;
      } finally {
        statement.free();
      }
    },
    async close() {
      database.close();
    },
  };
}
