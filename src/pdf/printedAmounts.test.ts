import fc from 'fast-check';

import { CURRENCY_CODES } from '@/domain/currency';
import { DOCUMENT_LOCALES } from '@/domain/documentOptions';
import { createQuoteDocument } from '@/domain/quoteDocument';

import { renderQuoteHtml } from './renderQuoteHtml';
import { buildCompany, buildLineItem, buildQuote } from '../../test/builders';

// These properties read the amounts back from the HTML, so they cover formatting as well as arithmetic.

const PROPERTY_OPTIONS = { seed: 5, numRuns: 300 };

const percentArbitrary = fc.integer({ min: 0, max: 100_000 }).map((thousandths) => thousandths / 1000);
const portionArbitrary = fc.oneof(
  fc.constant(['none', 0]),
  fc.tuple(fc.constant('percent'), percentArbitrary),
  fc.tuple(fc.constant('fixed'), fc.nat()),
);
const lineItemArbitrary = fc
  .record({
    quantity: fc.integer({ min: 1, max: 9_999_000 }).map((thousandths) => thousandths / 1000),
    unitPriceMinor: fc.oneof(fc.nat(10_000), fc.integer({ min: 0, max: 10 ** 10 })),
    optional: fc.boolean(),
    selectedByClient: fc.boolean(),
    taxable: fc.boolean(),
  })
  .map(buildLineItem);
const quoteArbitrary = fc
  .record({
    lineItems: fc.array(lineItemArbitrary, { maxLength: 10 }),
    currency: fc.constantFrom(...CURRENCY_CODES),
    documentLocale: fc.constantFrom(...DOCUMENT_LOCALES),
    taxRate: percentArbitrary,
    secondTaxRate: fc.oneof(fc.constant(0), percentArbitrary),
    pricesIncludeTax: fc.boolean(),
    discount: portionArbitrary,
    deposit: portionArbitrary,
  })
  .map(({ discount: [discountType, discountValue], deposit: [depositType, depositValue], ...fields }) =>
    buildQuote({ ...fields, number: 'Q-1', discountType, discountValue, depositType, depositValue }),
  );

function sumPrintedAmounts(markup) {
  return [...markup.matchAll(/class="amount[^"]*">([^<]*)/g)].reduce((sum, [, text]) => {
    const digits = text.replace(/&#\d+;|\D/g, '');
    return text.startsWith('−') ? sum - BigInt(digits) : sum + BigInt(digits);
  }, 0n);
}

/** Renders `quote`. An element that is not printed has the amount 0. */
function renderAmounts(quote) {
  const quoteDocument = createQuoteDocument({
    quote,
    client: null,
    company: buildCompany(),
    logoBase64: null,
  });
  const markup = renderQuoteHtml(quoteDocument, { pageMarginMode: 'css' });
  const findElement = (className) => markup.indexOf(`class="${className}"`);
  const findRow = (className) => markup.slice(findElement(className)).split('</div>')[0];
  return {
    sumBetween: (startClass, endClass) =>
      sumPrintedAmounts(markup.slice(findElement(startClass), findElement(endClass))),
    getRowAmount: (className) => sumPrintedAmounts(findRow(className)),
  };
}

it('prints lines that add up to the printed subtotal', () => {
  fc.assert(
    fc.property(quoteArbitrary, (quote) => {
      const { sumBetween, getRowAmount } = renderAmounts(quote);

      expect(String(sumBetween('line-items', 'totals'))).toBe(String(getRowAmount('total-row subtotal')));
    }),
    PROPERTY_OPTIONS,
  );
});

it('prints rows that add up to the printed total', () => {
  fc.assert(
    fc.property(quoteArbitrary, (quote) => {
      const { sumBetween, getRowAmount } = renderAmounts(quote);

      expect(String(sumBetween('totals', 'total-row total'))).toBe(String(getRowAmount('total-row total')));
    }),
    PROPERTY_OPTIONS,
  );
});

it('prints optional lines that add up to the printed optional sum', () => {
  fc.assert(
    fc.property(quoteArbitrary, (quote) => {
      const { sumBetween, getRowAmount } = renderAmounts(quote);

      expect(String(sumBetween('optional-group', 'optional-sum total-row'))).toBe(
        String(getRowAmount('optional-sum total-row')),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

it('prints a deposit and a balance that add up to the printed total', () => {
  fc.assert(
    fc.property(quoteArbitrary, (quote) => {
      const { getRowAmount } = renderAmounts(quote);
      const depositMinor = getRowAmount('total-row deposit');
      fc.pre(depositMinor > 0n);

      expect(String(depositMinor + getRowAmount('total-row balance'))).toBe(
        String(getRowAmount('total-row total')),
      );
    }),
    PROPERTY_OPTIONS,
  );
});
