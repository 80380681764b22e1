import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { startOfMonth } from 'date-fns/startOfMonth';

// A calendar date is `YYYY-MM-DD` and a month is `YYYY-MM`, both local. A timestamp is ISO 8601 in UTC.

export function getCalendarDate(instant: Date): string {
  return lightFormat(instant, 'yyyy-MM-dd');
}

/** Returns local noon, which exists on every daylight saving transition day. */
export function parseCalendarDate(calendarDate: string): Date {
  return new Date(
    Number(calendarDate.slice(0, 4)),
    Number(calendarDate.slice(5, 7)) - 1,
    Number(calendarDate.slice(8, 10)),
    12,
  );
}

export function addCalendarDays(calendarDate: string, dayCount: number): string {
  return getCalendarDate(addDays(parseCalendarDate(calendarDate), dayCount));
}

/** Returns a negative count when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return differenceInCalendarDays(parseCalendarDate(endDate), parseCalendarDate(startDate));
}

export function getMonth(instant: Date): string {
  return lightFormat(instant, 'yyyy-MM');
}

function parseMonth(month: string): Date {
  return parseCalendarDate(`${month}-01`);
}

export function addCalendarMonths(month: string, monthCount: number): string {
  return getMonth(addMonths(parseMonth(month), monthCount));
}

/** Returns the timestamps that bound the local `month`: `start` is inclusive and `end` is exclusive. */
export function getMonthRange(month: string): { start: string; end: string } {
  const firstDay = parseMonth(month);
  return {
    start: startOfMonth(firstDay).toISOString(),
    end: startOfMonth(addMonths(firstDay, 1)).toISOString(),
  };
}
