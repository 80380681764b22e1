import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { RowPressable } from '@/components/RowPressable';
import { RowText } from '@/components/RowText';
import { formatCount, joinNonEmpty } from '@/domain/formatting';
import { calculatePackagePrices, type PackageWithServices } from '@/domain/library';
import { useFormatters } from '@/hooks/useFormatters';

import { PackagePrices } from './PackagePrices';

interface PackageRowProps {
  servicePackage: PackageWithServices;
  onPress: () => void;
}

/** With less room than this beside the prices, they move under the text. */
const MIN_TEXT_WIDTH = 130;

export function PackageRow({ servicePackage: { name, description, items }, onPress }: PackageRowProps) {
  const { formatMoney } = useFormatters();
  const { fontScale } = useWindowDimensions();
  const prices = calculatePackagePrices(items);
  const serviceCountText = formatCount(items.length, 'service');
  const priceTexts = prices.map(
    ({ amountMinor, currency }) => `${formatMoney(amountMinor, currency)} ${currency}`,
  );

  return (
    <RowPressable
      aria-label={[name, serviceCountText, ...priceTexts].join(', ')}
      onPress={() => onPress()}
      style={styles.row}
    >
      <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
        <RowText title={name} subtitle={joinNonEmpty([serviceCountText, description])} />
      </View>
      <PackagePrices prices={prices} />
    </RowPressable>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  text: { flexDirection: 'row', flexGrow: 1, flexShrink: 1 },
});
