import type { Control } from 'react-hook-form';

import { FormTextField } from '@/components/forms/FormTextField';
import type { ClientInput } from '@/domain/client';

interface ClientFieldsProps {
  control: Control<ClientInput>;
}

export function ClientFields({ control }: ClientFieldsProps) {
  return (
    <>
      <FormTextField control={control} name="company" label="Company" kind="organization" />
      <FormTextField
        control={control}
        name="contactName"
        dependentName="company"
        label="Contact name"
        kind="personName"
      />
      <FormTextField control={control} name="email" label="Email" kind="email" />
      <FormTextField control={control} name="phone" label="Phone" kind="phone" />
      <FormTextField control={control} name="address" label="Address" kind="address" />
      <FormTextField control={control} name="taxId" label="Tax ID" kind="code" />
      <FormTextField
        control={control}
        name="notes"
        label="Notes"
        kind="multiline"
        hint="Only you see these."
      />
    </>
  );
}
