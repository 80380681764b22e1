import { buildClientInput } from '../../test/builders';
import { createDraft, openTestDatabase, selectRows } from '../../test/database/testDatabase';

const renameCompany = (session) => session.executeSql("UPDATE company SET name = 'Changed'", []);

let database;
beforeEach(async () => {
  database = await openTestDatabase();
});
afterEach(() => jest.restoreAllMocks());

it('rolls back a transaction whose callback throws after a write', async () => {
  const transaction = database.context.runTransaction(async (session) => {
    await renameCompany(session);
    throw new Error('Refused');
  });

  await expect(transaction).rejects.toThrow('Refused');
  expect((await database.company.getCompany()).name).toBe('');
});

it('keeps a concurrent read and write out of a transaction that fails', async () => {
  const [, read] = await Promise.allSettled([
    database.context.runTransaction(async (session) => {
      await renameCompany(session);
      await new Promise((resolve) => setTimeout(resolve, 5));
      throw new Error('Refused');
    }),
    database.company.getCompany(),
    database.clients.createClient(buildClientInput()),
  ]);

  expect(read.value.name).toBe('');
  expect(await database.clients.hasClients()).toBe(true);
});

it('reports the first error when SQLite has already rolled back', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const transaction = database.context.runTransaction(async (session) => {
    await session.executeSql('ROLLBACK', []);
    throw new Error('database or disk is full');
  });

  await expect(transaction).rejects.toThrow('database or disk is full');
});

it('gives concurrent saves consecutive numbers', async () => {
  const quotes = await Promise.all([1, 2, 3].map(() => createDraft(database)));

  expect(quotes.map((quote) => quote.number)).toEqual(['Q-2027-0001', 'Q-2027-0002', 'Q-2027-0003']);
});

it('enforces foreign keys', async () => {
  await createDraft(database);

  await expect(selectRows(database, 'DELETE FROM clients')).rejects.toThrow('FOREIGN KEY constraint failed');
});

it('finishes a pending write before it closes', async () => {
  await Promise.all([database.clients.createClient(buildClientInput()), database.close()]);

  expect(await (await openTestDatabase(database.device)).clients.hasClients()).toBe(true);
});
