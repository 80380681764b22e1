import {
  formatCount,
  formatLongDate,
  formatMoney,
  formatNumber,
  formatUnitLabel,
  joinNonEmpty,
} from './formatting';

it.each([
  [495720, 'USD', 'en-US', '$4,957.20'],
  [106250, 'EUR', 'de-DE', '1.062,50 €'],
  [2121301, 'CAD', 'fr-CA', '21 213,01 $'],
  [1499, 'JPY', 'en-US', '¥1,499'],
  [12345600, 'INR', 'en-IN', '₹1,23,456.00'],
  [2_999_999_999_999_999, 'USD', 'en-US', '$29,999,999,999,999.99'],
])('formats %d %s in %s as %s', (amountMinor, currency, locale, expectedText) => {
  expect(formatMoney(amountMinor, currency, locale).replace(/\s/g, ' ')).toBe(expectedText);
});

it.each([
  [9.975, 'en-US', '9.975'],
  [1234.5, 'de-DE', '1.234,5'],
  [20, 'en-US', '20'],
])('formats the number %d in %s as %s', (value, locale, expectedText) => {
  expect(formatNumber(value, locale)).toBe(expectedText);
});

it.each([
  ['en-US', 'March 18, 2027'],
  ['en-GB', '18 March 2027'],
  ['fr-CA', '18 mars 2027'],
  ['de-DE', '18. März 2027'],
  ['es-ES', '18 de marzo de 2027'],
])('formats a date in %s as %s', (locale, expectedText) => {
  expect(formatLongDate('2027-03-18', locale)).toBe(expectedText);
});

it('uses the singular noun only for a count of 1', () => {
  expect([0, 1, 1200].map((count) => formatCount(count, 'quote'))).toEqual([
    '0 quotes',
    '1 quote',
    '1,200 quotes',
  ]);
});

it('joins only non-empty parts', () => {
  expect(joinNonEmpty(['a', '', null, false, undefined, 'b'])).toBe('a · b');
});

it.each([
  ['hr', 'per hr'],
  ['each', 'each'],
  ['per day', 'per day'],
  ['person', 'per person'],
  ['', ''],
])('formatUnitLabel(%j) returns %j', (unit, expectedLabel) => {
  expect(formatUnitLabel(unit)).toBe(expectedLabel);
});
