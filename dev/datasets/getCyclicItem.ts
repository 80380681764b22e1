/** Returns the item at `index`, wrapping around the end of `items`. */
export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new RangeError(`items has no element for index ${index}`);
  return item;
}
