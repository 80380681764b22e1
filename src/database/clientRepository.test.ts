import { buildClientInput } from '../../test/builders';
import {
  collectPages,
  createDraft,
  createSentQuote,
  FIRST_PAGE,
  getRefusal,
  openTestDatabase,
} from '../../test/database/testDatabase';

let database, clients;
beforeEach(async () => {
  database = await openTestDatabase();
  ({ clients } = database);
});

const createClient = async (company, fields = {}) =>
  (await clients.createClient(buildClientInput({ company, ...fields }))).id;
const getNames = (items) => items.map((client) => client.company || client.contactName);
const listNames = async (filter, searchText?) =>
  getNames((await clients.listClients({ filter, searchText }, FIRST_PAGE)).items);

it('pages favorites first, then by name without case and accents', async () => {
  await createClient('Zeta');
  await createClient('École');
  await createClient('', { contactName: 'daniel' });
  await createClient('École');
  await clients.setFavorite(await createClient('Yard'), true);

  const items = await collectPages((page) => clients.listClients({ filter: 'all' }, page), 1);

  expect(getNames(items)).toEqual(['Yard', 'daniel', 'École', 'École', 'Zeta']);
});

it('lists only favorites under that filter', async () => {
  await createClient('Alpha');
  await clients.setFavorite(await createClient('Beta'), true);

  expect(await listNames('favorites')).toEqual(['Beta']);
});

it('counts Draft and Sent quotes as open', async () => {
  const clientId = await createClient('Open');
  await createDraft(database, { clientId });
  await createSentQuote(database, { clientId });
  await database.quotes.markAccepted((await createSentQuote(database, { clientId })).id);
  await database.quotes.markDeclined((await createSentQuote(database)).id);

  const { items } = await clients.listClients({ filter: 'open' }, FIRST_PAGE);

  expect(items).toMatchObject([{ company: 'Open', openQuoteCount: 2 }]);
  expect(await clients.countQuotesByStatus(clientId)).toEqual({
    Draft: 1,
    Sent: 1,
    Accepted: 1,
    Declined: 0,
    Expired: 0,
  });
});

it('shows an archived client only under its own filter, until it is restored', async () => {
  const clientId = await createClient('Alpha');
  await createDraft(database, { clientId });
  await clients.setFavorite(clientId, true);
  await clients.setArchived(clientId, true);

  expect(
    await Promise.all(['all', 'favorites', 'open', 'archived'].map((filter) => listNames(filter))),
  ).toEqual([[], [], [], ['Alpha']]);
  expect(await clients.listRecentClients(5)).toEqual([]);

  await clients.setArchived(clientId, false);
  expect(await listNames('all')).toEqual(['Alpha']);
});

it.each([
  ['ecole', ['École Dupont']],
  ['UPON', ['École Dupont']],
  ['marsh école', ['École Dupont']],
  ['%', ['100% Oak']],
  ['_', ['100% Oak']],
  ['@oak.ex', ['100% Oak']],
  ["' OR 1=1 --", []],
  ['private', []],
  ['eco\0le', ['École Dupont']],
  ['  ', ['100% Oak', 'École Dupont']],
])('searches for %j', async (searchText, expectedNames) => {
  await createClient('École Dupont', { contactName: 'Elena Marsh', notes: 'private' });
  await createClient('100% Oak', { email: 'sales_desk@oak.example' });

  expect(await listNames('all', searchText)).toEqual(expectedNames);
});

it('searches for a pasted text of 2,000 words', async () => {
  await createClient('Oak');

  expect(await listNames('all', 'oak '.repeat(2000))).toEqual(['Oak']);
});

it('lists recently quoted clients before the newest others', async () => {
  const [alphaId, betaId] = [await createClient('Alpha'), await createClient('Beta')];
  await createClient('Gamma');
  await createClient('Delta');
  for (const clientId of [alphaId, betaId, null, alphaId]) await createDraft(database, { clientId });

  expect(getNames(await clients.listRecentClients(3))).toEqual(['Alpha', 'Beta', 'Delta']);
});

it('removes NUL and unpaired surrogates from text', async () => {
  const clientId = await createClient('Har\0bor \ud83d🌳');

  expect((await clients.getClient(clientId)).company).toBe('Harbor 🌳');
});

it('refuses a client without a name', async () => {
  expect(await getRefusal(createClient(' \0 '))).toBe('Enter a company or a contact name.');
});

it('refuses to update a client that was deleted', async () => {
  const clientId = await createClient('Alpha');
  await clients.deleteClient(clientId);

  expect(await getRefusal(clients.updateClient(clientId, buildClientInput()))).toBe(
    'This client no longer exists.',
  );
});

it('refuses to delete a client that has quotes', async () => {
  const { clientId } = await createDraft(database);

  expect(await getRefusal(clients.deleteClient(clientId))).toContain('Archive the client instead');
});

it('imports only clients that are neither stored nor repeated, ignoring case', async () => {
  await createClient('Alpha');
  const inputs = [
    { company: 'ALPHA' },
    { company: 'Beta' },
    { company: 'beta' },
    { company: 'Alpha', email: 'a@alpha.example' },
  ].map(buildClientInput);

  expect(await clients.importClients(inputs)).toBe(2);
  expect(await clients.importClients(inputs)).toBe(0);
});

it('imports nothing if a late row is invalid', async () => {
  const inputs = Array.from({ length: 250 }, (_, index) => buildClientInput({ company: `Client ${index}` }));

  await getRefusal(clients.importClients([...inputs, buildClientInput({ email: 'invalid' })]));

  expect(await clients.hasClients()).toBe(false);
});

it('imports 20,000 clients with rising progress that ends at 1', async () => {
  const inputs = Array.from({ length: 20_000 }, (_, index) =>
    buildClientInput({ company: `Client ${index}` }),
  );
  const fractions = [];

  expect(await clients.importClients(inputs, (fraction) => fractions.push(fraction))).toBe(20_000);
  expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
  expect(fractions.at(-1)).toBe(1);
});
