import { Screen } from '@/components/layout/Screen';

interface RecoveryScreenProps {
  error: unknown;
  onRetry: () => Promise<void>;
}

export function RecoveryScreen(_props: RecoveryScreenProps) {
  return <Screen title="Recovery">{null}</Screen>;
}
