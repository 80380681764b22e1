import { Screen } from '@/components/layout/Screen';

export function DefaultsSettingsScreen() {
  return <Screen title="DefaultsSettings">{null}</Screen>;
}
