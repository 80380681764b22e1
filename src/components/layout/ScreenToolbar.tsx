import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_TITLE_FONT_SCALE, MaxFontScaleContext } from '@/theme/fontScale';
import { spacing } from '@/theme/tokens';

import { useScreenInsets } from './screenInsets';

interface ScreenToolbarProps {
  children: ReactNode;
}

/** Search and filters, fixed above a list so that typing never remounts them. */
export function ScreenToolbar({ children }: ScreenToolbarProps) {
  const { paddingHorizontal } = useScreenInsets();
  return (
    <View style={[styles.toolbar, { paddingHorizontal }]}>
      <MaxFontScaleContext value={MAX_TITLE_FONT_SCALE}>{children}</MaxFontScaleContext>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: spacing.sm, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
