import { act, screen } from '@testing-library/react-native';

import { CLASSIC_STYLESHEET } from '@/pdf/stylesheets/classic';

import {
  addClientInline,
  addLine,
  editInSheet,
  editSettings,
  fillFields,
  getPdfText,
  startQuote,
} from './acceptanceActions';
import {
  getLineLabels,
  openNewQuote,
  openSavedQuote,
  readStoredData,
  seedLibrary,
} from '../app/editor/editorActions';
import { getActivity, getHeadline, openQuote, seedClientQuote } from '../app/quotes/quoteFixtures';
import { buildClientInput, buildLineItem } from '../builders';
import { createServices, launchApp, renderApp } from '../renderApp';
import { seedQuote } from '../seeds';
import { fillField, flushUpdates, openTab, pressButton, pressControl, pressRadio } from '../userActions';

it('acceptance 1: a fresh install shows an empty state in every tab', async () => {
  await renderApp();

  expect(await screen.findByRole('button', { name: 'Created, 0' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Acceptance rate/ })).toHaveTextContent(/^—/);
  expect(screen.getByText('Send your first quote')).toBeOnTheScreen();
  for (const [tabName, prompt] of [
    ['Quotes', 'No quotes yet'],
    ['Clients', 'No clients yet'],
    ['Library', 'No services yet'],
    ['Settings', 'Add your company details'],
  ]) {
    await openTab(tabName);
    expect(screen.getByText(prompt)).toBeOnTheScreen();
  }
});

it('acceptance 2: the first quote of 2025 is Q-2025-0001, and the next sequence number is 2', async () => {
  const services = await createServices(({ company }) =>
    company.updateCompany({ name: 'Alder Joinery', numberFormat: 'Q-{YYYY}-{SEQ:4}', nextSeq: 1 }),
  );
  services.clock.setNow(new Date(2025, 5, 2, 10));
  await launchApp(services);

  await startQuote();
  await pressButton('Save draft');

  expect(screen.getByRole('heading', { name: 'Q-2025-0001' })).toBeOnTheScreen();
  expect((await readStoredData(services)).nextSeq).toBe(2);
});

it('acceptance 3: the totals follow discount and tax, and leave out the optional line', async () => {
  await openNewQuote();

  await addLine({ Quantity: '2', 'Unit price': '100.00' });
  await addLine({ 'Unit price': '50.00' }, ['Optional']);
  await editInSheet('Discount', async () => {
    await pressRadio('Percentage');
    await fillField('Discount percentage', '10');
  });
  await editInSheet('Tax', () => fillField('Tax rate', '20'));

  expect(screen.getByLabelText('Subtotal, $200.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Discount, −$20.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Tax, $36.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Total USD, $216.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Optional, before discount and tax, $50.00')).toBeOnTheScreen();
});

it('acceptance 4: a fixed discount of 50.00 is capped at a subtotal of 30.00, with a hint', async () => {
  await openSavedQuote({ lineItems: [buildLineItem({ unitPriceMinor: 3000 })] });

  await editInSheet('Discount', async () => {
    await pressRadio('Amount');
    await fillField('Discount amount', '50.00');
  });

  expect(screen.getByLabelText('Discount, −$30.00')).toBeOnTheScreen();
  expect(screen.getByText('The discount is capped at the subtotal, $30.00.')).toBeOnTheScreen();
});

it('acceptance 5: ×1.1 raises each price by 10%, rounded to the cent, and is logged', async () => {
  const lineItems = [10000, 1995, 333].map((unitPriceMinor) => buildLineItem({ unitPriceMinor }));
  const services = await openSavedQuote({ lineItems });

  await pressButton('Adjust prices');
  await pressRadio('×1.1');
  await pressButton('Apply');
  await pressButton('Save draft');

  expect(getActivity()).toContain('Prices adjusted ×1.1');
  const [quote] = (await readStoredData(services)).quotes;
  expect(quote.lineItems.map(({ unitPriceMinor }) => unitPriceMinor)).toEqual([11000, 2195, 366]);
});

it('acceptance 6: a package adds its two services, tagged and at their library prices', async () => {
  await openNewQuote(seedLibrary);

  await pressButton('Add from library');
  await pressControl('checkbox', /^Fit-out/);
  await pressButton(/^Add 2 items/);

  expect(getLineLabels()).toEqual([
    'Site survey, 1 visit × $150.00, $150.00, Fit-out',
    'Oak shelf, 2.5 m × $120.00, $300.00, Fit-out',
  ]);
});

it('acceptance 7: a sent quote that was valid until yesterday expires when the list opens', async () => {
  const services = await renderApp((repositories) =>
    seedClientQuote(repositories, 'Sent', { validityDays: 0 }),
  );
  await flushUpdates();
  services.clock.setNow(new Date(2027, 2, 19, 0, 1));

  await openTab('Quotes');

  expect(screen.getByRole('button', { name: /^Q-2027-0001.*Expired/ })).toBeOnTheScreen();
  const [quote] = (await readStoredData(services)).quotes;
  expect(quote.activity[0]).toMatchObject({ kind: 'statusChanged', detail: 'Expired' });
});

it('acceptance 8: a duplicate of an accepted quote is a new draft, dated today, with the same lines', async () => {
  const lineItem = buildLineItem({ name: 'Oak shelf', quantity: 2.5 });
  const services = await openQuote('Accepted', { issueDate: '2027-03-01', lineItems: [lineItem] });

  await pressButton('Duplicate');

  expect(screen.getByRole('heading', { name: 'Q-2027-0002' })).toBeOnTheScreen();
  expect((await readStoredData(services)).quotes).toMatchObject([
    { status: 'Draft', issueDate: '2027-03-18', lineItems: [{ ...lineItem, id: expect.any(String) }] },
    { status: 'Accepted', issueDate: '2027-03-01', number: 'Q-2027-0001', lineItems: [lineItem] },
  ]);
});

it('acceptance 9: a client with 3 quotes lists them, and has Archive in place of Delete', async () => {
  await renderApp(async (repositories) => {
    const { id: clientId } = await repositories.clients.createClient(buildClientInput());
    for (const title of ['Desk', 'Table', 'Wall']) {
      await seedQuote(repositories, { clientId, title });
    }
  });

  await openTab('Clients');
  await pressButton(/^Harbor Studio/);

  expect(screen.getAllByRole('button', { name: /^Q-2027-/ })).toHaveLength(3);
  expect(screen.getByRole('button', { name: 'Archive client' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete client' })).toBeNull();
});

it('acceptance 10: a shared PDF has the logo, euro amounts and the template, and is logged', async () => {
  const services = await renderApp((repositories) =>
    seedClientQuote(repositories, 'Draft', { currency: 'EUR', template: 'Classic' }),
  );
  await editSettings('Company', () => pressButton('Add logo'));
  await openTab('Quotes');
  await pressButton(/^Q-2027-0001/);
  services.sharing.outcome = 'pending';

  await pressButton('Share PDF');
  expect(screen.queryByText('Did you send the PDF?')).toBeNull();
  await act(async () => services.sharing.closeShareSheet());
  await pressButton('I sent it');

  expect(services.sharing.requests).toMatchObject([
    { uri: 'file:///cache/exports/Q-2027-0001.pdf', mimeType: 'application/pdf' },
  ]);
  const [{ html }] = services.pdf.requests;
  expect(html).toContain(`data:image/png;base64,${services.photos.pngBase64}`);
  expect(html).toContain(CLASSIC_STYLESHEET);
  expect(getPdfText(services)).toContain('Total EUR €100.00');
  expect(getActivity()).toContain('PDF exported');
});

it('acceptance 11: denied photo access is explained, and the app keeps working', async () => {
  const { photos } = await renderApp();
  photos.outcome = 'denied';

  await editSettings('Company', async () => {
    await pressButton('Add logo');
    expect(screen.getByText(/allow access/)).toBeOnTheScreen();
    await fillField('Company name', 'Alder Joinery');
  });

  expect(screen.getByRole('button', { name: /^Company, Alder Joinery/ })).toBeOnTheScreen();
});

describe('without a network', () => {
  const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket'];
  const originalGlobals = Object.fromEntries(NETWORK_GLOBALS.map((name) => [name, globalThis[name]]));
  const requestNetwork = jest.fn(() => {
    throw new Error('Network request in airplane mode');
  });

  beforeEach(() => NETWORK_GLOBALS.forEach((name) => (globalThis[name] = requestNetwork)));
  afterEach(() => Object.assign(globalThis, originalGlobals));

  it('acceptance 12: a client, a service and a quote are created and exported', async () => {
    const services = await renderApp();

    await openTab('Library');
    await pressButton('New service');
    await fillFields({ Name: 'Call-out', Price: '85' });
    await pressButton('Save');
    await startQuote();
    await addClientInline({ Company: 'Harbor Studio' });
    await pressButton('Add Call-out');
    await pressButton('Save & share');
    await pressButton('I sent it');

    expect(getHeadline().getByText('Sent')).toBeOnTheScreen();
    expect(requestNetwork).not.toHaveBeenCalled();
    expect(services.pdf.requests[0].html).not.toMatch(/https?:/);
  });
});
