import { Pressable, StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface ChipProps {
  label: string;
  accessibilityLabel?: string;
  icon?: IconName;
  /** Given, the chip is one option of a single choice. Omitted, it is a button. */
  isSelected?: boolean;
  onPress: () => void;
}

export function Chip({ label, accessibilityLabel = label, icon, isSelected, onPress }: ChipProps) {
  const { colors } = useTheme();
  const appearance = isSelected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.card, borderColor: colors.border };

  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      <View style={[styles.chip, appearance]}>
        {icon && <Icon name={icon} size={16} color={isSelected ? 'onPrimary' : 'accent'} />}
        <AppText
          variant="small"
          weight="semibold"
          color={isSelected ? 'onPrimary' : 'secondaryText'}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  pressed: { opacity: 0.7, transform: [{ scale: 0.98 }] },
  chip: {
    minHeight: 36,
    maxWidth: 280,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.full,
  },
  label: { flexShrink: 1 },
});
