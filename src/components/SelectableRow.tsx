import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { Icon } from './Icon';
import { RowBody } from './RowBody';
import { RowPressable } from './RowPressable';

interface SelectableRowProps {
  role: 'checkbox' | 'radio';
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
  /** Defaults to the title and subtitle, joined by a comma. */
  accessibilityLabel?: string;
  isChecked: boolean;
  onPress: () => void;
  /** Content of any height, shown instead of the title, subtitle and `trailing`. */
  children?: ReactNode;
}

export function SelectableRow({
  role,
  title,
  subtitle,
  trailing,
  accessibilityLabel,
  isChecked,
  onPress,
  children,
}: SelectableRowProps) {
  const { colors } = useTheme();
  const markColors = isChecked
    ? { borderColor: colors.primary, backgroundColor: colors.primary }
    : { borderColor: colors.inputBorder };

  return (
    <RowPressable
      role={role}
      aria-label={accessibilityLabel ?? [title, subtitle].filter(Boolean).join(', ')}
      aria-checked={isChecked}
      onPress={() => onPress()}
      style={children !== undefined && styles.topAligned}
    >
      <View style={[styles.mark, markColors]}>
        {isChecked && <Icon name="check" size={15} color="onPrimary" />}
      </View>
      {children ?? <RowBody title={title} subtitle={subtitle} trailing={trailing} />}
    </RowPressable>
  );
}

const styles = StyleSheet.create({
  topAligned: { alignItems: 'flex-start' },
  mark: {
    width: 24,
    height: 24,
    borderWidth: 1.5,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
