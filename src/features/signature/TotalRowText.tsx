import { StyleSheet, View } from 'react-native';

import { AmountText } from '@/components/AmountText';
import { AppText } from '@/components/AppText';
import type { TotalRow } from '@/pdf/totalRows';
import { spacing } from '@/theme/tokens';

interface TotalRowTextProps {
  row: TotalRow;
}

export function TotalRowText({ row: { kind, label, formattedAmount } }: TotalRowTextProps) {
  const isTotal = kind === 'total';
  return (
    <View accessible style={styles.row}>
      <AppText
        weight={isTotal ? 'semibold' : 'regular'}
        color={isTotal ? 'text' : 'secondaryText'}
        style={styles.label}
      >
        {label}
      </AppText>
      <AmountText variant={isTotal ? 'metric' : 'body'}>{formattedAmount}</AmountText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
  },
  label: { flexGrow: 1, flexShrink: 1 },
});
