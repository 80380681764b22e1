import { buildClientInput, buildLineItem } from '../../../test/builders';
import {
  createDraft,
  createSentQuote,
  FIRST_PAGE,
  getRefusal,
  listActivitySentences,
  openTestDatabase,
  SIGNATURE,
} from '../../../test/database/testDatabase';

const LINES_WITH_OPTIONS = [
  buildLineItem({ id: 'base' }),
  buildLineItem({ id: 'taken', unitPriceMinor: 2000, optional: true }),
  buildLineItem({ id: 'left', unitPriceMinor: 300, optional: true }),
];

let database, quotes, clock;
beforeEach(async () => {
  database = await openTestDatabase();
  ({ quotes } = database);
  ({ clock } = database.device);
});

const getSummary = async () => (await quotes.listQuotes({}, FIRST_PAGE)).items[0];

it('says what is missing before a draft can be sent', async () => {
  const { id } = await createDraft(database, { clientId: null, lineItems: [] });

  expect(await getRefusal(quotes.markSent(id))).toBe(
    'Add a client and at least one item before marking this quote as sent.',
  );
});

it('restarts the validity from today on request', async () => {
  const { id } = await createDraft(database, { issueDate: '2027-01-01' });
  await quotes.markSent(id, { restartValidity: true });

  expect(await getSummary()).toMatchObject({
    status: 'Sent',
    issueDate: '2027-03-18',
    validUntil: '2027-04-17',
  });
});

it.each(['markAccepted', 'markDeclined', 'revertToDraft'])('refuses %s on a draft', async (action) => {
  expect(await getRefusal(quotes[action]((await createDraft(database)).id))).toBe(
    'This quote is still a draft.',
  );
});

it('applies only the first of two concurrent answers', async () => {
  const { id } = await createSentQuote(database);
  const [, refusal] = await Promise.all([quotes.markAccepted(id), getRefusal(quotes.markDeclined(id))]);

  expect(refusal).toBe('This quote was already accepted.');
  expect(await listActivitySentences(database, id)).toEqual([
    'Marked as accepted',
    'Marked as sent',
    'Quote created',
  ]);
});

it('keeps a quote Sent through its last day, then expires it and logs that once', async () => {
  const { id } = await createSentQuote(database, { issueDate: '2026-01-25' });
  await createDraft(database, { issueDate: '2020-01-01' });

  clock.setNow(new Date(2026, 1, 24, 23, 59));
  expect(await quotes.expireQuotes()).toBe(0);
  clock.setNow(new Date(2026, 1, 25, 0, 0));
  expect(await Promise.all([quotes.expireQuotes(), quotes.expireQuotes()])).toEqual([1, 0]);
  expect(await listActivitySentences(database, id)).toEqual([
    'Expired without an answer',
    'Marked as sent',
    'Quote created',
  ]);
});

it('accepts, but does not decline, an expired quote', async () => {
  const { id } = await createSentQuote(database, { issueDate: '2026-01-25' });
  await quotes.expireQuotes();

  expect(await getRefusal(quotes.markDeclined(id))).toBe('This quote has expired.');
  await quotes.markAccepted(id);
  expect((await getSummary()).status).toBe('Accepted');
});

it('adds only the selected optional lines to the stored total', async () => {
  const { id } = await createSentQuote(database, { lineItems: LINES_WITH_OPTIONS });
  await quotes.markAccepted(id, { selectedLineItemIds: ['taken'] });

  expect((await getSummary()).totalMinor).toBe(12_000);
});

it('passes a signed draft through Sent', async () => {
  const { id } = await createDraft(database);
  await quotes.acceptWithSignature(id, SIGNATURE);

  expect((await quotes.getQuote(id)).signature).toEqual({ ...SIGNATURE, signedOn: '2027-03-18' });
  expect(await listActivitySentences(database, id)).toEqual([
    'Signed by Elena Marsh',
    'Marked as sent',
    'Quote created',
  ]);
});

it('leaves a draft unsent when the signature has no name', async () => {
  const { id } = await createDraft(database);

  expect(await getRefusal(quotes.acceptWithSignature(id, { ...SIGNATURE, signerName: ' ' }))).toBe(
    'Enter a name.',
  );
  expect((await getSummary()).status).toBe('Draft');
});

it('clears the dates, sent details, signature and selection on a revert', async () => {
  const draft = await createDraft(database, { lineItems: LINES_WITH_OPTIONS });
  await quotes.acceptWithSignature(draft.id, { ...SIGNATURE, selectedLineItemIds: ['taken'] });
  await quotes.revertToDraft(draft.id);

  expect(await quotes.getQuote(draft.id)).toEqual(draft);
  expect((await getSummary()).totalMinor).toBe(10_000);
});

it('prints the details that a quote was sent with, in the current logo and colour', async () => {
  await database.company.updateCompany({ name: 'Alder', footerText: 'Licence 1' });
  const { id, clientId } = await createSentQuote(database);
  await database.company.updateCompany({ name: 'Birch', footerText: 'Licence 2', brandColor: '#0F766E' });
  await database.company.setLogo('bmV3');
  await database.clients.updateClient(clientId, buildClientInput({ company: 'Renamed' }));

  expect(await quotes.getQuoteDocument(id)).toMatchObject({
    company: { name: 'Alder', footerText: 'Licence 1' },
    client: { company: 'Harbor Studio' },
    brandColor: '#0F766E',
    logoBase64: 'bmV3',
  });
  await quotes.revertToDraft(id);
  expect(await quotes.getQuoteDocument(id)).toMatchObject({
    company: { name: 'Birch' },
    client: { company: 'Renamed' },
  });
});

it('prints the current company if it had no name when the quote was sent', async () => {
  const { id } = await createSentQuote(database);
  await database.company.updateCompany({ name: 'Alder' });

  expect((await quotes.getQuoteDocument(id)).company.name).toBe('Alder');
});

it.each([
  [{ outcome: 'sent', markSent: true }, 'Sent', ['Marked as sent', 'PDF shared', 'PDF exported']],
  [{ outcome: 'sent', markSent: false }, 'Draft', ['PDF shared', 'PDF exported']],
  [{ outcome: 'saved', markSent: true }, 'Draft', ['PDF exported']],
])('records the share of a draft with %j', async (options, expectedStatus, expectedSentences) => {
  const { id } = await createDraft(database);
  await quotes.recordShare(id, options);

  expect((await getSummary()).status).toBe(expectedStatus);
  expect(await listActivitySentences(database, id)).toEqual([...expectedSentences, 'Quote created']);
});

it('keeps the status when an accepted quote is sent again', async () => {
  const { id } = await createSentQuote(database);
  await quotes.markAccepted(id);
  await quotes.recordShare(id, { outcome: 'sent', markSent: true });

  expect((await getSummary()).status).toBe('Accepted');
});

it('lists the last entry first after the clock was set back', async () => {
  const { id } = await createDraft(database);
  clock.setNow(new Date(2020, 0, 1));
  await quotes.recordPrint(id);

  expect(await listActivitySentences(database, id)).toEqual(['Printed', 'Quote created']);
});
