import type { IdGenerator } from '@/device/system';
import type { CurrencyCode } from '@/domain/currency';
import { changeQuoteCurrency, describeCurrencyChange } from '@/domain/currencyChange';
import { createLibraryLineItem, describeOtherCurrencies, type LibraryItem } from '@/domain/libraryLineItems';
import type { LineItem } from '@/domain/lineItem';
import { applyPriceChanges, invertPriceChanges, type PriceChange } from '@/domain/priceAdjustment';
import type { QuoteContent } from '@/domain/quote';
import { calculateTotalsWithinLimits } from '@/domain/quoteLimits';

import type { AppThunk } from '../store';
import { adjustmentRecorded, adjustmentRemoved, contentChanged, noticeChanged } from './editorSlice';
import { selectContent, selectCurrency, selectLineItems, selectSession } from './selectors';

/** Every edit ends here. Past a limit it throws a RuleError before dispatching, so the state never exceeds one. */
export function changeContent(changes: Partial<QuoteContent>): AppThunk {
  return (dispatch, getState) => {
    const content = { ...selectContent(getState()), ...changes };
    dispatch(contentChanged({ content, totals: calculateTotalsWithinLimits(content) }));
  };
}

function changeLineItems(transform: (lineItems: LineItem[]) => LineItem[]): AppThunk {
  return (dispatch, getState) =>
    dispatch(changeContent({ lineItems: transform(selectLineItems(getState())) }));
}

export function changeCurrency(nextCurrency: CurrencyCode): AppThunk {
  return (dispatch, getState) => {
    const content = selectContent(getState());
    if (nextCurrency !== content.currency) {
      dispatch(changeContent(changeQuoteCurrency(content, nextCurrency)));
      dispatch(noticeChanged(describeCurrencyChange(content, nextCurrency)));
    }
  };
}

/** Without `index`, the line is appended. */
export function insertLineItem(lineItem: LineItem, index = Infinity): AppThunk {
  return changeLineItems((lineItems) => [...lineItems.slice(0, index), lineItem, ...lineItems.slice(index)]);
}

export function addLibraryItems(items: LibraryItem[], ids: IdGenerator): AppThunk {
  return (dispatch, getState) => {
    const currency = selectCurrency(getState());
    const addedLineItems = items.map((item) => createLibraryLineItem(ids.createId(), item, currency));
    dispatch(changeLineItems((lineItems) => [...lineItems, ...addedLineItems]));
    const notice = describeOtherCurrencies(items, currency);
    if (notice) dispatch(noticeChanged(notice));
  };
}

export function changeLineItem(lineItemId: string, changes: Partial<LineItem>): AppThunk {
  return changeLineItems((lineItems) =>
    lineItems.map((lineItem) => (lineItem.id === lineItemId ? { ...lineItem, ...changes } : lineItem)),
  );
}

export function removeLineItem(lineItemId: string): AppThunk {
  return changeLineItems((lineItems) => lineItems.filter(({ id }) => id !== lineItemId));
}

export function moveLineItem(fromIndex: number, toIndex: number): AppThunk {
  return changeLineItems((lineItems) => {
    const reordered = [...lineItems];
    reordered.splice(toIndex, 0, ...reordered.splice(fromIndex, 1));
    return reordered;
  });
}

export function adjustPrices(factor: number, changes: PriceChange[]): AppThunk {
  return (dispatch) => {
    dispatch(changeLineItems((lineItems) => applyPriceChanges(lineItems, changes)));
    dispatch(adjustmentRecorded({ factor, changes }));
  };
}

export function undoPriceAdjustment(): AppThunk {
  return (dispatch, getState) => {
    const changes = selectSession(getState()).priceUndoStack.at(-1);
    if (changes) {
      dispatch(changeLineItems((lineItems) => applyPriceChanges(lineItems, invertPriceChanges(changes))));
      dispatch(adjustmentRemoved());
    }
  };
}
