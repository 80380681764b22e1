import { z } from 'zod/v3';

import type { QuoteStatus } from './status';
import { idSchema, mediumTextSchema, timestampSchema } from './valueSchemas';

export const ACTIVITY_KINDS = [
  'created',
  'edited',
  'priceAdjusted',
  'exported',
  'shared',
  'printed',
  'statusChanged',
  'duplicatedFrom',
] as const;
export type ActivityKind = (typeof ACTIVITY_KINDS)[number];

export const activityEntrySchema = z.object({
  id: idSchema,
  quoteId: idSchema,
  at: timestampSchema,
  kind: z.enum(ACTIVITY_KINDS),
  /** The factor of `priceAdjusted`, the source number of `duplicatedFrom`, or a `createStatusDetail` result. */
  detail: mediumTextSchema,
});
export type ActivityEntry = z.infer<typeof activityEntrySchema>;

const SIGNED_DETAIL_PREFIX = 'Accepted by ';

const STATUS_SENTENCES = new Map<string, string>([
  ['Draft', 'Reverted to draft'],
  ['Sent', 'Marked as sent'],
  ['Accepted', 'Marked as accepted'],
  ['Declined', 'Marked as declined'],
  ['Expired', 'Expired without an answer'],
]);

/** Returns the `detail` of a `statusChanged` entry: the new status, or "Accepted by <signerName>". */
export function createStatusDetail(nextStatus: QuoteStatus, signerName?: string): string {
  return signerName ? `${SIGNED_DETAIL_PREFIX}${signerName}` : nextStatus;
}

function describeStatusChange(detail: string): string {
  if (detail.startsWith(SIGNED_DETAIL_PREFIX)) {
    return `Signed by ${detail.slice(SIGNED_DETAIL_PREFIX.length)}`;
  }
  return STATUS_SENTENCES.get(detail) ?? 'Status changed';
}

/** Returns the sentence that the activity log shows for an entry. */
export function describeActivity({ kind, detail }: Pick<ActivityEntry, 'kind' | 'detail'>): string {
  switch (kind) {
    case 'created':
      return 'Quote created';
    case 'edited':
      return 'Quote edited';
    case 'priceAdjusted':
      return `Prices adjusted ×${detail}`;
    case 'exported':
      return 'PDF exported';
    case 'shared':
      return 'PDF shared';
    case 'printed':
      return 'Printed';
    case 'statusChanged':
      return describeStatusChange(detail);
    case 'duplicatedFrom':
      return `Duplicated from ${detail}`;
  }
}
