import { StyleSheet, View } from 'react-native';

import { AmountText } from '@/components/AmountText';
import { AppText } from '@/components/AppText';
import { useFormatters } from '@/hooks/useFormatters';
import { spacing } from '@/theme/tokens';

import { AmountRow } from './AmountRow';
import { useAppSelector, useContentFields } from '../state/hooks';
import { selectLineItemCount, selectLineItems, selectTotals } from '../state/selectors';

export function TotalsPanel() {
  const { formatMoney } = useFormatters();
  const totals = useAppSelector(selectTotals);
  const hasLineItems = useAppSelector((state) => selectLineItemCount(state) > 0);
  const hasOptionalItems = useAppSelector((state) => selectLineItems(state).some(({ optional }) => optional));
  const { currency, taxName, taxRate, secondTaxName, secondTaxRate, pricesIncludeTax } = useContentFields(
    'currency',
    'taxName',
    'taxRate',
    'secondTaxName',
    'secondTaxRate',
    'pricesIncludeTax',
  );
  const formatAmount = (amountMinor: number) => formatMoney(amountMinor, currency);
  const formatTaxLabel = (name: string) => (pricesIncludeTax ? `${name} included` : name);
  const total = formatAmount(totals.totalMinor);

  return (
    <View style={styles.panel}>
      <View style={styles.columns}>
        {hasLineItems ? (
          <View style={styles.breakdown}>
            <AmountRow label="Subtotal" amount={formatAmount(totals.subtotalMinor)} />
            {totals.discountMinor > 0 && (
              <AmountRow label="Discount" amount={`−${formatAmount(totals.discountMinor)}`} />
            )}
            {taxRate > 0 && (
              <AmountRow label={formatTaxLabel(taxName || 'Tax')} amount={formatAmount(totals.taxMinor)} />
            )}
            {secondTaxRate > 0 && (
              <AmountRow
                label={formatTaxLabel(secondTaxName || 'Second tax')}
                amount={formatAmount(totals.secondTaxMinor)}
              />
            )}
          </View>
        ) : (
          <AppText variant="caption" color="secondaryText">
            Add an item to see totals
          </AppText>
        )}
        <View accessible role="group" aria-label={`Total ${currency}, ${total}`} style={styles.total}>
          <AppText variant="caption" color="secondaryText">
            Total {currency}
          </AppText>
          <AmountText variant="metric" maxFontSizeMultiplier={1.1}>
            {total}
          </AmountText>
        </View>
      </View>
      {hasOptionalItems && (
        <AmountRow
          label="Optional, before discount and tax"
          amount={formatAmount(totals.optionalTotalMinor)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.xs },
  columns: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', columnGap: spacing.sm },
  breakdown: { flexGrow: 1, flexShrink: 1, minWidth: 140, maxWidth: '100%' },
  total: { flexGrow: 2, maxWidth: '100%', alignItems: 'flex-end' },
});
