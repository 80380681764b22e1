import { z } from 'zod/v3';

import { CURRENCY_CODES } from './currency';
import { DOCUMENT_LOCALES, type DocumentLocale, HEADINGS, PAPER_SIZES, TEMPLATES } from './documentOptions';
import { MAX_MEDIUM_TEXT_LENGTH, MAX_SEQUENCE_NUMBER } from './limits';
import { DEFAULT_NUMBER_FORMAT, numberFormatSchema } from './quoteNumber';
import {
  currencySchema,
  emailSchema,
  longTextSchema,
  mediumTextSchema,
  percentSchema,
  shortTextSchema,
  validityDaysSchema,
} from './valueSchemas';

/** The company's text that a document prints, and that a sent quote keeps. */
export const companyDetailsSchema = z.object({
  name: shortTextSchema,
  contactName: shortTextSchema,
  email: emailSchema,
  phone: shortTextSchema,
  addressLines: z
    .array(mediumTextSchema)
    .refine((lines) => lines.join('\n').length <= MAX_MEDIUM_TEXT_LENGTH, 'Use at most 5,000 characters.'),
  taxId: shortTextSchema,
  website: shortTextSchema,
  paymentDetails: mediumTextSchema,
  footerText: mediumTextSchema,
});
export type CompanyDetails = z.infer<typeof companyDetailsSchema>;

export const companySchema = companyDetailsSchema.extend({
  /** A file name relative to the document directory, because iOS container paths change across updates. */
  logoPath: z.string().nullable(),
  brandColor: z
    .string()
    .trim()
    .regex(/^#[0-9a-f]{6}$/i, 'Enter a color such as #0F766E.'),
  defaultCurrency: currencySchema,
  defaultTaxName: shortTextSchema,
  defaultTaxRate: percentSchema,
  defaultSecondTaxName: shortTextSchema,
  defaultSecondTaxRate: percentSchema,
  defaultPricesIncludeTax: z.boolean(),
  /** 0 means that new quotes ask for no deposit. */
  defaultDepositPercent: percentSchema,
  defaultValidityDays: validityDaysSchema,
  defaultTemplate: z.enum(TEMPLATES),
  defaultHeading: z.enum(HEADINGS),
  defaultPaperSize: z.enum(PAPER_SIZES),
  defaultDocumentLocale: z.enum(DOCUMENT_LOCALES),
  defaultTerms: longTextSchema,
  numberFormat: numberFormatSchema,
  // Assigning the largest sequence number advances nextSeq past it, so the stored bound is wider than the field's.
  nextSeq: z
    .number()
    .int()
    .min(1)
    .max(MAX_SEQUENCE_NUMBER * 10),
});
export type Company = z.infer<typeof companySchema>;

export interface DeviceRegion {
  languageCode: string | null;
  regionCode: string | null;
  currencyCode: string | null;
}

const LETTER_PAPER_REGIONS = ['US', 'CA', 'MX', 'PH', 'CL', 'CO', 'CR', 'GT', 'PA', 'PR', 'SV', 'VE'];

function selectDocumentLocale({ languageCode, regionCode }: DeviceRegion): DocumentLocale {
  // en-GB is the fallback outside the listed regions because most of the world writes the day first.
  const sameLanguageLocale =
    languageCode === 'en'
      ? 'en-GB'
      : DOCUMENT_LOCALES.find((locale) => locale.startsWith(`${languageCode}-`));
  return (
    DOCUMENT_LOCALES.find((locale) => locale === `${languageCode}-${regionCode}`) ??
    sameLanguageLocale ??
    DOCUMENT_LOCALES.find((locale) => locale === `en-${regionCode}`) ??
    'en-GB'
  );
}

/** Returns the first-run company, whose currency, paper size and language follow `region`. */
export function createDefaultCompany(region: DeviceRegion): Company {
  return {
    name: '',
    contactName: '',
    email: '',
    phone: '',
    addressLines: [],
    taxId: '',
    website: '',
    paymentDetails: '',
    footerText: '',
    logoPath: null,
    brandColor: '#2563EB',
    defaultCurrency: CURRENCY_CODES.find((code) => code === region.currencyCode) ?? 'USD',
    defaultTaxName: '',
    defaultTaxRate: 0,
    defaultSecondTaxName: '',
    defaultSecondTaxRate: 0,
    defaultPricesIncludeTax: false,
    defaultDepositPercent: 0,
    defaultValidityDays: 30,
    defaultTemplate: 'Modern',
    defaultHeading: 'Quote',
    defaultPaperSize: LETTER_PAPER_REGIONS.includes(region.regionCode ?? '') ? 'Letter' : 'A4',
    defaultDocumentLocale: selectDocumentLocale(region),
    defaultTerms: '',
    numberFormat: DEFAULT_NUMBER_FORMAT,
    nextSeq: 1,
  };
}
