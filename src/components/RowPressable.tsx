import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { sizes, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

interface RowPressableProps extends Omit<PressableProps, 'style' | 'children'> {
  /** Marks the row whose detail is shown beside the list. */
  isHighlighted?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The padding and pressed state of a list row. It has no animation, because lists mount many. */
export function RowPressable({ isHighlighted, style, ...pressableProps }: RowPressableProps) {
  const { colors } = useTheme();
  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={({ pressed }) => [
        rowStyles.row,
        (pressed || isHighlighted) && { backgroundColor: colors.fill },
        style,
      ]}
    />
  );
}

export const rowStyles = StyleSheet.create({
  row: {
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
