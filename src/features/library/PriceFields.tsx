import { useState } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';

import { FieldRow } from '@/components/forms/FieldRow';
import { FormTextField } from '@/components/forms/FormTextField';
import { SelectRow } from '@/components/forms/SelectRow';
import { ListGroup } from '@/components/ListGroup';
import { Notice } from '@/components/Notice';
import type { CurrencyCode } from '@/domain/currency';
import type { ServiceInput } from '@/domain/library';
import { CURRENCY_OPTIONS } from '@/features/common/options';
import { useFormatters } from '@/hooks/useFormatters';

import { redenominatePrice, type ServiceFormValues } from './serviceFormSchema';

interface PriceFieldsProps {
  form: UseFormReturn<ServiceFormValues, unknown, ServiceInput>;
}

export function PriceFields({ form }: PriceFieldsProps) {
  const { decimalSeparator } = useFormatters();
  const { field: currencyField } = useController({
    control: form.control,
    name: 'currency',
    rules: { deps: 'price' },
  });
  const [currencyNotice, setCurrencyNotice] = useState('');

  function changeCurrency(nextCurrency: CurrencyCode) {
    if (nextCurrency === currencyField.value) {
      return;
    }
    const change = redenominatePrice(form.getValues(), nextCurrency, decimalSeparator);
    if (change) {
      form.setValue('price', change.price, { shouldDirty: true });
    }
    currencyField.onChange(nextCurrency);
    const outcome = change?.isRounded
      ? `It was rounded to a whole ${nextCurrency} amount`
      : `The same number is now in ${nextCurrency}`;
    setCurrencyNotice(change ? `The price was not converted. ${outcome}.` : '');
  }

  return (
    <>
      <FieldRow>
        <FormTextField
          control={form.control}
          name="price"
          label="Price"
          kind="decimal"
          suffix={currencyField.value}
        />
        <FormTextField
          control={form.control}
          name="unit"
          label="Unit"
          kind="lowercase"
          placeholder="hr, m², each…"
          isLast
        />
      </FieldRow>
      {currencyNotice ? <Notice message={currencyNotice} /> : null}
      <ListGroup>
        <SelectRow
          label="Currency"
          options={CURRENCY_OPTIONS}
          value={currencyField.value}
          onChange={changeCurrency}
        />
      </ListGroup>
    </>
  );
}
