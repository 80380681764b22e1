import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFontScale } from '@/theme/fontScale';
import { spacing } from '@/theme/tokens';

interface FieldRowProps {
  children: ReactNode;
}

const MIN_FIELD_WIDTH = 104;

/** Short fields side by side, which wrap on narrow screens and at large text sizes. */
export function FieldRow({ children }: FieldRowProps) {
  const fontScale = useFontScale();
  const cellStyle = { flexGrow: 1, flexBasis: MIN_FIELD_WIDTH * fontScale };
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={cellStyle}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.md },
});
