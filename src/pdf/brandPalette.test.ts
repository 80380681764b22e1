import fc from 'fast-check';

import { createBrandPalette } from './brandPalette';

/** The WCAG 2 formula, written independently of the module. */
function calculateContrastRatio(...colors) {
  const luminances = colors.map((color) => {
    const [red, green, blue] = [...Buffer.from(color.slice(1), 'hex')]
      .map((byte) => byte / 255)
      .map((value) => (value > 0.04045 ? Math.pow((value + 0.055) / 1.055, 2.4) : value / 12.92));
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
  });
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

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
