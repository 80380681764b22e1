import { useEffect } from 'react';

import { usePrompt } from '@/components/sheets/promptContext';
import { useDataStore } from '@/hooks/dataStore';
import { showErrorToast } from '@/hooks/toasts';
import { useStackNavigation } from '@/navigation/routes';

import { askAboutDraft } from './session/askAboutDraft';
import { useDiscardDraft } from './session/useDiscardDraft';

/** Offers, once per launch, the unsaved work of an editor that was open when the app was killed. */
export function useResumeDraftPrompt(): void {
  const { repositories } = useDataStore();
  const navigation = useStackNavigation();
  const prompter = usePrompt();
  const discardDraft = useDiscardDraft();

  useEffect(() => {
    async function offerDraft() {
      const draft = await repositories.editorDrafts.getEditorDraft();
      const answer = draft && (await askAboutDraft(repositories, prompter, draft, 'Not now'));
      if (answer === 'resume') {
        navigation.navigate('QuoteEditor', { resumeDraft: true });
      } else if (answer === 'discard') {
        await discardDraft();
      }
    }
    offerDraft().catch(() => showErrorToast('Couldn’t check for an unsaved quote.'));
  }, [repositories, navigation, prompter, discardDraft]);
}
