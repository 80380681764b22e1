import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

interface ListCellProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's slice of a card, so that virtualized rows look like a ListGroup. */
export function ListCell({ isFirst, isLast, children }: ListCellProps) {
  const { colors } = useTheme();
  const appearance = { backgroundColor: colors.card, borderColor: colors.border };
  return (
    <View style={[styles.cell, appearance, isFirst && styles.first, isLast && styles.last]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  cell: { borderWidth: 1, borderTopWidth: 0, overflow: 'hidden' },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
});
