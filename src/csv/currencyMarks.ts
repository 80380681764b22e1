import { CURRENCY_CODES, CURRENCY_NAMES, type CurrencyCode } from '@/domain/currency';

const SYMBOLS_BY_CURRENCY: Record<CurrencyCode, string[]> = {
  USD: ['$', 'US$', '$US'],
  EUR: ['€', 'euros'],
  GBP: ['£'],
  CAD: ['$', 'C$', 'CA$', '$CA'],
  AUD: ['$', 'A$', 'AU$'],
  NZD: ['$', 'NZ$'],
  CHF: ['Fr', 'SFr'],
  JPY: ['¥', '￥', 'JP¥', '円', 'yen'],
  SEK: ['kr'],
  NOK: ['kr'],
  DKK: ['kr'],
  INR: ['₹', 'Rs'],
  ZAR: ['R'],
  SGD: ['$', 'S$'],
  MXN: ['$', 'MX$'],
};
/** Three capitals or a currency sign, which may name a currency that the app does not have. */
const CURRENCY_LIKE_TEXT = /^[A-Z]{3}$|^[A-Z]{0,2}\p{Sc}$|^(zł|Kč|lei)$/u;
const PRICE_QUALIFIER = /^(VAT|GST|HST|TTC|TVA|IVA|NET|TAX|PVP|RRP|INC|EXC|SQM|DAY)$/;

const currenciesByMark = new Map<string, CurrencyCode[]>();
for (const currency of CURRENCY_CODES) {
  for (const mark of [currency, CURRENCY_NAMES[currency], ...SYMBOLS_BY_CURRENCY[currency]]) {
    const markKey = mark.toLowerCase();
    currenciesByMark.set(markKey, [...(currenciesByMark.get(markKey) ?? []), currency]);
  }
}

/** Returns the supported currencies that a code, name or symbol can mean. */
export function listCurrenciesForMark(mark: string): CurrencyCode[] {
  return currenciesByMark.get(mark.toLowerCase().replace(/\.$/, '')) ?? [];
}

export function isCurrencyMark(text: string): boolean {
  return (
    listCurrenciesForMark(text).length > 0 || (CURRENCY_LIKE_TEXT.test(text) && !PRICE_QUALIFIER.test(text))
  );
}

/** Returns the marks in a header such as "Price (EUR)" or "Preis in €". */
export function findHeaderMarks(header: string): string[] {
  const words = header.split(/[\s_/]+/).map((word) => word.replace(/[()[\]:*]/g, ''));
  // An unsupported code counts only in parentheses, since a header can be written in capitals.
  const parenthesizedWord = /\((\S+)\)/.exec(header)?.[1] ?? '';
  return [
    ...words.filter((word) => listCurrenciesForMark(word).length > 0),
    ...[parenthesizedWord].filter(isCurrencyMark),
  ];
}
