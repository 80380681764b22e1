import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Section } from '@/components/Section';
import { RestoreSheet } from '@/features/common/restore/RestoreSheet';
import type { RunWithProgress } from '@/features/common/restore/useProgress';
import { useFormatters } from '@/hooks/useFormatters';

import { useRestore } from './useRestore';

interface RestoreSectionProps {
  /** The time of the restore that can be undone. */
  restoredAt: string | null;
  isDisabled: boolean;
  runWithProgress: RunWithProgress;
}

export function RestoreSection({ restoredAt, isDisabled, runWithProgress }: RestoreSectionProps) {
  const { formatTimestamp } = useFormatters();
  const { review, refusalMessage, startReview, closeReview, replaceData, confirmAndUndoRestore } =
    useRestore(runWithProgress);

  return (
    <Section title="Restore">
      <Card isPadded>
        <AppText variant="small" color="secondaryText">
          Restoring replaces everything on this device. You’ll see what the file holds first.
        </AppText>
        {refusalMessage !== null && <Notice tone="danger" message={refusalMessage} />}
        <Button
          label="Restore from a backup"
          icon="download"
          variant="tinted"
          isCompact
          isDisabled={isDisabled}
          onPress={startReview}
        />
      </Card>
      {restoredAt !== null && (
        <Card isPadded>
          <AppText variant="small" color="secondaryText">
            Last restore: {formatTimestamp(restoredAt)}. Your earlier data is kept until the next restore.
          </AppText>
          <Button
            label="Undo last restore"
            icon="rotate-ccw"
            variant="tinted"
            isCompact
            isDisabled={isDisabled}
            onPress={confirmAndUndoRestore}
          />
        </Card>
      )}
      {review && (
        <RestoreSheet
          {...review}
          message="The backup replaces everything on this device, settings and logo included. You can undo this afterward."
          onConfirm={() => replaceData(review.backup)}
          onClose={closeReview}
        />
      )}
    </Section>
  );
}
