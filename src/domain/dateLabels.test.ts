import { formatMonth, formatShortDate, formatTimestamp } from './dateLabels';

const TODAY = '2027-03-18';

it.each([
  ['2027-04-07', 'Apr 7'],
  ['2026-12-31', 'Dec 31, 2026'],
])('formats the date %s as %s', (calendarDate, expected) => {
  expect(formatShortDate(calendarDate, TODAY)).toBe(expected);
});

it.each([
  ['2027-01', 'January'],
  ['2026-11', 'November 2026'],
])('formats the month %s as %s', (month, expected) => {
  expect(formatMonth(month, TODAY)).toBe(expected);
});

it.each([
  [18, 'Today, 2:05 PM'],
  [17, 'Yesterday, 2:05 PM'],
  [3, 'Mar 3, 2:05 PM'],
])('formats a timestamp on day %i as %s', (day, expected) => {
  expect(formatTimestamp(new Date(2027, 2, day, 14, 5).toISOString(), TODAY, false)).toBe(expected);
});

it('formats a timestamp with a 24-hour clock', () => {
  expect(formatTimestamp(new Date(2027, 2, 18, 14, 5).toISOString(), TODAY, true)).toBe('Today, 14:05');
});
