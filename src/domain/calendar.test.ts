import {
  addCalendarMonths,
  countDaysBetween,
  getCalendarDate,
  getMonth,
  parseCalendarDate,
} from './calendar';

it('changes the calendar date at local midnight', () => {
  expect(getCalendarDate(new Date(2026, 1, 24, 23, 59, 59))).toBe('2026-02-24');
  expect(getCalendarDate(new Date(2026, 1, 25))).toBe('2026-02-25');
});

it('changes the month at local midnight', () => {
  expect(getMonth(new Date(2026, 11, 31, 23, 59, 59))).toBe('2026-12');
  expect(getMonth(new Date(2027, 0, 1))).toBe('2027-01');
});

it('parses a calendar date as local noon', () => {
  expect(parseCalendarDate('2027-03-18')).toEqual(new Date(2027, 2, 18, 12));
});

it('counts days with a sign', () => {
  expect(countDaysBetween('2027-03-18', '2027-04-17')).toBe(30);
  expect(countDaysBetween('2027-03-18', '2027-03-17')).toBe(-1);
});

it('adds months across a year boundary', () => {
  expect(addCalendarMonths('2027-03', -5)).toBe('2026-10');
  expect(addCalendarMonths('2026-12', 1)).toBe('2027-01');
});
