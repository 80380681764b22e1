import { z } from 'zod/v3';

import { CURRENCY_CODES } from './currency';
import {
  MAX_DECIMAL_PLACES,
  MAX_LONG_TEXT_LENGTH,
  MAX_MEDIUM_TEXT_LENGTH,
  MAX_QUANTITY,
  MAX_SHORT_TEXT_LENGTH,
  MAX_SUBTOTAL_MINOR,
  MAX_UNIT_PRICE_MINOR,
  MAX_VALIDITY_DAYS,
} from './limits';

// Rules for single stored values, shared by forms, repositories, CSV import and restore.

function createTextSchema(maxLength: number) {
  const formattedLength = String(maxLength).replace(/(\d)(\d{3})$/, '$1,$2');
  return z.string().trim().max(maxLength, `Use at most ${formattedLength} characters.`);
}

function hasAllowedDecimalPlaces(value: number): boolean {
  return Number(value.toFixed(MAX_DECIMAL_PLACES)) === value;
}

const DECIMAL_PLACES_MESSAGE = `Use at most ${MAX_DECIMAL_PLACES} decimal places.`;
// Looser than zod's email(), which rejects valid addresses that contain accented letters.
const EMAIL_PATTERN = /^[^\s@,;<>]+@[^\s@,;<>.]+(\.[^\s@,;<>.]+)+$/;

export const shortTextSchema = createTextSchema(MAX_SHORT_TEXT_LENGTH);
export const mediumTextSchema = createTextSchema(MAX_MEDIUM_TEXT_LENGTH);
export const longTextSchema = createTextSchema(MAX_LONG_TEXT_LENGTH);
export const nameSchema = shortTextSchema.min(1, 'Enter a name.');
export const emailSchema = shortTextSchema.refine(
  (email) => email === '' || EMAIL_PATTERN.test(email),
  'Enter an email address such as name@example.com.',
);

export const idSchema = z.string().regex(/^[\w-]{1,64}$/, 'Expected an identifier.');
export const timestampSchema = z.string().datetime({ precision: 3 });
export const calendarDateSchema = z.string().date();
export const currencySchema = z.enum(CURRENCY_CODES);
export const unitPriceSchema = z.number().int().min(0).max(MAX_UNIT_PRICE_MINOR);
export const quantitySchema = z
  .number()
  .positive()
  .max(MAX_QUANTITY)
  .refine(hasAllowedDecimalPlaces, DECIMAL_PLACES_MESSAGE);
export const percentSchema = z
  .number()
  .min(0)
  .max(100)
  .refine(hasAllowedDecimalPlaces, DECIMAL_PLACES_MESSAGE);
export const validityDaysSchema = z.number().int().min(0).max(MAX_VALIDITY_DAYS);

/** How a discount or deposit is given. Its value is a percentage for `percent` and minor units for `fixed`. */
export const PORTION_TYPES = ['none', 'percent', 'fixed'] as const;
export type PortionType = (typeof PORTION_TYPES)[number];
export const portionTypeSchema = z.enum(PORTION_TYPES);

export const portionValueSchemas: Record<PortionType, z.ZodType<number>> = {
  none: z.literal(0),
  percent: percentSchema,
  fixed: z.number().int().min(0).max(MAX_SUBTOTAL_MINOR),
};
