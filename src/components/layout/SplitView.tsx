import { type ReactNode, useState } from 'react';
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

/** Two Screens side by side. Both stay mounted across rotation, so they keep their state. */
export function SplitView({ primaryPane, secondaryPane, primaryWidth = 400 }: SplitViewProps) {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const isSplit = useIsWideLayout() && secondaryPane !== null;
  const [hasBeenSplit, setHasBeenSplit] = useState(false);
  if (isSplit && !hasBeenSplit) {
    setHasBeenSplit(true);
  }

  return (
    <View style={styles.row}>
      <View style={isSplit ? { width: primaryWidth } : styles.fill}>
        <PaneWidthContext value={isSplit ? primaryWidth : null}>{primaryPane}</PaneWidthContext>
      </View>
      {hasBeenSplit && (
        <View
          style={[
            styles.fill,
            styles.secondaryPane,
            { borderColor: colors.border },
            !isSplit && styles.hidden,
          ]}
        >
          <PaneWidthContext value={width - primaryWidth}>{secondaryPane}</PaneWidthContext>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  hidden: { display: 'none' },
  secondaryPane: { borderLeftWidth: 1 },
});
