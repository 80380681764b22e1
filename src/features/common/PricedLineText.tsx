import { StyleSheet, View } from 'react-native';

import { AmountText } from '@/components/AmountText';
import { AppText } from '@/components/AppText';
import type { CurrencyCode } from '@/domain/currency';
import { formatMoney, formatNumber, joinNonEmpty } from '@/domain/formatting';
import type { LineItem } from '@/domain/lineItem';
import { calculateLineTotal } from '@/domain/totals';
import { useFontScale } from '@/theme/fontScale';
import { spacing } from '@/theme/tokens';

interface PricedLineTextProps {
  name: string;
  lineItem: LineItem;
  currency: CurrencyCode;
  locale: string;
}

/** At the default text size. With less room, the amount wraps below the name. */
const MIN_NAME_WIDTH = 130;

/** A line as the client agrees to it, so none of its text is truncated. */
export function PricedLineText({ name, lineItem, currency, locale }: PricedLineTextProps) {
  const fontScale = useFontScale();
  const quantity = joinNonEmpty([formatNumber(lineItem.quantity, locale), lineItem.unit], ' ');
  return (
    <View style={styles.column}>
      <View style={styles.heading}>
        <AppText weight="semibold" style={[styles.name, { flexBasis: MIN_NAME_WIDTH * fontScale }]}>
          {name}
        </AppText>
        <AmountText weight="semibold">
          {formatMoney(calculateLineTotal(lineItem), currency, locale)}
        </AmountText>
      </View>
      <AppText variant="small" color="secondaryText">
        {quantity} × {formatMoney(lineItem.unitPriceMinor, currency, locale)}
      </AppText>
      {lineItem.description ? (
        <AppText variant="small" color="secondaryText">
          {lineItem.description}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
  heading: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  name: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
});
