import { StyleSheet, View } from 'react-native';

import { radii } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

export const SHEET_HANDLE_HEIGHT = 24;

export function SheetHandle() {
  const { colors } = useTheme();
  return (
    <View style={styles.target}>
      <View style={[styles.handle, { backgroundColor: colors.inputBorder }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  target: { height: SHEET_HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  handle: { width: 40, height: 4, borderRadius: radii.full },
});
