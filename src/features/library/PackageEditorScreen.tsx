import { useCallback } from 'react';

import type { Repositories } from '@/database/openRepositories';
import { ReadGate } from '@/features/common/ReadGate';
import { useRead } from '@/hooks/useRead';
import type { StackScreenProps } from '@/navigation/routes';

import { PackageForm } from './PackageForm';

export function PackageEditorScreen({ route, navigation }: StackScreenProps<'PackageEditor'>) {
  const packageId = route.params?.packageId;
  const packageRead = useRead(
    useCallback(
      async ({ packages }: Repositories) => (packageId ? packages.getPackage(packageId) : null),
      [packageId],
    ),
  );

  if (!packageId) {
    return <PackageForm title="New package" />;
  }
  return (
    <ReadGate read={packageRead} title="Edit package" onBack={navigation.goBack} retainsData>
      {(servicePackage) => <PackageForm title="Edit package" servicePackage={servicePackage} />}
    </ReadGate>
  );
}
