import { execFileSync } from 'node:child_process';

import { createDraft, createSentQuote, FIRST_PAGE, openTestDatabase } from '../../test/database/testDatabase';

const month = '2027-03';

let database, quotes, dashboard;
beforeEach(async () => {
  database = await openTestDatabase();
  ({ quotes, dashboard } = database);
});

async function createMixedQuotes() {
  await quotes.markAccepted((await createSentQuote(database, { title: 'Accepted', taxRate: 20 })).id);
  await quotes.markAccepted((await createSentQuote(database, { title: 'Euro', currency: 'EUR' })).id);
  await quotes.markDeclined((await createSentQuote(database, { title: 'Declined' })).id);
  await createSentQuote(database, { title: 'Expired', issueDate: '2027-01-01' });
  await createSentQuote(database, { title: 'Sent', validityDays: 7 });
  await createDraft(database, { title: 'Draft' });
  await quotes.expireQuotes();
}

it('shows zeros and no rate on first run', async () => {
  expect(await dashboard.getDashboard(month)).toMatchObject({
    counts: { created: 0, sent: 0, accepted: 0, declined: 0 },
    acceptedValueMinor: 0,
    acceptanceRate: null,
    recentQuotes: [],
    followUp: { count: 0, quotes: [] },
  });
});

it('counts every currency, and sums only the default one with its tax', async () => {
  await createMixedQuotes();

  expect(await dashboard.getDashboard(month)).toMatchObject({
    counts: { created: 6, sent: 5, accepted: 2, declined: 1 },
    acceptedValueMinor: 12_000,
    excludedQuoteCount: 1,
    acceptanceRate: 0.5,
    recentQuotes: ['Draft', 'Sent', 'Expired', 'Declined', 'Euro'].map((title) => ({ title })),
  });
});

it.each([
  [{ kind: 'sent', month }, ['Sent', 'Expired', 'Declined', 'Euro', 'Accepted']],
  [{ kind: 'accepted', month }, ['Euro', 'Accepted']],
  [{ kind: 'declined', month }, ['Declined']],
  [{ kind: 'decided', month }, ['Expired', 'Declined', 'Euro', 'Accepted']],
  [{ kind: 'acceptedValue', month, currency: 'USD' }, ['Accepted']],
  [{ kind: 'acceptedOtherCurrency', month, currency: 'USD' }, ['Euro']],
  [{ kind: 'expiring', lastDate: '2027-03-25' }, ['Sent']],
  [{ kind: 'created', month: '2027-02' }, []],
])('lists the quotes behind the figure %j', async (scope, expectedTitles) => {
  await createMixedQuotes();

  expect((await quotes.listQuotes({ scope }, FIRST_PAGE)).items.map((quote) => quote.title)).toEqual(
    expectedTitles,
  );
});

it('puts the rate in the month of sending, and the value in the month of the answer', async () => {
  const { id } = await createSentQuote(database);
  database.device.clock.setNow(new Date(2027, 3, 2));
  await quotes.markAccepted(id);

  expect(await dashboard.getDashboard(month)).toMatchObject({ acceptanceRate: 1, acceptedValueMinor: 0 });
  expect(await dashboard.getDashboard('2027-04')).toMatchObject({
    acceptanceRate: null,
    acceptedValueMinor: 10_000,
  });
});

it('charts the six months that end at the selected one', async () => {
  await quotes.markAccepted((await createSentQuote(database)).id);
  const { monthlyValues } = await dashboard.getDashboard('2027-05');

  expect(monthlyValues.map((value) => `${value.month} ${value.valueMinor}`)).toEqual([
    '2026-12 0',
    '2027-01 0',
    '2027-02 0',
    '2027-03 10000',
    '2027-04 0',
    '2027-05 0',
  ]);
});

it('counts a reverted quote only as created', async () => {
  const { id } = await createSentQuote(database);
  await quotes.markAccepted(id);
  await quotes.revertToDraft(id);

  expect(await dashboard.getDashboard(month)).toMatchObject({
    counts: { created: 1, sent: 0, accepted: 0, declined: 0 },
    acceptedValueMinor: 0,
    acceptanceRate: null,
  });
});

it('follows up Sent quotes that expire within 7 days, soonest first', async () => {
  for (const validityDays of [8, 7, 0, 5, 2]) await createSentQuote(database, { validityDays });

  expect((await dashboard.getDashboard('2020-01')).followUp).toMatchObject({
    count: 4,
    lastDate: '2027-03-25',
    quotes: [{ validUntil: '2027-03-18' }, { validUntil: '2027-03-20' }, { validUntil: '2027-03-23' }],
  });
});

it.each([
  ['America/Los_Angeles', '2027-03-01T08:00:00Z', '2027-04-01T07:00:00Z'],
  ['Australia/Sydney', '2027-02-28T13:00:00Z', '2027-03-31T13:00:00Z'],
])('splits months at local midnight in %s', (timeZone, startOfMarch, startOfApril) => {
  // Jest's copy of process.env cannot change the time zone, so the scenario runs in a child process.
  const output = execFileSync(
    process.execPath,
    [
      '--import',
      'tsx',
      require.resolve('../../test/database/printBoundaryDashboards'),
      startOfMarch,
      startOfApril,
    ],
    { env: { ...process.env, TZ: timeZone }, encoding: 'utf8' },
  );
  const buildFigures = (instantCount, acceptedValueMinor) => ({
    counts: { created: 3 * instantCount, sent: 2 * instantCount, accepted: 2 * instantCount },
    excludedQuoteCount: instantCount,
    acceptedValueMinor,
  });

  expect(JSON.parse(output)).toMatchObject([buildFigures(1, 1), buildFigures(2, 110), buildFigures(1, 1000)]);
});
