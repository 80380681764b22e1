import { formatMonth, formatShortDate } from '@/domain/dateLabels';
import type { QuoteScope } from '@/domain/quoteFilter';

/** Returns the label of a Dashboard filter, such as "Sent in March". */
export function describeScope(scope: QuoteScope, today: string): string {
  if (scope.kind === 'expiring') {
    return `Expiring by ${formatShortDate(scope.lastDate, today)}`;
  }
  const month = formatMonth(scope.month, today);
  switch (scope.kind) {
    case 'created':
      return `Created in ${month}`;
    case 'sent':
      return `Sent in ${month}`;
    case 'accepted':
      return `Accepted in ${month}`;
    case 'declined':
      return `Declined in ${month}`;
    case 'acceptedValue':
      return `Accepted in ${month}, in ${scope.currency}`;
    case 'acceptedOtherCurrency':
      return `Accepted in ${month}, not in ${scope.currency}`;
    case 'decided':
      return `Sent in ${month}, now answered or expired`;
  }
}
