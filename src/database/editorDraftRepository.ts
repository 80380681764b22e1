import type { EditorDraft } from '@/domain/editorDraft';

import { insertRows } from './batches';
import { selectClient } from './clientRows';
import type { RepositoryContext } from './RepositoryContext';
import { editorDrafts } from './schema';

/** The one unsaved editor. It takes no number, is not in backups, and is not a change for the backup reminder. */
export function createEditorDraftRepository(context: RepositoryContext) {
  return {
    /** Returns the persisted draft, or null. A client that was deleted since is cleared. */
    getEditorDraft: (): Promise<EditorDraft | null> =>
      context.runQuery(async (session) => {
        const [row] = await session.select().from(editorDrafts);
        if (!row) return null;
        const client = await selectClient(session, row.draft.content.clientId);
        return { ...row.draft, content: { ...row.draft.content, clientId: client?.id ?? null } };
      }),

    /** Replaces the persisted draft. Unfinished input is kept as it is; `saveQuote` validates it. */
    saveEditorDraft: (draft: EditorDraft): Promise<void> =>
      context.runTransaction(async (session) => {
        await session.delete(editorDrafts);
        await insertRows(session, editorDrafts, [{ quoteId: draft.quoteId, draft }]);
      }),

    /** Does nothing if no draft is persisted. */
    discardEditorDraft: (): Promise<void> =>
      context.runTransaction(async (session) => {
        await session.delete(editorDrafts);
      }),
  };
}
