import { countDaysBetween, getCalendarDate } from '@/domain/calendar';
import { formatShortDate } from '@/domain/dateLabels';
import { formatCount } from '@/domain/formatting';
import type { Quote } from '@/domain/quote';

type StatusFields = Pick<Quote, 'status' | 'validUntil' | 'respondedAt' | 'signature'>;

/** Returns the line under a quote's total: the client's response, or else the remaining validity. */
export function describeStatus({ status, validUntil, respondedAt, signature }: StatusFields, today: string) {
  if (signature) {
    return `Signed by ${signature.signerName} on ${formatShortDate(signature.signedOn, today)}`;
  }
  if (respondedAt) {
    return `${status} on ${formatShortDate(getCalendarDate(new Date(respondedAt)), today)}`;
  }
  const lastDate = formatShortDate(validUntil, today);
  const dayCount = countDaysBetween(today, validUntil);
  if (dayCount < 0 || status === 'Expired') {
    return `Was valid until ${lastDate}`;
  }
  return `Valid until ${lastDate} · ${dayCount === 0 ? 'Last day' : `${formatCount(dayCount, 'day')} left`}`;
}
