import {
  createMoneyField,
  createPercentField,
  createPriceFactorField,
  createQuantityField,
  createSequenceNumberField,
  createValidityDaysField,
  formatMoneyInput,
} from './numberFields';

const FIELDS = {
  quantity: createQuantityField('.'),
  percent: createPercentField('.'),
  factor: createPriceFactorField('.'),
  validity: createValidityDaysField('.'),
  sequence: createSequenceNumberField('.'),
  dollars: createMoneyField('USD', '.'),
  yen: createMoneyField('JPY', '.'),
  commaQuantity: createQuantityField(','),
  cappedDollars: createMoneyField('USD', '.', 3000),
};

it.each([
  ['quantity', '0.001', 0.001],
  ['quantity', '99999', 99999],
  ['percent', '0', 0],
  ['percent', '9.975', 9.975],
  ['percent', '100', 100],
  ['factor', '0.01', 0.01],
  ['factor', '100', 100],
  ['validity', '0', 0],
  ['validity', '3650', 3650],
  ['sequence', '1', 1],
  ['sequence', '9999999999', 9999999999],
  ['dollars', '19,99', 1999],
  ['dollars', '-0', 0],
  ['dollars', '100,000,000.00', 10 ** 10],
  ['yen', '10000000000', 10 ** 10],
  ['cappedDollars', '30', 3000],
])('the %s field reads "%s" as %d', (fieldName, text, expectedValue) => {
  expect(FIELDS[fieldName].parse(text)).toBe(expectedValue);
});

it.each([
  ['quantity', '', 'Enter a number, such as 12.5.'],
  ['commaQuantity', 'abc', 'Enter a number, such as 12,5.'],
  ['yen', '12abc', 'Enter a number, such as 12.'],
  ['quantity', '1,234', 'Write 1234 for thousands, or 1.234 for decimals.'],
  ['commaQuantity', '1.234', 'Write 1234 for thousands, or 1,234 for decimals.'],
  ['quantity', '1.2345', 'Use at most 3 decimal places.'],
  ['dollars', '1.005', 'Use at most 2 decimal places.'],
  ['yen', '99.5', 'Enter a whole number.'],
  ['quantity', '0', 'Enter a number from 0.001 to 99999.'],
  ['commaQuantity', '99999,001', 'Enter a number from 0,001 to 99999.'],
  ['percent', '100.001', 'Enter a number from 0 to 100.'],
  ['factor', '0.009', 'Enter a number from 0.01 to 100.'],
  ['factor', '100.001', 'Enter a number from 0.01 to 100.'],
  ['validity', '3651', 'Enter a number from 0 to 3650.'],
  ['sequence', '0', 'Enter a number from 1 to 9999999999.'],
  ['sequence', '10000000000', 'Enter a number from 1 to 9999999999.'],
  ['dollars', '-0.01', 'Enter a number from 0 to 100000000.'],
  ['dollars', '100000000.01', 'Enter a number from 0 to 100000000.'],
  ['cappedDollars', '30.01', 'Enter a number from 0 to 30.'],
])('the %s field refuses "%s" with "%s"', (fieldName, text, expectedMessage) => {
  const { error } = FIELDS[fieldName].safeParse(text);

  expect(error.issues.map((issue) => issue.message)).toEqual([expectedMessage]);
});

it.each([
  [6500, 'USD', '.', '65.00'],
  [123456, 'EUR', ',', '1234,56'],
  [1499, 'JPY', '.', '1499'],
])('formats %d %s for editing with "%s" as %s', (amountMinor, currency, decimalSeparator, expectedText) => {
  expect(formatMoneyInput(amountMinor, currency, decimalSeparator)).toBe(expectedText);
});
