import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useFontScale } from '@/theme/fontScale';
import { radii, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { AppText } from './AppText';
import { ScalePressable } from './ScalePressable';
import { type PressHandler, useGuardedPress } from './useGuardedPress';

interface TileProps {
  label: string;
  accessibilityLabel?: string;
  /** Given, the tile is a filter that is on or off. Omitted, it is a button. */
  isSelected?: boolean;
  /** The row wraps below this width, at the default text size. */
  minWidth?: number;
  /** Further presses are ignored until a returned promise settles. */
  onPress: PressHandler;
  /** An icon or a figure, shown above the label. */
  children: ReactNode;
}

const MIN_TILE_WIDTH = 62;

/** One of the equal cards in a TileRow. */
export function Tile({
  label,
  accessibilityLabel = label,
  isSelected,
  minWidth = MIN_TILE_WIDTH,
  onPress,
  children,
}: TileProps) {
  const { colors } = useTheme();
  const fontScale = useFontScale();
  const { handlePress } = useGuardedPress(onPress);
  const appearance = {
    flexBasis: minWidth * fontScale,
    backgroundColor: isSelected ? colors.accentTint : colors.card,
    borderColor: isSelected ? colors.accent : colors.border,
  };

  return (
    <ScalePressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      onPress={handlePress}
      style={[styles.tile, appearance]}
    >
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
