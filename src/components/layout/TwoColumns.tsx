import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';
import { useIsWideLayout } from '@/theme/useIsWideLayout';

interface TwoColumnsProps {
  firstColumn: ReactNode;
  secondColumn: ReactNode;
}

/** Equal columns in the wide layout, and one after the other in narrower ones. */
export function TwoColumns({ firstColumn, secondColumn }: TwoColumnsProps) {
  const isWideLayout = useIsWideLayout();
  const columnStyle = [styles.stack, isWideLayout && styles.wideColumn];
  return (
    <View style={isWideLayout ? styles.row : styles.stack}>
      <View style={columnStyle}>{firstColumn}</View>
      <View style={columnStyle}>{secondColumn}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.xxl },
  wideColumn: { flex: 1 },
});
