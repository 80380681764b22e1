import { TEMPLATES } from '@/domain/documentOptions';
import { createQuoteDocument } from '@/domain/quoteDocument';

import { renderQuoteHtml } from './renderQuoteHtml';
import { buildClientInput, buildCompany, buildLineItem, buildQuote } from '../../test/builders';

function renderMarkup({
  quote = {},
  company = {},
  client = buildClientInput(),
  logoBase64 = null,
  pageMarginMode = 'css',
} = {}) {
  const sources = {
    quote: buildQuote({ number: 'Q-2027-0042', ...quote }),
    company: buildCompany(company),
    client,
    logoBase64,
  };
  return renderQuoteHtml(createQuoteDocument(sources), { pageMarginMode });
}

function renderText(options) {
  return renderMarkup(options)
    .split('<body>')[1]
    .replace(/<[^>]*>/g, ' ')
    .replace(/\s+/g, ' ');
}

const SIGNATURE = { signerName: 'Elena Marsh', signedOn: '2027-03-19', pathData: 'M10 20L30 40' };

describe('page setup', () => {
  it.each([
    ['A4', 'width=793', 'size: 595pt 842pt'],
    ['Letter', 'width=816', 'size: 612pt 792pt'],
  ])('sets the viewport and page size for %s', (paperSize, expectedViewport, expectedSize) => {
    const markup = renderMarkup({ quote: { paperSize } });

    expect(markup).toContain(`<meta name="viewport" content="${expectedViewport}" />`);
    expect(markup).toContain(expectedSize);
  });

  it.each(TEMPLATES)('emits no @page rule in %s when the margins are native', (template) => {
    expect(renderMarkup({ quote: { template }, pageMarginMode: 'native' })).not.toContain('@page');
  });

  it('forbids every resource but inline images and styles', () => {
    expect(renderMarkup()).toContain(
      `content="default-src 'none'; img-src data:; style-src 'unsafe-inline'"`,
    );
  });

  it('uses the brand colour', () => {
    expect(renderMarkup({ company: { brandColor: '#9F1239' } })).toContain('--fill: #9f1239;');
  });
});

it('escapes every text field', () => {
  const text = '"><script>$&</script>';
  const fillFields = (fieldNames) => Object.fromEntries(fieldNames.map((fieldName) => [fieldName, text]));
  const contactFields = fillFields(['contactName', 'email', 'phone', 'taxId']);

  const markup = renderMarkup({
    company: {
      ...contactFields,
      ...fillFields(['name', 'website', 'paymentDetails', 'footerText']),
      addressLines: [text],
    },
    client: { ...contactFields, ...fillFields(['company', 'address']) },
    quote: {
      ...fillFields(['number', 'title', 'jobSiteAddress', 'taxName', 'secondTaxName', 'notes', 'terms']),
      taxRate: 5,
      secondTaxRate: 5,
      signature: { ...SIGNATURE, signerName: text, pathData: text },
      lineItems: [buildLineItem(fillFields(['name', 'description', 'unit', 'packageName']))],
    },
    logoBase64: text,
  });

  expect(markup).not.toContain('<script');
  // 29 fields, and the number again in the title element.
  expect(markup.split('&#34;&#62;&#60;script&#62;$&#38;&#60;/script&#62;').length - 1).toBe(30);
});

describe('parties and dates', () => {
  it('inlines the logo', () => {
    expect(renderMarkup({ logoBase64: 'iVBORw0K' })).toContain('src="data:image/png;base64,iVBORw0K"');
  });

  it('emits no image without a logo', () => {
    expect(renderMarkup()).not.toContain('<img');
  });

  it('prints the contact name once for a client without a company', () => {
    const client = buildClientInput({ company: '', contactName: 'Priya Nair' });

    expect(renderText({ client })).toContain('Prepared for Priya Nair Issued');
  });

  it("omits the client's private notes", () => {
    expect(renderMarkup({ client: buildClientInput({ notes: 'Pays late' }) })).not.toContain('Pays late');
  });

  it('omits the label of every empty section', () => {
    expect(renderText({ client: null, company: { name: '' }, quote: { lineItems: [] } })).toBe(
      ' Quote Q-2027-0042 Issued March 18, 2027 Valid until April 17, 2027 Item Qty Unit price Amount No items' +
        ' Subtotal $0.00 Total USD $0.00 Accepted by Signature Date ',
    );
  });

  it('prints the heading and dates in the document locale', () => {
    const text = renderText({ quote: { documentLocale: 'de-DE', heading: 'Estimate' } });

    expect(text).toContain('Kostenvoranschlag Q-2027-0042');
    expect(text).toContain('Datum 18. März 2027 Gültig bis 17. April 2027');
  });
});

describe('lines', () => {
  const renderLines = (lineOverrides, quote = {}) =>
    renderText({ quote: { ...quote, lineItems: lineOverrides.map(buildLineItem) } });

  it('prints the package name, quantity, unit, prices and description', () => {
    const line = { packageName: 'Fit-out', quantity: 1.5, unit: 'hr', description: 'Two fitters' };

    expect(renderLines([line])).toContain('Labor · Fit-out 1.5 hr × $100.00 $150.00 Two fitters');
  });

  it('prints a line without a name as Item', () => {
    expect(renderLines([{ name: '' }])).toContain('Amount Item 1 ×');
  });

  it('marks a non-taxable line when a tax applies', () => {
    expect(renderLines([{ name: 'Permit', taxable: false }, {}], { secondTaxRate: 5 })).toContain(
      'Permit · Not taxed 1 × $100.00 $100.00 Labor 1 ×',
    );
  });

  it('does not mark a non-taxable line when no tax applies', () => {
    expect(renderLines([{ taxable: false }])).not.toContain('Not taxed');
  });

  it('prints optional lines after the total, with their sum', () => {
    expect(renderLines([{ name: 'Lighting', optional: true, quantity: 2 }, {}])).toContain(
      'Total USD $100.00 Optional · Not included in the total Qty Unit price Amount' +
        ' Lighting 2 × $100.00 $200.00 Before discount and tax $200.00',
    );
  });

  it('says that the optional sum includes tax when prices do', () => {
    expect(renderLines([{ optional: true }], { taxRate: 10, pricesIncludeTax: true })).toContain(
      'Before discount, including tax $100.00',
    );
  });

  it('prints an optional line that the client selected as an ordinary line', () => {
    const text = renderLines([{ name: 'Lighting', optional: true, selectedByClient: true }]);

    expect(text).toContain('Lighting 1 × $100.00 $100.00 Subtotal $100.00');
    expect(text).not.toContain('Optional');
  });
});

describe('acceptance', () => {
  it('prints the name and date of a signature', () => {
    expect(renderText({ quote: { signature: SIGNATURE } })).toContain(
      'Elena Marsh Accepted by Signature March 19, 2027 Date',
    );
  });

  it('draws the signature in its own coordinate space', () => {
    expect(renderMarkup({ quote: { signature: SIGNATURE } })).toMatch(
      /viewBox="0 0 600 240">\s*<path d="M10 20L30 40"/,
    );
  });
});
