import Big from 'big.js';

import { MAX_SUBTOTAL_MINOR } from './limits';
import { isCountedInTotal } from './lineItem';
import { calculatePercentage, multiplyAmount, prorateAmount } from './money';
import { RuleError } from './RuleError';
import type { PortionType } from './valueSchemas';

interface PricedLineItem {
  quantity: number;
  unitPriceMinor: number;
  optional: boolean;
  taxable: boolean;
  selectedByClient?: boolean;
}

export interface TotalsInput {
  lineItems: readonly PricedLineItem[];
  discountType: PortionType;
  discountValue: number;
  taxRate: number;
  secondTaxRate: number;
  pricesIncludeTax: boolean;
}

export interface Totals {
  subtotalMinor: number;
  discountMinor: number;
  taxMinor: number;
  secondTaxMinor: number;
  totalMinor: number;
  /** The uncounted optional lines, before discount and tax. */
  optionalTotalMinor: number;
}

export function calculateLineTotal(lineItem: Pick<PricedLineItem, 'quantity' | 'unitPriceMinor'>): number {
  return multiplyAmount(lineItem.unitPriceMinor, lineItem.quantity);
}

function sumLineItems(lineItems: readonly PricedLineItem[]) {
  const sums = { subtotalMinor: 0, taxableSubtotalMinor: 0, optionalTotalMinor: 0 };
  for (const lineItem of lineItems) {
    const lineTotalMinor = calculateLineTotal(lineItem);
    if (isCountedInTotal(lineItem)) {
      sums.subtotalMinor += lineTotalMinor;
      sums.taxableSubtotalMinor += lineItem.taxable ? lineTotalMinor : 0;
    } else {
      sums.optionalTotalMinor += lineTotalMinor;
    }
  }
  if (Math.max(sums.subtotalMinor, sums.optionalTotalMinor) > MAX_SUBTOTAL_MINOR) {
    throw new RuleError(
      `subtotalMinor ${sums.subtotalMinor} or optionalTotalMinor ${sums.optionalTotalMinor} exceeds ${MAX_SUBTOTAL_MINOR}`,
      'The items of a quote can add up to at most 10 trillion (1,000 trillion in yen).',
    );
  }
  return sums;
}

/** Returns the discount or deposit that `type` and `value` give, capped at `amountMinor`. */
function calculatePortion(amountMinor: number, type: PortionType, value: number): number {
  switch (type) {
    case 'none':
      return 0;
    case 'percent':
      return calculatePercentage(amountMinor, value);
    case 'fixed':
      return Math.min(value, amountMinor);
  }
}

/** The only calculation of a quote's totals. Throws a RuleError when a sum exceeds MAX_SUBTOTAL_MINOR. */
export function calculateTotals(quote: TotalsInput): Totals {
  const { subtotalMinor, taxableSubtotalMinor, optionalTotalMinor } = sumLineItems(quote.lineItems);
  const discountMinor = calculatePortion(subtotalMinor, quote.discountType, quote.discountValue);

  const taxableDiscountMinor =
    subtotalMinor === 0 ? 0 : prorateAmount(discountMinor, taxableSubtotalMinor, subtotalMinor);
  const taxBaseMinor = taxableSubtotalMinor - taxableDiscountMinor;
  const taxDivisor = quote.pricesIncludeTax ? Big(100).plus(quote.taxRate).plus(quote.secondTaxRate) : 100;
  const taxMinor = prorateAmount(taxBaseMinor, quote.taxRate, taxDivisor);
  const secondTaxMinor = prorateAmount(taxBaseMinor, quote.secondTaxRate, taxDivisor);

  const addedTaxMinor = quote.pricesIncludeTax ? 0 : taxMinor + secondTaxMinor;
  const totalMinor = subtotalMinor - discountMinor + addedTaxMinor;
  return { subtotalMinor, discountMinor, taxMinor, secondTaxMinor, totalMinor, optionalTotalMinor };
}

export function calculateDeposit(
  totalMinor: number,
  { depositType, depositValue }: { depositType: PortionType; depositValue: number },
): { depositMinor: number; balanceMinor: number } {
  const depositMinor = calculatePortion(totalMinor, depositType, depositValue);
  return { depositMinor, balanceMinor: totalMinor - depositMinor };
}
