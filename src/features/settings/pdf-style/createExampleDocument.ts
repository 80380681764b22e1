import { EMPTY_CLIENT_INPUT } from '@/domain/client';
import type { Company } from '@/domain/company';
import { createBlankLineItem } from '@/domain/lineItem';
import { createQuoteContent } from '@/domain/quote';
import { createQuoteDocument, type QuoteDocument } from '@/domain/quoteDocument';
import { formatQuoteNumber } from '@/domain/quoteNumber';

const PLACEHOLDER_LINE_ITEMS = ['First item', 'Second item', 'Third item'].map((name, index) => ({
  ...createBlankLineItem(`placeholder-${index}`),
  name,
  description: 'Description',
  quantity: index + 1,
  unitPriceMinor: 10_000,
}));

/** Returns a new quote of `company`, with placeholders for the client and the lines. */
export function createExampleDocument(
  company: Company,
  logoBase64: string | null,
  today: string,
): QuoteDocument {
  return createQuoteDocument({
    quote: {
      ...createQuoteContent(company, today),
      number: formatQuoteNumber(company.numberFormat, today, company.nextSeq),
      title: 'Job title',
      lineItems: PLACEHOLDER_LINE_ITEMS,
    },
    client: { ...EMPTY_CLIENT_INPUT, company: 'Client name', address: 'Client address' },
    company: { ...company, name: company.name || 'Your company' },
    logoBase64,
  });
}
