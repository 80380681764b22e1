import { Pressable, StyleSheet } from 'react-native';

import { type ColorName, sizes, spacing } from '@/theme/tokens';

import { AppText } from './AppText';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  color?: ColorName;
}

export function TextButton({ label, onPress, color = 'accent' }: TextButtonProps) {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <AppText variant="small" weight="semibold" color={color}>
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
  },
  pressed: { opacity: 0.5 },
});
