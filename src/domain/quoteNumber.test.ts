import { DEFAULT_NUMBER_FORMAT, formatQuoteNumber, numberFormatSchema } from './quoteNumber';

it.each([
  [DEFAULT_NUMBER_FORMAT, 1, 'Q-2025-0001'],
  ['{SEQ:4}', 10000, '10000'],
  ['{YYYY}/{SEQ:3}', 1, '2025/001'],
  ['{YY}{MM}-{SEQ:1}', 42, '2503-42'],
  ['{SEQ:10}', 7, '0000000007'],
  ['{MM}-{SEQ:2}-{MM}-{SEQ:3}', 7, '03-07-03-007'],
  ['$&-{SEQ:2}', 7, '$&-07'],
])('formats %s with sequence number %d as %s', (numberFormat, sequenceNumber, expectedNumber) => {
  expect(numberFormatSchema.parse(numberFormat)).toBe(numberFormat);
  expect(formatQuoteNumber(numberFormat, '2025-03-18', sequenceNumber)).toBe(expectedNumber);
});

it.each([
  ['', 'Add a counter such as {SEQ:4}, so that every number is different.'],
  ['Q-{YYYY}', 'Add a counter such as {SEQ:4}, so that every number is different.'],
  ['{SEQ}', 'Write the counter as {SEQ:n}, with n from 1 to 10.'],
  ['{SEQ:0}', 'Write the counter as {SEQ:n}, with n from 1 to 10.'],
  ['{SEQ:11}', 'Write the counter as {SEQ:n}, with n from 1 to 10.'],
  ['{SEQ:4', 'Write the counter as {SEQ:n}, with n from 1 to 10.'],
  ['{DD}-{SEQ:4}', '{DD} can’t be filled in. Use {YYYY}, {YY}, {MM} or {SEQ:4}.'],
  ['{SEQ:4}}', '} can’t be filled in. Use {YYYY}, {YY}, {MM} or {SEQ:4}.'],
])('refuses the format "%s" with its reason', (numberFormat, expectedMessage) => {
  expect(numberFormatSchema.safeParse(numberFormat).error.issues[0].message).toBe(expectedMessage);
});
