import { describeScope } from './scopeLabel';

it.each([
  [{ kind: 'created', month: '2027-03' }, 'Created in March'],
  [{ kind: 'sent', month: '2026-12' }, 'Sent in December 2026'],
  [{ kind: 'accepted', month: '2027-03' }, 'Accepted in March'],
  [{ kind: 'declined', month: '2027-03' }, 'Declined in March'],
  [{ kind: 'acceptedValue', month: '2027-03', currency: 'USD' }, 'Accepted in March, in USD'],
  [{ kind: 'acceptedOtherCurrency', month: '2027-03', currency: 'USD' }, 'Accepted in March, not in USD'],
  [{ kind: 'decided', month: '2027-03' }, 'Sent in March, now answered or expired'],
  [{ kind: 'expiring', lastDate: '2027-03-25' }, 'Expiring by Mar 25'],
])('labels %j as "%s"', (scope, expected) => {
  expect(describeScope(scope, '2027-03-18')).toBe(expected);
});
