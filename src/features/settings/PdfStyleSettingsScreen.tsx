import { Screen } from '@/components/layout/Screen';

export function PdfStyleSettingsScreen() {
  return <Screen title="PdfStyleSettings">{null}</Screen>;
}
