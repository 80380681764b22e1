import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { StyleSheet, View } from 'react-native';

import { radii } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

export function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const { colors } = useTheme();
  return <View style={[style, styles.background, { backgroundColor: colors.card }]} />;
}

const styles = StyleSheet.create({
  background: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
});
