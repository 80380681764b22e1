import { z } from 'zod/v3';

import { FieldRow } from '@/components/forms/FieldRow';
import { FormSegmentedField } from '@/components/forms/FormSegmentedField';
import { FormSelectRow } from '@/components/forms/FormSelectRow';
import { FormTextField } from '@/components/forms/FormTextField';
import { SelectRow } from '@/components/forms/SelectRow';
import { ListGroup } from '@/components/ListGroup';
import type { DecimalSeparator } from '@/domain/decimal';
import { DOCUMENT_LOCALES, HEADINGS, PAPER_SIZES, TEMPLATES } from '@/domain/documentOptions';
import { createValidityDaysField } from '@/domain/numberFields';
import { calculateValidUntil } from '@/domain/validity';
import { mediumTextSchema, shortTextSchema } from '@/domain/valueSchemas';
import {
  CURRENCY_OPTIONS,
  DOCUMENT_LOCALE_OPTIONS,
  HEADING_OPTIONS,
  PAPER_SIZE_OPTIONS,
  TEMPLATE_OPTIONS,
} from '@/features/common/options';
import { useFormatters } from '@/hooks/useFormatters';

import { LiveFormSheet } from '../LiveFormSheet';
import { SessionNotice } from '../SessionNotice';
import { changeContent, changeCurrency } from '../state/edits';
import { useContentFields, useEdit } from '../state/hooks';
import { useLiveForm } from '../useLiveForm';
import { IssueDateRow } from './IssueDateRow';

interface DetailsSheetProps {
  includesTitle: boolean;
  onClose: () => void;
}

function createDetailsSchema(decimalSeparator: DecimalSeparator) {
  return z.object({
    title: shortTextSchema,
    validityDays: createValidityDaysField(decimalSeparator),
    jobSiteAddress: mediumTextSchema,
    template: z.enum(TEMPLATES),
    heading: z.enum(HEADINGS),
    paperSize: z.enum(PAPER_SIZES),
    documentLocale: z.enum(DOCUMENT_LOCALES),
  });
}

export function DetailsSheet({ includesTitle, onClose }: DetailsSheetProps) {
  const applyEdit = useEdit();
  const { decimalSeparator, formatDate } = useFormatters();
  const schema = createDetailsSchema(decimalSeparator);
  const { currency, issueDate } = useContentFields('currency', 'issueDate');
  const details = useContentFields(...schema.keyof().options);
  const liveForm = useLiveForm(
    schema,
    { ...details, validityDays: String(details.validityDays) },
    changeContent,
  );
  const { control } = liveForm.form;

  return (
    <LiveFormSheet title="Details" liveForm={liveForm} onClose={onClose}>
      {includesTitle && (
        <FormTextField control={control} name="title" label="Title" placeholder="What is the job?" isLast />
      )}
      <ListGroup>
        <SelectRow
          label="Currency"
          options={CURRENCY_OPTIONS}
          value={currency}
          onChange={(nextCurrency) => applyEdit(changeCurrency(nextCurrency))}
        />
        <IssueDateRow />
      </ListGroup>
      <SessionNotice />
      <FormTextField
        control={control}
        name="validityDays"
        label="Valid for"
        kind="integer"
        suffix="days"
        hint={`Valid until ${formatDate(calculateValidUntil(issueDate, details.validityDays))}`}
      />
      <FormTextField
        control={control}
        name="jobSiteAddress"
        label="Job site"
        kind="address"
        placeholder="If it isn’t the client’s address"
      />
      <FormSegmentedField control={control} name="template" label="Template" options={TEMPLATE_OPTIONS} />
      <FieldRow>
        <FormSegmentedField control={control} name="heading" label="Heading" options={HEADING_OPTIONS} />
        <FormSegmentedField
          control={control}
          name="paperSize"
          label="Paper size"
          options={PAPER_SIZE_OPTIONS}
        />
      </FieldRow>
      <ListGroup>
        <FormSelectRow
          control={control}
          name="documentLocale"
          label="Language"
          options={DOCUMENT_LOCALE_OPTIONS}
        />
      </ListGroup>
    </LiveFormSheet>
  );
}
