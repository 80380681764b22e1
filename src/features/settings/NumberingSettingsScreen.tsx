import { Screen } from '@/components/layout/Screen';

export function NumberingSettingsScreen() {
  return <Screen title="NumberingSettings">{null}</Screen>;
}
