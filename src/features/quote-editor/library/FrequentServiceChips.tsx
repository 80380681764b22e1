import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import type { Repositories } from '@/database/openRepositories';
import type { Service } from '@/domain/library';
import { expandLibraryEntry } from '@/domain/libraryLineItems';
import { useDeviceServices } from '@/hooks/useDeviceServices';
import { useRead } from '@/hooks/useRead';

import { addLibraryItems } from '../state/edits';
import { useEdit } from '../state/hooks';

const FREQUENT_SERVICE_COUNT = 8;

const readFrequentServices = ({ services }: Repositories) =>
  services.listFrequentServices(FREQUENT_SERVICE_COUNT);

export function FrequentServiceChips() {
  const applyEdit = useEdit();
  const { ids, haptics } = useDeviceServices();
  const { data: services = [] } = useRead(readFrequentServices);

  function addService(service: Service) {
    if (applyEdit(addLibraryItems(expandLibraryEntry(service), ids))) haptics.playFeedback('selection');
  }

  if (services.length === 0) {
    return null;
  }
  return (
    <ChipRow>
      {services.map((service) => (
        <Chip
          key={service.id}
          icon="plus"
          label={service.name}
          accessibilityLabel={`Add ${service.name}`}
          onPress={() => addService(service)}
        />
      ))}
    </ChipRow>
  );
}
