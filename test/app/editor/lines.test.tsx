import { fireEvent, screen } from '@testing-library/react-native';

import {
  addCustomItem,
  buildThreeLines,
  getLineLabels,
  getLineNames,
  openNewQuote,
  openSavedQuote,
  saveAndReadQuote,
  seedLibrary,
} from './editorActions';
import { buildLineItem, buildServiceInput } from '../../builders';
import { fillField, flushUpdates, pressButton, pressControl, pressRadio } from '../../userActions';

/** Line totals of 999,990,000,000,000 minor units, just under the subtotal limit. */
const buildLargestLine = (overrides) =>
  buildLineItem({ quantity: 99_999, unitPriceMinor: 10 ** 10, ...overrides });
const SUBTOTAL_LIMIT_MESSAGE = /can add up to at most 10 trillion/;

const getCheckboxLabels = () => screen.getAllByRole('checkbox').map((row) => row.props.accessibilityLabel);

describe('line sheet', () => {
  it('adds a custom line with every field', async () => {
    const services = await openNewQuote();
    await pressButton('Custom item');
    await fillField('Name', 'Installation');
    await fillField('Description', 'Two fitters');
    await fillField('Quantity', '1,5');
    await fillField('Unit', 'hr');
    await fillField('Unit price', '65');
    await pressControl('switch', 'Optional');
    await pressButton('Done · $97.50');

    expect((await saveAndReadQuote(services)).lineItems).toMatchObject([
      {
        name: 'Installation',
        description: 'Two fitters',
        quantity: 1.5,
        unit: 'hr',
        unitPriceMinor: 6500,
        optional: true,
      },
    ]);
  });

  it('leaves nothing behind when a custom line is dismissed untouched', async () => {
    await openNewQuote();
    await pressButton('Custom item');
    await pressButton('Close');
    expect(getLineNames()).toEqual([]);

    await pressButton('Back');
    expect(screen.getByRole('tab', { name: 'Quotes' })).toBeOnTheScreen();
  });

  it('updates the total while a price is typed', async () => {
    await openSavedQuote();
    await pressButton(/^Labor/);
    await fillField('Unit price', '12.5');

    expect(screen.getByLabelText('Total USD, $12.50', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it.each([
    ['Quantity', '100000', 'Enter a number from 0.001 to 99999.'],
    ['Unit price', '1.005', 'Use at most 2 decimal places.'],
    ['Name', 'x'.repeat(201), 'Use at most 200 characters.'],
  ])('refuses an invalid %s at once', async (label, text, expectedMessage) => {
    await openSavedQuote();
    await pressButton(/^Labor/);
    await fillField(label, text);

    expect(screen.getByRole('alert', { name: expectedMessage })).toBeOnTheScreen();
  });

  it('reports a quantity of 0 only on Done, because it may become 0.5', async () => {
    await openSavedQuote();
    await pressButton(/^Labor/);
    await fillField('Quantity', '0');
    expect(screen.queryByRole('alert')).toBeNull();

    await pressButton('Done');
    expect(screen.getByRole('alert', { name: 'Enter a number from 0.001 to 99999.' })).toBeOnTheScreen();
  });

  it('restores the line when invalid input is discarded', async () => {
    await openSavedQuote();
    await pressButton(/^Labor/);
    await fillField('Quantity', '10000');
    await fillField('Quantity', '100000');
    await pressButton('Close');
    await pressButton('Discard');

    expect(getLineLabels()).toEqual(['Labor, 1 × $100.00, $100.00']);
  });

  it('hides Taxable while the quote has no tax', async () => {
    await openSavedQuote();
    await pressButton(/^Labor/);

    expect(screen.queryByRole('switch', { name: 'Taxable' })).toBeNull();
  });

  it('takes a line that is not taxable out of the tax', async () => {
    await openSavedQuote({ taxRate: 20 });
    await pressButton(/^Labor/);
    await pressControl('switch', 'Taxable');
    await pressButton(/^Done/);

    expect(screen.getByLabelText('Tax, $0.00')).toBeOnTheScreen();
  });

  it('saves a custom line to the library', async () => {
    await openNewQuote();
    await addCustomItem('Skirting', '19.90');
    await pressButton(/^Skirting/);
    await pressButton('Save to library');
    expect(screen.queryByRole('button', { name: 'Save to library' })).toBeNull();

    await pressButton(/^Done/);
    await pressButton('Add from library');
    expect(getCheckboxLabels()).toEqual(['Skirting, Uncategorized, $19.90']);
  });

  it.each([
    ['oak SHELF', 'Your library already has a service with this name. Choose another name.'],
    ['', 'Enter a name to save this to your library.'],
  ])('refuses to save the name "%s" to the library', async (name, expectedMessage) => {
    await openNewQuote(seedLibrary);
    await pressButton('Custom item');
    await fillField('Name', name);
    await pressButton('Save to library');

    expect(screen.getByRole('alert', { name: expectedMessage })).toBeOnTheScreen();
  });
});

describe('order and deletion', () => {
  it('moves a line with the buttons of its sheet', async () => {
    const services = await openSavedQuote({ lineItems: buildThreeLines() });
    await pressButton(/^Survey/);
    await pressButton('Move down');
    await pressButton('Move down');
    await pressButton('Move up');
    await pressButton(/^Done/);

    const { lineItems } = await saveAndReadQuote(services);
    expect(lineItems.map(({ name }) => name)).toEqual(['Fitting', 'Survey', 'Lighting']);
  });

  it('moves a line with an accessibility action', async () => {
    await openSavedQuote({ lineItems: buildThreeLines() });
    fireEvent(screen.getByRole('button', { name: /^Lighting/ }), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveUp' },
    });
    await flushUpdates();

    expect(getLineNames()).toEqual(['Survey', 'Lighting', 'Fitting']);
  });

  it('plays a haptic when a drag starts', async () => {
    const { haptics } = await openSavedQuote();
    fireEvent(screen.getByTestId('drag-handle', { includeHiddenElements: true }), 'pressIn');
    await flushUpdates();

    expect(haptics.playedKinds).toEqual(['dragStart']);
  });

  it('restores a deleted line at its index on Undo', async () => {
    await openSavedQuote({ lineItems: buildThreeLines() });
    await pressButton(/^Fitting/);
    await pressButton('Delete item');
    expect(getLineNames()).toEqual(['Survey', 'Lighting']);

    await pressButton('Undo');
    expect(getLineNames()).toEqual(['Survey', 'Fitting', 'Lighting']);
  });

  it('keeps the displayed price of a line that is restored after a currency change', async () => {
    await openSavedQuote();
    await pressButton(/^Labor/);
    await pressButton('Delete item');
    await pressButton(/^Details/);
    await pressButton(/^Currency/);
    await pressRadio(/^JPY/);
    await pressButton('Done');
    await pressButton('Undo');

    expect(getLineLabels()).toEqual(['Labor, 1 × ¥100, ¥100']);
  });
});

describe('library', () => {
  it('adds a frequent service with one tap', async () => {
    await openNewQuote(seedLibrary);
    await pressButton('Add Site survey');

    expect(getLineLabels()).toEqual(['Site survey, 1 visit × $150.00, $150.00']);
  });

  it('expands a package into tagged lines', async () => {
    await openNewQuote(seedLibrary);
    await pressButton('Add from library');
    await pressControl('checkbox', /^Fit-out/);
    await pressButton('Add 2 items · $450.00');

    expect(getLineLabels()).toEqual([
      'Site survey, 1 visit × $150.00, $150.00, Fit-out',
      'Oak shelf, 2.5 m × $120.00, $300.00, Fit-out',
    ]);
  });

  it('keeps the selection across a search', async () => {
    await openNewQuote(seedLibrary);
    await pressButton('Add from library');
    await pressControl('checkbox', /^Site survey/);
    await fillField('Search the library', 'shelf');
    expect(getCheckboxLabels()).toEqual(['Oak shelf, Uncategorized · per m, $120.00']);
    await pressControl('checkbox', /^Oak shelf/);
    await pressButton(/^Add 2 items/);

    expect(getLineNames()).toEqual(['Site survey', 'Oak shelf']);
  });

  it.each([
    ['Labor', 'Site survey, Labor · per visit, $150.00'],
    ['Uncategorized', 'Oak shelf, Uncategorized · per m, $120.00'],
    ['Packages', 'Fit-out, Package · 2 services, $450.00'],
  ])('filters by %s', async (filterName, expectedLabel) => {
    await openNewQuote(seedLibrary);
    await pressButton('Add from library');
    await pressRadio(filterName);

    expect(getCheckboxLabels()).toEqual([expectedLabel]);
  });

  it('inserts a price of another currency unconverted, with a notice', async () => {
    await openNewQuote(({ services }) => services.createService(buildServiceInput({ currency: 'EUR' })));
    await pressButton('Add Site survey');

    expect(getLineLabels()).toEqual(['Site survey, 1 visit × $150.00, $150.00']);
    expect(
      screen.getByText('Library prices in EUR keep their numbers and are not converted to USD.'),
    ).toBeOnTheScreen();
  });

  it('leads from an empty library to a custom item', async () => {
    await openNewQuote();
    await pressButton('Add from library');
    expect(screen.getByText('Your library is empty')).toBeOnTheScreen();

    await pressButton('Custom item');
    expect(screen.getByRole('heading', { name: 'New item' })).toBeOnTheScreen();
  });
});

describe('limits', () => {
  it('accepts line 500 and refuses line 501', async () => {
    const lineItems = Array.from({ length: 499 }, () => buildLineItem());
    const services = await openSavedQuote({ lineItems }, seedLibrary);
    await pressButton('Add Site survey');
    await pressButton('Custom item');
    expect(screen.getByRole('alert', { name: 'A quote holds at most 500 items.' })).toBeOnTheScreen();

    expect((await saveAndReadQuote(services)).lineItems).toHaveLength(500);
  });

  it('refuses a toggle that takes the subtotal past its limit', async () => {
    await openSavedQuote({
      lineItems: [buildLargestLine({}), buildLargestLine({ name: 'Extra', optional: true })],
    });
    await pressButton(/^Extra/);
    await pressControl('switch', 'Optional');

    expect(screen.getByText(SUBTOTAL_LIMIT_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
  });

  it('refuses an Undo that takes the subtotal past its limit', async () => {
    await openSavedQuote({
      lineItems: [buildLargestLine({}), buildLargestLine({ name: 'Extra', optional: true })],
    });
    await pressButton(/^Labor/);
    await pressButton('Delete item');
    await pressButton(/^Extra/);
    await pressControl('switch', 'Optional');
    await pressButton(/^Done/);
    await pressButton('Undo');

    expect(screen.getByRole('alert', { name: SUBTOTAL_LIMIT_MESSAGE })).toBeOnTheScreen();
    expect(getLineNames()).toEqual(['Extra']);
  });
});
