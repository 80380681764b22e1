import { useEffect, useEffectEvent } from 'react';

import { ReadGate } from '@/features/common/ReadGate';

import { QuoteDetailView } from './QuoteDetailView';
import { usePdfActions } from './usePdfActions';
import { useQuoteDetail } from './useQuoteDetail';

interface QuoteDetailPaneProps {
  quoteId: string;
  onDuplicated: (duplicateQuoteId: string) => void;
  /** The quote no longer exists: it was deleted here or on another screen, or a restore replaced it. */
  onMissing: () => void;
}

/** The detail beside the list in the wide layout. */
export function QuoteDetailPane({ quoteId, onDuplicated, onMissing }: QuoteDetailPaneProps) {
  const read = useQuoteDetail(quoteId);
  const pdfActions = usePdfActions(quoteId);

  const isMissing = read.data === null;
  const reportMissing = useEffectEvent(onMissing);
  useEffect(() => {
    if (isMissing) reportMissing();
  }, [isMissing]);

  return (
    <ReadGate read={read} title="">
      {(detail) => <QuoteDetailView detail={detail} pdfActions={pdfActions} onDuplicated={onDuplicated} />}
    </ReadGate>
  );
}
