import { useRef } from 'react';

import { useDiscardGuard } from '@/features/common/useDiscardGuard';
import { hideToast } from '@/hooks/toasts';
import { useDeviceServices } from '@/hooks/useDeviceServices';
import { useWrite } from '@/hooks/useWrite';
import { useStackNavigation } from '@/navigation/routes';

import { showSavedQuote } from './showSavedQuote';
import { useDiscardDraft } from './useDiscardDraft';
import { useDraftAutosave } from './useDraftAutosave';
import { useAppSelector, useAppStore } from '../state/hooks';
import { selectDraft, selectHasUnsavedChanges } from '../state/selectors';

/** Autosaves until the session ends by `saveQuote` or by the discard prompt. */
export function useSessionClosing() {
  const navigation = useStackNavigation();
  const store = useAppStore();
  const write = useWrite();
  const { haptics } = useDeviceServices();
  const discardDraft = useDiscardDraft();
  const { autosaver, hasAutosaveFailed } = useDraftAutosave();
  // Shared by both save buttons, and set before the next render.
  const isSavingRef = useRef(false);

  const { leaveScreen } = useDiscardGuard(useAppSelector(selectHasUnsavedChanges), async () => {
    autosaver.pause();
    hideToast();
    // A failure must not trap the user in the editor; its toast says that the draft remains.
    await discardDraft();
    return true;
  });

  async function saveQuote({ startSharing }: { startSharing: boolean }) {
    if (isSavingRef.current) return;
    isSavingRef.current = true;
    autosaver.pause();
    const draft = selectDraft(store.getState());
    const result = await write(({ quotes }) => quotes.saveQuote(draft));
    if (result.isSuccess) {
      // An Undo toast would outlive the draft that it changes.
      hideToast();
      haptics.playFeedback('success');
      leaveScreen(() => showSavedQuote(navigation, { quoteId: draft.quoteId, startSharing }));
    } else {
      isSavingRef.current = false;
      autosaver.resume();
    }
  }

  return { saveQuote, hasAutosaveFailed };
}
