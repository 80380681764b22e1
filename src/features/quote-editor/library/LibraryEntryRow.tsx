import { SelectableRow } from '@/components/SelectableRow';
import type { CurrencyCode } from '@/domain/currency';
import { formatCount, formatUnitLabel, joinNonEmpty } from '@/domain/formatting';
import { calculatePackagePrices } from '@/domain/library';
import { expandLibraryEntry } from '@/domain/libraryLineItems';
import { PriceLabel } from '@/features/common/PriceLabel';
import { useFormatters } from '@/hooks/useFormatters';

import type { LibraryEntry } from './useLibraryEntries';

interface LibraryEntryRowProps {
  entry: LibraryEntry;
  quoteCurrency: CurrencyCode;
  isChecked: boolean;
  onPress: () => void;
}

/** A longer price would leave no room for the name, so it goes under the name. */
const MAX_TRAILING_PRICE_LENGTH = 14;

export function LibraryEntryRow({ entry, quoteCurrency, isChecked, onPress }: LibraryEntryRowProps) {
  const { formatMoney } = useFormatters();
  const description =
    'items' in entry
      ? `Package · ${formatCount(entry.items.length, 'service')}`
      : joinNonEmpty([entry.categoryName, formatUnitLabel(entry.unit)]);
  const prices = calculatePackagePrices(expandLibraryEntry(entry));
  const price = prices.map(({ amountMinor, currency }) => formatMoney(amountMinor, currency)).join(' + ');
  const otherCurrencies = joinNonEmpty(prices.map(({ currency }) => currency !== quoteCurrency && currency));
  const isPriceTrailing = price.length <= MAX_TRAILING_PRICE_LENGTH;

  return (
    <SelectableRow
      role="checkbox"
      title={entry.name}
      subtitle={isPriceTrailing ? description : joinNonEmpty([price, description])}
      accessibilityLabel={joinNonEmpty([entry.name, description, price, otherCurrencies], ', ')}
      trailing={isPriceTrailing && <PriceLabel amount={price} caption={otherCurrencies} />}
      isChecked={isChecked}
      onPress={onPress}
    />
  );
}
