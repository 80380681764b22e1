import { Screen } from '@/components/layout/Screen';

export function ServiceEditorScreen() {
  return <Screen title="ServiceEditor">{null}</Screen>;
}
