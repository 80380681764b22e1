import type { QuoteContent } from './quote';

/** One use of Adjust prices, logged when the quote is saved. */
export interface PriceAdjustment {
  factor: number;
  lineItemCount: number;
}

/** The editor's unsaved work. A new quote has its `quoteId` from the start, so saving twice creates one quote. */
export interface EditorDraft {
  quoteId: string;
  isNew: boolean;
  content: QuoteContent;
  priceAdjustments: PriceAdjustment[];
}
