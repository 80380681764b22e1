import { useEffect, useEffectEvent } from 'react';

import { ReadGate } from '@/features/common/ReadGate';
import type { StackScreenProps } from '@/navigation/routes';

import { QuoteDetailView } from './QuoteDetailView';
import { usePdfActions } from './usePdfActions';
import { useQuoteDetail } from './useQuoteDetail';

export function QuoteDetailScreen({ navigation, route }: StackScreenProps<'QuoteDetail'>) {
  const { quoteId, startSharing } = route.params;
  const read = useQuoteDetail(quoteId);
  const pdfActions = usePdfActions(quoteId);

  const shareOnce = useEffectEvent(() => {
    navigation.setParams({ startSharing: false });
    pdfActions.sharePdf();
  });
  useEffect(() => {
    if (startSharing) shareOnce();
  }, [startSharing]);

  return (
    <ReadGate read={read} title="Quote" onBack={navigation.goBack}>
      {(detail) => (
        <QuoteDetailView
          detail={detail}
          pdfActions={pdfActions}
          onBack={navigation.goBack}
          onDuplicated={(duplicateQuoteId) =>
            navigation.replace('QuoteDetail', { quoteId: duplicateQuoteId })
          }
          onDeleted={navigation.goBack}
        />
      )}
    </ReadGate>
  );
}
