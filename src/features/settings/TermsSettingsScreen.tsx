import { Screen } from '@/components/layout/Screen';

export function TermsSettingsScreen() {
  return <Screen title="TermsSettings">{null}</Screen>;
}
