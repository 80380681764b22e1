import { createQuoteContent, extractQuoteContent, quoteContentSchema } from './quote';
import { buildCompany, buildLineItem, buildQuote } from '../../test/builders';

const parseQuote = (overrides) => quoteContentSchema.safeParse(buildQuote(overrides));

it("fills a new quote from the company's defaults", () => {
  const company = buildCompany({
    defaultCurrency: 'CAD',
    defaultValidityDays: 14,
    defaultTemplate: 'Classic',
    defaultHeading: 'Estimate',
    defaultPaperSize: 'A4',
    defaultDocumentLocale: 'fr-CA',
    defaultTaxName: 'TPS',
    defaultTaxRate: 5,
    defaultSecondTaxName: 'TVQ',
    defaultSecondTaxRate: 9.975,
    defaultPricesIncludeTax: true,
    defaultDepositPercent: 25,
    defaultTerms: 'Net 30',
  });

  expect(createQuoteContent(company, '2027-03-18')).toMatchObject({
    issueDate: '2027-03-18',
    currency: 'CAD',
    validityDays: 14,
    template: 'Classic',
    heading: 'Estimate',
    paperSize: 'A4',
    documentLocale: 'fr-CA',
    taxName: 'TPS',
    taxRate: 5,
    secondTaxName: 'TVQ',
    secondTaxRate: 9.975,
    pricesIncludeTax: true,
    depositType: 'percent',
    depositValue: 25,
    terms: 'Net 30',
  });
});

it('asks for no deposit when the default is 0', () => {
  expect(createQuoteContent(buildCompany(), '2027-03-18').depositType).toBe('none');
});

it('accepts a draft with no client and no lines', () => {
  expect(parseQuote({ clientId: null, lineItems: [] }).success).toBe(true);
});

it('limits a quote to 500 lines', () => {
  expect(parseQuote({ lineItems: Array(500).fill(buildLineItem()) }).success).toBe(true);
  expect(parseQuote({ lineItems: Array(501).fill(buildLineItem()) }).error.issues[0].message).toBe(
    'A quote holds at most 500 items.',
  );
});

describe.each(['discount', 'deposit'])('%s', (portion) => {
  it.each([
    ['none', 0, 1],
    ['percent', 100, 100.001],
    ['fixed', 10 ** 15, 10 ** 15 + 1],
    ['fixed', 0, -1],
    ['fixed', 1, 1.5],
  ])('of type %s accepts %d and refuses %d', (type, validValue, invalidValue) => {
    const parseValue = (value) => parseQuote({ [`${portion}Type`]: type, [`${portion}Value`]: value });

    expect(parseValue(validValue).success).toBe(true);
    expect(parseValue(invalidValue).error.issues).toMatchObject([{ path: [`${portion}Value`] }]);
  });
});

it('extracts the content without number, status or signature', () => {
  const content = buildQuote();

  expect(extractQuoteContent({ ...content, number: 'Q-1', status: 'Sent', signature: null })).toEqual(
    content,
  );
});
