import type { Company } from '@/domain/company';
import type { DecimalSeparator } from '@/domain/decimal';
import { createValidityDaysField } from '@/domain/numberFields';
import { currencySchema } from '@/domain/valueSchemas';
import {
  createOptionalPercentField,
  createTaxFormSchema,
  createTaxFormValues,
  formatOptionalPercentInput,
} from '@/features/common/taxForm';

/** The output holds the company's fields that the Defaults form changes. */
export function createDefaultsSchema(decimalSeparator: DecimalSeparator) {
  return createTaxFormSchema(decimalSeparator)
    .extend({
      defaultCurrency: currencySchema,
      defaultDepositPercent: createOptionalPercentField(decimalSeparator),
      defaultValidityDays: createValidityDaysField(decimalSeparator),
    })
    .transform(({ taxName, taxRate, secondTaxName, secondTaxRate, pricesIncludeTax, ...otherDefaults }) => ({
      ...otherDefaults,
      defaultTaxName: taxName,
      defaultTaxRate: taxRate,
      defaultSecondTaxName: secondTaxName,
      defaultSecondTaxRate: secondTaxRate,
      defaultPricesIncludeTax: pricesIncludeTax,
    }));
}

export function createDefaultsValues(company: Company, decimalSeparator: DecimalSeparator) {
  const taxes = {
    taxName: company.defaultTaxName,
    taxRate: company.defaultTaxRate,
    secondTaxName: company.defaultSecondTaxName,
    secondTaxRate: company.defaultSecondTaxRate,
    pricesIncludeTax: company.defaultPricesIncludeTax,
  };
  return {
    ...createTaxFormValues(taxes, decimalSeparator),
    defaultCurrency: company.defaultCurrency,
    defaultDepositPercent: formatOptionalPercentInput(company.defaultDepositPercent, decimalSeparator),
    defaultValidityDays: String(company.defaultValidityDays),
  };
}
