import { createBackup } from '@/backup/createBackup';

import { buildClientInput, buildLineItem, buildServiceInput } from '../builders';
import {
  createDraft,
  createSentQuote,
  dumpStorage,
  getRefusal,
  openTestDatabase,
  restoreFromText,
} from './testDatabase';

let database;
beforeEach(async () => {
  database = await openTestDatabase();
});

const createText = (length) => 'é'.repeat(length);
const saveQuote = (overrides) => createDraft(database, { clientId: null, ...overrides });
const saveLine = (overrides) => saveQuote({ lineItems: [buildLineItem(overrides)] });
const createClient = (overrides) => database.clients.createClient(buildClientInput(overrides));

/** Returns two lines that add up to 10^15 minor units, and a third for the rest of `sumMinor`. */
function buildLargeLines(sumMinor, optional) {
  const buildHalf = () => buildLineItem({ quantity: 50_000, unitPriceMinor: 10 ** 10, optional });
  return [buildHalf(), buildHalf(), buildLineItem({ unitPriceMinor: sumMinor - 10 ** 15, optional })];
}

it.each([
  [
    'lines per quote',
    500,
    '500 items',
    (count) => saveQuote({ lineItems: Array.from({ length: count }, () => buildLineItem()) }),
  ],
  [
    'subtotal',
    10 ** 15,
    '10 trillion',
    (sum) => saveQuote({ lineItems: buildLargeLines(sum, false), taxRate: 100, secondTaxRate: 100 }),
  ],
  ['optional sum', 10 ** 15, '10 trillion', (sum) => saveQuote({ lineItems: buildLargeLines(sum, true) })],
  ['quantity', 99_999, /99,?999/, (quantity) => saveLine({ quantity })],
  ['unit price', 10 ** 10, /10,?000,?000,?000/, (unitPriceMinor) => saveLine({ unitPriceMinor })],
  ['validity days', 3650, /3,?650/, (validityDays) => saveQuote({ validityDays })],
  ['title', 200, '200 characters', (length) => saveQuote({ title: createText(length) })],
  ['line description', 5000, '5,000 characters', (length) => saveLine({ description: createText(length) })],
  ['terms', 20_000, '20,000 characters', (length) => saveQuote({ terms: createText(length) })],
  ['client name', 200, '200 characters', (length) => createClient({ company: createText(length) })],
  ['client address', 5000, '5,000 characters', (length) => createClient({ address: createText(length) })],
  ['client notes', 20_000, '20,000 characters', (length) => createClient({ notes: createText(length) })],
  [
    'service name',
    200,
    '200 characters',
    (length) => database.services.createService(buildServiceInput({ name: createText(length) })),
  ],
  [
    'category name',
    200,
    '200 characters',
    (length) => database.categories.createCategory(createText(length)),
  ],
  [
    'package name',
    200,
    '200 characters',
    (length) => database.packages.createPackage({ name: createText(length), description: '', items: [] }),
  ],
  [
    'company address',
    5000,
    '5,000 characters',
    (length) => database.company.updateCompany({ addressLines: [createText(length)] }),
  ],
])(
  'refuses %s just past %d, and stores and restores it at the limit',
  async (_name, limit, expectedMessage, write) => {
    const emptyStorage = await dumpStorage(database);

    expect(await getRefusal(write(limit + 1))).toMatch(expectedMessage);
    expect(await dumpStorage(database)).toEqual(emptyStorage);

    await write(limit);
    const { text } = await createBackup(database);
    const target = await openTestDatabase();
    await restoreFromText(target, text);
    expect((await createBackup(target)).text).toBe(text);
  },
);

it('stores the largest total exactly', async () => {
  await saveQuote({ lineItems: buildLargeLines(10 ** 15, false), taxRate: 100, secondTaxRate: 99.999 });

  expect((await database.quotes.listQuotesForExport({}))[0].totalMinor).toBe(2_999_990_000_000_000);
});

it('refuses an acceptance whose selected lines take the subtotal past its limit', async () => {
  const lineItems = [
    ...buildLargeLines(10 ** 15, false),
    buildLineItem({ id: 'option', unitPriceMinor: 1, optional: true }),
  ];
  const { id } = await createSentQuote(database, { lineItems });

  expect(await getRefusal(database.quotes.markAccepted(id, { selectedLineItemIds: ['option'] }))).toContain(
    '10 trillion',
  );
  expect((await database.quotes.getQuote(id)).status).toBe('Sent');
});
