import { signatureSchema } from '@/domain/signature';

import { convertToViewBox, extendStroke, isPathFull, isSignature, startStroke } from './signaturePath';

it('scales a touch to integer view box coordinates', () => {
  expect(convertToViewBox({ x: 100.3, y: 50.1 }, 300)).toEqual({ x: 201, y: 100 });
});

it('clamps a touch outside the pad to its edge', () => {
  expect(convertToViewBox({ x: -20, y: 500 }, 300)).toEqual({ x: 0, y: 240 });
});

it('skips a point that repeats the previous one', () => {
  expect(extendStroke('M1 2L1 2', { x: 1, y: 2 })).toBe('M1 2L1 2');
});

it('starts a new stroke when the path was cleared during a stroke', () => {
  expect(extendStroke('', { x: 1, y: 2 })).toBe('M1 2L1 2');
});

it('stops at a length that the signature schema accepts', () => {
  let pathData = '';
  for (let index = 0; index < 4000; index += 1) {
    pathData = extendStroke(startStroke(pathData, { x: 600, y: 240 }), { x: 100, y: 100 });
  }

  expect(isPathFull(pathData)).toBe(true);
  expect(signatureSchema.shape.pathData.safeParse(pathData).success).toBe(true);
});

it.each([
  ['', false],
  ['M10 10L10 10M500 200L500 200', false],
  ['M10 10L69 10', false],
  ['M10 10L70 10', true],
  ['M10 10L40 10M100 10L100 40', true],
])('isSignature("%s") is %s', (pathData, expected) => {
  expect(isSignature(pathData)).toBe(expected);
});
