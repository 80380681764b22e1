import fc from 'fast-check';

import { createBackup } from './createBackup';
import { readBackup } from './readBackup';
import { undoRestore } from './restoreBackup';
import { summarizeRestore } from './summarizeRestore';
import { buildQuote } from '../../test/builders';
import { expectConsistentStorage } from '../../test/database/storageInvariants';
import {
  buildEditorDraft,
  createDraft,
  createPickedFile,
  getRefusal,
  listActivitySentences,
  openFilledDatabase,
  openTestDatabase,
  restoreFromText,
} from '../../test/database/testDatabase';
import { runSteps, stepsArbitrary } from '../../test/database/userOperations';

/** Reads through the repositories, so that a field missing from the backup shows as a difference. */
async function readAllData({ company, clients, categories, services, packages, quotes }) {
  const summaries = await quotes.listQuotesForExport({});
  return {
    company: { ...(await company.getCompany()), logoPath: undefined },
    logoBase64: await company.getLogoBase64(),
    clients: await clients.listAllClients(),
    categories: await categories.listCategories(),
    services: await services.listAllServices(),
    packages: await packages.listPackages(),
    summaries,
    quotes: await Promise.all(summaries.map(({ id }) => quotes.getQuote(id))),
    activity: await Promise.all(summaries.map(({ id }) => quotes.listActivity(id))),
  };
}

let source, target, text;
beforeEach(async () => {
  source = await openFilledDatabase();
  target = await openTestDatabase();
  target.device.ids.createId = () => crypto.randomUUID();
  ({ text } = await createBackup(source));
});

it('restores identical data, logo and sequence number into an empty app', async () => {
  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      const [original, restored] = [await openTestDatabase(), await openTestDatabase()];
      await runSteps(original, steps);
      await original.quotes.expireQuotes();
      restored.device.clock.setNow(original.device.clock.getNow());

      await restoreFromText(restored, (await createBackup(original)).text);

      expect(await readAllData(restored)).toEqual(await readAllData(original));
      await expectConsistentStorage(restored);
    }),
    { seed: 4, numRuns: 30 },
  );
});

it.each([
  ['a byte order mark', (json) => `\ufeff${json}`],
  ['indentation and CRLF', (json) => JSON.stringify(JSON.parse(json), null, '\t').replaceAll('\n', '\r\n')],
  [
    'reordered keys',
    (json) => JSON.stringify(Object.fromEntries(Object.entries(JSON.parse(json)).reverse())),
  ],
  ['a false total', (json) => json.replaceAll('"number":', '"totalMinor":1,"number":')],
  ['NUL in a name', (json) => json.replaceAll('Harbor', 'Har\\u0000bor')],
])('restores the same data from a file with %s', async (_name, changeText) => {
  await restoreFromText(target, changeText(text));

  expect(await readAllData(target)).toEqual(await readAllData(source));
});

it.each(['2027-03-01T05:30:00+05:30', '2027-02-28 16:00:00.0000000-0800', '2027-03-01T00:00:00Z'])(
  'stores the timestamp %s in UTC',
  async (timestamp) => {
    await restoreFromText(target, text.replace(/"sentAt":"[^"]+"/, `"sentAt":"${timestamp}"`));

    expect((await target.quotes.getQuote(source.records.sentId)).sentAt).toBe('2027-03-01T00:00:00.000Z');
  },
);

it('ignores a logo name in the file', async () => {
  await restoreFromText(target, text.replace('"brandColor":', '"logoPath":"../../escape.png","brandColor":'));

  expect([...target.device.files.documents.keys()]).toEqual([expect.stringMatching(/^logo-[\w-]+\.png$/)]);
});

it('names the file by date, and leaves the editor draft out of it', async () => {
  await source.editorDrafts.saveEditorDraft(buildEditorDraft('unsaved', buildQuote()));

  expect(await createBackup(source)).toEqual({
    fileName: 'Quotefold-backup-2027-03-18.json',
    mimeType: 'application/json',
    text,
  });
});

it('summarizes the file beside what it would replace', async () => {
  await createDraft(target);

  expect(await summarizeRestore(target, await readBackup(await createPickedFile(text)))).toMatchObject({
    backup: { companyName: 'Alder Joinery', quoteCount: 5, clientCount: 2, serviceCount: 2, packageCount: 1 },
    current: { companyName: '', quoteCount: 1, clientCount: 1, serviceCount: 0, packageCount: 0 },
  });
});

it('expires the quotes that lapsed since the backup', async () => {
  target.device.clock.setNow(new Date(2027, 5, 1));
  await restoreFromText(target, text);

  expect(await listActivitySentences(target, source.records.sentId)).toEqual([
    'Expired without an answer',
    'Marked as sent',
    'Quote created',
  ]);
});

it('replaces existing data and its logo file, and reports completion', async () => {
  await createDraft(target);
  await target.company.setLogo('b2xk');
  const onProgress = jest.fn();
  await restoreFromText(target, text, onProgress);

  expect(await readAllData(target)).toEqual(await readAllData(source));
  await expectConsistentStorage(target);
  expect(onProgress).toHaveBeenLastCalledWith(1);
});

it('undoes a restore after a restart, logo and backup state included', async () => {
  const dataBefore = await readAllData(source);
  const stateBefore = await source.backupState.getBackupState();
  await restoreFromText(source, (await createBackup(target)).text);
  const restarted = await openTestDatabase(source.device);

  expect((await restarted.backupState.getBackupState()).canUndoRestore).toBe(true);
  await undoRestore(restarted);
  expect(await readAllData(restarted)).toEqual(dataBefore);
  expect(await restarted.backupState.getBackupState()).toEqual(stateBefore);
  await expectConsistentStorage(restarted);
});

it('undoes only the last restore, and only once', async () => {
  const emptyText = (await createBackup(target)).text;
  await restoreFromText(target, text);
  await restoreFromText(target, emptyText);
  await undoRestore(target);

  expect(await getRefusal(undoRestore(target))).toBe('There is no restore to undo.');
  expect(await readAllData(target)).toEqual(await readAllData(source));
});
