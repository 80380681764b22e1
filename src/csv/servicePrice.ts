import Big from 'big.js';

import { CURRENCY_CODES, type CurrencyCode, getFractionDigitCount } from '@/domain/currency';
import type { DecimalSeparator } from '@/domain/decimal';
import { formatMoney } from '@/domain/formatting';
import { MAX_UNIT_PRICE_MINOR } from '@/domain/limits';
import { convertToMajor, convertToMinor } from '@/domain/money';

import { formatExcerpt } from './cellText';
import { listCurrenciesForMark } from './currencyMarks';
import { isAmbiguousNumber, normalizeNumberText, type PriceText } from './priceText';
import type { RowOutcome } from './rowConversion';

/** Digits past this precision are binary floating-point error, as in 9.779999999999999. */
const SIGNIFICANT_DIGIT_COUNT = 13;

/** Returns the currency that all of a row's `marks` allow, preferring `defaultCurrency`. */
export function resolveCurrency(marks: string[], defaultCurrency: CurrencyCode): RowOutcome<CurrencyCode> {
  let candidates: readonly CurrencyCode[] = CURRENCY_CODES;
  for (const mark of marks) {
    const markCurrencies = listCurrenciesForMark(mark);
    if (markCurrencies.length === 0) {
      return { skipReason: `The currency ${formatExcerpt(mark)} is not supported.` };
    }
    candidates = candidates.filter((currency) => markCurrencies.includes(currency));
  }
  const currency = candidates.includes(defaultCurrency) ? defaultCurrency : candidates[0];
  if (!currency) {
    return { skipReason: `The price is marked with different currencies: ${marks.join(' and ')}.` };
  }
  const isAssumed = currency !== defaultCurrency && candidates.length > 1;
  return {
    value: currency,
    warnings: isAssumed
      ? [`${formatExcerpt(marks[0] ?? '')} is read as ${currency}. Add a Currency column if that is wrong.`]
      : [],
  };
}

/** Converts the number in a price cell to minor units of `currency`, and never rounds a real digit away. */
export function convertPrice(
  cellText: string,
  { numberText, isNegative }: PriceText,
  currency: CurrencyCode,
  decimalSeparator: DecimalSeparator | null,
): { amountMinor: number } | { skipReason: string; isAmbiguous?: true } {
  const describePrice = (problem: string) => `The price ${formatExcerpt(cellText)} ${problem}.`;
  const fractionDigitCount = getFractionDigitCount(currency);
  const isAmbiguous = decimalSeparator === null && isAmbiguousNumber(numberText);
  if (isAmbiguous && fractionDigitCount > 0) {
    const problem = 'could have a decimal separator or a thousands separator. Choose how to read it';
    return { skipReason: describePrice(problem), isAmbiguous };
  }
  // In a currency without decimals, the separator of "1,250" can only group digits.
  const normalizedText = isAmbiguous
    ? numberText.replace(/\D/, '')
    : normalizeNumberText(numberText, decimalSeparator);
  if (normalizedText === null) {
    return { skipReason: describePrice('is not a number') };
  }

  const amount = Big(normalizedText).prec(SIGNIFICANT_DIGIT_COUNT);
  if (isNegative && amount.gt(0)) {
    return { skipReason: describePrice('is negative') };
  }
  if (amount.gt(convertToMajor(MAX_UNIT_PRICE_MINOR, currency))) {
    const limitText = formatMoney(MAX_UNIT_PRICE_MINOR, currency, 'en-US');
    return { skipReason: describePrice(`is over the limit of ${limitText}`) };
  }
  if (!amount.round(fractionDigitCount).eq(amount)) {
    return {
      skipReason: describePrice(`has more decimal places than ${currency} allows (${fractionDigitCount})`),
    };
  }
  return { amountMinor: convertToMinor(amount.toFixed(), currency) };
}
