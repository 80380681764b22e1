import type { StackScreenProps } from '@/navigation/routes';

import { ClientDetailPane } from './ClientDetailPane';

export function ClientDetailScreen({ route, navigation }: StackScreenProps<'ClientDetail'>) {
  const { clientId } = route.params;
  return (
    <ClientDetailPane
      key={clientId}
      clientId={clientId}
      onBack={navigation.goBack}
      onDeleted={navigation.goBack}
    />
  );
}
