import { IconTile } from '@/components/IconTile';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { useGuardedPress } from '@/components/useGuardedPress';
import { canTransition, OPEN_STATUSES, type QuoteStatus } from '@/domain/status';

import type { StatusActions } from './useStatusActions';

interface OpenQuoteActionsProps {
  status: QuoteStatus;
  statusActions: StatusActions;
}

/** The ways to advance a Draft or Sent quote without sharing it. Renders nothing for other statuses. */
export function OpenQuoteActions({ status, statusActions }: OpenQuoteActionsProps) {
  const { handlePress: startSigning } = useGuardedPress(statusActions.startSigning);
  const { handlePress: markSent } = useGuardedPress(statusActions.markSent);

  if (!OPEN_STATUSES.some((openStatus) => openStatus === status)) {
    return null;
  }
  return (
    <ListGroup>
      <ListRow
        leading={<IconTile icon="edit-3" />}
        title="Get signature"
        subtitle="Your client signs on site"
        accessibilityLabel="Get signature"
        onPress={startSigning}
      />
      {canTransition(status, 'Sent') && (
        <ListRow
          leading={<IconTile icon="send" />}
          title="Mark sent"
          subtitle="If you sent it another way"
          accessibilityLabel="Mark sent"
          trailing={null}
          onPress={markSent}
        />
      )}
    </ListGroup>
  );
}
