import { useCallback } from 'react';

import type { Repositories } from '@/database/openRepositories';
import { ReadGate } from '@/features/common/ReadGate';
import { useRead } from '@/hooks/useRead';
import type { StackScreenProps } from '@/navigation/routes';

import { ServiceForm } from './ServiceForm';

export function ServiceEditorScreen({ route, navigation }: StackScreenProps<'ServiceEditor'>) {
  const serviceId = route.params?.serviceId;
  const title = serviceId ? 'Edit service' : 'New service';
  const formDataRead = useRead(
    useCallback(
      async ({ services, categories, company }: Repositories) => {
        const service = serviceId ? await services.getService(serviceId) : null;
        if (serviceId && !service) {
          return null;
        }
        const { defaultCurrency } = await company.getCompany();
        return { service, defaultCurrency, categories: await categories.listCategories() };
      },
      [serviceId],
    ),
  );

  return (
    <ReadGate read={formDataRead} title={title} onBack={navigation.goBack} retainsData>
      {(formData) => <ServiceForm title={title} {...formData} />}
    </ReadGate>
  );
}
