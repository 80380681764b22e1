import { parseServiceCsv } from './serviceCsv';

const parseLines = (...lines) => parseServiceCsv(Buffer.from(lines.join('\n')), 'EUR');

function parsePrices(priceTexts, currency = 'EUR', decimalSeparator = undefined) {
  const lines = ['Name;Price', ...priceTexts.map((text, index) => `Service ${index};${text}`)];
  const result = parseServiceCsv(Buffer.from(lines.join('\n')), currency, decimalSeparator);
  return { ...result, prices: result.services.map((service) => service.defaultPriceMinor) };
}

const EXPECTED_SERVICE = {
  name: 'Gutter repair',
  description: 'Seal joints',
  categoryName: '',
  unit: '',
  defaultPriceMinor: 8550,
  currency: 'EUR',
};
const DETAILS = { unit: 'm', categoryName: 'Roofing' };

// prettier-ignore
const LAYOUTS = [
  ['an Invoice Ninja report', '"Products report"\n\n"PRODUCTS"\nUser,Product,Notes,Cost', 'me,Gutter repair,Seal joints,85.49999999999999', {}],
  ['Invoice Ninja', 'Product,Notes,Cost,Price,Quantity,Tax Rate 1', 'Gutter repair,Seal joints,30,85.5,1,20', {}],
  ['Zoho', 'Item ID,Item Name,SKU,Description,Rate,Account,Usage unit,Purchase Rate,Purchase Description,Category Name',
    '41,Gutter repair,G1,Seal joints,INR 85.50,Sales,m,INR 30.00,Sealant,Roofing', { ...DETAILS, currency: 'INR' }],
  ['Wave', 'product_name,description,price,sell,buy,income_account', 'Gutter repair,Seal joints,85.50000,True,False,Sales', {}],
  ['FreshBooks', 'Name,Description,Rate,Inventory,Tax 1', 'Gutter repair,Seal joints,85.50,,', {}],
  ['QuickBooks', 'Product/Service Name,Purchase Description,Purchase Cost,Sales Description,SKU,Type,Sales Price / Rate',
    'Roofing:Gutter repair,Sealant,30,Seal joints,G1,Service,85.50', { categoryName: 'Roofing' }],
  ['Xero', '*ItemCode,ItemName,PurchasesDescription,PurchasesUnitPrice,SalesDescription,SalesUnitPrice,SalesTaxRate',
    'G1,Gutter repair,Sealant,30.0000,Seal joints,85.5000,20%', {}],
  ['a French sheet', 'Désignation;Détails;Unité;Prix unitaire HT;Catégorie', 'Gutter repair;Seal joints;m;85,50;Roofing', DETAILS],
  ['a German sheet', 'Bezeichnung;Beschreibung;Einheit;Preis in EUR;Kategorie', 'Gutter repair;Seal joints;m;85,50 €;Roofing', DETAILS],
  ['a Spanish sheet', 'Concepto;Descripción;Unidad;Precio (€);Categoría', 'Gutter repair;Seal joints;m;85,5;Roofing', DETAILS],
  ['a sheet with numbered items', 'Item,Description,Price', '1,Gutter repair,85.50', { description: '' }],
];

describe('layouts', () => {
  it.each(LAYOUTS)('reads %s', (_layout, headerLines, line, overrides) => {
    expect(parseLines(headerLines, line)).toEqual({
      services: [{ ...EXPECTED_SERVICE, ...overrides }],
      skippedRows: [],
      warnings: [],
      ambiguousPrice: null,
    });
  });

  it('names a Xero item by its code if it has no name', () => {
    expect(parseLines('*ItemCode,ItemName,SalesUnitPrice', 'G1,,5').services[0].name).toBe('G1');
  });

  it('sets a blank selling price to 0 with a warning, and never takes the cost', () => {
    const { services, warnings } = parseLines('Name,Cost,Price', 'Sealant,30,');

    expect(services).toMatchObject([{ defaultPriceMinor: 0 }]);
    expect(warnings).toEqual([{ rowNumber: 2, reason: 'There is no price, so it is set to 0.' }]);
  });

  it.each([
    'Retail',
    'RRP',
    'Our price',
    'Price 2027',
    'Price incl. VAT',
    'Price/hr',
    'Prix TTC',
    'Bruttopreis',
  ])('prefers a column headed %s to the cost', (header) => {
    expect(parseLines(`Item,Cost,${header}`, 'Tile,10,25').services[0].defaultPriceMinor).toBe(2500);
  });

  it.each(['Amount', 'Supplier price', 'Total price'])('prefers the cost to a column headed %s', (header) => {
    expect(parseLines(`Item,${header},Cost`, 'Paint,3,12').services[0].defaultPriceMinor).toBe(1200);
  });

  it('skips a heading, a row without a name, and a total', () => {
    const { services, skippedRows } = parseLines(
      'Name,Price',
      'ROOFING,',
      'Total rewire,5',
      ',6',
      'Total,11',
    );

    expect(services).toMatchObject([{ name: 'Total rewire' }]);
    expect(skippedRows).toEqual([
      { rowNumber: 2, reason: 'There is no price.' },
      { rowNumber: 4, reason: 'There is no name.' },
      { rowNumber: 5, reason: 'This row is a total or a footer.' },
    ]);
  });

  it('refuses a file without a price column', () => {
    expect(() => parseLines('Name,Unit', 'Gutter,m')).toThrow('no column mapped to the service price');
  });
});

describe('prices', () => {
  it.each([
    ['1.250,00 €', 125000],
    ['€1,250.00', 125000],
    ['1 250,5', 125050],
    ['1\u202f250,50\u00a0€', 125050],
    ["CHF 1'250.–", 125000],
    ['Rs.1,23,456', 12345600],
    ['85,-', 8500],
    ['.5', 50],
    ['0', 0],
    ['€ -', 0],
    ['45 each', 4500],
    ['９.５０', 950],
    ['1.25E+03', 125000],
    ['9.779999999999999', 978],
    ['0.30000000000000004', 30],
    ['100000000', 10 ** 10],
  ])('reads %s', (text, expectedMinor) => {
    expect(parsePrices([text]).prices).toEqual([expectedMinor]);
  });

  it.each([
    ['auf Anfrage', 'is not a number'],
    ['from 85', 'is not a number'],
    ['80-120', 'is not a number'],
    ['1.2.3', 'is not a number'],
    ['15%', 'is not a number'],
    ['2k', 'is not a number'],
    ['-5', 'is negative'],
    ['(€5.00)', 'is negative'],
    ['0.125', 'has more decimal places than EUR allows (2)'],
    ['100000000.01', 'is over the limit of €100,000,000.00'],
  ])('skips %s', (text, problem) => {
    expect(parsePrices([text]).skippedRows).toEqual([
      { rowNumber: 2, reason: `The price “${text}” ${problem}.` },
    ]);
  });

  it('takes the unit from a price such as 85/hour', () => {
    expect(parsePrices(['€85/hour', '4 per m²']).services).toMatchObject([
      { defaultPriceMinor: 8500, unit: 'hour' },
      { defaultPriceMinor: 400, unit: 'm²' },
    ]);
  });
});

describe('a price such as 1,250', () => {
  it.each([
    ['85.50', 125000],
    ['1,000,000', 125000],
    ['85,50', 125],
    ['2.000,00', 125],
  ])('is decided by %s in a later row', (otherText, expectedMinor) => {
    expect(parsePrices(['1,250', otherText]).prices[0]).toBe(expectedMinor);
  });

  it.each([[['85']], [['85.50', '85,50']]])('is skipped and reported beside %j', (otherTexts) => {
    const { skippedRows, ambiguousPrice } = parsePrices(['€1,250', ...otherTexts]);

    expect(ambiguousPrice).toBe('1,250');
    expect(skippedRows).toEqual([{ rowNumber: 2, reason: expect.stringContaining('thousands separator') }]);
  });

  it.each([
    ['.', 125000],
    [',', 125],
  ])('follows the chosen decimal separator %j', (decimalSeparator, expectedMinor) => {
    expect(parsePrices(['1,250'], 'EUR', decimalSeparator)).toMatchObject({
      prices: [expectedMinor],
      ambiguousPrice: null,
    });
  });

  it('needs no choice in a currency without decimals', () => {
    expect(parsePrices(['1,250'], 'JPY').prices).toEqual([1250]);
  });
});

describe('currencies', () => {
  it.each([
    ['£5', 'EUR', 'GBP', 500],
    ['5 usd', 'EUR', 'USD', 500],
    ['¥500', 'EUR', 'JPY', 500],
    ['$5', 'CAD', 'CAD', 500],
    ['5 kr.', 'DKK', 'DKK', 500],
  ])('reads %s under the default %s as %s', (text, defaultCurrency, currency, defaultPriceMinor) => {
    expect(parsePrices([text], defaultCurrency)).toMatchObject({
      services: [{ currency, defaultPriceMinor }],
      warnings: [],
    });
  });

  it('takes the currency from the price header', () => {
    expect(parseLines('Name,Price (GBP)', 'A,5').services[0].currency).toBe('GBP');
  });

  it('lets a currency column decide a shared symbol', () => {
    expect(parseLines('Name,Price,Currency', 'A,$5,nzd').services[0].currency).toBe('NZD');
  });

  it('warns when it has to choose among the currencies of a symbol', () => {
    expect(parsePrices(['$5']).warnings).toEqual([
      { rowNumber: 2, reason: '“$” is read as USD. Add a Currency column if that is wrong.' },
    ]);
  });

  it('warns about an unmarked price beside prices in another currency', () => {
    expect(parsePrices(['£5', '6']).warnings).toEqual([
      { rowNumber: 3, reason: expect.stringContaining('It is read as EUR.') },
    ]);
  });

  it.each([
    ['Price', 'A,5,PLN', 'The currency “PLN” is not supported.'],
    ['Price', 'A,R$5,', 'The currency “R$” is not supported.'],
    ['Price (PLN)', 'A,5,', 'The currency “PLN” is not supported.'],
    ['Price', 'A,£5,USD', 'The price is marked with different currencies: USD and £.'],
  ])('skips, under %s, the row %s', (header, line, reason) => {
    expect(parseLines(`Name,${header},Currency`, line).skippedRows).toEqual([{ rowNumber: 2, reason }]);
  });
});
