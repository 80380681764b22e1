import { describeStatus } from './statusLine';

it.each([
  ['2027-03-20', 'Valid until Mar 20 · 2 days left'],
  ['2027-03-19', 'Valid until Mar 19 · 1 day left'],
  ['2027-03-18', 'Valid until Mar 18 · Last day'],
  ['2027-03-17', 'Was valid until Mar 17'],
])('describes validUntil %s on 2027-03-18 as "%s"', (validUntil, expected) => {
  const quote = { status: 'Sent', validUntil, respondedAt: null, signature: null };

  expect(describeStatus(quote, '2027-03-18')).toBe(expected);
});
