import { FormTextField } from '@/components/forms/FormTextField';
import { companySchema } from '@/domain/company';
import { FormScreen } from '@/features/common/FormScreen';
import { useSchemaForm } from '@/hooks/useSchemaForm';

import type { SettingsFormProps } from '../CompanyGate';
import { useCompanyUpdate } from '../useCompanyUpdate';

const formSchema = companySchema.pick({ defaultTerms: true });

export function TermsForm({ title, company }: SettingsFormProps) {
  const updateCompany = useCompanyUpdate();
  const form = useSchemaForm(formSchema, { defaultTerms: company.defaultTerms });

  return (
    <FormScreen title={title} form={form} onSave={updateCompany}>
      <FormTextField
        control={form.control}
        name="defaultTerms"
        label="Terms"
        kind="multiline"
        lineCount={9}
        placeholder="When payment is due, what is not included, your warranty…"
        hint="New quotes start with these. You can change them on each quote."
      />
    </FormScreen>
  );
}
