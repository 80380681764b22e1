import fc from 'fast-check';

import { analyzeDecimal, formatDecimalInput, parseDecimal } from './decimal';

const PROPERTY_OPTIONS = { seed: 3, numRuns: 500 };

describe.each(['.', ','])('with the device separator "%s"', (decimalSeparator) => {
  it.each([
    ['1,5', 1.5],
    ['1.5', 1.5],
    ['1.234,56', 1234.56],
    ['1,234.56', 1234.56],
    ['1 234,56', 1234.56],
    ['1\u202f234,56', 1234.56],
    ["1'234.56", 1234.56],
    ['1’234’567', 1234567],
    ['1.234.567', 1234567],
    ['1,23,456', 123456],
    ['0,125', 0.125],
    ['1234,567', 1234.567],
    [',5', 0.5],
    ['5.', 5],
    [' 12 ', 12],
    ['-2,5', -2.5],
    ['-0', 0],
    ['-0,00', 0],
  ])('reads "%s" as %d', (text, expectedValue) => {
    expect(parseDecimal(text, decimalSeparator)).toBe(expectedValue);
  });

  it.each([
    '',
    ' ',
    'abc',
    '1.2.3',
    '12abc',
    '.',
    '-',
    '1e3',
    '0x10',
    'Infinity',
    '1,23,45',
    '12,34.5',
    '1,234.5,6',
    '$5',
  ])('refuses "%s"', (text) => {
    expect(parseDecimal(text, decimalSeparator)).toBeNull();
  });

  it('refuses digits that overflow a number', () => {
    expect(parseDecimal('9'.repeat(400), decimalSeparator)).toBeNull();
  });

  it('reads back any value that formatDecimalInput wrote', () => {
    fc.assert(
      fc.property(fc.oneof(fc.nat(1_000_000), fc.integer({ min: 0, max: 10 ** 13 })), (thousandths) => {
        const value = thousandths / 1000;

        expect(parseDecimal(formatDecimalInput(value, decimalSeparator), decimalSeparator)).toBe(value);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('reads an amount in the grouping of any locale', () => {
    const localeArbitrary = fc.constantFrom('en-US', 'en-IN', 'de-DE', 'de-CH', 'fr-FR', 'fr-CA', 'sv-SE');

    fc.assert(
      fc.property(fc.integer({ min: 0, max: 10 ** 10 }), localeArbitrary, (cents, locale) => {
        const text = (cents / 100).toLocaleString(locale, { minimumFractionDigits: 2 });

        expect(parseDecimal(text, decimalSeparator)).toBe(cents / 100);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('returns null or a finite number for any keypad text', () => {
    fc.assert(
      fc.property(fc.string({ unit: fc.constantFrom(..."0159.,' -") }), (text) => {
        const value = parseDecimal(text, decimalSeparator);

        expect(value === null || Number.isFinite(value)).toBe(true);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

it.each([
  ['1,234', ',', 1.234],
  ['1.234', '.', 1.234],
  ['1,234', '.', null],
  ['1.234', ',', null],
])('reads "%s" with the device separator "%s" as %s', (text, decimalSeparator, expectedValue) => {
  expect(parseDecimal(text, decimalSeparator)).toBe(expectedValue);
});

it.each(['1,234', '1.234'])('reports "%s" as ambiguous without a device separator', (text) => {
  expect(analyzeDecimal(text, null)).toEqual({
    kind: 'ambiguous',
    integerDigits: '1',
    trailingDigits: '234',
  });
});

it('does not count trailing zeros as decimal places', () => {
  expect(analyzeDecimal('12,5000', '.')).toEqual({
    kind: 'valid',
    canonicalText: '12.5',
    decimalPlaceCount: 1,
  });
});
