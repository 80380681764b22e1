import { useCallback, useLayoutEffect } from 'react';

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

  // Even a prevented swipe uncovers the owner's screen, and it would compete with strokes on the pad.
  useLayoutEffect(() => {
    navigation.setOptions({ gestureEnabled: false });
  }, [navigation]);

  return (
    <ReadGate read={read} title="" onBack={navigation.goBack} retainsData>
      {(quoteDocument) => <SigningView quoteDocument={quoteDocument} onBack={navigation.goBack} />}
    </ReadGate>
  );
}
