import { createEmailUrl, createPhoneUrl } from './contactUrls';

it.each([
  ['(555) 010-2137', 'tel:5550102137'],
  ['+1 555.010.2137', 'tel:+15550102137'],
  ['(+33) 1 23 45 67 89', 'tel:+33123456789'],
  ['+44 (0)20 7946 0958', 'tel:+442079460958'],
  ['030/1234567', 'tel:0301234567'],
  ['Mobile: 555 0102 ext. 44', 'tel:5550102'],
  ['555 0102;*21*9#', 'tel:5550102'],
  ['ask at reception', null],
])('createPhoneUrl(%j) returns %j', (phone, expectedUrl) => {
  expect(createPhoneUrl(phone)).toBe(expectedUrl);
});

it.each([
  ['elena@harbor.example', 'mailto:elena@harbor.example'],
  ['zoë+jobs@harbor.example', 'mailto:zo%C3%AB%2Bjobs@harbor.example'],
  ['a@harbor.example?bcc=b&body=c', 'mailto:a@harbor.example%3Fbcc%3Db%26body%3Dc'],
])('createEmailUrl(%j) returns %j', (email, expectedUrl) => {
  expect(createEmailUrl(email)).toBe(expectedUrl);
});
