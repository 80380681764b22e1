import { Screen } from '@/components/layout/Screen';

export function PackageEditorScreen() {
  return <Screen title="PackageEditor">{null}</Screen>;
}
