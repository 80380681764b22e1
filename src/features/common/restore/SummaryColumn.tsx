import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { DataSummary } from '@/backup/summarizeRestore';
import { AppText } from '@/components/AppText';
import { formatCount, joinNonEmpty } from '@/domain/formatting';
import { type ColorName, getTint, radii, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

interface SummaryColumnProps {
  title: string;
  color: ColorName;
  summary: DataSummary;
}

const MIN_COLUMN_WIDTH = 130;

export function SummaryColumn({ title, color, summary }: SummaryColumnProps) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const companyName = summary.companyName || 'No company name';
  const counts = [
    formatCount(summary.quoteCount, 'quote'),
    formatCount(summary.clientCount, 'client'),
    formatCount(summary.serviceCount, 'service'),
    formatCount(summary.packageCount, 'package'),
  ];

  return (
    <View
      accessible
      role="group"
      aria-label={`${title}: ${joinNonEmpty([companyName, ...counts], ', ')}`}
      style={[
        styles.column,
        { flexBasis: MIN_COLUMN_WIDTH * fontScale, backgroundColor: getTint(colors[color]) },
      ]}
    >
      <AppText variant="caption" weight="semibold" color={color}>
        {title}
      </AppText>
      <AppText weight="semibold" numberOfLines={2} style={styles.name}>
        {companyName}
      </AppText>
      {counts.map((count) => (
        <AppText key={count} variant="small">
          {count}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, flexShrink: 1, gap: spacing.xs, padding: spacing.md, borderRadius: radii.input },
  // Growing keeps the counts of two columns level when only one name wraps.
  name: { flexGrow: 1 },
});
