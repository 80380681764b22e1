import { StyleSheet } from 'react-native';

import { radii, shadows, sizes } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { Icon } from '../Icon';
import { ScalePressable } from '../ScalePressable';

interface FloatingButtonProps {
  label: string;
  onPress: () => void;
  right: number;
  bottom: number;
}

export function FloatingButton({ label, onPress, right, bottom }: FloatingButtonProps) {
  const { colors } = useTheme();
  return (
    <ScalePressable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, { right, bottom, backgroundColor: colors.primary }]}
    >
      <Icon name="plus" size={26} color="onPrimary" />
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    width: sizes.floatingButton,
    height: sizes.floatingButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    boxShadow: shadows.floating,
  },
});
