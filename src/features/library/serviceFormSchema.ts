import { z } from 'zod/v3';

import type { CurrencyCode } from '@/domain/currency';
import type { DecimalSeparator } from '@/domain/decimal';
import { type ServiceInput, serviceInputSchema } from '@/domain/library';
import { isRoundedByRedenomination, redenominateAmount } from '@/domain/money';
import { createMoneyField, formatMoneyInput } from '@/domain/numberFields';

const serviceFieldsSchema = serviceInputSchema
  .omit({ defaultPriceMinor: true })
  .extend({ price: z.string() });
export type ServiceFormValues = z.input<typeof serviceFieldsSchema>;

/** The price's rule depends on the chosen currency. The output is a ServiceInput. */
export function createServiceFormSchema(decimalSeparator: DecimalSeparator) {
  // A transform runs only when every field is valid, so a refinement reports the price together with the rest.
  return serviceFieldsSchema
    .superRefine(({ price, currency }, context) => {
      const { error } = createMoneyField(currency, decimalSeparator).safeParse(price);
      error?.issues.forEach((issue) => context.addIssue({ ...issue, path: ['price'] }));
    })
    .transform(({ price, ...fields }): ServiceInput => ({
      ...fields,
      defaultPriceMinor: createMoneyField(fields.currency, decimalSeparator).parse(price),
    }));
}

export function createServiceFormValues(
  service: ServiceInput | null,
  defaultCurrency: CurrencyCode,
  decimalSeparator: DecimalSeparator,
): ServiceFormValues {
  return {
    name: service?.name ?? '',
    description: service?.description ?? '',
    categoryId: service?.categoryId ?? null,
    unit: service?.unit ?? '',
    price: service ? formatMoneyInput(service.defaultPriceMinor, service.currency, decimalSeparator) : '',
    currency: service?.currency ?? defaultCurrency,
  };
}

/** Returns the same displayed number as the text of a `nextCurrency` price, or null if `price` is invalid. */
export function redenominatePrice(
  { price, currency }: ServiceFormValues,
  nextCurrency: CurrencyCode,
  decimalSeparator: DecimalSeparator,
): { price: string; isRounded: boolean } | null {
  const { data: priceMinor } = createMoneyField(currency, decimalSeparator).safeParse(price);
  if (priceMinor === undefined) {
    return null;
  }
  const nextPriceMinor = redenominateAmount(priceMinor, currency, nextCurrency);
  return {
    price: formatMoneyInput(nextPriceMinor, nextCurrency, decimalSeparator),
    isRounded: isRoundedByRedenomination(priceMinor, currency, nextCurrency),
  };
}
