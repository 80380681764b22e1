import type { LineItem } from './lineItem';
import { multiplyAmount } from './money';

export const PRICE_FACTOR_PRESETS = [0.9, 1.1, 1.25];

export interface PriceChange {
  lineItemId: string;
  previousPriceMinor: number;
  nextPriceMinor: number;
}

/** Returns one change for each line whose unit price differs after multiplying by `factor` and rounding. */
export function calculatePriceChanges(lineItems: LineItem[], factor: number): PriceChange[] {
  return lineItems
    .map(({ id, unitPriceMinor }) => ({
      lineItemId: id,
      previousPriceMinor: unitPriceMinor,
      nextPriceMinor: multiplyAmount(unitPriceMinor, factor),
    }))
    .filter((change) => change.nextPriceMinor !== change.previousPriceMinor);
}

/** Skips a line whose price is no longer `previousPriceMinor`, so an undo keeps a price that was typed since. */
export function applyPriceChanges(lineItems: LineItem[], changes: PriceChange[]): LineItem[] {
  const changeById = new Map(changes.map((change) => [change.lineItemId, change]));
  return lineItems.map((lineItem) => {
    const change = changeById.get(lineItem.id);
    return change?.previousPriceMinor === lineItem.unitPriceMinor
      ? { ...lineItem, unitPriceMinor: change.nextPriceMinor }
      : lineItem;
  });
}

export function invertPriceChanges(changes: PriceChange[]): PriceChange[] {
  return changes.map(({ lineItemId, previousPriceMinor, nextPriceMinor }) => ({
    lineItemId,
    previousPriceMinor: nextPriceMinor,
    nextPriceMinor: previousPriceMinor,
  }));
}
