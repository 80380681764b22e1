import { calculateLogoSize } from './logoSize';

it.each([
  ['keeps a small image', [200, 100], [200, 100]],
  ['keeps an image at the limit', [600, 600], [600, 600]],
  ['scales a wide image by its width', [4000, 3000], [600, 450]],
  ['scales a tall image by its height, to integers', [333, 1000], [200, 600]],
  ['keeps at least one pixel of a very thin image', [6000, 2], [600, 1]],
])('%s', (_title, [width, height], [expectedWidth, expectedHeight]) => {
  expect(calculateLogoSize({ width, height })).toEqual({ width: expectedWidth, height: expectedHeight });
});
