import { buildClientInput, buildQuote } from '../../test/builders';
import { buildEditorDraft, createDraft, openTestDatabase } from '../../test/database/testDatabase';

let database, editorDrafts;
beforeEach(async () => {
  database = await openTestDatabase();
  ({ editorDrafts } = database);
});

it('keeps the last draft across a restart, valid or not, and takes no number', async () => {
  const draft = buildEditorDraft('quote-2', buildQuote({ title: 'Half typed \0 ', taxRate: 500 }));
  await editorDrafts.saveEditorDraft(buildEditorDraft('quote-1', buildQuote()));
  await editorDrafts.saveEditorDraft(draft);
  const restarted = await openTestDatabase(database.device);

  expect(await restarted.editorDrafts.getEditorDraft()).toEqual(draft);
  expect((await restarted.company.getCompany()).nextSeq).toBe(1);
});

it('has no draft after a discard', async () => {
  await editorDrafts.saveEditorDraft(buildEditorDraft('quote-1', buildQuote()));
  await editorDrafts.discardEditorDraft();

  expect(await editorDrafts.getEditorDraft()).toBeNull();
});

it('removes the draft when its own quote is saved, and not for another', async () => {
  const draft = buildEditorDraft('quote-1', buildQuote());
  await editorDrafts.saveEditorDraft(draft);

  await createDraft(database);
  expect(await editorDrafts.getEditorDraft()).toEqual(draft);
  await database.quotes.saveQuote(draft);
  expect(await editorDrafts.getEditorDraft()).toBeNull();
});

it('clears a client that was deleted since', async () => {
  const { id: clientId } = await database.clients.createClient(buildClientInput());
  await editorDrafts.saveEditorDraft(buildEditorDraft('quote-1', buildQuote({ clientId })));
  await database.clients.deleteClient(clientId);

  expect((await editorDrafts.getEditorDraft()).content.clientId).toBeNull();
});
