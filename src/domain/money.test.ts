import {
  calculatePercentage,
  convertToMajor,
  convertToMinor,
  isRoundedByRedenomination,
  multiplyAmount,
  prorateAmount,
  redenominateAmount,
} from './money';

it.each([
  [190, 1.15, 219],
  [333, 4.5, 1499],
  [1000, 1.1, 1100],
  [1, 0.499, 0],
  [-5, 0.5, -3],
])('multiplies %d by %d to %d, rounding half away from zero', (amountMinor, factor, expectedMinor) => {
  expect(multiplyAmount(amountMinor, factor)).toBe(expectedMinor);
});

it('throws for a result outside the safe integer range', () => {
  expect(() => multiplyAmount(10 ** 15, 10)).toThrow('amountMinor 10000000000000000 is outside');
});

it('calculates a percentage without binary rounding error', () => {
  expect(calculatePercentage(14000, 9.975)).toBe(1397);
});

it('prorates through a product above 2^53', () => {
  expect(prorateAmount(999_999_999_999_999, 999_999_999_999_997, 999_999_999_999_999)).toBe(
    999_999_999_999_997,
  );
});

it.each([
  [19.99, 'USD', 1999],
  [1.15, 'EUR', 115],
  [1499, 'JPY', 1499],
])('converts between %d %s and %d minor units', (amountMajor, currency, amountMinor) => {
  expect(convertToMinor(amountMajor, currency)).toBe(amountMinor);
  expect(convertToMajor(amountMinor, currency)).toBe(amountMajor);
});

it.each([
  [10000, 'USD', 'JPY', 100, false],
  [100, 'JPY', 'USD', 10000, false],
  [9950, 'USD', 'JPY', 100, true],
  [9950, 'USD', 'EUR', 9950, false],
])(
  'redenominates %d from %s to %s as %d (rounded: %s)',
  (amountMinor, currency, nextCurrency, expectedMinor, isRounded) => {
    expect(redenominateAmount(amountMinor, currency, nextCurrency)).toBe(expectedMinor);
    expect(isRoundedByRedenomination(amountMinor, currency, nextCurrency)).toBe(isRounded);
  },
);
