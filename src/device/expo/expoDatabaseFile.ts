import { Directory, File } from 'expo-file-system';
import { defaultDatabaseDirectory, openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseFileService, SqlConnection, SqlValue } from '../database';
import type { ExportCache } from './exportCache';

const DATABASE_NAME = 'quotefold.db';
const WAL_NAME = `${DATABASE_NAME}-wal`;

function getDatabaseDirectory(): Directory {
  // expo-sqlite reports a path, and expo-file-system takes a URI.
  return new Directory(`file://${encodeURI(defaultDatabaseDirectory)}`);
}

/** On iOS, a NUL character truncates a bound string. */
function removeNulCharacters(value: SqlValue): SqlValue {
  return typeof value === 'string' ? value.replaceAll('\0', '') : value;
}

async function openConnection(directoryPath: string): Promise<SqlConnection> {
  const database = await openDatabaseAsync(
    DATABASE_NAME,
    {
      // A cached connection would keep the pragmas and the open transaction of its previous user.
      useNewConnection: true,
      // `executeSql` finalizes its statements. This option would also finalize those that FTS5 still owns.
      finalizeUnusedStatementsBeforeClosing: false,
    },
    directoryPath,
  );

  return {
    async executeSql(sql, parameters) {
      const statement = await database.prepareAsync(sql);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(
          parameters.map(removeNulCharacters),
        );
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
    close: () => database.closeAsync(),
  };
}

/** Moves the commits in the write-ahead log of the database in `directory` into its main file. */
async function checkpointDatabase(directory: Directory): Promise<void> {
  const connection = await openConnection(decodeURI(directory.uri.replace('file://', '')));
  try {
    await connection.executeSql('PRAGMA wal_checkpoint(TRUNCATE)', []);
  } finally {
    await connection.close();
  }
}

export function createExpoDatabaseFile(exportCache: ExportCache): DatabaseFileService {
  return {
    open: () => openConnection(defaultDatabaseDirectory),

    async exportCopy() {
      const copy = exportCache.allocateFile(DATABASE_NAME);
      await new File(getDatabaseDirectory(), DATABASE_NAME).copy(copy);

      // After a crash the newest commits are only in the -wal file. SQLite rebuilds the -shm file from it.
      const walFile = new File(getDatabaseDirectory(), WAL_NAME);
      if (walFile.exists) {
        await walFile.copy(new File(copy.parentDirectory, WAL_NAME));
        // A database too damaged for a checkpoint is the one that most needs to be exported.
        await checkpointDatabase(copy.parentDirectory).catch((error: unknown) =>
          console.warn(`Exporting ${DATABASE_NAME} without the commits in ${WAL_NAME}`, error),
        );
      }
      return copy.uri;
    },

    async replace() {
      const directory = getDatabaseDirectory();
      if (!directory.exists) return;
      const archiveDirectory = new Directory(directory.parentDirectory, `replaced-database-${Date.now()}`);
      archiveDirectory.create();
      // Moving the whole directory keeps the -wal and -shm files with their database in one step.
      // `rename` cannot do this on Android 7.
      await directory.move(archiveDirectory);
    },
  };
}
