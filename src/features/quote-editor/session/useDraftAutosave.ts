import { useEffect, useState } from 'react';

import { useDataStore } from '@/hooks/dataStore';

import { createDraftAutosaver } from './createDraftAutosaver';
import { useAppStore } from '../state/hooks';
import { selectDraft, selectHasUnsavedChanges } from '../state/selectors';

/** Persists unsaved work as it changes. It bypasses useWrite, so no screen reloads and no toast interrupts typing. */
export function useDraftAutosave() {
  const store = useAppStore();
  const { editorDrafts } = useDataStore().repositories;
  const [hasFailed, setHasFailed] = useState(false);

  const [autosaver] = useState(() =>
    createDraftAutosaver({
      getUnsavedDraft: () =>
        selectHasUnsavedChanges(store.getState()) ? selectDraft(store.getState()) : null,
      writeDraft: (draft) =>
        (draft ? editorDrafts.saveEditorDraft(draft) : editorDrafts.discardEditorDraft()).then(
          () => setHasFailed(false),
          () => setHasFailed(true),
        ),
    }),
  );

  useEffect(() => {
    // A resumed draft can have a new quoteId, which must be persisted for saveQuote to remove the draft.
    void autosaver.persistChanges();
    return store.subscribe(autosaver.persistChanges);
  }, [store, autosaver]);

  return { autosaver, hasAutosaveFailed: hasFailed };
}
