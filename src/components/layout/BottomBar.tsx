import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_BAR_FONT_SCALE, MaxFontScaleContext } from '@/theme/fontScale';
import { getBarShadow, radii, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { useScreenInsets } from './screenInsets';

interface BottomBarProps {
  bottomInset: number;
  children: ReactNode;
}

export function BottomBar({ bottomInset, children }: BottomBarProps) {
  const { colors } = useTheme();
  const { paddingHorizontal } = useScreenInsets();
  return (
    <View
      style={[
        styles.bar,
        { paddingHorizontal, paddingBottom: bottomInset + spacing.md, backgroundColor: colors.card },
        { boxShadow: getBarShadow(colors.border) },
      ]}
    >
      <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>{children}</MaxFontScaleContext>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: spacing.md,
    // The overlap lets content scroll behind the rounded corners.
    marginTop: -radii.sheet,
    paddingTop: spacing.md,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
});
