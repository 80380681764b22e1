import { Notice } from '@/components/Notice';
import { useFormatters } from '@/hooks/useFormatters';

import { type Portion, selectCappedAmount } from './portions';
import { useAppSelector } from '../state/hooks';
import { selectCurrency } from '../state/selectors';

interface CapNoticeProps {
  portion: Portion;
}

const CAP_NAMES: Record<Portion, string> = { discount: 'subtotal', deposit: 'total' };

export function CapNotice({ portion }: CapNoticeProps) {
  const { formatMoney } = useFormatters();
  const currency = useAppSelector(selectCurrency);
  const cappedAmountMinor = useAppSelector((state) => selectCappedAmount(state, portion));
  if (cappedAmountMinor === null) {
    return null;
  }
  const cap = formatMoney(cappedAmountMinor, currency);
  return <Notice tone="warning" message={`The ${portion} is capped at the ${CAP_NAMES[portion]}, ${cap}.`} />;
}
