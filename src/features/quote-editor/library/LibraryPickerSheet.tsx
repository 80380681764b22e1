import { useState } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { SearchField } from '@/components/SearchField';
import { Sheet } from '@/components/sheets/Sheet';
import { formatCount, joinNonEmpty } from '@/domain/formatting';
import { calculatePackagePrices } from '@/domain/library';
import { describeOtherCurrencies, expandLibraryEntry } from '@/domain/libraryLineItems';
import { useDeviceServices } from '@/hooks/useDeviceServices';
import { useFormatters } from '@/hooks/useFormatters';

import { PickerList } from '../PickerList';
import { LibraryEntryRow } from './LibraryEntryRow';
import { LibraryFilterChips } from './LibraryFilterChips';
import { type LibraryEntry, type LibraryFilter, useLibraryEntries } from './useLibraryEntries';
import { addLibraryItems } from '../state/edits';
import { useAppSelector, useEdit } from '../state/hooks';
import { selectCurrency } from '../state/selectors';

interface LibraryPickerSheetProps {
  onAddCustomItem: () => void;
  onClose: () => void;
}

export function LibraryPickerSheet({ onAddCustomItem, onClose }: LibraryPickerSheetProps) {
  const applyEdit = useEdit();
  const { ids } = useDeviceServices();
  const { formatMoney } = useFormatters();
  const currency = useAppSelector(selectCurrency);
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<LibraryFilter>('all');
  // Whole entries in the order of selection, because a search can hide them from the list.
  const [selectedEntries, setSelectedEntries] = useState<LibraryEntry[]>([]);
  const entries = useLibraryEntries(filter, searchText);

  const selectedItems = selectedEntries.flatMap(expandLibraryEntry);
  const currencyNotice = describeOtherCurrencies(selectedItems, currency);
  const [price] = calculatePackagePrices(selectedItems);
  const addLabel = price
    ? joinNonEmpty([
        `Add ${formatCount(selectedItems.length, 'item')}`,
        !currencyNotice && formatMoney(price.amountMinor, currency),
      ])
    : 'Select items to add';
  const isSelected = (entry: LibraryEntry) => selectedEntries.some(({ id }) => id === entry.id);

  function toggleEntry(entry: LibraryEntry) {
    setSelectedEntries(
      isSelected(entry) ? selectedEntries.filter(({ id }) => id !== entry.id) : [...selectedEntries, entry],
    );
  }

  function addSelection() {
    if (applyEdit(addLibraryItems(selectedItems, ids))) onClose();
  }

  function switchToCustomItem() {
    onClose();
    onAddCustomItem();
  }

  const emptyText =
    filter === 'all' && searchText.trim() === ''
      ? {
          title: 'Your library is empty',
          message: 'Add a custom item, and save it to the library for next time.',
        }
      : { title: 'No matches', message: 'Try another word or category.' };

  return (
    <Sheet
      title="Add from library"
      layout="list"
      onClose={onClose}
      toolbar={
        <>
          <SearchField
            accessibilityLabel="Search the library"
            placeholder="Service or package"
            onChangeText={setSearchText}
          />
          <LibraryFilterChips filter={filter} onChange={setFilter} />
        </>
      }
      footer={
        <>
          {currencyNotice && <Notice message={currencyNotice} />}
          <Button label={addLabel} isDisabled={!price} onPress={addSelection} />
        </>
      }
    >
      <PickerList
        scrollResetKey={JSON.stringify([filter, searchText])}
        read={entries}
        emptyState={
          <EmptyState icon="layers" {...emptyText}>
            {!price && (
              <Button label="Custom item" icon="plus" variant="tinted" onPress={switchToCustomItem} />
            )}
          </EmptyState>
        }
        renderItem={(entry) => (
          <LibraryEntryRow
            entry={entry}
            quoteCurrency={currency}
            isChecked={isSelected(entry)}
            onPress={() => toggleEntry(entry)}
          />
        )}
      />
    </Sheet>
  );
}
