import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { type ColorName, radii, sizes, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { ScalePressable } from './ScalePressable';
import { type PressHandler, useGuardedPress } from './useGuardedPress';

export type ButtonVariant = 'primary' | 'tinted' | 'destructive' | 'plain';

interface ButtonProps {
  label: string;
  /** The button is busy until a returned promise settles. */
  onPress: PressHandler;
  variant?: ButtonVariant;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

const VARIANT_COLORS: Record<ButtonVariant | 'disabled', { background?: ColorName; label: ColorName }> = {
  primary: { background: 'primary', label: 'onPrimary' },
  tinted: { background: 'accentTint', label: 'accent' },
  destructive: { background: 'dangerFill', label: 'onPrimary' },
  plain: { label: 'accent' },
  disabled: { background: 'fill', label: 'secondaryText' },
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isDisabled,
  isBusy,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const { handlePress, isPending } = useGuardedPress(onPress);
  const showsSpinner = isPending || isBusy === true;
  const { background, label: labelColor } = VARIANT_COLORS[isDisabled ? 'disabled' : variant];

  return (
    <ScalePressable
      aria-label={label}
      aria-busy={showsSpinner}
      disabled={isDisabled || isBusy}
      onPress={handlePress}
      style={[
        styles.button,
        isCompact && styles.compact,
        background && { backgroundColor: colors[background] },
        style,
      ]}
    >
      {showsSpinner && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
      {!showsSpinner && icon && <Icon name={icon} size={18} color={labelColor} />}
      <AppText
        variant={isCompact ? 'small' : 'body'}
        weight="semibold"
        color={labelColor}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.full,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
});
