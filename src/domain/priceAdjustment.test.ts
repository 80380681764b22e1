import { applyPriceChanges, calculatePriceChanges, invertPriceChanges } from './priceAdjustment';
import { buildLineItem } from '../../test/builders';

const buildLines = (...pricesMinor) =>
  pricesMinor.map((unitPriceMinor, index) => buildLineItem({ id: `line-${index}`, unitPriceMinor }));
const getPrices = (lineItems) => lineItems.map(({ unitPriceMinor }) => unitPriceMinor);

it('rounds each adjusted price half away from zero', () => {
  const lineItems = buildLines(10000, 1995, 5);

  expect(getPrices(applyPriceChanges(lineItems, calculatePriceChanges(lineItems, 1.1)))).toEqual([
    11000, 2195, 6,
  ]);
});

it('reports no change for a price that rounds to itself', () => {
  expect(calculatePriceChanges(buildLines(0, 1), 1.1)).toEqual([]);
});

it('restores the exact prices on undo, although the factor lost digits', () => {
  const lineItems = buildLines(1234, 49);
  const changes = calculatePriceChanges(lineItems, 0.01);

  expect(
    getPrices(applyPriceChanges(applyPriceChanges(lineItems, changes), invertPriceChanges(changes))),
  ).toEqual([1234, 49]);
});

it('keeps a price that was typed after the adjustment on undo', () => {
  const changes = calculatePriceChanges(buildLines(100, 200), 2);

  expect(getPrices(applyPriceChanges(buildLines(200, 999), invertPriceChanges(changes)))).toEqual([100, 999]);
});
