import type { Quote } from '@/domain/quote';
import { getUserMessage } from '@/domain/RuleError';
import { calculateTotals } from '@/domain/totals';
import { calculateValidUntil } from '@/domain/validity';

function findStatusProblem(quote: Quote): string | null {
  const { status } = quote;
  const isSent = status !== 'Draft';
  const isAnswered = status === 'Accepted' || status === 'Declined';
  const fieldChecks: [fieldName: string, isConsistent: boolean][] = [
    ['sentAt', (quote.sentAt !== null) === isSent],
    ['sentDetails', (quote.sentDetails !== null) === isSent],
    ['respondedAt', (quote.respondedAt !== null) === isAnswered],
    ['signature', quote.signature === null || status === 'Accepted'],
    ['clientId', quote.clientId !== null || !isSent],
    ['lineItems', quote.lineItems.length > 0 || !isSent],
    [
      'selectedByClient',
      quote.lineItems.every((line) => !line.selectedByClient || (line.optional && status === 'Accepted')),
    ],
  ];
  const fieldName = fieldChecks.find(([, isConsistent]) => !isConsistent)?.[0];
  return fieldName ? `Its ${fieldName} does not match its status, ${status}.` : null;
}

function findTotalsProblem(quote: Quote): string | null {
  try {
    calculateTotals(quote);
    return null;
  } catch (error) {
    return getUserMessage(error, 'Its total cannot be calculated.');
  }
}

/** Returns a sentence that names how the fields of a schema-valid quote contradict each other, or null. */
export function findQuoteProblem(quote: Quote): string | null {
  if (new Set(quote.lineItems.map((lineItem) => lineItem.id)).size < quote.lineItems.length) {
    return 'Two of its items have the same id.';
  }
  if (quote.validUntil !== calculateValidUntil(quote.issueDate, quote.validityDays)) {
    return 'Its validUntil does not match its issueDate and validityDays.';
  }
  return findStatusProblem(quote) ?? findTotalsProblem(quote);
}
