import { StyleSheet, View } from 'react-native';

import { AmountText } from '@/components/AmountText';
import { AppText } from '@/components/AppText';
import type { CurrencyAmount } from '@/domain/library';
import { useFormatters } from '@/hooks/useFormatters';
import { spacing } from '@/theme/tokens';

interface PackagePricesProps {
  prices: CurrencyAmount[];
  variant?: 'body' | 'title';
}

/** One sum per currency, at the end of a row. */
export function PackagePrices({ prices, variant }: PackagePricesProps) {
  const { formatMoney } = useFormatters();
  return (
    <View style={styles.column}>
      {prices.map(({ amountMinor, currency }) => (
        <View key={currency} style={styles.price}>
          <AmountText variant={variant} weight="semibold">
            {formatMoney(amountMinor, currency)}
          </AmountText>
          <AppText variant="caption" color="secondaryText">
            {currency}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { maxWidth: '85%' },
  price: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'flex-end',
    columnGap: spacing.xs,
  },
});
