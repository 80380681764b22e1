import { formatNumber } from './formatting';
import { MAX_LINE_ITEM_COUNT, MAX_UNIT_PRICE_MINOR } from './limits';
import { convertToMajor } from './money';
import type { QuoteContent } from './quote';
import { RuleError } from './RuleError';
import { calculateTotals, type Totals } from './totals';

/** Returns the totals, or throws a RuleError that names the line count, price or sum limit that is exceeded. */
export function calculateTotalsWithinLimits(content: QuoteContent): Totals {
  const { lineItems, currency } = content;
  if (lineItems.length > MAX_LINE_ITEM_COUNT) {
    throw new RuleError(
      `lineItems.length ${lineItems.length} exceeds ${MAX_LINE_ITEM_COUNT}`,
      `A quote holds at most ${MAX_LINE_ITEM_COUNT} items.`,
    );
  }
  const index = lineItems.findIndex((lineItem) => lineItem.unitPriceMinor > MAX_UNIT_PRICE_MINOR);
  if (index >= 0) {
    const maxPrice = formatNumber(convertToMajor(MAX_UNIT_PRICE_MINOR, currency), 'en-US');
    throw new RuleError(
      `unitPriceMinor ${lineItems[index]?.unitPriceMinor} at index ${index} exceeds ${MAX_UNIT_PRICE_MINOR}`,
      `A unit price can be at most ${maxPrice} ${currency}, and item ${index + 1} would cost more.`,
    );
  }
  return calculateTotals(content);
}
