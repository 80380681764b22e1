import { createLibraryLineItem, describeOtherCurrencies, expandLibraryEntry } from './libraryLineItems';
import { buildServiceInput } from '../../test/builders';

const buildService = (overrides = {}) => ({ ...buildServiceInput(overrides), id: 'service-1' });

it('creates a line of quantity 1 from a service', () => {
  const [item] = expandLibraryEntry(buildService({ description: 'Measure' }));

  expect(createLibraryLineItem('line-1', item, 'USD')).toMatchObject({
    name: 'Site survey',
    description: 'Measure',
    quantity: 1,
    unit: 'visit',
    unitPriceMinor: 15000,
    sourceServiceId: 'service-1',
    packageName: null,
  });
});

it('tags the lines of a package with its name', () => {
  const [item] = expandLibraryEntry({ name: 'Fit-out', items: [{ service: buildService(), quantity: 2.5 }] });

  expect(createLibraryLineItem('line-1', item, 'USD')).toMatchObject({
    quantity: 2.5,
    packageName: 'Fit-out',
  });
});

it('keeps the displayed price under another currency', () => {
  const [item] = expandLibraryEntry(buildService({ defaultPriceMinor: 9950 }));

  expect(createLibraryLineItem('line-1', item, 'JPY').unitPriceMinor).toBe(100);
});

it('has no notice for prices in the quote’s currency', () => {
  expect(describeOtherCurrencies(expandLibraryEntry(buildService()), 'USD')).toBeNull();
});

it('names each other currency once, and mentions rounding', () => {
  const items = ['EUR', 'USD', 'EUR'].flatMap((currency) =>
    expandLibraryEntry(buildService({ currency, defaultPriceMinor: 9950 })),
  );

  expect(describeOtherCurrencies(items, 'JPY')).toBe(
    'Library prices in EUR and USD keep their numbers and are not converted to JPY. Amounts with decimals are rounded to whole numbers.',
  );
});
