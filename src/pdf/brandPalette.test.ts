import fc from 'fast-check';

import { createBrandPalette } from './brandPalette';
import { calculateContrastRatio } from '../../test/contrastRatio';

it('keeps a dark brand colour as the accent, with white text on it', () => {
  expect(createBrandPalette('#0F766E')).toEqual({
    fill: '#0f766e',
    textOnFill: '#ffffff',
    tint: '#ebf4f3',
    accent: '#0f766e',
  });
});

it('puts black text on a light brand colour', () => {
  expect(createBrandPalette('#FACC15')).toMatchObject({ fill: '#facc15', textOnFill: '#000000' });
});

it('gives every text colour a contrast of at least 4.5 for any brand colour', () => {
  const colorArbitrary = fc
    .uint8Array({ minLength: 3, maxLength: 3 })
    .map((bytes) => `#${Buffer.from(bytes).toString('hex')}`);

  fc.assert(
    fc.property(colorArbitrary, (brandColor) => {
      const { fill, textOnFill, tint, accent } = createBrandPalette(brandColor);

      expect(calculateContrastRatio(textOnFill, fill)).toBeGreaterThanOrEqual(4.5);
      expect(calculateContrastRatio(accent, tint)).toBeGreaterThanOrEqual(4.5);
      expect(calculateContrastRatio(accent, '#ffffff')).toBeGreaterThanOrEqual(4.5);
    }),
    { seed: 1, numRuns: 2000, examples: [['#ffffff'], ['#000000'], ['#767676'], ['#777777']] },
  );
});
