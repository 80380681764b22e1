import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useIsWideLayout } from '@/theme/useIsWideLayout';
import { useTheme } from '@/theme/useTheme';

import { PaneWidthContext } from './screenInsets';

interface SplitViewProps {
  primaryPane: ReactNode;
  /** Shown only in the wide layout. Null gives the whole width to the primary pane. */
  secondaryPane: ReactNode;
  primaryWidth?: number;
}

/** Two Screens side by side. The primary pane stays mounted across rotation, so it keeps its state. */
export function SplitView({ primaryPane, secondaryPane, primaryWidth = 400 }: SplitViewProps) {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const isSplit = useIsWideLayout() && secondaryPane !== null;

  return (
    <View style={styles.row}>
      <View style={isSplit ? { width: primaryWidth } : styles.fill}>
        <PaneWidthContext value={isSplit ? primaryWidth : null}>{primaryPane}</PaneWidthContext>
      </View>
      {isSplit && (
        <View style={[styles.fill, styles.secondaryPane, { borderColor: colors.border }]}>
          <PaneWidthContext value={width - primaryWidth}>{secondaryPane}</PaneWidthContext>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  secondaryPane: { borderLeftWidth: 1 },
});
