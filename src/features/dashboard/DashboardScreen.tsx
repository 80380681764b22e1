import { Screen } from '@/components/layout/Screen';

export function DashboardScreen() {
  return <Screen title="Dashboard">{null}</Screen>;
}
