import type { ClientDetails } from './client';
import type { Company, CompanyDetails } from './company';
import type { Quote, QuoteContent } from './quote';

/** A saved quote, or the editor's unsaved content under the number that it would get. */
export type PrintableQuote = QuoteContent &
  Pick<Quote, 'number'> &
  Partial<Pick<Quote, 'sentDetails' | 'signature'>>;

/** Everything that is needed to render a quote. */
export interface QuoteDocument {
  quote: PrintableQuote;
  client: ClientDetails | null;
  company: CompanyDetails;
  brandColor: string;
  /** PNG bytes. */
  logoBase64: string | null;
}

interface QuoteDocumentSources {
  quote: PrintableQuote;
  client: ClientDetails | null;
  company: Company;
  logoBase64: string | null;
}

/** Prefers the details that the quote was sent with. Logo and brand colour are always current. */
export function createQuoteDocument({
  quote,
  client,
  company,
  logoBase64,
}: QuoteDocumentSources): QuoteDocument {
  return {
    quote,
    client: quote.sentDetails?.client ?? client,
    company: quote.sentDetails?.company ?? company,
    brandColor: company.brandColor,
    logoBase64,
  };
}
