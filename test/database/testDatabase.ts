import initSqlJs from 'sql.js';

import { readBackup } from '@/backup/readBackup';
import { restoreBackup } from '@/backup/restoreBackup';
import { openRepositories } from '@/database/openRepositories';
import { describeActivity } from '@/domain/activity';

import { buildClientInput, buildLineItem, buildQuote, buildServiceInput } from '../builders';
import { createFakeDatabaseFile } from '../fakes/fakeDatabaseFile';
import { createFakeFiles } from '../fakes/fakeFiles';
import { createFakeClock, createFakeIds, createFakeLocale } from '../fakes/fakeSystem';

export const FIRST_PAGE = { cursor: null, limit: 50 };
export const SIGNATURE = { signerName: 'Elena Marsh', pathData: 'M10 20L30 40' };

export async function createTestServices() {
  return {
    databaseFile: createFakeDatabaseFile(await initSqlJs()),
    files: createFakeFiles(),
    clock: createFakeClock(),
    ids: createFakeIds(),
    locale: createFakeLocale(),
  };
}

/** Returns the repositories over real SQLite, with the fakes as `device`. The clock is at 2027-03-18 10:00. */
export async function openTestDatabase(existingDevice?) {
  const device = existingDevice ?? (await createTestServices());
  return { ...(await openRepositories(device)), device };
}

export function buildEditorDraft(quoteId, content, priceAdjustments = []) {
  return { quoteId, isNew: true, content, priceAdjustments };
}

/** Saves a new Draft with one line of 100.00, and a new client unless `overrides` has `clientId`. */
export async function createDraft(database, overrides = {}) {
  const clientId =
    'clientId' in overrides
      ? overrides.clientId
      : (await database.clients.createClient(buildClientInput())).id;
  const content = buildQuote({ issueDate: database.context.getToday(), clientId, ...overrides });
  return database.quotes.saveQuote(buildEditorDraft(database.device.ids.createId(), content));
}

export async function createSentQuote(database, overrides = {}) {
  const { id } = await createDraft(database, overrides);
  await database.quotes.markSent(id);
  return database.quotes.getQuote(id);
}

export function selectRows(database, sql) {
  return database.context.runQuery((session) => session.executeSql(sql, []));
}

/** Returns every row of every table, and the stored files. */
export async function dumpStorage(database) {
  const dump = { documents: Object.fromEntries(database.device.files.documents) };
  for (const [tableName] of await selectRows(
    database,
    "SELECT name FROM sqlite_master WHERE type = 'table'",
  )) {
    dump[tableName] = await selectRows(database, `SELECT * FROM ${tableName}`);
  }
  return dump;
}

/** Follows the cursors of `listPage` to the end, and returns all items. */
export async function collectPages(listPage, limit) {
  const items = [];
  let cursor = null;
  do {
    const page = await listPage({ cursor, limit });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor !== null);
  return items;
}

/** Returns the `userMessage` of the RuleError that `promise` rejects with. */
export function getRefusal(promise) {
  return promise.then(
    () => Promise.reject(new Error('Expected a RuleError, but the operation succeeded')),
    (error) => (error.name === 'RuleError' ? error.userMessage : Promise.reject(error)),
  );
}

export function createPickedFile(text, sizeBytes?) {
  const files = createFakeFiles();
  files.setNextPickedFile('backup.json', text, sizeBytes);
  return files.pickFile();
}

export async function listActivitySentences(database, quoteId) {
  return (await database.quotes.listActivity(quoteId)).map(describeActivity);
}

export async function restoreFromText(database, text, onProgress?) {
  await restoreBackup(database, await readBackup(await createPickedFile(text)), onProgress);
}

/** Returns a small database with every kind of record, a logo, and a quote in each status. */
export async function openFilledDatabase() {
  const database = await openTestDatabase();
  await database.company.updateCompany({ name: 'Alder Joinery', addressLines: ['18 Mill Lane'] });
  await database.company.setLogo('bG9nbw==');
  const { id: categoryId } = await database.categories.createCategory('Labor');
  const { id: serviceId } = await database.services.createService(buildServiceInput({ categoryId }));
  await database.services.createService(buildServiceInput());
  const packageInput = { name: 'Fit-out', description: '', items: [{ serviceId, quantity: 2 }] };
  const { id: packageId } = await database.packages.createPackage(packageInput);
  const { id: unusedClientId } = await database.clients.createClient(buildClientInput({ company: 'École' }));

  const lineItems = [
    buildLineItem({ id: 'base', sourceServiceId: serviceId }),
    buildLineItem({ id: 'option', optional: true }),
  ];
  const draft = await createDraft(database, { lineItems });
  const createSentId = async (overrides?) =>
    (await createSentQuote(database, { clientId: draft.clientId, lineItems, ...overrides })).id;
  const sentId = await createSentId();
  const acceptedId = await createSentId();
  await database.quotes.acceptWithSignature(acceptedId, { ...SIGNATURE, selectedLineItemIds: ['option'] });
  await database.quotes.markDeclined(await createSentId());
  await createSentId({ issueDate: '2027-01-01' });
  await database.quotes.expireQuotes();

  return {
    ...database,
    records: { categoryId, serviceId, packageId, unusedClientId, draft, sentId, acceptedId },
  };
}
