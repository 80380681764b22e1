import { StyleSheet, View } from 'react-native';

import { type ColorName, getTint, radii, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { AppText } from './AppText';

interface PillProps {
  label: string;
  color: ColorName;
}

export function Pill({ label, color }: PillProps) {
  const { colors } = useTheme();
  return (
    <View style={[styles.pill, { backgroundColor: getTint(colors[color]) }]}>
      <AppText variant="caption" weight="semibold" color={color} numberOfLines={1}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { maxWidth: '100%', paddingHorizontal: spacing.sm, paddingVertical: 2, borderRadius: radii.full },
});
