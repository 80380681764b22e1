import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { SearchField } from '@/components/SearchField';
import { SelectableRow } from '@/components/SelectableRow';
import { Sheet } from '@/components/sheets/Sheet';
import { formatUnitLabel } from '@/domain/formatting';
import type { Service } from '@/domain/library';
import { PriceLabel } from '@/features/common/PriceLabel';
import { ReadList } from '@/features/common/ReadList';
import { useFormatters } from '@/hooks/useFormatters';
import { useStackNavigation } from '@/navigation/routes';
import { spacing } from '@/theme/tokens';

import { useServiceSearch } from './useServiceSearch';

interface ServicePickerSheetProps {
  selectedIds: string[];
  onToggle: (service: Service) => void;
  onClose: () => void;
}

const EMPTY_LIBRARY_STATE = {
  icon: 'layers',
  title: 'No services yet',
  message: 'A package is made of services from your library.',
} as const;
const NO_MATCH_STATE = {
  icon: 'search',
  title: 'No matching services',
  message: 'Try another word, or add a new service.',
} as const;

export function ServicePickerSheet({ selectedIds, onToggle, onClose }: ServicePickerSheetProps) {
  const navigation = useStackNavigation();
  const { formatMoney } = useFormatters();
  const [searchText, setSearchText] = useState('');
  const servicesRead = useServiceSearch(searchText);

  function openServiceEditor() {
    onClose();
    navigation.navigate('ServiceEditor');
  }

  function renderService(service: Service) {
    const price = formatMoney(service.defaultPriceMinor, service.currency);
    return (
      <SelectableRow
        role="checkbox"
        title={service.name}
        subtitle={service.description}
        accessibilityLabel={`${service.name}, ${price}`}
        trailing={<PriceLabel amount={price} caption={formatUnitLabel(service.unit)} />}
        isChecked={selectedIds.includes(service.id)}
        onPress={() => onToggle(service)}
      />
    );
  }

  return (
    <Sheet
      title="Add services"
      layout="list"
      onClose={onClose}
      toolbar={
        <SearchField
          accessibilityLabel="Search services"
          placeholder="Search services"
          onChangeText={setSearchText}
        />
      }
      footer={
        <Button label={selectedIds.length > 0 ? `Done (${selectedIds.length})` : 'Done'} onPress={onClose} />
      }
    >
      <View style={styles.list}>
        <ReadList
          read={servicesRead}
          scrollResetKey={searchText}
          getSectionTitle={(service) => service.categoryName}
          renderItem={renderService}
          emptyState={
            <EmptyState {...(searchText.trim() ? NO_MATCH_STATE : EMPTY_LIBRARY_STATE)}>
              <Button label="New service" icon="plus" variant="tinted" onPress={openServiceEditor} />
            </EmptyState>
          }
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, paddingTop: spacing.sm },
});
