import { calculateDeposit } from '@/domain/totals';

import { selectContent, selectTotals } from '../state/selectors';
import type { AppState } from '../store';

export type Portion = 'discount' | 'deposit';

export const PORTION_TITLES: Record<Portion, string> = { discount: 'Discount', deposit: 'Deposit' };

export function selectPortionAmount(state: AppState, portion: Portion): number {
  const { discountMinor, totalMinor } = selectTotals(state);
  return portion === 'discount'
    ? discountMinor
    : calculateDeposit(totalMinor, selectContent(state)).depositMinor;
}

/**
 * Returns the capped amount, or null if no cap applies. The draft keeps the typed value until it is saved,
 * so a subtotal that dips while a price is retyped does not reduce the discount for good.
 */
export function selectCappedAmount(state: AppState, portion: Portion): number | null {
  const content = selectContent(state);
  const amountMinor = selectPortionAmount(state, portion);
  return content[`${portion}Type`] === 'fixed' && content[`${portion}Value`] > amountMinor
    ? amountMinor
    : null;
}
