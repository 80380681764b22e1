import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { EditorDraft } from '@/domain/editorDraft';
import type { PriceChange } from '@/domain/priceAdjustment';
import type { QuoteContent } from '@/domain/quote';
import type { Totals } from '@/domain/totals';

export interface EditorSession {
  draft: EditorDraft;
  /** Always the totals of `draft.content`. */
  totals: Totals;
  /** The content at opening. Null for a resumed draft, which is unsaved from the start. */
  initialContent: QuoteContent | null;
  /** The changes of the trailing entries of `draft.priceAdjustments` that can still be undone. */
  priceUndoStack: PriceChange[][];
  /** Explains a change that the user did not type, such as prices kept across currencies. */
  notice: string | null;
}

/** Null until the first editor opens. Each editor replaces the session of the previous one. */
const initialState = null as EditorSession | null;

export const editorSlice = createSlice({
  name: 'editor',
  initialState,
  reducers: {
    sessionOpened: (_session, { payload }: PayloadAction<Omit<EditorSession, 'priceUndoStack'>>) => ({
      ...payload,
      priceUndoStack: [],
    }),
    contentChanged(session, { payload }: PayloadAction<{ content: QuoteContent; totals: Totals }>) {
      if (!session) return;
      if (payload.content.currency !== session.draft.content.currency) {
        // The stack holds minor units of the previous currency.
        session.priceUndoStack = [];
      }
      session.draft.content = payload.content;
      session.totals = payload.totals;
    },
    adjustmentRecorded(session, { payload }: PayloadAction<{ factor: number; changes: PriceChange[] }>) {
      session?.draft.priceAdjustments.push({ factor: payload.factor, lineItemCount: payload.changes.length });
      session?.priceUndoStack.push(payload.changes);
    },
    adjustmentRemoved(session) {
      session?.draft.priceAdjustments.pop();
      session?.priceUndoStack.pop();
    },
    noticeChanged(session, { payload }: PayloadAction<string | null>) {
      if (session) session.notice = payload;
    },
  },
});

export const { sessionOpened, contentChanged, adjustmentRecorded, adjustmentRemoved, noticeChanged } =
  editorSlice.actions;
