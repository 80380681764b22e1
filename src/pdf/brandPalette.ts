/** Colours as `#rrggbb`, derived from one brand colour. */
export interface BrandPalette {
  fill: string;
  /** Readable on `fill`. */
  textOnFill: string;
  /** A pale background. */
  tint: string;
  /** The brand colour, darkened until it is readable on `tint`, and therefore on white. */
  accent: string;
}

/** Red, green and blue, from 0 to 255. */
type Channels = number[];

const WHITE = 255;
const BLACK = 0;
/** WCAG AA for body text. */
const MIN_CONTRAST_RATIO = 4.5;
const TINT_WHITE_FRACTION = 0.92;
const DARKENING_FRACTION = 0.05;
const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];

function parseColor(color: string): Channels {
  return [1, 3, 5].map((index) => parseInt(color.slice(index, index + 2), 16));
}

function formatColor(channels: Channels): string {
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}

function mixChannels(channels: Channels, targetValue: number, fraction: number): Channels {
  return channels.map((channel) => Math.floor(channel + (targetValue - channel) * fraction));
}

function calculateLuminance(channels: Channels): number {
  return channels.reduce((luminance, channel, index) => {
    const value = channel / 255;
    const linearValue = value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
    return luminance + linearValue * (LUMINANCE_WEIGHTS[index] ?? 0);
  }, 0);
}

function isLowContrast(lighterColor: Channels, darkerColor: Channels): boolean {
  return (
    (calculateLuminance(lighterColor) + 0.05) / (calculateLuminance(darkerColor) + 0.05) < MIN_CONTRAST_RATIO
  );
}

/** `brandColor` is `#RRGGBB`. */
export function createBrandPalette(brandColor: string): BrandPalette {
  const fill = parseColor(brandColor);
  const tint = mixChannels(fill, WHITE, TINT_WHITE_FRACTION);
  let accent = fill;
  while (isLowContrast(tint, accent)) {
    accent = mixChannels(accent, BLACK, DARKENING_FRACTION);
  }
  return {
    fill: formatColor(fill),
    // Pure black is above MIN_CONTRAST_RATIO on every colour on which white is below it.
    textOnFill: isLowContrast([WHITE, WHITE, WHITE], fill) ? '#000000' : '#ffffff',
    tint: formatColor(tint),
    accent: formatColor(accent),
  };
}
