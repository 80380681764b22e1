import type { CurrencyCode } from './currency';
import type { QuoteStatus } from './status';

export const QUOTE_EVENTS = ['created', 'sent', 'accepted', 'declined'] as const;
type QuoteEvent = (typeof QUOTE_EVENTS)[number];

/** The exact set of quotes behind one Dashboard figure. `month` is `YYYY-MM`. */
export type QuoteScope =
  | { kind: QuoteEvent; month: string }
  /** Accepted in `month`, in `currency`. */
  | { kind: 'acceptedValue'; month: string; currency: CurrencyCode }
  /** Accepted in `month`, in any currency but `currency`. */
  | { kind: 'acceptedOtherCurrency'; month: string; currency: CurrencyCode }
  /** Sent in `month`, and now Accepted, Declined or Expired: the acceptance rate's denominator. */
  | { kind: 'decided'; month: string }
  /** Sent, with `validUntil` on or before `lastDate`. */
  | { kind: 'expiring'; lastDate: string };

/** All given conditions must hold. */
export interface QuoteFilter {
  status?: QuoteStatus;
  searchText?: string;
  clientId?: string;
  scope?: QuoteScope;
}
