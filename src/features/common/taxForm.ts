import { z } from 'zod/v3';

import { type DecimalSeparator, formatDecimalInput } from '@/domain/decimal';
import { createPercentField, treatEmptyAsZero } from '@/domain/numberFields';
import type { QuoteContent } from '@/domain/quote';
import { shortTextSchema } from '@/domain/valueSchemas';

export type TaxSettings = Pick<
  QuoteContent,
  'taxName' | 'taxRate' | 'secondTaxName' | 'secondTaxRate' | 'pricesIncludeTax'
>;

/** A percentage field in which empty text means 0. */
export function createOptionalPercentField(decimalSeparator: DecimalSeparator) {
  return treatEmptyAsZero(createPercentField(decimalSeparator));
}

export function formatOptionalPercentInput(percent: number, decimalSeparator: DecimalSeparator): string {
  return percent === 0 ? '' : formatDecimalInput(percent, decimalSeparator);
}

/** The fields of TaxFields. Its output is TaxSettings. */
export function createTaxFormSchema(decimalSeparator: DecimalSeparator) {
  return z.object({
    taxName: shortTextSchema,
    taxRate: createOptionalPercentField(decimalSeparator),
    secondTaxName: shortTextSchema,
    secondTaxRate: createOptionalPercentField(decimalSeparator),
    pricesIncludeTax: z.boolean(),
  });
}

export type TaxFormValues = z.input<ReturnType<typeof createTaxFormSchema>>;

export function createTaxFormValues(taxes: TaxSettings, decimalSeparator: DecimalSeparator): TaxFormValues {
  return {
    taxName: taxes.taxName,
    taxRate: formatOptionalPercentInput(taxes.taxRate, decimalSeparator),
    secondTaxName: taxes.secondTaxName,
    secondTaxRate: formatOptionalPercentInput(taxes.secondTaxRate, decimalSeparator),
    pricesIncludeTax: taxes.pricesIncludeTax,
  };
}
