import { FormTextField } from '@/components/forms/FormTextField';
import { Section } from '@/components/Section';
import { companyDetailsSchema } from '@/domain/company';
import { mediumTextSchema } from '@/domain/valueSchemas';
import { FormScreen } from '@/features/common/FormScreen';
import { useSchemaForm } from '@/hooks/useSchemaForm';

import type { SettingsFormProps } from '../CompanyGate';
import { useCompanyUpdate } from '../useCompanyUpdate';
import { LogoCard } from './LogoCard';

function splitLines(text: string): string[] {
  return text.split('\n').filter((line) => line.trim() !== '');
}

const formSchema = companyDetailsSchema.extend({ addressLines: mediumTextSchema.transform(splitLines) });

export function CompanyForm({ title, company }: SettingsFormProps) {
  const updateCompany = useCompanyUpdate();
  const form = useSchemaForm(formSchema, { ...company, addressLines: company.addressLines.join('\n') });
  const { control } = form;

  return (
    <FormScreen title={title} form={form} onSave={updateCompany}>
      <LogoCard hasLogo={company.logoPath !== null} />
      <FormTextField control={control} name="name" label="Company name" kind="organization" />
      <FormTextField control={control} name="contactName" label="Contact person" kind="personName" />
      <FormTextField control={control} name="email" label="Email" kind="email" />
      <FormTextField control={control} name="phone" label="Phone" kind="phone" />
      <FormTextField control={control} name="addressLines" label="Address" kind="address" lineCount={3} />
      <FormTextField control={control} name="website" label="Website" kind="url" />
      <FormTextField control={control} name="taxId" label="Tax ID" kind="code" />
      <Section title="At the end of each quote">
        <FormTextField
          control={control}
          name="paymentDetails"
          label="Payment details"
          kind="multiline"
          hint="How clients pay you, such as your bank account."
        />
        <FormTextField
          control={control}
          name="footerText"
          label="Footer text"
          kind="multiline"
          hint="Small print, such as license and registration numbers."
        />
      </Section>
    </FormScreen>
  );
}
