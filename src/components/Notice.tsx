import { StyleSheet, View } from 'react-native';

import { getTint, radii, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TextButton } from './TextButton';

type NoticeTone = 'accent' | 'success' | 'warning' | 'danger';

interface NoticeProps {
  message: string;
  tone?: NoticeTone;
  action?: { label: string; onPress: () => void };
}

const TONE_ICONS: Record<NoticeTone, IconName> = {
  accent: 'info',
  success: 'check-circle',
  warning: 'alert-triangle',
  danger: 'alert-circle',
};

/** A message that stays beside the content that it is about. */
export function Notice({ message, tone = 'accent', action }: NoticeProps) {
  const { colors } = useTheme();
  // The tint of the dark `warning` color is brown, not amber.
  const tintColor = tone === 'warning' ? colors.star : colors[tone];
  return (
    <View style={[styles.notice, { backgroundColor: getTint(tintColor) }]}>
      <Icon name={TONE_ICONS[tone]} size={18} color={tone} />
      <AppText variant="small" aria-live="polite" style={styles.message}>
        {message}
      </AppText>
      {action && <TextButton label={action.label} color={tone} onPress={action.onPress} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
  },
  message: { flex: 1, paddingVertical: spacing.md },
});
