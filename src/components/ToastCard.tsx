import { StyleSheet, View } from 'react-native';

import { radii, shadows, sizes, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextButton } from './TextButton';

export interface ToastCardProps {
  message: string;
  isError: boolean;
  action?: { label: string; onPress: () => void };
  onHide: () => void;
}

export function ToastCard({ message, isError, action, onHide }: ToastCardProps) {
  const { colors } = useTheme();

  function runAction() {
    onHide();
    action?.onPress();
  }

  return (
    <View style={[styles.toast, { backgroundColor: isError ? colors.dangerFill : colors.toast }]}>
      <Icon name={isError ? 'alert-circle' : 'check-circle'} color="onPrimary" />
      <AppText role="alert" variant="small" color="onPrimary" style={styles.message}>
        {message}
      </AppText>
      {action && <TextButton label={action.label} color="onPrimary" onPress={runAction} />}
      <IconButton icon="x" size={18} color="onPrimary" label="Dismiss message" onPress={onHide} />
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    width: '92%',
    maxWidth: sizes.maxColumnWidth,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radii.card,
    boxShadow: shadows.overlay,
  },
  message: { flex: 1, paddingLeft: spacing.md, paddingVertical: spacing.lg },
});
