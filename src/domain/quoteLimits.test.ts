import { calculateTotalsWithinLimits } from './quoteLimits';
import { buildLineItem, buildQuote } from '../../test/builders';

const buildLines = (lineCount, overrides = {}) =>
  buildQuote({ lineItems: Array.from({ length: lineCount }, () => buildLineItem(overrides)) });

it('accepts 500 lines and refuses 501', () => {
  expect(calculateTotalsWithinLimits(buildLines(500)).totalMinor).toBe(5_000_000);
  expect(() => calculateTotalsWithinLimits(buildLines(501))).toThrow('lineItems.length 501 exceeds 500');
});

it('accepts the largest unit price and refuses the next', () => {
  expect(calculateTotalsWithinLimits(buildLines(1, { unitPriceMinor: 10 ** 10 })).totalMinor).toBe(10 ** 10);
  expect(() => calculateTotalsWithinLimits(buildLines(1, { unitPriceMinor: 10 ** 10 + 1 }))).toThrow(
    'unitPriceMinor 10000000001',
  );
});

it('names the price limit for a line total outside the safe integer range', () => {
  expect(() =>
    calculateTotalsWithinLimits(buildLines(1, { unitPriceMinor: 10 ** 12, quantity: 99_999 })),
  ).toThrow(
    expect.objectContaining({
      userMessage: 'A unit price can be at most 100,000,000 USD, and item 1 would cost more.',
    }),
  );
});
