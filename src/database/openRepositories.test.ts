import { generateSQLiteDrizzleJson, generateSQLiteMigration } from 'drizzle-kit/api';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import initSqlJs from 'sql.js';

import migrations from './migrations/bundle.json';
import { openRepositories } from './openRepositories';
import * as schema from './schema';
import { createSqlJsConnection } from '../../dev/sqlJsConnection';
import {
  createDraft,
  createTestServices,
  getRefusal,
  openTestDatabase,
} from '../../test/database/testDatabase';

/** Opens a file that `prepareFile` fills, and returns the refusal and what happened to the file. */
async function openRefusedFile(prepareFile) {
  const sqlDatabase = new (await initSqlJs()).Database();
  prepareFile(sqlDatabase);
  const bytesBefore = Buffer.from(sqlDatabase.export());
  const close = jest.fn(async () => {});
  const databaseFile = { open: async () => ({ ...createSqlJsConnection(sqlDatabase), close }) };

  const message = await getRefusal(openRepositories({ ...(await createTestServices()), databaseFile }));
  return {
    message,
    closeCount: close.mock.calls.length,
    isUnchanged: bytesBefore.equals(sqlDatabase.export()),
  };
}

const buildRefusal = (text) => ({ message: expect.stringContaining(text), closeCount: 1, isUnchanged: true });

it('creates the first company from the region of the device', async () => {
  const device = await createTestServices();
  device.locale = { ...device.locale, languageCode: 'de', regionCode: 'DE', currencyCode: 'EUR' };

  expect(await (await openRepositories(device)).company.getCompany()).toMatchObject({
    name: '',
    defaultCurrency: 'EUR',
    defaultPaperSize: 'A4',
    nextSeq: 1,
  });
});

it('keeps the data across a restart', async () => {
  const database = await openTestDatabase();
  const quote = await createDraft(database);
  await database.close();

  expect(await (await openTestDatabase(database.device)).quotes.getQuote(quote.id)).toEqual(quote);
});

it('refuses a file that is not a database, without trying to write to it', async () => {
  const connection = createSqlJsConnection(
    new (await initSqlJs()).Database(Buffer.from('Text. '.repeat(100))),
  );
  const executeSql = jest.spyOn(connection, 'executeSql');
  const device = { ...(await createTestServices()), databaseFile: { open: async () => connection } };

  expect(await getRefusal(openRepositories(device))).toContain('could not be read');
  expect(executeSql.mock.calls).toEqual([['PRAGMA user_version', []]]);
});

it('refuses a database of a newer version, and leaves it unchanged', async () => {
  const result = await openRefusedFile((file) => file.run(`PRAGMA user_version = ${migrations.length + 1}`));

  expect(result).toEqual(buildRefusal('newer version'));
});

it('leaves the file unchanged when a migration fails halfway', async () => {
  const result = await openRefusedFile((file) => file.run('CREATE TABLE quotes (id)'));

  expect(result).toEqual(buildRefusal('could not be prepared'));
});

it('refuses a current database whose tables are gone, and leaves it unchanged', async () => {
  const result = await openRefusedFile((file) => file.run(`PRAGMA user_version = ${migrations.length}`));

  expect(result).toEqual(buildRefusal('could not be read'));
});

it('refuses a file that cannot be opened', async () => {
  const device = await createTestServices();
  device.databaseFile.failsOnOpen = true;

  expect(await getRefusal(openRepositories(device))).toContain('could not be read');
});

it('opens on a retry after any statement of the first launch fails', async () => {
  const statementCount = (await openTestDatabase()).device.databaseFile.executedStatements.length;

  for (let failingIndex = 0; failingIndex < statementCount; failingIndex += 1) {
    const device = await createTestServices();
    let statementIndex = 0;
    device.databaseFile.shouldFailStatement = () => statementIndex++ === failingIndex;

    await expect(openRepositories(device)).rejects.toMatchObject({ name: 'RuleError' });
    expect((await (await openRepositories(device)).company.getCompany()).nextSeq).toBe(1);
  }
});

it('bundles the generated migrations', () => {
  const files = readMigrationFiles({ migrationsFolder: `${__dirname}/migrations` });

  expect(migrations).toEqual(files.map((file) => file.sql.map((statement) => statement.trim())));
});

it('has a migration for every change of the schema', async () => {
  const snapshot = require(
    `./migrations/meta/${String(migrations.length - 1).padStart(4, '0')}_snapshot.json`,
  );

  expect(await generateSQLiteMigration(snapshot, await generateSQLiteDrizzleJson(schema))).toEqual([]);
});
