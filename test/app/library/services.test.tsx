import { screen } from '@testing-library/react-native';

import { listButtonLabels, openLibrary, seedLibrary } from './openLibrary';
import { buildLineItem } from '../../builders';
import { withRepositories } from '../../renderApp';
import { seedQuote } from '../../seeds';
import { fillField, findField, pressButton, pressRadio } from '../../userActions';

const PRICE = /[$€¥]/;
const DUPLICATE_MESSAGE = 'This category already has a service with this name. Choose another name.';

async function chooseOption(rowName, optionName) {
  await pressButton(rowName);
  await pressRadio(optionName);
}

describe('list', () => {
  it('groups services by category, with Uncategorized last', async () => {
    await openLibrary('Services');

    expect(
      screen
        .getAllByText(/^(Labor|Uncategorized|Installation|Site survey|Étagère)$/)
        .map(({ props }) => props.children),
    ).toEqual(['Labor', 'Installation', 'Site survey', 'Uncategorized', 'Étagère']);
  });

  it('searches without regard to accents', async () => {
    await openLibrary('Services');

    await fillField('Search services', 'etag');

    expect(listButtonLabels(PRICE)).toEqual(['Étagère, €99.50 each']);
  });

  it('says when nothing matches', async () => {
    await openLibrary('Services');

    await fillField('Search services', 'zinc');

    expect(screen.getByText('No matching services')).toBeOnTheScreen();
  });

  it('exports the services through the share sheet', async () => {
    const { files, sharing } = await openLibrary('Services');

    await pressButton('Import or export services');
    await pressButton('Export services as CSV');

    expect(files.exports.get(sharing.requests[0].uri)).toContain('Installation,,Labor,hr,65.00,USD\r\n');
  });
});

describe('editor', () => {
  it('creates the first service from the empty state', async () => {
    await openLibrary('Services', null);

    await pressButton('New service');
    await fillField('Name', 'Oil finish');
    await fillField('Price', '28,5');
    await fillField('Unit', 'm²');
    await pressButton('Save');

    expect(listButtonLabels(PRICE)).toEqual(['Oil finish, $28.50 per m²']);
  });

  it('shows the name and price errors together', async () => {
    await openLibrary('Services', null);

    await pressButton('New service');
    await fillField('Price', '1.005');
    await pressButton('Save');

    expect((await findField('Name')).props.accessibilityHint).toBe('Enter a name.');
    expect((await findField('Price')).props.accessibilityHint).toBe('Use at most 2 decimal places.');
  });

  it('shows a duplicate name beside the field', async () => {
    await openLibrary('Services');

    await pressButton(/^Installation/);
    await fillField('Name', ' SITE SURVEY ');
    await pressButton('Save');

    expect((await findField('Name')).props.accessibilityHint).toBe(DUPLICATE_MESSAGE);
  });

  it('clears the duplicate name error when the category changes', async () => {
    await openLibrary('Services');
    await pressButton(/^Installation/);
    await fillField('Name', 'Site survey');
    await pressButton('Save');

    await chooseOption('Category, Labor', 'Uncategorized');

    expect(screen.queryByText(DUPLICATE_MESSAGE)).toBeNull();
  });

  it('selects a category that is added on the spot', async () => {
    await openLibrary('Services');
    await pressButton(/^Étagère/);

    await pressButton('New category');
    await fillField('Category name', 'Furniture');
    await pressButton('Save category');

    expect(screen.getByRole('button', { name: 'Category, Furniture' })).toBeOnTheScreen();
  });

  it('keeps the input when a reload fails', async () => {
    const { databaseFile } = await openLibrary('Services');
    await pressButton(/^Installation/);
    await fillField('Name', 'Fitting');
    databaseFile.shouldFailStatement = (sql) => sql.includes('from "services"');

    await pressButton('New category');
    await fillField('Category name', 'Furniture');
    await pressButton('Save category');

    expect(await findField('Name')).toHaveDisplayValue('Fitting');
  });

  it('keeps the displayed number when the currency changes', async () => {
    await openLibrary('Services');
    await pressButton(/^Installation/);

    await chooseOption(/^Currency/, /^JPY/);
    await pressButton('Save');

    expect(listButtonLabels(/^Installation/)).toEqual(['Installation, ¥65 per hr']);
  });

  it('mentions the rounding of a currency change', async () => {
    await openLibrary('Services');
    await pressButton(/^Étagère/);

    await chooseOption(/^Currency/, /^JPY/);

    expect(await findField('Price')).toHaveDisplayValue('100');
    expect(screen.getByText(/rounded to a whole JPY amount/)).toBeOnTheScreen();
  });
});

describe('deletion', () => {
  it('names the packages that contain the service', async () => {
    await openLibrary('Services');

    await pressButton(/^Installation/);
    await pressButton('Delete service');

    expect(screen.getByText(/^It will also be removed from the package “Fit-out”\./)).toBeOnTheScreen();
  });

  it('removes the service from its packages', async () => {
    await openLibrary('Services');

    await pressButton(/^Installation/);
    await pressButton('Delete service');
    await pressButton('Delete');
    await pressRadio('Packages');

    expect(listButtonLabels(PRICE)).toEqual(['Fit-out, 1 service, $150.00 USD']);
  });
});

describe('existing quote lines', () => {
  const EXPECTED_LINE = { name: 'Site survey', unit: 'visit', unitPriceMinor: 15000 };
  let quoteId;

  async function seedQuotedService(repositories) {
    const { survey } = await seedLibrary(repositories);
    const lineItems = [buildLineItem({ ...EXPECTED_LINE, sourceServiceId: survey.id })];
    quoteId = await seedQuote(repositories, { lineItems });
  }

  async function readStoredLines(services) {
    screen.unmount();
    return (await withRepositories(services, ({ quotes }) => quotes.getQuote(quoteId))).lineItems;
  }

  it('are unchanged after their service is edited', async () => {
    const services = await openLibrary('Services', seedQuotedService);

    await pressButton(/^Site survey/);
    await fillField('Name', 'Full survey');
    await fillField('Price', '900');
    await fillField('Unit', 'day');
    await pressButton('Save');

    expect(listButtonLabels(/survey/)).toEqual(['Full survey, $900.00 per day']);
    expect(await readStoredLines(services)).toMatchObject([EXPECTED_LINE]);
  });

  it('are unchanged after their service is deleted', async () => {
    const services = await openLibrary('Services', seedQuotedService);

    await pressButton(/^Site survey/);
    await pressButton('Delete service');
    await pressButton('Delete');

    expect(listButtonLabels(/survey/)).toEqual([]);
    expect(await readStoredLines(services)).toMatchObject([EXPECTED_LINE]);
  });
});
