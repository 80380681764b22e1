import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { radii, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { ListGroup } from './ListGroup';

const ROW_WIDTHS = ['60%', '45%', '70%', '50%'] as const;
/** Most reads finish sooner, so the placeholder does not flash. */
const APPEARANCE_DELAY_MS = 200;

export function LoadingState() {
  const { colors } = useTheme();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      entering={FadeIn.delay(APPEARANCE_DELAY_MS)}
    >
      <ListGroup>
        {ROW_WIDTHS.map((width) => (
          <View key={width} style={styles.row}>
            <View style={[styles.bar, { width, backgroundColor: colors.fill }]} />
            <View style={[styles.bar, { width: '30%', backgroundColor: colors.fill }]} />
          </View>
        ))}
      </ListGroup>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, padding: spacing.lg },
  bar: { height: 14, borderRadius: radii.full },
});
