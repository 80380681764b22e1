import { Screen } from '@/components/layout/Screen';

export function ClientEditorScreen() {
  return <Screen title="ClientEditor">{null}</Screen>;
}
