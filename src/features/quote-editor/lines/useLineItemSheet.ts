import { useCallback, useRef, useState } from 'react';
import { shallowEqual } from 'react-redux';

import { createBlankLineItem, type LineItem } from '@/domain/lineItem';
import { useDeviceServices } from '@/hooks/useDeviceServices';

import { insertLineItem, removeLineItem } from '../state/edits';
import { useAppStore, useEdit } from '../state/hooks';
import { selectLineItem } from '../state/selectors';

/** Tracks the line whose sheet is open, as it was at opening. */
export function useLineItemSheet() {
  const store = useAppStore();
  const applyEdit = useEdit();
  const { ids } = useDeviceServices();
  const [sheet, setSheet] = useState<{ initialLineItem: LineItem; isNew: boolean } | null>(null);
  // Blocks a second tap that arrives before the sheet covers the button.
  const isAddingRef = useRef(false);

  const openLineItem = useCallback(
    (lineItemId: string) => {
      const initialLineItem = selectLineItem(store.getState(), lineItemId);
      if (initialLineItem) setSheet({ initialLineItem, isNew: false });
    },
    [store],
  );

  function addCustomItem() {
    const initialLineItem = createBlankLineItem(ids.createId());
    if (!isAddingRef.current && applyEdit(insertLineItem(initialLineItem))) {
      isAddingRef.current = true;
      setSheet({ initialLineItem, isNew: true });
    }
  }

  function closeSheet() {
    if (sheet?.isNew) {
      const { id } = sheet.initialLineItem;
      const isUntouched = shallowEqual(selectLineItem(store.getState(), id), sheet.initialLineItem);
      if (isUntouched) applyEdit(removeLineItem(id));
    }
    isAddingRef.current = false;
    setSheet(null);
  }

  return { sheet, openLineItem, addCustomItem, closeSheet };
}
