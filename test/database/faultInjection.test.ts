import { createBackup } from '@/backup/createBackup';
import { undoRestore } from '@/backup/restoreBackup';

import { buildClientInput, buildQuote, buildServiceInput } from '../builders';
import {
  buildEditorDraft,
  dumpStorage,
  openFilledDatabase,
  restoreFromText,
  SIGNATURE,
} from './testDatabase';

const EMPTY_PACKAGE = { name: 'Renamed', description: '', items: [] };

/** The arguments of each write, from the records of `openFilledDatabase`. */
const WRITE_CASES = [
  ['company.updateCompany', () => [{ name: 'Birch' }]],
  ['company.setLogo', () => [null]],
  ['clients.createClient', () => [buildClientInput()]],
  ['clients.updateClient', ({ unusedClientId }) => [unusedClientId, buildClientInput()]],
  ['clients.setFavorite', ({ unusedClientId }) => [unusedClientId, true]],
  ['clients.setArchived', ({ unusedClientId }) => [unusedClientId, true]],
  ['clients.deleteClient', ({ unusedClientId }) => [unusedClientId]],
  [
    'clients.importClients',
    () => [Array.from({ length: 150 }, (_, index) => buildClientInput({ company: `C${index}` }))],
  ],
  ['services.createService', ({ categoryId }) => [buildServiceInput({ name: 'New', categoryId })]],
  ['services.updateService', ({ serviceId }) => [serviceId, buildServiceInput({ name: 'New' })]],
  ['services.deleteService', ({ serviceId }) => [serviceId]],
  ['services.importServices', () => [[buildServiceInput({ categoryName: 'New' })]]],
  ['packages.createPackage', ({ serviceId }) => [{ ...EMPTY_PACKAGE, items: [{ serviceId, quantity: 1 }] }]],
  ['packages.updatePackage', ({ packageId }) => [packageId, EMPTY_PACKAGE]],
  ['packages.deletePackage', ({ packageId }) => [packageId]],
  ['categories.createCategory', () => ['New']],
  ['categories.renameCategory', ({ categoryId }) => [categoryId, 'New']],
  ['categories.deleteCategory', ({ categoryId }) => [categoryId]],
  ['quotes.saveQuote', ({ draft }) => [buildEditorDraft('unsaved', draft)]],
  ['quotes.saveQuote', ({ draft }) => [buildEditorDraft(draft.id, buildQuote())]],
  ['quotes.changeIssueDate', ({ draft }) => [draft.id, '2027-06-01']],
  ['quotes.duplicateQuote', ({ acceptedId }) => [acceptedId]],
  ['quotes.deleteQuote', ({ acceptedId }) => [acceptedId]],
  ['quotes.markSent', ({ draft }) => [draft.id, { restartValidity: true }]],
  ['quotes.markAccepted', ({ sentId }) => [sentId, { selectedLineItemIds: ['option'] }]],
  ['quotes.acceptWithSignature', ({ draft }) => [draft.id, SIGNATURE]],
  ['quotes.markDeclined', ({ sentId }) => [sentId]],
  ['quotes.revertToDraft', ({ acceptedId }) => [acceptedId]],
  ['quotes.expireQuotes', () => []],
  ['quotes.recordShare', ({ draft }) => [draft.id, { outcome: 'sent', markSent: true }]],
  ['quotes.recordPrint', ({ sentId }) => [sentId]],
  ['editorDrafts.saveEditorDraft', () => [buildEditorDraft('other', buildQuote())]],
  ['editorDrafts.discardEditorDraft', () => []],
  ['backupState.discardReplacedData', () => []],
  ['backupState.recordBackup', () => []],
  ['backupState.dismissReminder', () => []],
];

let database, backupText;
beforeEach(async () => {
  database = await openFilledDatabase();
  backupText = (await createBackup(database)).text;
  await restoreFromText(database, backupText);
  await database.company.setLogo('b3RoZXI=');
  await database.editorDrafts.saveEditorDraft(buildEditorDraft('unsaved', buildQuote()));
  database.device.clock.setNow(new Date(2027, 5, 1));
});

/** Fails the first statement of `runWrite`, then the second, and so on, until a retry gets through. */
async function failEachStatement(runWrite) {
  const { databaseFile } = database.device;
  const storageBefore = await dumpStorage(database);
  for (let failingIndex = 0; ; failingIndex += 1) {
    let statementCount = 0;
    databaseFile.shouldFailStatement = () => statementCount++ === failingIndex;
    const [{ status }] = await Promise.allSettled([runWrite()]);
    databaseFile.shouldFailStatement = () => false;

    if (statementCount <= failingIndex) {
      expect(status).toBe('fulfilled');
      expect(await dumpStorage(database)).not.toEqual(storageBefore);
      return;
    }
    expect(status).toBe('rejected');
    expect(await dumpStorage(database)).toEqual(storageBefore);
  }
}

it('has a case for every write of every repository', () => {
  const { context, close, device, records, ...repositories } = database;
  const writeNames = Object.entries(repositories).flatMap(([repositoryName, repository]) =>
    Object.keys(repository)
      .filter((name) => !/^(get|list|has|count|peek)/.test(name))
      .map((name) => `${repositoryName}.${name}`),
  );

  expect(new Set(WRITE_CASES.map(([name]) => name))).toEqual(new Set(writeNames));
});

it.each(WRITE_CASES)('changes nothing when any statement of %s fails', async (name, createArguments) => {
  const [repositoryName, functionName] = name.split('.');

  await failEachStatement(() => database[repositoryName][functionName](...createArguments(database.records)));
});

describe.each([
  ['a logo change', () => database.company.setLogo('bmV3')],
  ['a restore', () => restoreFromText(database, backupText)],
  ['undoing a restore', () => undoRestore(database)],
])('%s', (_name, runWrite) => {
  it('changes nothing when any statement fails', () => failEachStatement(runWrite));

  it('changes nothing when the logo file is only partly written', async () => {
    const { files } = database.device;
    const storageBefore = await dumpStorage(database);
    jest.spyOn(files, 'writeDocument').mockImplementationOnce(async (fileName) => {
      files.documents.set(fileName, 'bm');
      throw new Error('No space left on device');
    });

    await expect(runWrite()).rejects.toThrow('No space left on device');
    expect(await dumpStorage(database)).toEqual(storageBefore);
    await runWrite();
    expect(await database.company.getLogoBase64()).not.toBe('b3RoZXI=');
  });
});

it.each([
  ['a backup', () => createBackup(database)],
  ['a restore', () => restoreFromText(database, backupText)],
])('fails %s, and loses no logo, when the logo cannot be read', async (_name, runOperation) => {
  const storageBefore = await dumpStorage(database);
  database.device.files.failsOnRead = true;

  await expect(runOperation()).rejects.toThrow('I/O error');
  expect(await dumpStorage(database)).toEqual(storageBefore);
});
