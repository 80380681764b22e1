import { addCalendarDays } from './calendar';
import type { Quote } from './quote';

export function calculateValidUntil(issueDate: string, validityDays: number): string {
  return addCalendarDays(issueDate, validityDays);
}

/** The day of `validUntil` itself is still valid. Both parameters are `YYYY-MM-DD`. */
export function isPastValidity(validUntil: string, today: string): boolean {
  return today > validUntil;
}

export function isLapsedDraft(quote: Pick<Quote, 'status' | 'validUntil'>, today: string): boolean {
  return quote.status === 'Draft' && isPastValidity(quote.validUntil, today);
}

/** Returns `quote` as issued on `issueDate`, with the same number of valid days. */
export function restartValidity(quote: Quote, issueDate: string): Quote {
  return { ...quote, issueDate, validUntil: calculateValidUntil(issueDate, quote.validityDays) };
}
