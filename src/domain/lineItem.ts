import { z } from 'zod/v3';

import { idSchema, mediumTextSchema, quantitySchema, shortTextSchema, unitPriceSchema } from './valueSchemas';

/** A line's `quoteId` and `sortOrder` are its parent quote and its index there; only the database stores them. */
export const lineItemSchema = z.object({
  id: idSchema,
  name: shortTextSchema,
  description: mediumTextSchema,
  quantity: quantitySchema,
  unit: shortTextSchema,
  unitPriceMinor: unitPriceSchema,
  optional: z.boolean(),
  taxable: z.boolean(),
  selectedByClient: z.boolean(),
  sourceServiceId: idSchema.nullable(),
  packageName: shortTextSchema.nullable(),
});
export type LineItem = z.infer<typeof lineItemSchema>;

export function createBlankLineItem(id: string): LineItem {
  return {
    id,
    name: '',
    description: '',
    quantity: 1,
    unit: '',
    unitPriceMinor: 0,
    optional: false,
    taxable: true,
    selectedByClient: false,
    sourceServiceId: null,
    packageName: null,
  };
}

export function getLineItemName(lineItem: Pick<LineItem, 'name'>): string {
  return lineItem.name || 'Item';
}

/** An optional line counts only after the client has selected it. */
export function isCountedInTotal(lineItem: { optional: boolean; selectedByClient?: boolean }): boolean {
  return !lineItem.optional || lineItem.selectedByClient === true;
}

/** Returns the lines with `selectedByClient` set on exactly the optional lines in `selectedIds`. */
export function applyClientSelection(lineItems: LineItem[], selectedIds: string[]): LineItem[] {
  const selectedIdSet = new Set(selectedIds);
  return lineItems.map((lineItem) => ({
    ...lineItem,
    selectedByClient: lineItem.optional && selectedIdSet.has(lineItem.id),
  }));
}
