import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import type { QuoteContent } from '@/domain/quote';

import type { AppState } from '../store';
import type { EditorSession } from './editorSlice';

export function selectSession({ editor }: AppState): EditorSession {
  if (!editor) {
    throw new Error('state.editor is null: sessionOpened has not been dispatched');
  }
  return editor;
}

export const selectDraft = (state: AppState) => selectSession(state).draft;
export const selectContent = (state: AppState) => selectDraft(state).content;
export const selectTotals = (state: AppState) => selectSession(state).totals;
export const selectCurrency = (state: AppState) => selectContent(state).currency;
export const selectLineItems = (state: AppState) => selectContent(state).lineItems;
export const selectLineItemCount = (state: AppState) => selectLineItems(state).length;

const selectLineItemIndexes = createSelector(
  selectLineItems,
  (lineItems) => new Map(lineItems.map(({ id }, index) => [id, index])),
);

/** Returns -1 for a deleted line. */
export function selectLineItemIndex(state: AppState, lineItemId: string): number {
  return selectLineItemIndexes(state).get(lineItemId) ?? -1;
}

export function selectLineItem(state: AppState, lineItemId: string) {
  return selectLineItems(state)[selectLineItemIndex(state, lineItemId)];
}

function isSameContent({ lineItems, ...fields }: QuoteContent, other: QuoteContent): boolean {
  const { lineItems: otherLineItems, ...otherFields } = other;
  return (
    shallowEqual(fields, otherFields) &&
    lineItems.length === otherLineItems.length &&
    lineItems.every((lineItem, index) => shallowEqual(lineItem, otherLineItems[index]))
  );
}

export function selectHasUnsavedChanges(state: AppState): boolean {
  const { draft, initialContent } = selectSession(state);
  return initialContent === null || !isSameContent(draft.content, initialContent);
}
