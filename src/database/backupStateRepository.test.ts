import { buildQuote } from '../../test/builders';
import {
  buildEditorDraft,
  createDraft,
  createSentQuote,
  openTestDatabase,
} from '../../test/database/testDatabase';

let database, backupState;
beforeEach(async () => {
  database = await openTestDatabase();
  ({ backupState } = database);
});

async function isReminderDueOnDay(dayCount) {
  database.device.clock.setNow(new Date(2027, 2, 18 + dayCount, 10));
  return (await backupState.getBackupState()).isReminderDue;
}

it('never reminds an app without data', async () => {
  expect(await isReminderDueOnDay(365)).toBe(false);
});

it('reminds 30 days after the first change when there is no backup', async () => {
  await createDraft(database);

  expect([await isReminderDueOnDay(29), await isReminderDueOnDay(30)]).toEqual([false, true]);
});

it('reminds after an old backup only once something has changed', async () => {
  await createDraft(database);
  await backupState.recordBackup();

  expect(await isReminderDueOnDay(40)).toBe(false);
  await database.company.setLogo('bmV3');
  expect(await isReminderDueOnDay(40)).toBe(true);
});

it('does not count an editor draft or an expiry as a change', async () => {
  await createSentQuote(database, { issueDate: '2026-01-01' });
  await backupState.recordBackup();
  await database.editorDrafts.saveEditorDraft(buildEditorDraft('quote-1', buildQuote()));
  await database.quotes.expireQuotes();

  expect((await backupState.getBackupState()).hasChangesSinceBackup).toBe(false);
});

it('hides a dismissed reminder for 30 days', async () => {
  await createDraft(database);
  await isReminderDueOnDay(30);
  await backupState.dismissReminder();

  expect([await isReminderDueOnDay(59), await isReminderDueOnDay(60)]).toEqual([false, true]);
});
