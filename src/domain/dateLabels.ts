import { lightFormat } from 'date-fns/lightFormat';

import { countDaysBetween, getCalendarDate } from './calendar';

// Dates on the app's own screens, which are in English. Documents use formatLongDate.

const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];

/** Takes `YYYY-MM` or `YYYY-MM-DD`, and returns "March". */
export function getMonthName(month: string): string {
  const monthName = MONTH_NAMES[Number(month.slice(5, 7)) - 1];
  if (!monthName) {
    throw new RangeError(`month ${month} is not in the form YYYY-MM`);
  }
  return monthName;
}

export function getShortMonthName(month: string): string {
  return getMonthName(month).slice(0, 3);
}

function isSameYear(date: string, otherDate: string): boolean {
  return date.slice(0, 4) === otherDate.slice(0, 4);
}

/** Returns "March", or "March 2026" outside the year of `today`. */
export function formatMonth(month: string, today: string): string {
  return isSameYear(month, today) ? getMonthName(month) : `${getMonthName(month)} ${month.slice(0, 4)}`;
}

/** Returns "Apr 17", or "Apr 17, 2026" outside the year of `today`. */
export function formatShortDate(calendarDate: string, today: string): string {
  const monthAndDay = `${getShortMonthName(calendarDate)} ${Number(calendarDate.slice(8))}`;
  return isSameYear(calendarDate, today) ? monthAndDay : `${monthAndDay}, ${calendarDate.slice(0, 4)}`;
}

const RELATIVE_DAY_NAMES = ['Today', 'Yesterday'];

/** Returns "Today, 9:41 AM" or "Mar 3, 14:05", in local time. */
export function formatTimestamp(timestamp: string, today: string, uses24HourClock: boolean): string {
  const instant = new Date(timestamp);
  const calendarDate = getCalendarDate(instant);
  const day =
    RELATIVE_DAY_NAMES[countDaysBetween(calendarDate, today)] ?? formatShortDate(calendarDate, today);
  return `${day}, ${lightFormat(instant, uses24HourClock ? 'HH:mm' : 'h:mm a')}`;
}
