import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { ScalePressable } from '@/components/ScalePressable';
import { useHasRoomForDecoration } from '@/theme/fontScale';
import { spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

interface AcceptanceRingProps {
  acceptanceRate: number | null;
  onPress: () => void;
}

const SIZE = 64;
const STROKE_WIDTH = 5;
const CIRCLE = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: (SIZE - STROKE_WIDTH) / 2,
  strokeWidth: STROKE_WIDTH,
  fill: 'none',
};
const CIRCUMFERENCE = 2 * Math.PI * CIRCLE.r;

export function AcceptanceRing({ acceptanceRate, onPress }: AcceptanceRingProps) {
  const { colors } = useTheme();
  const hasOwnRow = !useHasRoomForDecoration();
  const percentText = acceptanceRate === null ? null : `${Math.round(acceptanceRate * 100)}%`;

  return (
    <ScalePressable
      aria-label={`Acceptance rate, ${percentText ?? 'none yet'}`}
      onPress={onPress}
      style={[styles.container, hasOwnRow && styles.ownRow]}
    >
      <View style={styles.ring}>
        <View style={styles.drawing}>
          <Svg width={SIZE} height={SIZE}>
            <Circle {...CIRCLE} stroke={colors.onPrimary} strokeOpacity={0.25} />
            <Circle
              {...CIRCLE}
              stroke={colors.onPrimary}
              strokeDasharray={[(acceptanceRate ?? 0) * CIRCUMFERENCE, CIRCUMFERENCE]}
            />
          </Svg>
        </View>
        <AppText weight="bold" color="onPrimary" maxFontSizeMultiplier={1.1}>
          {percentText ?? '—'}
        </AppText>
      </View>
      <AppText variant="caption" color="onPrimary">
        Acceptance
      </AppText>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.xs },
  ownRow: { width: '100%', flexDirection: 'row', gap: spacing.md, marginTop: spacing.sm },
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  // An SVG circle starts at its right; the rotation moves the start to the top.
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
