import { DuplicateNameError } from '@/database/validation';
import type { LineItem } from '@/domain/lineItem';
import { showSuccessToast } from '@/hooks/toasts';
import { useWrite } from '@/hooks/useWrite';

import { changeLineItem } from '../state/edits';
import { useAppDispatch, useAppSelector } from '../state/hooks';
import { selectCurrency } from '../state/selectors';

type ServiceFields = Pick<LineItem, 'name' | 'description' | 'unit' | 'unitPriceMinor'>;

/** Returns a function that saves a custom line as an uncategorized service, and links the line to it. */
export function useSaveToLibrary(lineItemId: string, showNameError: (message: string) => void) {
  const write = useWrite();
  const dispatch = useAppDispatch();
  const currency = useAppSelector(selectCurrency);

  function handleError(error: unknown) {
    const isDuplicate = error instanceof DuplicateNameError;
    if (isDuplicate) showNameError('Your library already has a service with this name. Choose another name.');
    return isDuplicate;
  }

  return async function saveToLibrary({ name, description, unit, unitPriceMinor }: ServiceFields) {
    if (name === '') {
      return showNameError('Enter a name to save this to your library.');
    }
    const input = { name, description, unit, currency, categoryId: null, defaultPriceMinor: unitPriceMinor };
    const result = await write(({ services }) => services.createService(input), { handleError });
    if (result.isSuccess) {
      dispatch(changeLineItem(lineItemId, { sourceServiceId: result.value.id }));
      showSuccessToast('Saved to your library');
    }
  };
}
