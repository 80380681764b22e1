import { type CurrencyCode, getFractionDigitCount } from './currency';
import { joinNonEmpty } from './formatting';
import { MAX_SUBTOTAL_MINOR } from './limits';
import { convertToMajor, convertToMinor, isRoundedByRedenomination, redenominateAmount } from './money';
import type { QuoteContent } from './quote';

export const ROUNDING_NOTICE = 'Amounts with decimals are rounded to whole numbers.';

const PORTIONS = ['discount', 'deposit'] as const;

/** Keeps the displayed number of every price, fixed discount and fixed deposit. No exchange rate is applied. */
export function changeQuoteCurrency(content: QuoteContent, nextCurrency: CurrencyCode): QuoteContent {
  function getPortionValue(portion: (typeof PORTIONS)[number]): number {
    const value = content[`${portion}Value`];
    if (content[`${portion}Type`] !== 'fixed') {
      return value;
    }
    // A fixed value may exceed the subtotal, and then leave the safe integer range when it gains decimals.
    const maxAmountMajor = convertToMajor(MAX_SUBTOTAL_MINOR, nextCurrency);
    return convertToMinor(Math.min(convertToMajor(value, content.currency), maxAmountMajor), nextCurrency);
  }

  return {
    ...content,
    currency: nextCurrency,
    discountValue: getPortionValue('discount'),
    depositValue: getPortionValue('deposit'),
    lineItems: content.lineItems.map((lineItem) => ({
      ...lineItem,
      unitPriceMinor: redenominateAmount(lineItem.unitPriceMinor, content.currency, nextCurrency),
    })),
  };
}

/** Returns the notice for changing `content` to `nextCurrency`. */
export function describeCurrencyChange(content: QuoteContent, nextCurrency: CurrencyCode): string {
  const amountsMinor = [
    ...content.lineItems.map((lineItem) => lineItem.unitPriceMinor),
    ...PORTIONS.filter((portion) => content[`${portion}Type`] === 'fixed').map(
      (portion) => content[`${portion}Value`],
    ),
  ];
  // Only a change to a currency without decimals rounds; the opposite check could overflow.
  const isRounded =
    getFractionDigitCount(nextCurrency) < getFractionDigitCount(content.currency) &&
    amountsMinor.some((amountMinor) =>
      isRoundedByRedenomination(amountMinor, content.currency, nextCurrency),
    );
  return joinNonEmpty(
    [
      `Prices keep their numbers and are not converted from ${content.currency} to ${nextCurrency}.`,
      isRounded && ROUNDING_NOTICE,
    ],
    ' ',
  );
}
