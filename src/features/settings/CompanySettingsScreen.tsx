import { Screen } from '@/components/layout/Screen';

export function CompanySettingsScreen() {
  return <Screen title="CompanySettings">{null}</Screen>;
}
