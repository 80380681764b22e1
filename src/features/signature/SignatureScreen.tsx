import { Screen } from '@/components/layout/Screen';

export function SignatureScreen() {
  return <Screen title="Signature">{null}</Screen>;
}
