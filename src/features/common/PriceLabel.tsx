import { StyleSheet, View } from 'react-native';

import { AmountText } from '@/components/AmountText';
import { AppText } from '@/components/AppText';

interface PriceLabelProps {
  amount: string;
  /** The unit or the currency code. */
  caption: string;
}

/** A price at the end of a row. */
export function PriceLabel({ amount, caption }: PriceLabelProps) {
  return (
    <View style={styles.column}>
      <AmountText weight="semibold">{amount}</AmountText>
      {caption ? (
        <AppText variant="caption" color="secondaryText" numberOfLines={1} style={styles.caption}>
          {caption}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { maxWidth: '65%', alignItems: 'flex-end' },
  caption: { maxWidth: 120 },
});
