import { useCallback, useLayoutEffect, useState } from 'react';

import type { Repositories } from '@/database/openRepositories';
import { ReadGate } from '@/features/common/ReadGate';
import { useRead } from '@/hooks/useRead';
import type { StackScreenProps } from '@/navigation/routes';

import { SigningView } from './SigningView';

export function SignatureScreen({ navigation, route }: StackScreenProps<'Signature'>) {
  const { quoteId } = route.params;
  const read = useRead(
    useCallback(({ quotes }: Repositories) => quotes.getQuoteDocument(quoteId), [quoteId]),
  );

  // The first result is kept, because a reload that fails would unmount the signature and the leave guard.
  const [quoteDocument, setQuoteDocument] = useState(read.data);
  if (quoteDocument === undefined && read.data !== undefined) {
    setQuoteDocument(read.data);
  }

  // Even a prevented swipe uncovers the owner's screen, and it would compete with strokes on the pad.
  useLayoutEffect(() => {
    navigation.setOptions({ gestureEnabled: false });
  }, [navigation]);

  return (
    <ReadGate read={{ ...read, data: quoteDocument }} title="" onBack={navigation.goBack}>
      {(loadedDocument) => <SigningView quoteDocument={loadedDocument} onBack={navigation.goBack} />}
    </ReadGate>
  );
}
