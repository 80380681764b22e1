import { Screen } from '@/components/layout/Screen';

export function ClientDetailScreen() {
  return <Screen title="ClientDetail">{null}</Screen>;
}
