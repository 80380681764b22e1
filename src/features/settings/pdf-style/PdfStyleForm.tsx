import { useWatch } from 'react-hook-form';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { FormSegmentedField } from '@/components/forms/FormSegmentedField';
import { FormSelectRow } from '@/components/forms/FormSelectRow';
import { FormTextField } from '@/components/forms/FormTextField';
import { ListGroup } from '@/components/ListGroup';
import { Section } from '@/components/Section';
import { FormScreen } from '@/features/common/FormScreen';
import { DOCUMENT_LOCALE_OPTIONS, HEADING_OPTIONS, PAPER_SIZE_OPTIONS } from '@/features/common/options';
import { useSchemaForm } from '@/hooks/useSchemaForm';

import type { SettingsFormProps } from '../CompanyGate';
import { useCompanyUpdate } from '../useCompanyUpdate';
import { useLogoRead } from '../useLogoRead';
import { BrandColorSwatches } from './BrandColorSwatches';
import { brandColorField, pdfStyleSchema } from './pdfStyleSchema';
import { TemplatePicker } from './TemplatePicker';

const SET_VALUE_OPTIONS = { shouldDirty: true, shouldValidate: true };

export function PdfStyleForm({ title, company }: SettingsFormProps) {
  const updateCompany = useCompanyUpdate();
  const logoBase64 = useLogoRead().data ?? null;
  const form = useSchemaForm(pdfStyleSchema, pdfStyleSchema.parse(company));
  const { control } = form;
  const values = useWatch({ control });
  const brandColor = brandColorField.safeParse(values.brandColor).data;
  // The previews show the saved colour while the typed one is incomplete.
  const previewCompany = { ...company, ...values, brandColor: brandColor ?? company.brandColor };

  return (
    <FormScreen title={title} form={form} onSave={updateCompany}>
      <TemplatePicker
        source={{ company: previewCompany, logoBase64 }}
        onChange={(template) => form.setValue('defaultTemplate', template, SET_VALUE_OPTIONS)}
      />
      <Section title="Brand color">
        <Card isPadded>
          <BrandColorSwatches
            selectedColor={brandColor}
            onChange={(color) => form.setValue('brandColor', color, SET_VALUE_OPTIONS)}
          />
          <FormTextField control={control} name="brandColor" label="Color code" kind="code" isLast />
        </Card>
      </Section>
      <Section title="Document">
        <Card isPadded>
          <FormSegmentedField
            control={control}
            name="defaultHeading"
            label="Heading"
            options={HEADING_OPTIONS}
          />
          <FormSegmentedField
            control={control}
            name="defaultPaperSize"
            label="Paper size"
            options={PAPER_SIZE_OPTIONS}
          />
        </Card>
        <ListGroup>
          <FormSelectRow
            control={control}
            name="defaultDocumentLocale"
            label="Language"
            options={DOCUMENT_LOCALE_OPTIONS}
          />
        </ListGroup>
        <AppText variant="small" color="secondaryText">
          The brand color applies to all your quotes. The rest applies to new ones, and you can change it on
          each quote.
        </AppText>
      </Section>
    </FormScreen>
  );
}
