const BYTES_PER_MEGABYTE = 1024 * 1024;

export const MAX_LINE_ITEM_COUNT = 500;
export const MAX_QUANTITY = 99_999;
export const MAX_UNIT_PRICE_MINOR = 10 ** 10;
/** With two taxes of 100% the total is three times this, which is still below 2^53. */
export const MAX_SUBTOTAL_MINOR = 10 ** 15;
/** Applies to quantities, tax rates, percentages and price factors. */
export const MAX_DECIMAL_PLACES = 3;
export const MIN_PRICE_FACTOR = 0.01;
export const MAX_PRICE_FACTOR = 100;
export const MAX_VALIDITY_DAYS = 3650;
export const MAX_SEQUENCE_NUMBER = 9_999_999_999;

export const MAX_SHORT_TEXT_LENGTH = 200;
export const MAX_MEDIUM_TEXT_LENGTH = 5000;
export const MAX_LONG_TEXT_LENGTH = 20_000;

export const MAX_LOGO_SIZE_PIXELS = 600;
export const MAX_BACKUP_BYTES = 200 * BYTES_PER_MEGABYTE;
export const MAX_CSV_BYTES = 10 * BYTES_PER_MEGABYTE;
export const MAX_CSV_ROW_COUNT = 20_000;
