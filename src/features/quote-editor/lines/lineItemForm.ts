import type { CurrencyCode } from '@/domain/currency';
import { type DecimalSeparator, formatDecimalInput } from '@/domain/decimal';
import { type LineItem, lineItemSchema } from '@/domain/lineItem';
import {
  createMoneyField,
  createQuantityField,
  formatMoneyInput,
  treatEmptyAsZero,
} from '@/domain/numberFields';

export function createLineItemFormSchema(currency: CurrencyCode, decimalSeparator: DecimalSeparator) {
  return lineItemSchema
    .pick({ name: true, description: true, unit: true, optional: true, taxable: true })
    .extend({
      quantity: createQuantityField(decimalSeparator),
      unitPriceMinor: treatEmptyAsZero(createMoneyField(currency, decimalSeparator)),
    });
}

export function createLineItemFormValues(
  { name, description, unit, optional, taxable, quantity, unitPriceMinor }: LineItem,
  currency: CurrencyCode,
  decimalSeparator: DecimalSeparator,
) {
  return {
    name,
    description,
    unit,
    optional,
    taxable,
    quantity: formatDecimalInput(quantity, decimalSeparator),
    unitPriceMinor: unitPriceMinor === 0 ? '' : formatMoneyInput(unitPriceMinor, currency, decimalSeparator),
  };
}
