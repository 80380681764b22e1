import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod/v3';

import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { FormTextField } from '@/components/forms/FormTextField';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/sheets/Sheet';
import { formatDecimalInput } from '@/domain/decimal';
import { formatCount } from '@/domain/formatting';
import { createPriceFactorField } from '@/domain/numberFields';
import { calculatePriceChanges, PRICE_FACTOR_PRESETS } from '@/domain/priceAdjustment';
import { useFormatters } from '@/hooks/useFormatters';
import { useSchemaForm } from '@/hooks/useSchemaForm';

import { AdjustmentPreview } from './AdjustmentPreview';
import { LineSelectionSheet } from './LineSelectionSheet';
import { adjustPrices } from '../state/edits';
import { useAppSelector, useEdit } from '../state/hooks';
import { selectLineItems } from '../state/selectors';

interface AdjustPricesSheetProps {
  onClose: () => void;
}

export function AdjustPricesSheet({ onClose }: AdjustPricesSheetProps) {
  const applyEdit = useEdit();
  const { decimalSeparator, formatNumber } = useFormatters();
  const lineItems = useAppSelector(selectLineItems);
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(
    () => new Set(lineItems.map(({ id }) => id)),
  );
  const [isSelecting, setIsSelecting] = useState(false);

  const factorField = createPriceFactorField(decimalSeparator);
  const form = useSchemaForm(z.object({ factor: factorField }), { factor: '' });
  const factor = factorField.safeParse(useWatch({ control: form.control, name: 'factor' })).data;
  const selectedLineItems = lineItems.filter(({ id }) => selectedIds.has(id));
  const changes = calculatePriceChanges(selectedLineItems, factor ?? 1);
  const selectionLabel =
    selectedIds.size === lineItems.length
      ? 'All items'
      : `${selectedIds.size} of ${formatCount(lineItems.length, 'item')}`;

  function applyFactor(output: { factor: number }) {
    if (changes.length === 0) {
      form.setError('factor', { message: 'This changes no price. Try another factor or other items.' });
    } else if (applyEdit(adjustPrices(output.factor, changes))) {
      onClose();
    }
  }

  return (
    <Sheet
      title="Adjust prices"
      onClose={onClose}
      footer={<Button label="Apply" onPress={() => form.handleSubmit(applyFactor)()} />}
    >
      <ChipRow>
        {PRICE_FACTOR_PRESETS.map((preset) => (
          <Chip
            key={preset}
            label={`×${formatNumber(preset)}`}
            isSelected={preset === factor}
            onPress={() =>
              form.setValue('factor', formatDecimalInput(preset, decimalSeparator), { shouldValidate: true })
            }
          />
        ))}
      </ChipRow>
      <FormTextField
        control={form.control}
        name="factor"
        label="Multiply by"
        kind="decimal"
        hint={`${formatNumber(1.15)} adds 15%, and ${formatNumber(0.8)} takes 20% off.`}
      />
      <ListGroup>
        <ListRow title="Apply to" value={selectionLabel} onPress={() => setIsSelecting(true)} />
      </ListGroup>
      <AdjustmentPreview changes={changes} />
      {isSelecting && (
        <LineSelectionSheet
          selectedIds={selectedIds}
          onChange={setSelectedIds}
          onClose={() => setIsSelecting(false)}
        />
      )}
    </Sheet>
  );
}
