import { getTotalRows } from './totalRows';
import { buildLineItem, buildQuote } from '../../test/builders';

function getRowTexts(overrides) {
  return getTotalRows(buildQuote(overrides)).map(({ label, formattedAmount }) =>
    `${label}: ${formattedAmount}`.replace(/\s/g, ' '),
  );
}

it('has no discount, tax or deposit row by default', () => {
  expect(getRowTexts({ taxName: 'VAT' })).toEqual(['Subtotal: $100.00', 'Total USD: $100.00']);
});

it('labels percentages with their rates', () => {
  expect(
    getRowTexts({
      discountType: 'percent',
      discountValue: 10,
      taxRate: 20,
      depositType: 'percent',
      depositValue: 25,
    }),
  ).toEqual([
    'Subtotal: $100.00',
    'Discount 10%: −$10.00',
    'Tax 20%: $18.00',
    'Total USD: $108.00',
    'Deposit 25%: $27.00',
    'Balance: $81.00',
  ]);
});

it('prints a fixed deposit capped at the total', () => {
  expect(getRowTexts({ depositType: 'fixed', depositValue: 50000 }).slice(2)).toEqual([
    'Deposit: $100.00',
    'Balance: $0.00',
  ]);
});

it('prints two named taxes in the document locale', () => {
  const taxes = { taxName: 'TPS', taxRate: 5, secondTaxName: 'TVQ', secondTaxRate: 9.975 };
  const lineItems = [buildLineItem({ unitPriceMinor: 1845010 })];

  expect(getRowTexts({ ...taxes, lineItems, currency: 'CAD', documentLocale: 'fr-CA' })).toEqual([
    'Sous-total: 18 450,10 $',
    'TPS 5 %: 922,51 $',
    'TVQ 9,975 %: 1 840,40 $',
    'Total CAD: 21 213,01 $',
  ]);
});

it('prints an included tax after the total', () => {
  const lineItems = [buildLineItem({ quantity: 120, unitPriceMinor: 1500 })];

  expect(getRowTexts({ lineItems, taxName: 'GST', taxRate: 10, pricesIncludeTax: true })).toEqual([
    'Subtotal: $1,800.00',
    'Total USD: $1,800.00',
    'Includes GST 10%: $163.64',
  ]);
});

it('names an unnamed tax in the document language', () => {
  expect(getRowTexts({ taxRate: 21, currency: 'EUR', documentLocale: 'es-ES' })[1]).toBe(
    'Impuesto 21 %: 21,00 €',
  );
});
