import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { SqlConnection } from '@/device/database';

/** Exclusive access to the connection. Valid only inside the callback that received it. */
export type Session = SqliteRemoteDatabase & Pick<SqlConnection, 'executeSql'>;

export type Operation<Result> = (session: Session) => Promise<Result>;

/** Runs operations one at a time. Calling it from inside an operation deadlocks. */
export interface Database {
  runQuery<Result>(operation: Operation<Result>): Promise<Result>;
  runTransaction<Result>(operation: Operation<Result>): Promise<Result>;
  close(): Promise<void>;
}

function createSession(connection: SqlConnection): Session {
  const executeSql: Session['executeSql'] = (sql, parameters) => connection.executeSql(sql, parameters);
  // Queries are awaited as lists. Drizzle's `get` expects another result shape and is not used.
  const queryBuilder = drizzle(async (sql, parameters) => ({ rows: await executeSql(sql, parameters) }));
  return Object.assign(queryBuilder, { executeSql });
}

export function createDatabase(connection: SqlConnection): Database {
  const mutex = new Mutex();
  const session = createSession(connection);

  async function executeTransaction<Result>(operation: Operation<Result>): Promise<Result> {
    await session.executeSql('BEGIN IMMEDIATE', []);
    try {
      const result = await operation(session);
      await session.executeSql('COMMIT', []);
      return result;
    } catch (error) {
      // SQLite rolls back by itself on a full disk. ROLLBACK then fails, and must not hide the first error.
      await session
        .executeSql('ROLLBACK', [])
        .catch((rollbackError: unknown) => console.warn('ROLLBACK failed', rollbackError));
      throw error;
    }
  }

  return {
    runQuery: (operation) => mutex.runExclusive(() => operation(session)),
    runTransaction: (operation) => mutex.runExclusive(() => executeTransaction(operation)),
    close: () => mutex.runExclusive(() => connection.close()),
  };
}
