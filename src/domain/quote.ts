import { z } from 'zod/v3';

import { clientDetailsSchema } from './client';
import { type Company, companyDetailsSchema } from './company';
import { DOCUMENT_LOCALES, HEADINGS, PAPER_SIZES, TEMPLATES } from './documentOptions';
import { MAX_LINE_ITEM_COUNT } from './limits';
import { lineItemSchema } from './lineItem';
import { signatureSchema } from './signature';
import { QUOTE_STATUSES } from './status';
import {
  calendarDateSchema,
  currencySchema,
  idSchema,
  longTextSchema,
  mediumTextSchema,
  percentSchema,
  portionTypeSchema,
  portionValueSchemas,
  shortTextSchema,
  timestampSchema,
  validityDaysSchema,
} from './valueSchemas';

const quoteContentFieldsSchema = z.object({
  clientId: idSchema.nullable(),
  title: shortTextSchema,
  jobSiteAddress: mediumTextSchema,
  currency: currencySchema,
  issueDate: calendarDateSchema,
  validityDays: validityDaysSchema,
  template: z.enum(TEMPLATES),
  heading: z.enum(HEADINGS),
  paperSize: z.enum(PAPER_SIZES),
  documentLocale: z.enum(DOCUMENT_LOCALES),
  discountType: portionTypeSchema,
  discountValue: z.number(),
  /** An empty name prints as the document language's word for tax. */
  taxName: shortTextSchema,
  taxRate: percentSchema,
  secondTaxName: shortTextSchema,
  secondTaxRate: percentSchema,
  pricesIncludeTax: z.boolean(),
  depositType: portionTypeSchema,
  depositValue: z.number(),
  notes: longTextSchema,
  terms: longTextSchema,
  lineItems: z
    .array(lineItemSchema)
    .max(MAX_LINE_ITEM_COUNT, `A quote holds at most ${MAX_LINE_ITEM_COUNT} items.`),
});

/** Everything that the editor changes and that a duplicate copies. */
export type QuoteContent = z.infer<typeof quoteContentFieldsSchema>;

function validatePortionValues(content: QuoteContent, context: z.RefinementCtx): void {
  for (const portion of ['discount', 'deposit'] as const) {
    const { error } = portionValueSchemas[content[`${portion}Type`]].safeParse(content[`${portion}Value`]);
    error?.issues.forEach((issue) => context.addIssue({ ...issue, path: [`${portion}Value`] }));
  }
}

export const quoteContentSchema = quoteContentFieldsSchema.superRefine(validatePortionValues);

/** The details that a quote was sent with. `company` is null if the company had no name at that time. */
const sentDetailsSchema = z.object({ client: clientDetailsSchema, company: companyDetailsSchema.nullable() });
export type SentDetails = z.infer<typeof sentDetailsSchema>;

export const quoteSchema = quoteContentFieldsSchema
  .extend({
    id: idSchema,
    // Token expansion can make a number longer than its format, so the one-line limit does not apply.
    number: mediumTextSchema.min(1),
    validUntil: calendarDateSchema,
    status: z.enum(QUOTE_STATUSES),
    sentDetails: sentDetailsSchema.nullable(),
    signature: signatureSchema.nullable(),
    sentAt: timestampSchema.nullable(),
    respondedAt: timestampSchema.nullable(),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  })
  .superRefine(validatePortionValues);
export type Quote = z.infer<typeof quoteSchema>;

/** Returns the content of a new quote, filled from the company's defaults. */
export function createQuoteContent(company: Company, issueDate: string): QuoteContent {
  return {
    clientId: null,
    title: '',
    jobSiteAddress: '',
    currency: company.defaultCurrency,
    issueDate,
    validityDays: company.defaultValidityDays,
    template: company.defaultTemplate,
    heading: company.defaultHeading,
    paperSize: company.defaultPaperSize,
    documentLocale: company.defaultDocumentLocale,
    discountType: 'none',
    discountValue: 0,
    taxName: company.defaultTaxName,
    taxRate: company.defaultTaxRate,
    secondTaxName: company.defaultSecondTaxName,
    secondTaxRate: company.defaultSecondTaxRate,
    pricesIncludeTax: company.defaultPricesIncludeTax,
    depositType: company.defaultDepositPercent > 0 ? 'percent' : 'none',
    depositValue: company.defaultDepositPercent,
    notes: '',
    terms: company.defaultTerms,
    lineItems: [],
  };
}

/** Returns only the QuoteContent fields of `quote`. */
export function extractQuoteContent(quote: QuoteContent): QuoteContent {
  return quoteContentFieldsSchema.parse(quote);
}
