import { Screen } from '@/components/layout/Screen';

export function QuoteDetailScreen() {
  return <Screen title="QuoteDetail">{null}</Screen>;
}
