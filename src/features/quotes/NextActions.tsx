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

/** The likely next step for the quote's status, with its alternative. */
export function NextActions({ quote, statusActions, pdfActions, onDuplicate }: NextActionsProps) {
  const { markSent, markAccepted, markDeclined } = statusActions;
  const { sharePdf } = pdfActions;

  switch (quote.status) {
    case 'Draft':
      return (
        <ButtonRow>
          <Button label="Mark sent" variant="tinted" onPress={markSent} />
          <Button label="Send quote" icon="share" onPress={sharePdf} />
        </ButtonRow>
      );
    case 'Sent':
      return (
        <ButtonRow>
          <Button label="Mark declined" variant="tinted" onPress={markDeclined} />
          <Button label="Mark accepted" onPress={markAccepted} />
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
      return <Button label="Quote again" icon="copy" onPress={onDuplicate} />;
    case 'Expired':
      return (
        <ButtonRow>
          <Button label="Mark accepted" variant="tinted" onPress={markAccepted} />
          <Button label="Quote again" onPress={onDuplicate} />
        </ButtonRow>
      );
  }
}
