import { Screen } from '@/components/layout/Screen';

export function QuoteEditorScreen() {
  return <Screen title="QuoteEditor">{null}</Screen>;
}
