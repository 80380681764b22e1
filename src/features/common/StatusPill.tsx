import { Pill } from '@/components/Pill';
import type { QuoteStatus } from '@/domain/status';
import type { ColorName } from '@/theme/tokens';

interface StatusPillProps {
  status: QuoteStatus;
}

const STATUS_COLORS: Record<QuoteStatus, ColorName> = {
  Draft: 'warning',
  Sent: 'accent',
  Accepted: 'success',
  Declined: 'danger',
  Expired: 'neutral',
};

export function StatusPill({ status }: StatusPillProps) {
  return <Pill label={status} color={STATUS_COLORS[status]} />;
}
