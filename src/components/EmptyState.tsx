import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTint, radii, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** The button or buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <View style={[styles.circle, styles.outerCircle, { backgroundColor: getTint(colors.primary) }]}>
        <View style={[styles.circle, styles.innerCircle, { backgroundColor: colors.accentTint }]}>
          <Icon name={icon} size={40} />
        </View>
      </View>
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      <AppText color="secondaryText" align="center" style={styles.message}>
        {message}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  circle: { borderRadius: radii.full, alignItems: 'center', justifyContent: 'center' },
  outerCircle: { width: 140, height: 140, marginBottom: spacing.md },
  innerCircle: { width: 100, height: 100 },
  message: { maxWidth: 320 },
  actions: { minWidth: 220, maxWidth: '100%', gap: spacing.xs, marginTop: spacing.md },
});
