import { fireEvent, screen } from '@testing-library/react-native';

import {
  addCustomItem,
  buildThreeLines,
  getLineLabels,
  openNewQuote,
  openSavedQuote,
  readStoredData,
  saveAndReadQuote,
  seedLibrary,
} from './editorActions';
import { buildClientInput, buildLineItem } from '../../builders';
import { fillField, findField, pressButton, pressControl, pressRadio } from '../../userActions';

async function chooseCurrency(currency) {
  await pressButton(/^Details/);
  await pressButton(/^Currency/);
  await pressRadio(new RegExp(`^${currency}`));
}

async function enterPortion(title, typeLabel, text) {
  await pressButton(new RegExp(`^${title}`));
  await pressRadio(typeLabel);
  await fillField(`${title} ${typeLabel.toLowerCase()}`, text);
}

describe('client', () => {
  it('chooses a recent client with one tap', async () => {
    await openNewQuote(seedLibrary);
    await pressButton('Harbor Studio');

    expect(screen.getByRole('button', { name: 'Client, Harbor Studio' })).toBeOnTheScreen();
  });

  it('finds a client beyond the first page by searching', async () => {
    await openNewQuote(async ({ clients }) => {
      const inputs = Array.from({ length: 40 }, (_, index) =>
        buildClientInput({ company: `Atelier ${index}` }),
      );
      await clients.importClients([...inputs, buildClientInput({ company: 'École Nord' })]);
    });
    await pressButton('Choose or add a client');
    await fillField('Search clients', 'ecole');
    await pressButton('École Nord');

    expect(screen.getByRole('button', { name: 'Client, École Nord' })).toBeOnTheScreen();
  });

  it('creates a client from the search text, and keeps the rest of the quote', async () => {
    await openNewQuote(seedLibrary);
    await fillField('Title', 'Counter');
    await pressButton('Choose or add a client');
    await fillField('Search clients', 'Linden Café');
    await pressButton('New client');
    await pressButton('Add client');

    expect(screen.getByRole('button', { name: 'Client, Linden Café' })).toBeOnTheScreen();
    expect(await findField('Title')).toHaveDisplayValue('Counter');
  });

  it('opens the form for a first client directly, and refuses one without a name', async () => {
    await openNewQuote();
    await pressButton('Choose or add a client');
    await pressButton('Add client');

    expect(screen.getByRole('alert', { name: 'Enter a company or a contact name.' })).toBeOnTheScreen();
  });

  it('removes the client', async () => {
    await openNewQuote(seedLibrary);
    await pressButton('Harbor Studio');
    await pressButton('Client, Harbor Studio');
    await pressButton('No client');

    expect(screen.getByRole('button', { name: 'Choose or add a client' })).toBeOnTheScreen();
  });
});

describe('details', () => {
  it('saves every detail', async () => {
    const services = await openSavedQuote();
    await pressButton(/^Details/);
    await fillField('Title', 'Kitchen');
    await pressButton(/^Issue date/);
    fireEvent.changeText(screen.getByTestId('date-picker'), '2027-04-01');
    await fillField('Valid for', '14');
    expect(screen.getByText('Valid until Apr 15')).toBeOnTheScreen();
    await fillField('Job site', '4 Quay Street');
    for (const option of ['Classic', 'Estimate', 'A4']) await pressRadio(option);
    await pressButton(/^Language/);
    await pressRadio('French (Canada)');
    await pressButton('Done');

    expect(await saveAndReadQuote(services)).toMatchObject({
      title: 'Kitchen',
      issueDate: '2027-04-01',
      validUntil: '2027-04-15',
      jobSiteAddress: '4 Quay Street',
      template: 'Classic',
      heading: 'Estimate',
      paperSize: 'A4',
      documentLocale: 'fr-CA',
    });
  });

  it('does not save a title past its limit', async () => {
    const services = await openNewQuote();
    await fillField('Title', 'x'.repeat(201));
    await pressButton('Save draft');

    expect(screen.getByRole('alert', { name: 'Use at most 200 characters.' })).toBeOnTheScreen();
    expect((await readStoredData(services)).quotes).toEqual([]);
  });

  it('keeps the displayed prices on a currency change, and mentions rounding', async () => {
    await openSavedQuote({ lineItems: [buildLineItem({ unitPriceMinor: 9950 })] });
    await chooseCurrency('JPY');
    expect(
      screen.getByText(/not converted from USD to JPY\. Amounts with decimals are rounded/),
    ).toBeOnTheScreen();
    await pressButton('Done');

    expect(getLineLabels()).toEqual(['Labor, 1 × ¥100, ¥100']);
  });

  it('refuses a currency change that takes a price past its limit', async () => {
    await openSavedQuote({ currency: 'JPY', lineItems: [buildLineItem({ unitPriceMinor: 10 ** 10 })] });
    await chooseCurrency('USD');

    expect(screen.getByRole('alert', { name: /at most 100,000,000 USD/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Currency, JPY/ })).toBeOnTheScreen();
  });

  it('saves notes, and terms that start from the default', async () => {
    const services = await openNewQuote(({ company }) => company.updateCompany({ defaultTerms: 'Net 14.' }));
    await pressButton(/^Notes and terms/);
    expect(await findField('Terms')).toHaveDisplayValue('Net 14.');
    await fillField('Notes', 'Two days.');
    await fillField('Terms', 'Net 30.');
    await pressButton('Done');

    expect(await saveAndReadQuote(services)).toMatchObject({ notes: 'Two days.', terms: 'Net 30.' });
  });
});

describe('discount, tax and deposit', () => {
  it('shows subtotal, discount, tax, optional sum and total', async () => {
    const lineItems = [
      buildLineItem({ quantity: 2 }),
      buildLineItem({ unitPriceMinor: 5000, optional: true }),
    ];
    await openSavedQuote({ lineItems, taxRate: 20 });
    await enterPortion('Discount', 'Percentage', '10');
    await pressButton('Done · Total $216.00');

    expect(screen.getAllByRole('group').map((row) => row.props['aria-label'])).toEqual([
      'Subtotal, $200.00',
      'Discount, −$20.00',
      'Tax, $36.00',
      'Total USD, $216.00',
      'Optional, before discount and tax, $50.00',
    ]);
  });

  it('caps a fixed discount at the subtotal, with a hint', async () => {
    const services = await openSavedQuote({ lineItems: [buildLineItem({ unitPriceMinor: 3000 })] });
    await enterPortion('Discount', 'Amount', '50');
    expect(screen.getByText('The discount is capped at the subtotal, $30.00.')).toBeOnTheScreen();
    await pressButton(/^Done/);

    expect((await saveAndReadQuote(services)).discountValue).toBe(3000);
  });

  it('reapplies the cap when a line changes, without losing the discount to a half-typed price', async () => {
    await openSavedQuote({ discountType: 'fixed', discountValue: 5000 });
    await pressButton(/^Labor/);
    await fillField('Unit price', '4');
    await fillField('Unit price', '40');
    await pressButton(/^Done/);

    expect(screen.getByRole('button', { name: 'Discount, $40.00' })).toBeOnTheScreen();
    expect(screen.getByText('The discount is capped at the subtotal, $40.00.')).toBeOnTheScreen();
  });

  it('resets the discount when its type changes', async () => {
    await openSavedQuote({ discountType: 'fixed', discountValue: 5000 });
    await pressButton(/^Discount/);
    await pressRadio('Percentage');

    expect(await findField('Discount percentage')).toHaveDisplayValue('');
    expect(screen.getByRole('button', { name: 'Done · Total $100.00' })).toBeOnTheScreen();
  });

  it('refuses a percentage over 100', async () => {
    await openSavedQuote();
    await enterPortion('Discount', 'Percentage', '100.5');

    expect(screen.getByRole('alert', { name: 'Enter a number from 0 to 100.' })).toBeOnTheScreen();
  });

  it('shows two named taxes', async () => {
    await openNewQuote();
    await addCustomItem('Renovation', '18450.10');
    await pressButton(/^Tax/);
    await fillField('Tax rate', '5');
    await fillField('Tax name', 'TPS');
    await pressButton('Add a second tax');
    await fillField('Second tax rate', '9.975');
    await fillField('Second tax name', 'TVQ');
    await pressButton('Done · Total $21,213.01');

    expect(screen.getByLabelText('TPS, $922.51')).toBeOnTheScreen();
    expect(screen.getByLabelText('TVQ, $1,840.40')).toBeOnTheScreen();
  });

  it('shows an included tax without adding it', async () => {
    await openSavedQuote({ taxName: 'GST', taxRate: 10 });
    await pressButton(/^Tax/);
    await pressControl('switch', 'Prices include tax');
    await pressButton('Done · Total $100.00');

    expect(screen.getByLabelText('GST included, $9.09')).toBeOnTheScreen();
  });

  it('shows a fixed deposit as capped, and keeps it as typed', async () => {
    const services = await openSavedQuote({ taxRate: 20 });
    await enterPortion('Deposit', 'Amount', '500');
    expect(screen.getByText('The deposit is capped at the total, $120.00.')).toBeOnTheScreen();
    await pressButton(/^Done/);

    expect(await saveAndReadQuote(services)).toMatchObject({ depositType: 'fixed', depositValue: 50000 });
  });
});

describe('Adjust prices', () => {
  async function applyPreset(label) {
    await pressButton('Adjust prices');
    await pressRadio(label);
    await pressButton('Apply');
  }
  const getPrices = (quote) => quote.lineItems.map(({ unitPriceMinor }) => unitPriceMinor);
  const getFactors = (quote) =>
    quote.activity.filter(({ kind }) => kind === 'priceAdjusted').map(({ detail }) => detail);

  it('previews the new total', async () => {
    await openSavedQuote({ lineItems: buildThreeLines() });
    await pressButton('Adjust prices');
    await pressRadio('×1.1');

    expect(screen.getByLabelText('New total, $131.95, now $119.95')).toBeOnTheScreen();
  });

  it('changes every price, optional lines included, and is logged on save', async () => {
    const services = await openSavedQuote({ lineItems: buildThreeLines() });
    await applyPreset('×1.1');

    const quote = await saveAndReadQuote(services);
    expect(getPrices(quote)).toEqual([11000, 2195, 5500]);
    expect(getFactors(quote)).toEqual(['1.1']);
  });

  it('applies a custom factor to the selected lines only', async () => {
    const services = await openSavedQuote({ lineItems: buildThreeLines() });
    await pressButton('Adjust prices');
    await fillField('Multiply by', '2');
    await pressButton('Apply to, All items');
    await pressButton('Select none');
    await pressControl('checkbox', 'Fitting');
    await pressButton('Done · 1 selected');
    await pressButton('Apply');

    expect(getPrices(await saveAndReadQuote(services))).toEqual([10000, 3990, 5000]);
  });

  it('undoes the last adjustment, and does not log it', async () => {
    const services = await openSavedQuote({ lineItems: buildThreeLines() });
    await applyPreset('×1.1');
    await applyPreset('×0.9');
    await pressButton('Undo');

    const quote = await saveAndReadQuote(services);
    expect(getPrices(quote)).toEqual([11000, 2195, 5500]);
    expect(getFactors(quote)).toEqual(['1.1']);
  });

  it.each([
    ['101', 'Enter a number from 0.01 to 100.'],
    ['1', 'This changes no price. Try another factor or other items.'],
  ])('refuses the factor %s', async (factorText, expectedMessage) => {
    await openSavedQuote();
    await pressButton('Adjust prices');
    await fillField('Multiply by', factorText);
    await pressButton('Apply');

    expect(screen.getByRole('alert', { name: expectedMessage })).toBeOnTheScreen();
  });

  it('is refused as a whole when one price would exceed its limit', async () => {
    const lineItems = [buildLineItem(), buildLineItem({ unitPriceMinor: 10 ** 10 })];
    const services = await openSavedQuote({ lineItems });
    await applyPreset('×1.1');
    expect(screen.getByRole('alert', { name: /at most 100,000,000 USD, and item 2/ })).toBeOnTheScreen();
    await pressButton('Close');

    expect(getPrices(await saveAndReadQuote(services))).toEqual([10000, 10 ** 10]);
  });
});
