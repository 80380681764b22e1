import { getLineItemName } from '@/domain/lineItem';
import { redenominateAmount } from '@/domain/money';
import { showSuccessToast } from '@/hooks/toasts';

import { insertLineItem, removeLineItem } from '../state/edits';
import { useAppStore, useEdit } from '../state/hooks';
import { selectCurrency, selectDraft, selectLineItem, selectLineItemIndex } from '../state/selectors';

/** Returns a function that deletes a line and offers to undo that in a toast. */
export function useDeleteLineItem() {
  const store = useAppStore();
  const applyEdit = useEdit();

  return function deleteLineItem(lineItemId: string) {
    const previousState = store.getState();
    const lineItem = selectLineItem(previousState, lineItemId);
    if (!lineItem) return;

    // While the toast is visible, the currency can change and another editor can open.
    const restoreLineItem = () => {
      const state = store.getState();
      if (
        selectDraft(state).quoteId !== selectDraft(previousState).quoteId ||
        selectLineItem(state, lineItemId)
      ) {
        return;
      }
      const unitPriceMinor = redenominateAmount(
        lineItem.unitPriceMinor,
        selectCurrency(previousState),
        selectCurrency(state),
      );
      applyEdit(
        insertLineItem({ ...lineItem, unitPriceMinor }, selectLineItemIndex(previousState, lineItemId)),
      );
    };

    applyEdit(removeLineItem(lineItemId));
    showSuccessToast(`Deleted ${getLineItemName(lineItem)}`, { label: 'Undo', onPress: restoreLineItem });
  };
}
