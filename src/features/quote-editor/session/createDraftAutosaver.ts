import type { EditorDraft } from '@/domain/editorDraft';

interface DraftAutosaverOptions {
  /** Returns null while the editor has no unsaved changes. */
  getUnsavedDraft: () => EditorDraft | null;
  /** Persists `draft`, or removes the persisted one for null. Never rejects. */
  writeDraft: (draft: EditorDraft | null) => Promise<void>;
}

/**
 * Keeps the persisted draft equal to the editor's. One write runs at a time, and the changes made during it
 * share the next one. The database runs writes in order, so none can land after a write that follows `pause`.
 */
export function createDraftAutosaver({ getUnsavedDraft, writeDraft }: DraftAutosaverOptions) {
  let attemptedDraft: EditorDraft | null = null;
  let isWriting = false;
  let isPaused = false;

  async function persistChanges() {
    if (isWriting) return;
    isWriting = true;
    while (!isPaused && getUnsavedDraft() !== attemptedDraft) {
      attemptedDraft = getUnsavedDraft();
      await writeDraft(attemptedDraft);
    }
    isWriting = false;
  }

  return {
    persistChanges,
    pause() {
      isPaused = true;
    },
    resume() {
      isPaused = false;
      void persistChanges();
    },
  };
}
