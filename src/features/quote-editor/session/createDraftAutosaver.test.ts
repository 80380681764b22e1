import { createDraftAutosaver } from './createDraftAutosaver';

/** Returns an autosaver whose writes stay pending until `finishWrite`. */
function createHarness() {
  let unsavedDraft = null;
  let resolveWrite;
  const writtenDrafts = [];
  const autosaver = createDraftAutosaver({
    getUnsavedDraft: () => unsavedDraft,
    writeDraft: (draft) => {
      writtenDrafts.push(draft);
      return new Promise((resolve) => (resolveWrite = resolve));
    },
  });
  return {
    autosaver,
    writtenDrafts,
    changeDraft(draft) {
      unsavedDraft = draft;
      void autosaver.persistChanges();
    },
    finishWrite() {
      resolveWrite();
      return new Promise(setImmediate);
    },
  };
}

it('merges the changes made during a write into the next one', async () => {
  const { changeDraft, finishWrite, writtenDrafts } = createHarness();
  ['a', 'ab', 'abc'].forEach(changeDraft);
  await finishWrite();
  await finishWrite();

  expect(writtenDrafts).toEqual(['a', 'abc']);
});

it('starts no write while paused, and catches up on resume', async () => {
  const { autosaver, changeDraft, finishWrite, writtenDrafts } = createHarness();
  ['a', 'ab'].forEach(changeDraft);
  autosaver.pause();
  await finishWrite();
  changeDraft('abc');
  expect(writtenDrafts).toEqual(['a']);

  autosaver.resume();
  expect(writtenDrafts).toEqual(['a', 'abc']);
});
