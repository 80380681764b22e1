import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { FieldRow } from '@/components/forms/FieldRow';
import { FormSelectRow } from '@/components/forms/FormSelectRow';
import { FormTextField } from '@/components/forms/FormTextField';
import { ListGroup } from '@/components/ListGroup';
import { Section } from '@/components/Section';
import { FormScreen } from '@/features/common/FormScreen';
import { CURRENCY_OPTIONS } from '@/features/common/options';
import { TaxFields } from '@/features/common/TaxFields';
import { useFormatters } from '@/hooks/useFormatters';
import { useSchemaForm } from '@/hooks/useSchemaForm';

import type { SettingsFormProps } from '../CompanyGate';
import { useCompanyUpdate } from '../useCompanyUpdate';
import { createDefaultsSchema, createDefaultsValues } from './defaultsSchema';

export function DefaultsForm({ title, company }: SettingsFormProps) {
  const { decimalSeparator } = useFormatters();
  const updateCompany = useCompanyUpdate();
  const form = useSchemaForm(
    createDefaultsSchema(decimalSeparator),
    createDefaultsValues(company, decimalSeparator),
  );
  const { control } = form;

  return (
    <FormScreen title={title} form={form} onSave={updateCompany}>
      <AppText variant="small" color="secondaryText">
        New quotes start with these. You can change them on each quote.
      </AppText>
      <ListGroup>
        <FormSelectRow control={control} name="defaultCurrency" label="Currency" options={CURRENCY_OPTIONS} />
      </ListGroup>
      <Section title="Tax">
        <Card isPadded>
          <TaxFields control={control} />
        </Card>
      </Section>
      <Section title="Deposit and validity">
        <Card isPadded>
          <FieldRow>
            <FormTextField
              control={control}
              name="defaultDepositPercent"
              label="Deposit"
              kind="decimal"
              suffix="%"
              placeholder="0"
            />
            <FormTextField
              control={control}
              name="defaultValidityDays"
              label="Valid for"
              kind="integer"
              suffix="days"
            />
          </FieldRow>
        </Card>
      </Section>
    </FormScreen>
  );
}
