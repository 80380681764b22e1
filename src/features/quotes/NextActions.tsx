import { useWindowDimensions } from 'react-native';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import type { Quote } from '@/domain/quote';

import type { PdfActions } from './usePdfActions';
import type { StatusActions } from './useStatusActions';

interface NextActionsProps {
  quote: Quote;
  statusActions: StatusActions;
  pdfActions: PdfActions;
  onDuplicate: () => Promise<void>;
}

/** In a narrower window, two full-size buttons would stack and cover the document. */
const MIN_FULL_SIZE_WIDTH = 360;

/**
 * The likely next step for the quote's status, with its alternative. A status change replaces these buttons
 * at once, so the one that takes the position of the pressed button must not write without asking.
 */
export function NextActions({ quote, statusActions, pdfActions, onDuplicate }: NextActionsProps) {
  const { markAccepted, markDeclined, revertToDraft } = statusActions;
  const { sharePdf } = pdfActions;
  const isCompact = useWindowDimensions().width < MIN_FULL_SIZE_WIDTH;

  switch (quote.status) {
    case 'Draft':
      return <Button label="Send quote" icon="share" onPress={sharePdf} />;
    case 'Sent':
      return (
        <ButtonRow>
          <Button label="Mark declined" variant="tinted" isCompact={isCompact} onPress={markDeclined} />
          <Button label="Mark accepted" isCompact={isCompact} onPress={markAccepted} />
        </ButtonRow>
      );
    case 'Accepted':
      return (
        <Button
          label={quote.signature ? 'Share signed PDF' : 'Share a copy'}
          icon="share"
          onPress={sharePdf}
        />
      );
    case 'Declined':
      return (
        <ButtonRow>
          <Button label="Revise quote" variant="tinted" isCompact={isCompact} onPress={revertToDraft} />
          <Button label="Quote again" isCompact={isCompact} onPress={onDuplicate} />
        </ButtonRow>
      );
    case 'Expired':
      return (
        <ButtonRow>
          <Button label="Mark accepted" variant="tinted" isCompact={isCompact} onPress={markAccepted} />
          <Button label="Quote again" isCompact={isCompact} onPress={onDuplicate} />
        </ButtonRow>
      );
  }
}
