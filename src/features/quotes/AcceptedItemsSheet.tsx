import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/sheets/Sheet';
import type { Quote } from '@/domain/quote';
import { calculateTotals } from '@/domain/totals';
import { OptionalItemList } from '@/features/common/OptionalItemList';
import { useClientSelection } from '@/features/common/useClientSelection';
import { useDeviceServices } from '@/hooks/useDeviceServices';
import { useFormatters } from '@/hooks/useFormatters';

interface AcceptedItemsSheetProps {
  quote: Quote;
  onAccept: (selectedLineItemIds: string[]) => Promise<void>;
  onClose: () => void;
}

export function AcceptedItemsSheet({ quote, onAccept, onClose }: AcceptedItemsSheetProps) {
  const { locale } = useDeviceServices();
  const { formatMoney } = useFormatters();
  const { selectedLineItemIds, quoteWithSelection, toggleLineItem } = useClientSelection(quote);
  const total = formatMoney(calculateTotals(quoteWithSelection).totalMinor, quote.currency);

  return (
    <Sheet
      title="Any optional items?"
      onClose={onClose}
      footer={
        <Button label={`Accept · ${total} ${quote.currency}`} onPress={() => onAccept(selectedLineItemIds)} />
      }
    >
      <AppText color="secondaryText">Check the ones that your client took.</AppText>
      <OptionalItemList
        quote={quoteWithSelection}
        locale={locale.languageTag}
        untitledName="Item"
        onToggle={toggleLineItem}
      />
    </Sheet>
  );
}
