import { useCallback } from 'react';

import { useWrite } from '@/hooks/useWrite';

/** Returns a function that removes the persisted draft, and reports whether that succeeded. */
export function useDiscardDraft() {
  const write = useWrite();
  return useCallback(async () => {
    const result = await write(({ editorDrafts }) => editorDrafts.discardEditorDraft(), {
      failureMessage: 'Couldn’t discard the unsaved quote, so it will be offered again.',
      shouldNotify: () => false,
    });
    return result.isSuccess;
  }, [write]);
}
