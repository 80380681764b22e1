import fc from 'fast-check';

import { calculateDeposit, calculateTotals } from './totals';

const PROPERTY_OPTIONS = { seed: 2, numRuns: 1000 };

function createDecimalArbitrary(minThousandths, maxThousandths) {
  return fc.integer({ min: minThousandths, max: maxThousandths }).map((thousandths) => thousandths / 1000);
}

// Short decimals and small prices produce rounding ties, which uniform values almost never do.
const percentArbitrary = fc.oneof(
  fc.constantFrom(0, 5, 9.975, 10, 12.5, 50, 100),
  createDecimalArbitrary(0, 100_000),
);
const amountArbitrary = fc.oneof(fc.nat(500), fc.integer({ min: 0, max: 10 ** 10 }));
const portionArbitrary = fc.oneof(
  fc.constant(['none', 0]),
  fc.tuple(fc.constant('percent'), percentArbitrary),
  fc.tuple(fc.constant('fixed'), amountArbitrary),
);
const lineItemArbitrary = fc.record({
  quantity: fc.oneof(fc.constantFrom(0.5, 1, 1.15, 4.5), createDecimalArbitrary(1, 9_999_000)),
  unitPriceMinor: amountArbitrary,
  optional: fc.boolean(),
  selectedByClient: fc.boolean(),
  taxable: fc.boolean(),
});
const quoteArbitrary = fc
  .record({
    lineItems: fc.array(lineItemArbitrary, { maxLength: 10 }),
    discount: portionArbitrary,
    taxRate: percentArbitrary,
    secondTaxRate: percentArbitrary,
    pricesIncludeTax: fc.boolean(),
  })
  .map(({ discount: [discountType, discountValue], ...fields }) => ({
    ...fields,
    discountType,
    discountValue,
  }));

const convertToThousandths = (value) => BigInt(Math.round(value * 1000));
const divideRounded = (numerator, denominator) => (2n * numerator + denominator) / (2n * denominator);

function sumLines(lineItems) {
  return lineItems.reduce(
    (sum, line) =>
      sum + divideRounded(BigInt(line.unitPriceMinor) * convertToThousandths(line.quantity), 1000n),
    0n,
  );
}

/** The oracle: the documented formulas in integer arithmetic, sharing no code with the module. */
function calculateExpectedTotals(quote) {
  const countedLines = quote.lineItems.filter((line) => !line.optional || line.selectedByClient);
  const subtotal = sumLines(countedLines);
  const taxableSubtotal = sumLines(countedLines.filter((line) => line.taxable));
  const requestedDiscount =
    quote.discountType === 'percent'
      ? divideRounded(subtotal * convertToThousandths(quote.discountValue), 100_000n)
      : BigInt(quote.discountValue);
  const discount = requestedDiscount < subtotal ? requestedDiscount : subtotal;
  const base = subtotal === 0n ? 0n : taxableSubtotal - divideRounded(discount * taxableSubtotal, subtotal);
  const rates = [quote.taxRate, quote.secondTaxRate].map(convertToThousandths);
  const divisor = 100_000n + (quote.pricesIncludeTax ? rates[0] + rates[1] : 0n);
  const [tax, secondTax] = rates.map((rate) => divideRounded(base * rate, divisor));
  return {
    subtotalMinor: Number(subtotal),
    discountMinor: Number(discount),
    taxMinor: Number(tax),
    secondTaxMinor: Number(secondTax),
    totalMinor: Number(subtotal - discount + (quote.pricesIncludeTax ? 0n : tax + secondTax)),
    optionalTotalMinor: Number(sumLines(quote.lineItems) - subtotal),
  };
}

it('agrees with a BigInt oracle', () => {
  fc.assert(
    fc.property(quoteArbitrary, (quote) => {
      expect(calculateTotals(quote)).toEqual(calculateExpectedTotals(quote));
    }),
    PROPERTY_OPTIONS,
  );
});

it('does not depend on the order of the lines', () => {
  fc.assert(
    fc.property(quoteArbitrary, (quote) => {
      expect(calculateTotals({ ...quote, lineItems: quote.lineItems.toReversed() })).toEqual(
        calculateTotals(quote),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

it('splits any total into a non-negative deposit and balance', () => {
  fc.assert(
    fc.property(quoteArbitrary, portionArbitrary, (quote, [depositType, depositValue]) => {
      const { totalMinor } = calculateTotals(quote);
      const { depositMinor, balanceMinor } = calculateDeposit(totalMinor, { depositType, depositValue });

      expect(depositMinor + balanceMinor).toBe(totalMinor);
      expect(Math.min(depositMinor, balanceMinor)).toBeGreaterThanOrEqual(0);
    }),
    PROPERTY_OPTIONS,
  );
});
