import { useState } from 'react';
import { type Control, type FieldPath, useWatch } from 'react-hook-form';

import { Button } from '@/components/Button';
import { FieldRow } from '@/components/forms/FieldRow';
import { FormSwitchRow } from '@/components/forms/FormSwitchRow';
import { FormTextField } from '@/components/forms/FormTextField';

import type { TaxFormValues } from './taxForm';

interface TaxFieldsProps<Values extends TaxFormValues, Output> {
  control: Control<Values, unknown, Output>;
}

/** The tax fields of any form whose schema extends createTaxFormSchema. */
export function TaxFields<Values extends TaxFormValues, Output>({ control }: TaxFieldsProps<Values, Output>) {
  // TypeScript cannot derive the paths of a generic Values from its constraint.
  const bindField = (name: keyof TaxFormValues) => ({ control, name: name as FieldPath<Values> });
  const secondTaxRate = useWatch(bindField('secondTaxRate'));
  const [showsSecondTax, setShowsSecondTax] = useState(secondTaxRate !== '');

  return (
    <>
      <FieldRow>
        <FormTextField {...bindField('taxRate')} label="Tax rate" kind="decimal" suffix="%" placeholder="0" />
        <FormTextField
          {...bindField('taxName')}
          label="Tax name"
          kind="code"
          placeholder="VAT, GST…"
          isLast={!showsSecondTax}
        />
      </FieldRow>
      {showsSecondTax ? (
        <FieldRow>
          <FormTextField
            {...bindField('secondTaxRate')}
            label="Second tax rate"
            kind="decimal"
            suffix="%"
            placeholder="0"
          />
          <FormTextField
            {...bindField('secondTaxName')}
            label="Second tax name"
            kind="code"
            placeholder="PST, QST…"
            isLast
          />
        </FieldRow>
      ) : (
        <Button
          label="Add a second tax"
          icon="plus"
          variant="tinted"
          isCompact
          onPress={() => setShowsSecondTax(true)}
        />
      )}
      <FormSwitchRow
        {...bindField('pricesIncludeTax')}
        label="Prices include tax"
        description="When on, tax is not added on top"
      />
    </>
  );
}
