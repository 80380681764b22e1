import { IconButton } from '@/components/IconButton';
import { useDataStore } from '@/hooks/dataStore';
import { showErrorToast } from '@/hooks/toasts';
import { useStackNavigation } from '@/navigation/routes';

import { useReadDraftHtml } from './useReadDraftHtml';
import { useAppStore } from '../state/hooks';
import { selectDraft } from '../state/selectors';

export function PreviewButton() {
  const navigation = useStackNavigation();
  const store = useAppStore();
  const { repositories } = useDataStore();
  const readDraftHtml = useReadDraftHtml();

  function openPreview() {
    readDraftHtml(repositories, selectDraft(store.getState())).then(
      (html) => navigation.navigate('DocumentPreview', { title: 'Preview', html }),
      () => showErrorToast('Couldn’t show the preview. Please try again.'),
    );
  }

  return <IconButton icon="eye" label="Preview" onPress={openPreview} />;
}
