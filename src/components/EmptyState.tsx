import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useFontScale } from '@/theme/fontScale';
import { radii, spacing } from '@/theme/tokens';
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

/** The window height, divided by the text scale, below which the circles would push the text out of view. */
const MIN_HEIGHT_FOR_CIRCLES = 640;

export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  const { colors } = useTheme();
  const tint = { backgroundColor: colors.accentTint };
  const showsCircles = useWindowDimensions().height / useFontScale() >= MIN_HEIGHT_FOR_CIRCLES;
  return (
    <View style={styles.container}>
      {showsCircles ? (
        <View style={[styles.circle, styles.illustration]}>
          <View style={[styles.circle, styles.outerCircle, tint]} />
          <View style={[styles.circle, styles.innerCircle, tint]}>
            <Icon name={icon} size={40} />
          </View>
        </View>
      ) : (
        <Icon name={icon} size={40} />
      )}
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
  illustration: { width: 140, height: 140, marginBottom: spacing.md },
  outerCircle: { position: 'absolute', inset: 0, opacity: 0.45 },
  innerCircle: { width: 100, height: 100 },
  message: { maxWidth: 320 },
  actions: { minWidth: 220, maxWidth: '100%', gap: spacing.xs, marginTop: spacing.md },
});
