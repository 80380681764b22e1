import { createContext } from 'react';
import { useWindowDimensions } from 'react-native';

const MAX_FONT_SCALE = 2;

/** Bars do not scroll, so at MAX_FONT_SCALE they would cover most of the content. */
export const MAX_BAR_FONT_SCALE = 1.3;
export const MAX_TITLE_FONT_SCALE = 1.5;

/** The default `maxFontSizeMultiplier` of AppText. */
export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

/** Returns the factor by which content text is enlarged, for widths and line counts that grow with it. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}

/** The window width, divided by the text scale, below which an icon beside text would make its words break. */
const MIN_WIDTH_FOR_DECORATION = 200;

export function useHasRoomForDecoration(): boolean {
  return useWindowDimensions().width / useFontScale() >= MIN_WIDTH_FOR_DECORATION;
}
