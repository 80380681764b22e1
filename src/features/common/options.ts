import type { Option } from '@/components/Option';
import { CURRENCY_CODES, CURRENCY_NAMES } from '@/domain/currency';
import {
  DOCUMENT_LOCALES,
  getDocumentLocaleName,
  HEADINGS,
  PAPER_SIZES,
  TEMPLATES,
} from '@/domain/documentOptions';

/** Returns options that are labelled with their own values. */
function createOptions<Value extends string>(values: readonly Value[]): Option<Value>[] {
  return values.map((value) => ({ value, label: value }));
}

export const TEMPLATE_OPTIONS = createOptions(TEMPLATES);
export const HEADING_OPTIONS = createOptions(HEADINGS);
export const PAPER_SIZE_OPTIONS = createOptions(PAPER_SIZES);
export const CURRENCY_OPTIONS = CURRENCY_CODES.map((value) => ({
  value,
  label: `${value} · ${CURRENCY_NAMES[value]}`,
}));
export const DOCUMENT_LOCALE_OPTIONS = DOCUMENT_LOCALES.map((value) => ({
  value,
  label: getDocumentLocaleName(value),
}));
