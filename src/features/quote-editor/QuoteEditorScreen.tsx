import { SplitView } from '@/components/layout/SplitView';
import { ReadGate } from '@/features/common/ReadGate';
import type { StackScreenProps } from '@/navigation/routes';

import { LiveDocumentPane } from './preview/LiveDocumentPane';
import { QuoteForm } from './QuoteForm';
import { useSessionOpening } from './session/useSessionOpening';

const FORM_PANE_WIDTH = 460;

export function QuoteEditorScreen(screenProps: StackScreenProps<'QuoteEditor'>) {
  const { navigation, route } = screenProps;
  const opening = useSessionOpening(screenProps);

  return (
    <ReadGate
      read={opening}
      title={route.params?.quoteId ? 'Edit quote' : 'New quote'}
      onBack={navigation.goBack}
    >
      {({ draft }) => (
        <SplitView
          primaryWidth={FORM_PANE_WIDTH}
          primaryPane={<QuoteForm initialDraft={draft} />}
          secondaryPane={<LiveDocumentPane />}
        />
      )}
    </ReadGate>
  );
}
