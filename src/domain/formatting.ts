import { type CurrencyCode, getFractionDigitCount } from './currency';
import { MAX_DECIMAL_PLACES } from './limits';
import { convertToMajor } from './money';

// Constructing an Intl formatter is slow on Hermes, so each one is built once.
const formatterCache = new Map<string, Intl.NumberFormat | Intl.DateTimeFormat>();

function getCachedFormatter<Formatter extends Intl.NumberFormat | Intl.DateTimeFormat>(
  cacheKey: string,
  createFormatter: () => Formatter,
): Formatter {
  if (!formatterCache.has(cacheKey)) {
    formatterCache.set(cacheKey, createFormatter());
  }
  return formatterCache.get(cacheKey) as Formatter;
}

export function formatMoney(amountMinor: number, currency: CurrencyCode, locale: string): string {
  const fractionDigitCount = getFractionDigitCount(currency);
  const formatter = getCachedFormatter(
    `money ${locale} ${currency}`,
    () =>
      new Intl.NumberFormat(locale, {
        style: 'currency',
        currency,
        minimumFractionDigits: fractionDigitCount,
        maximumFractionDigits: fractionDigitCount,
      }),
  );
  return formatter.format(convertToMajor(amountMinor, currency));
}

/** Formats a quantity, rate, factor or count, with grouping and without trailing zeros. */
export function formatNumber(value: number, locale: string): string {
  const formatter = getCachedFormatter(
    `number ${locale}`,
    () =>
      new Intl.NumberFormat(locale, { minimumFractionDigits: 0, maximumFractionDigits: MAX_DECIMAL_PLACES }),
  );
  return formatter.format(value);
}

/** Formats a `YYYY-MM-DD` date as, for example, "March 18, 2027" or "18. März 2027". */
export function formatLongDate(calendarDate: string, locale: string): string {
  // The cached formatter keeps its time zone, so both sides use UTC and the day cannot shift.
  const formatter = getCachedFormatter(
    `date ${locale}`,
    () =>
      new Intl.DateTimeFormat(locale, { year: 'numeric', month: 'long', day: 'numeric', timeZone: 'UTC' }),
  );
  return formatter.format(new Date(`${calendarDate}T12:00:00Z`));
}

/** Formats a count with its English noun: "1 quote", "1,200 quotes". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count, 'en-US')} ${count === 1 ? singular : plural}`;
}

/** Joins the non-empty parts with `separator`. */
export function joinNonEmpty(parts: (string | null | undefined | false)[], separator = ' · '): string {
  return parts.filter(Boolean).join(separator);
}

/** Formats a unit to follow a price: "per hr", but "each". An empty `unit` stays empty. */
export function formatUnitLabel(unit: string): string {
  return /^($|(each|ea|per)\b|\/)/i.test(unit) ? unit : `per ${unit}`;
}
