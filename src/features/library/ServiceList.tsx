import { useState } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { ScreenToolbar } from '@/components/layout/ScreenToolbar';
import { ListRow } from '@/components/ListRow';
import { SearchField } from '@/components/SearchField';
import { formatUnitLabel, joinNonEmpty } from '@/domain/formatting';
import type { Service } from '@/domain/library';
import { PriceLabel } from '@/features/common/PriceLabel';
import { ReadList } from '@/features/common/ReadList';
import { useFormatters } from '@/hooks/useFormatters';
import { useStackNavigation } from '@/navigation/routes';

import { useServiceSearch } from './useServiceSearch';

export function ServiceList() {
  const navigation = useStackNavigation();
  const { formatMoney } = useFormatters();
  const [searchText, setSearchText] = useState('');
  const servicesRead = useServiceSearch(searchText);

  function renderService(service: Service) {
    const price = formatMoney(service.defaultPriceMinor, service.currency);
    const unitLabel = formatUnitLabel(service.unit);
    return (
      <ListRow
        title={service.name}
        subtitle={service.description}
        accessibilityLabel={joinNonEmpty([`${service.name},`, price, unitLabel], ' ')}
        trailing={<PriceLabel amount={price} caption={unitLabel} />}
        onPress={() => navigation.navigate('ServiceEditor', { serviceId: service.id })}
      />
    );
  }

  return (
    <>
      <ScreenToolbar>
        <SearchField
          accessibilityLabel="Search services"
          placeholder="Search services"
          onChangeText={setSearchText}
        />
      </ScreenToolbar>
      <ReadList
        read={servicesRead}
        scrollResetKey={searchText}
        getSectionTitle={(service) => service.categoryName}
        renderItem={renderService}
        emptyState={<EmptyState icon="search" title="No matching services" message="Try another word." />}
      />
    </>
  );
}
