import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { radii, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { AppText } from './AppText';
import { ScalePressable } from './ScalePressable';
import { type PressHandler, useGuardedPress } from './useGuardedPress';

interface TileProps {
  label: string;
  accessibilityLabel?: string;
  /** Further presses are ignored until a returned promise settles. */
  onPress: PressHandler;
  /** An icon or a figure, shown above the label. */
  children: ReactNode;
}

const MIN_TILE_WIDTH = 62;

/** One of the equal cards in a TileRow. */
export function Tile({ label, accessibilityLabel = label, onPress, children }: TileProps) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { handlePress } = useGuardedPress(onPress);
  const appearance = {
    flexBasis: MIN_TILE_WIDTH * fontScale,
    backgroundColor: colors.card,
    borderColor: colors.border,
  };

  return (
    <ScalePressable aria-label={accessibilityLabel} onPress={handlePress} style={[styles.tile, appearance]}>
      {children}
      <AppText variant="caption" weight="semibold" color="secondaryText" align="center">
        {label}
      </AppText>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.card,
  },
});
