import type { Quote } from './quote';
import type { Totals } from './totals';

/** What a list shows of a quote. */
export interface QuoteSummary extends Pick<
  Quote,
  'id' | 'number' | 'title' | 'currency' | 'status' | 'issueDate' | 'validUntil'
> {
  /** The client's current name. Empty for a draft without a client. */
  clientName: string;
  totalMinor: number;
}

/** A summary with the amounts and dates that an accountant needs. */
export type QuoteExportRow = QuoteSummary &
  Omit<Totals, 'optionalTotalMinor'> &
  Pick<Quote, 'taxName' | 'taxRate' | 'secondTaxName' | 'secondTaxRate' | 'pricesIncludeTax'> &
  Pick<Quote, 'createdAt' | 'sentAt' | 'respondedAt'>;
