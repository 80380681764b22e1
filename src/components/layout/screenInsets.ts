import { createContext, useContext } from 'react';

import { sizes } from '@/theme/tokens';

/** The width of the SplitView pane around a Screen, or null when the Screen fills the window. */
export const PaneWidthContext = createContext<number | null>(null);

export const ScreenInsetsContext = createContext({ paddingHorizontal: sizes.gutter, paddingBottom: 0 });

/** Returns the padding that centres scrolling content and keeps it clear of bars and the floating button. */
export function useScreenInsets() {
  return useContext(ScreenInsetsContext);
}
