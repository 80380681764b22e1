import { createFakeDeviceServices } from './createFakeDeviceServices';

async function openDatabaseWithOneRow() {
  const { databaseFile } = await createFakeDeviceServices();
  const connection = await databaseFile.open();
  await connection.executeSql('CREATE TABLE notes (body TEXT)', []);
  await connection.executeSql('INSERT INTO notes VALUES (?)', ['committed']);
  return { databaseFile, connection };
}

it('keeps only committed rows across a restart', async () => {
  const { databaseFile, connection } = await openDatabaseWithOneRow();
  await connection.executeSql('BEGIN', []);
  await connection.executeSql('INSERT INTO notes VALUES (?)', ['uncommitted']);

  const newConnection = await databaseFile.open();

  expect(await newConnection.executeSql('SELECT body FROM notes', [])).toEqual([['committed']]);
});

it('opens with foreign keys off, as SQLite does on a phone', async () => {
  const { databaseFile, connection } = await openDatabaseWithOneRow();
  await connection.executeSql('PRAGMA foreign_keys = ON', []);
  await connection.close();

  const newConnection = await databaseFile.open();

  expect(await newConnection.executeSql('PRAGMA foreign_keys', [])).toEqual([[0]]);
});

it('fails writes and not reads with failsOnWrite', async () => {
  const { databaseFile, connection } = await openDatabaseWithOneRow();

  databaseFile.failsOnWrite = true;

  await expect(connection.executeSql('DELETE FROM notes', [])).rejects.toThrow('disk I/O error');
  expect(await connection.executeSql('SELECT body FROM notes', [])).toEqual([['committed']]);
});
