import { useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod/v3';

import { FormTextField } from '@/components/forms/FormTextField';
import { createSequenceNumberField } from '@/domain/numberFields';
import { numberFormatSchema } from '@/domain/quoteNumber';
import { FormScreen } from '@/features/common/FormScreen';
import { useFormatters } from '@/hooks/useFormatters';
import { useSchemaForm } from '@/hooks/useSchemaForm';

import type { SettingsFormProps } from '../CompanyGate';
import { useCompanyUpdate } from '../useCompanyUpdate';
import { NumberPreview } from './NumberPreview';
import { TokenChips } from './TokenChips';

export function NumberingForm({ title, company }: SettingsFormProps) {
  const { decimalSeparator } = useFormatters();
  const updateCompany = useCompanyUpdate();
  const formSchema = z.object({
    numberFormat: numberFormatSchema,
    nextSeq: createSequenceNumberField(decimalSeparator),
  });
  const form = useSchemaForm(
    formSchema,
    { numberFormat: company.numberFormat, nextSeq: String(company.nextSeq) },
    'onChange',
  );
  const { control } = form;
  const values = useWatch({ control });
  const selectionRef = useRef<{ start: number; end: number }>(null);

  /** Inserts at the cursor, or at the end if the field has had none. */
  function insertToken(token: string) {
    const numberFormat = form.getValues('numberFormat');
    const { start, end } = selectionRef.current ?? { start: numberFormat.length, end: numberFormat.length };
    form.setValue('numberFormat', numberFormat.slice(0, start) + token + numberFormat.slice(end), {
      shouldDirty: true,
      shouldValidate: true,
    });
    selectionRef.current = { start: start + token.length, end: start + token.length };
  }

  return (
    <FormScreen title={title} form={form} onSave={updateCompany}>
      <NumberPreview numbering={formSchema.safeParse(values).data} />
      <FormTextField
        control={control}
        name="numberFormat"
        label="Format"
        kind="code"
        hint="{SEQ:4} is a counter with 4 digits. Existing quotes keep their numbers."
        onSelectionChange={(event) => (selectionRef.current = event.nativeEvent.selection)}
      />
      <TokenChips onInsert={insertToken} />
      <FormTextField
        control={control}
        name="nextSeq"
        label="Next number"
        kind="integer"
        hint="Goes up by one with each quote. Numbers already in use are skipped."
      />
    </FormScreen>
  );
}
