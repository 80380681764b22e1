import { z } from 'zod/v3';

import type { CurrencyCode } from './currency';
import { MAX_LINE_ITEM_COUNT } from './limits';
import { multiplyAmount } from './money';
import {
  currencySchema,
  idSchema,
  mediumTextSchema,
  nameSchema,
  quantitySchema,
  shortTextSchema,
  timestampSchema,
  unitPriceSchema,
} from './valueSchemas';

export const UNCATEGORIZED_NAME = 'Uncategorized';

export const categorySchema = z.object({
  id: idSchema,
  name: nameSchema,
  sortOrder: z.number().int().safe(),
});
export type Category = z.infer<typeof categorySchema>;

export const serviceInputSchema = z.object({
  name: nameSchema,
  description: mediumTextSchema,
  categoryId: idSchema.nullable(),
  unit: shortTextSchema,
  defaultPriceMinor: unitPriceSchema,
  currency: currencySchema,
});
export type ServiceInput = z.infer<typeof serviceInputSchema>;

export const serviceSchema = serviceInputSchema.extend({ id: idSchema, createdAt: timestampSchema });
export type Service = z.infer<typeof serviceSchema>;

export const packageInputSchema = z.object({
  name: nameSchema,
  description: mediumTextSchema,
  items: z
    .array(z.object({ serviceId: idSchema, quantity: quantitySchema }))
    .max(MAX_LINE_ITEM_COUNT, `A package holds at most ${MAX_LINE_ITEM_COUNT} services.`),
});
export type PackageInput = z.infer<typeof packageInputSchema>;

export const packageSchema = packageInputSchema.extend({ id: idSchema });
export type Package = z.infer<typeof packageSchema>;

export interface PackageServiceItem {
  service: Service;
  quantity: number;
}

export interface PackageWithServices extends Omit<Package, 'items'> {
  items: PackageServiceItem[];
}

export interface CurrencyAmount {
  currency: CurrencyCode;
  amountMinor: number;
}

/** Returns one sum per currency, in order of first appearance. */
export function calculatePackagePrices(items: PackageServiceItem[]): CurrencyAmount[] {
  const sumByCurrency = new Map<CurrencyCode, number>();
  for (const { service, quantity } of items) {
    const previousSumMinor = sumByCurrency.get(service.currency) ?? 0;
    sumByCurrency.set(
      service.currency,
      previousSumMinor + multiplyAmount(service.defaultPriceMinor, quantity),
    );
  }
  return [...sumByCurrency].map(([currency, amountMinor]) => ({ currency, amountMinor }));
}
