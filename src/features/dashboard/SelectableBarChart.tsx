import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts/dist/BarChart';

import { AppText } from '@/components/AppText';
import { spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { calculateBarHeights } from './chartValues';

interface Bar {
  id: string;
  value: number;
  valueLabel: string;
  axisLabel: string;
  accessibilityLabel: string;
}

interface SelectableBarChartProps {
  bars: Bar[];
  selectedId: string;
  onSelect: (id: string) => void;
}

const PLOT_HEIGHT = 88;
const LABEL_HEIGHT = 24;
const LABEL_PROPS = {
  variant: 'caption',
  align: 'center',
  numberOfLines: 1,
  maxFontSizeMultiplier: 1.3,
} as const;

/** BarChart draws the bars. Its own have no accessibility labels, so labelled full-height buttons lie over them. */
export function SelectableBarChart({ bars, selectedId, onSelect }: SelectableBarChartProps) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const barHeights = calculateBarHeights(
    bars.map((bar) => bar.value),
    PLOT_HEIGHT,
  );
  const columnWidth = width / bars.length;
  const barGap = columnWidth / 5;

  return (
    <View onLayout={(event) => setWidth(event.nativeEvent.layout.width)} style={styles.chart}>
      {width > 0 && (
        <View aria-hidden style={[styles.plot, { left: barGap / 2 }]}>
          <BarChart
            data={bars.map((bar, index) => ({
              value: barHeights[index],
              frontColor: bar.id === selectedId ? colors.primary : colors.chartBar,
            }))}
            width={width}
            height={PLOT_HEIGHT}
            maxValue={PLOT_HEIGHT}
            barWidth={columnWidth - barGap}
            spacing={barGap}
            initialSpacing={0}
            endSpacing={0}
            barBorderRadius={spacing.sm}
            yAxisExtraHeight={0}
            yAxisLabelWidth={0}
            yAxisThickness={0}
            xAxisThickness={0}
            hideAxesAndRules
            disablePress
            disableScroll
          />
        </View>
      )}
      {bars.map((bar, index) => (
        <Pressable
          key={bar.id}
          role="button"
          aria-label={bar.accessibilityLabel}
          onPress={() => onSelect(bar.id)}
          style={({ pressed }) => [styles.column, pressed && styles.pressed]}
        >
          <AppText {...LABEL_PROPS} color="secondaryText" style={styles.valueLabel}>
            {bar.valueLabel}
          </AppText>
          <View style={{ height: barHeights[index] }} />
          <View style={styles.axisLabel}>
            <AppText
              {...LABEL_PROPS}
              weight={bar.id === selectedId ? 'semibold' : 'regular'}
              color={bar.id === selectedId ? 'text' : 'secondaryText'}
            >
              {bar.axisLabel}
            </AppText>
          </View>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {
    height: PLOT_HEIGHT + 2 * LABEL_HEIGHT,
    flexDirection: 'row',
    marginHorizontal: -spacing.xs,
    overflow: 'hidden',
  },
  plot: { position: 'absolute', top: LABEL_HEIGHT, right: 0, pointerEvents: 'none' },
  column: { flex: 1, justifyContent: 'flex-end' },
  pressed: { opacity: 0.5 },
  valueLabel: { marginBottom: 2 },
  axisLabel: { height: LABEL_HEIGHT, justifyContent: 'flex-end' },
});
