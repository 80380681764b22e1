import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import type { Dashboard } from '@/database/dashboardRepository';
import { formatMonth, getShortMonthName } from '@/domain/dateLabels';
import { convertToMajor } from '@/domain/money';
import { useDeviceServices } from '@/hooks/useDeviceServices';
import { useFormatters } from '@/hooks/useFormatters';
import { spacing } from '@/theme/tokens';

import { formatCompactAmount } from './chartValues';
import { SelectableBarChart } from './SelectableBarChart';

interface ValueChartProps {
  dashboard: Dashboard;
  onSelectMonth: (month: string) => void;
}

export function ValueChart({
  dashboard: { monthlyValues, currency, month: selectedMonth },
  onSelectMonth,
}: ValueChartProps) {
  const { locale } = useDeviceServices();
  const { formatMoney, getToday } = useFormatters();

  const bars = monthlyValues.map(({ month, valueMinor }) => ({
    id: month,
    value: valueMinor,
    valueLabel: formatCompactAmount(convertToMajor(valueMinor, currency), locale.languageTag),
    axisLabel: getShortMonthName(month),
    accessibilityLabel: `${formatMonth(month, getToday())}, ${formatMoney(valueMinor, currency)}`,
  }));
  const spokenSummary = `Accepted value by month in ${currency}: ${bars.map((bar) => bar.accessibilityLabel).join('; ')}`;

  return (
    <Card isPadded>
      <View accessible role="heading" aria-label={spokenSummary} style={styles.header}>
        <AppText weight="semibold">Accepted value</AppText>
        <AppText variant="caption" color="secondaryText">
          6 months · {currency}
        </AppText>
      </View>
      <SelectableBarChart bars={bars} selectedId={selectedMonth} onSelect={onSelectMonth} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
