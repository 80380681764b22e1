import { Screen } from '@/components/layout/Screen';

export function QuotesScreen() {
  return <Screen title="Quotes">{null}</Screen>;
}
