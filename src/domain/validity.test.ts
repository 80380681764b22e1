import { calculateValidUntil, isPastValidity } from './validity';

it.each([
  ['2026-01-25', 30, '2026-02-24'],
  ['2026-01-25', 0, '2026-01-25'],
  ['2026-12-31', 1, '2027-01-01'],
  ['2028-02-28', 1, '2028-02-29'],
  ['2026-01-01', 3650, '2035-12-30'],
])('a quote issued on %s for %d days is valid until %s', (issueDate, validityDays, expectedDate) => {
  expect(calculateValidUntil(issueDate, validityDays)).toBe(expectedDate);
});

it('includes the last day', () => {
  expect(isPastValidity('2026-02-24', '2026-02-24')).toBe(false);
  expect(isPastValidity('2026-02-24', '2026-02-25')).toBe(true);
});
