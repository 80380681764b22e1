import type { SqlJsStatic } from 'sql.js';

import type { DatabaseFileService } from '@/device/database';

import { createSqlJsConnection } from '../../dev/sqlJsConnection';
import { getNextTransactionState, isWriteStatement } from '../../dev/sqlStatements';

export interface FakeDatabaseFile extends DatabaseFileService {
  failsOnOpen: boolean;
  failsOnWrite: boolean;
  /** Statements for which this returns true are rejected. */
  shouldFailStatement(sql: string): boolean;
  executedStatements: string[];
  /** The contents of the files that `replace` renamed. */
  replacedFiles: Uint8Array[];
}

/** The data outlives its connections, so a test restarts the app by rendering it again with the same fake. */
export function createFakeDatabaseFile(sqlJs: SqlJsStatic): FakeDatabaseFile {
  let database = new sqlJs.Database();
  let isInTransaction = false;

  function exportCommittedData() {
    if (isInTransaction) database.run('ROLLBACK');
    isInTransaction = false;
    return database.export();
  }

  const databaseFile: FakeDatabaseFile = {
    failsOnOpen: false,
    failsOnWrite: false,
    shouldFailStatement: () => false,
    executedStatements: [],
    replacedFiles: [],

    async open() {
      if (databaseFile.failsOnOpen) throw new Error('file is not a database');
      // A new instance has default pragmas and no uncommitted changes, like a file opened after a restart.
      database = new sqlJs.Database(exportCommittedData());
      const openedDatabase = database;
      const connection = createSqlJsConnection(openedDatabase);
      let isClosed = false;
      return {
        async executeSql(sql, parameters) {
          if (isClosed) throw new Error(`Connection is closed: ${sql}`);
          if ((databaseFile.failsOnWrite && isWriteStatement(sql)) || databaseFile.shouldFailStatement(sql)) {
            throw new Error(`disk I/O error: ${sql}`);
          }
          databaseFile.executedStatements.push(sql);
          const rows = connection.executeSql(sql, parameters);
          if (openedDatabase === database) isInTransaction = getNextTransactionState(sql, isInTransaction);
          return rows;
        },
        async close() {
          isClosed = true;
        },
      };
    },

    exportCopy: async () => 'file:///cache/exports/quotefold.db',

    async replace() {
      databaseFile.replacedFiles.push(exportCommittedData());
      database = new sqlJs.Database();
      databaseFile.failsOnOpen = false;
    },
  };
  return databaseFile;
}
