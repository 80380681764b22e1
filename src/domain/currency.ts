export const CURRENCY_CODES = [
  'USD',
  'EUR',
  'GBP',
  'CAD',
  'AUD',
  'NZD',
  'CHF',
  'JPY',
  'SEK',
  'NOK',
  'DKK',
  'INR',
  'ZAR',
  'SGD',
  'MXN',
] as const;

export type CurrencyCode = (typeof CURRENCY_CODES)[number];

export const CURRENCY_NAMES: Record<CurrencyCode, string> = {
  USD: 'US dollar',
  EUR: 'Euro',
  GBP: 'British pound',
  CAD: 'Canadian dollar',
  AUD: 'Australian dollar',
  NZD: 'New Zealand dollar',
  CHF: 'Swiss franc',
  JPY: 'Japanese yen',
  SEK: 'Swedish krona',
  NOK: 'Norwegian krone',
  DKK: 'Danish krone',
  INR: 'Indian rupee',
  ZAR: 'South African rand',
  SGD: 'Singapore dollar',
  MXN: 'Mexican peso',
};

export function getFractionDigitCount(currency: CurrencyCode): number {
  return currency === 'JPY' ? 0 : 2;
}
