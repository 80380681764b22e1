import { palettes } from './tokens';
import { calculateContrastRatio } from '../../test/contrastRatio';

const WCAG_AA_TEXT_RATIO = 4.5;

const TEXT_ON_BACKGROUND_PAIRS = [
  ...['page', 'card', 'fill', 'accentTint'].flatMap((background) =>
    ['text', 'secondaryText', 'accent'].map((text) => [text, background]),
  ),
  ...['page', 'card'].flatMap((background) =>
    ['warning', 'success', 'danger', 'neutral'].map((text) => [text, background]),
  ),
  ...['primary', 'primaryDeep', 'dangerFill', 'toast'].map((background) => ['onPrimary', background]),
  ['text', 'raised'],
  ['ink', 'paper'],
];

describe.each(['light', 'dark'])('%s palette', (scheme) => {
  it.each(TEXT_ON_BACKGROUND_PAIRS)('meets WCAG AA for %s on %s', (text, background) => {
    const colors = palettes[scheme];

    expect(calculateContrastRatio(colors[text], colors[background])).toBeGreaterThanOrEqual(
      WCAG_AA_TEXT_RATIO,
    );
  });
});
