import { z } from 'zod/v3';

import { type DecimalSeparator, formatDecimalInput } from '@/domain/decimal';
import {
  calculatePackagePrices,
  type CurrencyAmount,
  packageInputSchema,
  type PackageWithServices,
  serviceSchema,
} from '@/domain/library';
import { createQuantityField } from '@/domain/numberFields';

function createItemSchema(decimalSeparator: DecimalSeparator) {
  return z.object({ service: serviceSchema, quantity: createQuantityField(decimalSeparator) });
}

/** The output is a PackageInput. */
export function createPackageFormSchema(decimalSeparator: DecimalSeparator) {
  return packageInputSchema.extend({
    items: createItemSchema(decimalSeparator)
      .transform(({ service, quantity }) => ({ serviceId: service.id, quantity }))
      .array()
      .min(1, 'Add at least one service.'),
  });
}

export type PackageFormValues = z.input<ReturnType<typeof createPackageFormSchema>>;

export function createPackageFormValues(
  servicePackage: PackageWithServices | undefined,
  decimalSeparator: DecimalSeparator,
): PackageFormValues {
  return {
    name: servicePackage?.name ?? '',
    description: servicePackage?.description ?? '',
    items: (servicePackage?.items ?? []).map(({ service, quantity }) => ({
      service,
      quantity: formatDecimalInput(quantity, decimalSeparator),
    })),
  };
}

/** Returns one sum per currency, or null while a quantity is invalid. */
export function calculateFormPrices(
  items: PackageFormValues['items'],
  decimalSeparator: DecimalSeparator,
): CurrencyAmount[] | null {
  const { data: parsedItems } = createItemSchema(decimalSeparator).array().safeParse(items);
  return parsedItems ? calculatePackagePrices(parsedItems) : null;
}
