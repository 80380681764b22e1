import { StyleSheet, View } from 'react-native';

import { AmountText } from '@/components/AmountText';
import { SelectableRow } from '@/components/SelectableRow';
import type { CurrencyCode } from '@/domain/currency';
import { formatCount, joinNonEmpty } from '@/domain/formatting';
import { calculatePackagePrices } from '@/domain/library';
import { expandLibraryEntry } from '@/domain/libraryLineItems';
import { useFormatters } from '@/hooks/useFormatters';

import type { LibraryEntry } from './useLibraryEntries';

interface LibraryEntryRowProps {
  entry: LibraryEntry;
  quoteCurrency: CurrencyCode;
  isChecked: boolean;
  onPress: () => void;
}

export function LibraryEntryRow({ entry, quoteCurrency, isChecked, onPress }: LibraryEntryRowProps) {
  const { formatMoney } = useFormatters();
  const subtitle =
    'items' in entry
      ? `Package · ${formatCount(entry.items.length, 'service')}`
      : joinNonEmpty([entry.categoryName, entry.unit && `per ${entry.unit}`]);
  const prices = calculatePackagePrices(expandLibraryEntry(entry)).map(({ amountMinor, currency }) =>
    joinNonEmpty([formatMoney(amountMinor, currency), currency !== quoteCurrency && currency], ' '),
  );

  return (
    <SelectableRow
      role="checkbox"
      title={entry.name}
      subtitle={subtitle}
      accessibilityLabel={[entry.name, subtitle, ...prices].join(', ')}
      trailing={
        <View style={styles.prices}>
          {prices.map((price) => (
            <AmountText key={price} weight="semibold">
              {price}
            </AmountText>
          ))}
        </View>
      }
      isChecked={isChecked}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  prices: { alignItems: 'flex-end' },
});
