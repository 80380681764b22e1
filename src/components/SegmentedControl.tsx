import { Pressable, StyleSheet, View } from 'react-native';

import { MAX_BAR_FONT_SCALE } from '@/theme/fontScale';
import { radii, shadows, sizes, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { AppText } from './AppText';
import type { Option } from './Option';

interface SegmentedControlProps<Value extends string> {
  accessibilityLabel: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const { colors } = useTheme();
  const selectedStyle = { backgroundColor: colors.raised, boxShadow: shadows.raised };

  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      style={[styles.track, { backgroundColor: colors.fill }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [styles.target, pressed && styles.pressed]}
          >
            {/* Android drops the corner radius of a flattened view that gains a background. */}
            <View collapsable={false} style={[styles.segment, isSelected && selectedStyle]}>
              <AppText
                variant="small"
                weight="semibold"
                color={isSelected ? 'text' : 'secondaryText'}
                align="center"
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              >
                {option.label}
              </AppText>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', paddingHorizontal: 2, borderRadius: radii.input },
  target: { flex: 1, minHeight: sizes.touchTarget, paddingHorizontal: 2, paddingVertical: spacing.xs },
  pressed: { opacity: 0.6 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.input - 3,
  },
});
