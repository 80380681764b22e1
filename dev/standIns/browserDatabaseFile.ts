import type { DatabaseFileService } from '@/device/database';
import { del, get, set } from 'idb-keyval';
import type { Database, SqlJsStatic } from 'sql.js';

import { createSqlJsConnection } from '../sqlJsConnection';
import { getNextTransactionState, isWriteStatement } from '../sqlStatements';
import { addExportedFile } from './exportedFiles';

const DATABASE_KEY = 'database';

interface BrowserDatabaseFile extends DatabaseFileService {
  /** Runs `operation` and saves once at its end, because every save copies the whole database. */
  runWithSingleSave(operation: () => Promise<void>): Promise<void>;
}

async function saveDatabase(database: Database): Promise<void> {
  // export() reopens the database, which resets this pragma.
  const foreignKeysSetting = database.exec('PRAGMA foreign_keys')[0]?.values[0]?.[0];
  const bytes = database.export();
  database.run(`PRAGMA foreign_keys = ${foreignKeysSetting}`);
  await set(DATABASE_KEY, bytes);
}

/** Keeps the database in memory, and saves it to IndexedDB before a committed write resolves. */
export function createBrowserDatabaseFile(sqlJs: SqlJsStatic): BrowserDatabaseFile {
  let isSaveDeferred = false;
  let unsavedDatabase: Database | null = null;

  async function saveChanges() {
    const database = unsavedDatabase;
    unsavedDatabase = null;
    if (database) await saveDatabase(database);
  }

  return {
    async open() {
      const database = new sqlJs.Database(await get<Uint8Array>(DATABASE_KEY));
      const connection = createSqlJsConnection(database);
      let isInTransaction = false;
      return {
        async executeSql(sql, parameters) {
          const rows = await connection.executeSql(sql, parameters);
          isInTransaction = getNextTransactionState(sql, isInTransaction);
          const isEmptyUpdate = /^update/i.test(sql) && database.getRowsModified() === 0;
          if (isWriteStatement(sql) && !isEmptyUpdate) unsavedDatabase = database;
          if (!isInTransaction && !isSaveDeferred) await saveChanges();
          return rows;
        },
        async close() {
          await saveChanges();
          await connection.close();
        },
      };
    },

    async exportCopy() {
      const bytes = await get<Uint8Array<ArrayBuffer>>(DATABASE_KEY);
      return addExportedFile(new File(bytes ? [bytes] : [], 'quotefold.db'));
    },

    async replace() {
      await set(`${DATABASE_KEY}-replaced-${Date.now()}`, await get(DATABASE_KEY));
      await del(DATABASE_KEY);
    },

    async runWithSingleSave(operation) {
      isSaveDeferred = true;
      await operation();
      isSaveDeferred = false;
      await saveChanges();
    },
  };
}
