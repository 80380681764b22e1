import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

interface TileRowProps {
  children: ReactNode;
}

/** Tiles in one row, which wraps at large text sizes. */
export function TileRow({ children }: TileRowProps) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
