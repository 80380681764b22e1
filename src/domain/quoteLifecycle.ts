import { clientDetailsSchema, type ClientDetails } from './client';
import { companyDetailsSchema, type CompanyDetails } from './company';
import { applyClientSelection } from './lineItem';
import type { Quote, QuoteContent, SentDetails } from './quote';
import { calculateTotals } from './totals';

/** The fields of a quote that has not been sent or answered. */
export const DRAFT_FIELDS = {
  status: 'Draft',
  sentDetails: null,
  signature: null,
  sentAt: null,
  respondedAt: null,
} as const satisfies Partial<Quote>;

/** Returns `content` without a client's selection, and with a fixed discount capped. */
export function normalizeDraftContent(content: QuoteContent): QuoteContent {
  const unselected = { ...content, lineItems: applyClientSelection(content.lineItems, []) };
  const { discountMinor } = calculateTotals(unselected);
  return {
    ...unselected,
    discountValue: content.discountType === 'fixed' ? discountMinor : content.discountValue,
  };
}

/** Returns only the printed fields. A company without a name is not kept, so later details apply. */
export function createSentDetails(client: ClientDetails, company: CompanyDetails): SentDetails {
  return {
    client: clientDetailsSchema.parse(client),
    company: company.name === '' ? null : companyDetailsSchema.parse(company),
  };
}
