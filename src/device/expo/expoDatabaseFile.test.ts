import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import { createExpoDatabaseFile } from './expoDatabaseFile';
import { createExportCache } from './exportCache';
import { listFilePaths, resetFileSystem, writeFile } from '../../../test/fakes/mockFileSystem';

jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-sqlite', () => ({
  defaultDatabaseDirectory: '/mock/document/SQLite',
  openDatabaseAsync: jest.fn(),
}));

let statement;
let database;
let databaseFile;

beforeEach(() => {
  resetFileSystem();
  statement = {
    executeForRawResultAsync: jest.fn(async () => ({ getAllAsync: async () => [['a', 1]] })),
    finalizeAsync: jest.fn(),
  };
  database = { prepareAsync: jest.fn(async () => statement), closeAsync: jest.fn() };
  openDatabaseAsync.mockReset().mockResolvedValue(database);
  databaseFile = createExpoDatabaseFile(createExportCache());
});
afterEach(() => jest.restoreAllMocks());

describe('connection', () => {
  it('is new, and leaves the finalization of statements to executeSql', async () => {
    await databaseFile.open();

    expect(openDatabaseAsync).toHaveBeenCalledWith(
      'quotefold.db',
      { useNewConnection: true, finalizeUnusedStatementsBeforeClosing: false },
      '/mock/document/SQLite',
    );
  });

  it('returns rows as arrays', async () => {
    const connection = await databaseFile.open();

    expect(await connection.executeSql('SELECT 1', [])).toEqual([['a', 1]]);
  });

  it('removes NUL characters from string parameters', async () => {
    const connection = await databaseFile.open();

    await connection.executeSql('SELECT ?, ?, ?', ['a\0b\0', 0, null]);

    expect(statement.executeForRawResultAsync).toHaveBeenCalledWith(['ab', 0, null]);
  });

  it('finalizes a statement only after reading its rows', async () => {
    statement.executeForRawResultAsync.mockResolvedValue({
      getAllAsync: () => Promise.resolve().then(() => [[statement.finalizeAsync.mock.calls.length]]),
    });
    const connection = await databaseFile.open();

    expect(await connection.executeSql('SELECT 1', [])).toEqual([[0]]);
    expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
  });

  it('finalizes a statement that fails', async () => {
    statement.executeForRawResultAsync.mockRejectedValue(new Error('constraint failed'));
    const connection = await databaseFile.open();

    await expect(connection.executeSql('DELETE FROM t', [])).rejects.toThrow('constraint failed');

    expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
  });
});

describe('exportCopy', () => {
  beforeEach(() => writeFile(Paths.document, 'SQLite/quotefold.db', 'pages'));

  it('copies the file without opening it', async () => {
    const uri = await databaseFile.exportCopy();

    expect(await new File(uri).text()).toBe('pages');
    expect(openDatabaseAsync).not.toHaveBeenCalled();
  });

  it('checkpoints the write-ahead log into the copy, not into the original', async () => {
    writeFile(Paths.document, 'SQLite/quotefold.db-wal', 'commits');

    const copy = new File(await databaseFile.exportCopy());

    const openedDirectory = new Directory(`file://${openDatabaseAsync.mock.calls[0][2]}`);
    expect(openedDirectory.uri).toBe(copy.parentDirectory.uri);
    expect(listFilePaths(openedDirectory)).toEqual(['quotefold.db', 'quotefold.db-wal']);
    expect(database.prepareAsync).toHaveBeenCalledWith('PRAGMA wal_checkpoint(TRUNCATE)');
    expect(database.closeAsync).toHaveBeenCalledTimes(1);
  });

  it('exports a file that is too damaged for a checkpoint', async () => {
    writeFile(Paths.document, 'SQLite/quotefold.db-wal', 'commits');
    database.prepareAsync.mockRejectedValue(new Error('file is not a database'));
    jest.spyOn(console, 'warn').mockImplementation();

    expect(await new File(await databaseFile.exportCopy()).text()).toBe('pages');
  });
});

describe('replace', () => {
  it('keeps the database with its -wal and -shm files in another directory', async () => {
    for (const suffix of ['', '-wal', '-shm']) writeFile(Paths.document, `SQLite/quotefold.db${suffix}`, '');
    jest.spyOn(Date, 'now').mockReturnValue(1234);

    await databaseFile.replace();

    expect(listFilePaths(Paths.document)).toEqual([
      'replaced-database-1234/SQLite/quotefold.db',
      'replaced-database-1234/SQLite/quotefold.db-shm',
      'replaced-database-1234/SQLite/quotefold.db-wal',
    ]);
  });

  it('does nothing when there is no database', async () => {
    await databaseFile.replace();

    expect(Paths.document.list()).toEqual([]);
  });
});
