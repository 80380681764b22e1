import { StyleSheet, View, type ViewProps } from 'react-native';

import { radii, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

interface CardProps extends ViewProps {
  isPadded?: boolean;
}

export function Card({ isPadded = false, style, ...viewProps }: CardProps) {
  const { colors } = useTheme();
  const appearance = { backgroundColor: colors.card, borderColor: colors.border };
  return <View {...viewProps} style={[styles.card, appearance, isPadded && styles.padded, style]} />;
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: radii.card, overflow: 'hidden' },
  padded: { padding: spacing.lg, gap: spacing.md },
});
