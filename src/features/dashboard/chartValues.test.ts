import { calculateBarHeights, formatCompactAmount } from './chartValues';

it('scales bars to the largest value', () => {
  expect(calculateBarHeights([500, 1000], 80)).toEqual([40, 80]);
});

it('keeps a thin bar when every value is zero', () => {
  expect(calculateBarHeights([0, 0], 80)).toEqual([4, 4]);
});

it.each([
  [0, '0'],
  [935.4, '935'],
  [999.6, '1k'],
  [18640.5, '18.6k'],
  [186405, '186k'],
  [999950, '1M'],
  [2.5e12, '2.5T'],
])('formats %d as %s', (amountMajor, expected) => {
  expect(formatCompactAmount(amountMajor, 'en-US')).toBe(expected);
});
