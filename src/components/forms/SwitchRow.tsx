import { Pressable, StyleSheet, View } from 'react-native';

import { radii, shadows, sizes, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { RowText } from '../RowText';

interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, which gives it a full-size touch target. */
export function SwitchRow({ label, description, value, onChange }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      onPress={() => onChange(!value)}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <RowText title={label} subtitle={description} />
      <View
        style={[
          styles.track,
          value && styles.checkedTrack,
          { backgroundColor: value ? colors.primary : colors.inputBorder },
        ]}
      >
        <View style={[styles.thumb, { backgroundColor: colors.onPrimary }]} />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  pressed: { opacity: 0.7 },
  track: { width: 51, padding: 2, borderRadius: radii.full },
  checkedTrack: { alignItems: 'flex-end' },
  thumb: { width: 27, height: 27, borderRadius: radii.full, boxShadow: shadows.raised },
});
