import { Button } from '@/components/Button';
import { FieldRow } from '@/components/forms/FieldRow';
import { FormSwitchRow } from '@/components/forms/FormSwitchRow';
import { FormTextField } from '@/components/forms/FormTextField';
import { IconButton } from '@/components/IconButton';
import type { LineItem } from '@/domain/lineItem';
import { formatMoneyInput } from '@/domain/numberFields';
import { calculateLineTotal } from '@/domain/totals';
import { useFormatters } from '@/hooks/useFormatters';

import { LiveFormSheet } from '../LiveFormSheet';
import { changeLineItem } from '../state/edits';
import { useAppSelector, useContentFields } from '../state/hooks';
import { selectLineItem } from '../state/selectors';
import { useLiveForm } from '../useLiveForm';
import { createLineItemFormSchema, createLineItemFormValues } from './lineItemForm';
import { PositionRow } from './PositionRow';
import { useDeleteLineItem } from './useDeleteLineItem';
import { useSaveToLibrary } from './useSaveToLibrary';

interface LineItemSheetProps {
  initialLineItem: LineItem;
  isNew: boolean;
  onClose: () => void;
}

export function LineItemSheet({ initialLineItem, isNew, onClose }: LineItemSheetProps) {
  const { id } = initialLineItem;
  const { decimalSeparator, formatMoney } = useFormatters();
  const { currency, taxRate, secondTaxRate } = useContentFields('currency', 'taxRate', 'secondTaxRate');
  const lineItem = useAppSelector((state) => selectLineItem(state, id)) ?? initialLineItem;
  const liveForm = useLiveForm(
    createLineItemFormSchema(currency, decimalSeparator),
    createLineItemFormValues(initialLineItem, currency, decimalSeparator),
    (changes) => changeLineItem(id, changes),
  );
  const { control, handleSubmit, setError } = liveForm.form;
  const deleteLineItem = useDeleteLineItem();
  const saveToLibrary = useSaveToLibrary(id, (message) =>
    setError('name', { message }, { shouldFocus: true }),
  );
  const showsTaxable = taxRate > 0 || secondTaxRate > 0 || !initialLineItem.taxable;

  function closeAndDelete() {
    onClose();
    deleteLineItem(id);
  }

  return (
    <LiveFormSheet
      title={isNew ? 'New item' : 'Edit item'}
      liveForm={liveForm}
      amountLabel={formatMoney(calculateLineTotal(lineItem), currency)}
      headerAction={<IconButton icon="trash-2" color="danger" label="Delete item" onPress={closeAndDelete} />}
      onClose={onClose}
    >
      <FormTextField control={control} name="name" label="Name" autoFocus={isNew} />
      <FormTextField
        control={control}
        name="description"
        label="Description"
        kind="multiline"
        lineCount={1}
      />
      <FieldRow>
        <FormTextField control={control} name="quantity" label="Quantity" kind="decimal" />
        <FormTextField control={control} name="unit" label="Unit" kind="lowercase" placeholder="hr, m²…" />
        <FormTextField
          control={control}
          name="unitPriceMinor"
          label="Unit price"
          kind="decimal"
          placeholder={formatMoneyInput(0, currency, decimalSeparator)}
        />
      </FieldRow>
      <FormSwitchRow
        control={control}
        name="optional"
        label="Optional"
        description="Shown separately, not in the total"
      />
      {showsTaxable && (
        <FormSwitchRow
          control={control}
          name="taxable"
          label="Taxable"
          description="Tax applies to this item"
        />
      )}
      {!isNew && <PositionRow lineItemId={id} />}
      {lineItem.sourceServiceId === null && (
        <Button
          label="Save to library"
          icon="bookmark"
          variant="tinted"
          isCompact
          onPress={() => handleSubmit(saveToLibrary)()}
        />
      )}
    </LiveFormSheet>
  );
}
