import { buildLineItem, buildQuote } from '../../../test/builders';
import {
  buildEditorDraft,
  createDraft,
  createSentQuote,
  dumpStorage,
  FIRST_PAGE,
  getRefusal,
  listActivitySentences,
  openTestDatabase,
} from '../../../test/database/testDatabase';

let database, quotes;
beforeEach(async () => {
  database = await openTestDatabase();
  ({ quotes } = database);
});

it('numbers a new quote from its issue date and advances the sequence', async () => {
  const quote = await createDraft(database, { issueDate: '2025-01-25' });

  expect(quote).toMatchObject({ number: 'Q-2025-0001', status: 'Draft', validUntil: '2025-02-24' });
  expect((await database.company.getCompany()).nextSeq).toBe(2);
});

it('stores the total with the lines', async () => {
  await createDraft(database, {
    lineItems: [buildLineItem({ quantity: 2 }), buildLineItem({ unitPriceMinor: 5000, optional: true })],
    discountType: 'percent',
    discountValue: 10,
    taxRate: 20,
  });

  expect((await quotes.listQuotes({}, FIRST_PAGE)).items[0].totalMinor).toBe(21600);
});

it('saves a draft without a client or lines', async () => {
  await createDraft(database, { clientId: null, lineItems: [] });

  expect((await quotes.listQuotes({}, FIRST_PAGE)).items).toMatchObject([{ clientName: '', totalMinor: 0 }]);
});

it('creates one quote and logs once for a double tap', async () => {
  const draft = buildEditorDraft('quote-1', buildQuote(), [{ factor: 1.1, lineItemCount: 1 }]);
  await Promise.all([quotes.saveQuote(draft), quotes.saveQuote(draft)]);

  expect((await quotes.listQuotes({}, FIRST_PAGE)).items).toHaveLength(1);
  expect(await listActivitySentences(database, 'quote-1')).toEqual(['Prices adjusted ×1.1', 'Quote created']);
});

it('keeps the number and stores the new line order on an edit', async () => {
  const quote = await createDraft(database, {
    lineItems: [buildLineItem({ name: 'A' }), buildLineItem({ name: 'B' })],
  });
  await quotes.saveQuote(
    buildEditorDraft(quote.id, {
      ...quote,
      issueDate: '2028-01-01',
      lineItems: [...quote.lineItems].reverse(),
    }),
  );

  expect(await quotes.getQuote(quote.id)).toMatchObject({
    number: 'Q-2027-0001',
    validUntil: '2028-01-31',
    lineItems: [{ name: 'B' }, { name: 'A' }],
  });
  expect(await listActivitySentences(database, quote.id)).toEqual(['Quote edited', 'Quote created']);
});

it('caps a fixed discount at the subtotal', async () => {
  const { id } = await createDraft(database, { discountType: 'fixed', discountValue: 50_000 });

  expect((await quotes.getQuote(id)).discountValue).toBe(10_000);
});

it('keeps a fixed deposit above the total, for when more lines are added', async () => {
  const { id } = await createDraft(database, { taxRate: 20, depositType: 'fixed', depositValue: 50_000 });

  expect((await quotes.getQuote(id)).depositValue).toBe(50_000);
});

it('refuses to edit a quote that is not a draft', async () => {
  const quote = await createSentQuote(database);

  expect(
    await getRefusal(quotes.saveQuote(buildEditorDraft(quote.id, { ...quote, title: 'New' }))),
  ).toContain('Only a draft');
});

it('refuses a client that was deleted, and uses no number', async () => {
  expect(await getRefusal(createDraft(database, { clientId: 'missing' }))).toBe(
    'This client no longer exists.',
  );
  expect((await database.company.getCompany()).nextSeq).toBe(1);
});

it('duplicates the content, but not the number, dates, status, activity or response', async () => {
  const { id, clientId, lineItems } = await createSentQuote(database, {
    title: 'Refit',
    documentLocale: 'fr-CA',
    lineItems: [buildLineItem({ name: 'Lighting', optional: true })],
  });
  await quotes.acceptWithSignature(id, {
    signerName: 'Elena',
    pathData: 'M1 1L2 2',
    selectedLineItemIds: [lineItems[0].id],
  });
  const original = await quotes.getQuote(id);
  database.device.clock.setNow(new Date(2027, 4, 1, 9));

  const copyId = await quotes.duplicateQuote(id);

  expect(await quotes.getQuote(copyId)).toMatchObject({
    number: 'Q-2027-0002',
    status: 'Draft',
    issueDate: '2027-05-01',
    validUntil: '2027-05-31',
    clientId,
    title: 'Refit',
    documentLocale: 'fr-CA',
    signature: null,
    sentDetails: null,
    sentAt: null,
    respondedAt: null,
    lineItems: [{ name: 'Lighting', optional: true, selectedByClient: false }],
  });
  expect(await listActivitySentences(database, copyId)).toEqual(['Duplicated from Q-2027-0001']);
  expect(await quotes.getQuote(id)).toEqual(original);
});

it('deletes a quote with its lines, activity and editor draft', async () => {
  const quote = await createDraft(database);
  await database.editorDrafts.saveEditorDraft(buildEditorDraft(quote.id, quote));
  await quotes.deleteQuote(quote.id);

  expect(await dumpStorage(database)).toMatchObject({
    quotes: [],
    line_items: [],
    activity_entries: [],
    editor_drafts: [],
  });
});

it('moves the validity period of a draft with its issue date', async () => {
  const { id } = await createDraft(database, { issueDate: '2027-01-10' });

  await quotes.changeIssueDate(id, '2027-03-18');

  expect(await quotes.getQuote(id)).toMatchObject({ issueDate: '2027-03-18', validUntil: '2027-04-17' });
});

it('refuses to change the issue date of a sent quote', async () => {
  const { id } = await createSentQuote(database);

  await expect(quotes.changeIssueDate(id, '2027-06-01')).rejects.toThrow('cannot be edited');
});
