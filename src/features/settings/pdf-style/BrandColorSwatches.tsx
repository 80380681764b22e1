import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { ScalePressable } from '@/components/ScalePressable';
import { radii, sizes } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

interface BrandColorSwatchesProps {
  selectedColor: string | undefined;
  onChange: (color: string) => void;
}

/** Colours of the document, not of the app's theme. Each is dark enough for white text. */
const SWATCHES = [
  { name: 'Blue', color: '#2563EB' },
  { name: 'Teal', color: '#0F766E' },
  { name: 'Green', color: '#15803D' },
  { name: 'Orange', color: '#C2410C' },
  { name: 'Red', color: '#B91C1C' },
  { name: 'Purple', color: '#7E22CE' },
  { name: 'Slate', color: '#475569' },
];

export function BrandColorSwatches({ selectedColor, onChange }: BrandColorSwatchesProps) {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label="Brand color" style={styles.swatches}>
      {SWATCHES.map(({ name, color }) => {
        const isSelected = color === selectedColor;
        return (
          <ScalePressable
            key={color}
            role="radio"
            aria-label={name}
            aria-checked={isSelected}
            onPress={() => onChange(color)}
            style={[styles.ring, isSelected && { borderColor: colors.accent }]}
          >
            <View style={[styles.swatch, { backgroundColor: color }]}>
              {isSelected && <Icon name="check" size={18} color="onPrimary" />}
            </View>
          </ScalePressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', flexWrap: 'wrap', gap: 2 },
  ring: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    padding: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radii.full,
  },
  swatch: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});
