import { AmountText } from '@/components/AmountText';
import { Button } from '@/components/Button';
import { ItemList } from '@/components/layout/ItemList';
import { SelectableRow } from '@/components/SelectableRow';
import { Separator } from '@/components/Separator';
import { Sheet } from '@/components/sheets/Sheet';
import { TextButton } from '@/components/TextButton';
import { getLineItemName } from '@/domain/lineItem';
import { useFormatters } from '@/hooks/useFormatters';

import { useContentFields } from '../state/hooks';

interface LineSelectionSheetProps {
  selectedIds: ReadonlySet<string>;
  onChange: (selectedIds: ReadonlySet<string>) => void;
  onClose: () => void;
}

export function LineSelectionSheet({ selectedIds, onChange, onClose }: LineSelectionSheetProps) {
  const { formatMoney } = useFormatters();
  const { lineItems, currency } = useContentFields('lineItems', 'currency');
  const areAllSelected = selectedIds.size === lineItems.length;

  function toggleLineItem(lineItemId: string) {
    const nextIds = new Set(selectedIds);
    if (!nextIds.delete(lineItemId)) nextIds.add(lineItemId);
    onChange(nextIds);
  }

  return (
    <Sheet
      title="Apply to"
      layout="list"
      onClose={onClose}
      headerAction={
        <TextButton
          label={areAllSelected ? 'Select none' : 'Select all'}
          onPress={() => onChange(new Set(areAllSelected ? [] : lineItems.map(({ id }) => id)))}
        />
      }
      footer={<Button label={`Done · ${selectedIds.size} selected`} onPress={onClose} />}
    >
      <ItemList
        data={lineItems}
        ItemSeparatorComponent={Separator}
        renderItem={({ item }) => (
          <SelectableRow
            role="checkbox"
            title={getLineItemName(item)}
            trailing={
              <AmountText color="secondaryText">{formatMoney(item.unitPriceMinor, currency)}</AmountText>
            }
            isChecked={selectedIds.has(item.id)}
            onPress={() => toggleLineItem(item.id)}
          />
        )}
      />
    </Sheet>
  );
}
