import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { Notice } from '@/components/Notice';
import { ProgressBar } from '@/components/ProgressBar';
import { getUserMessage } from '@/domain/RuleError';
import { RestoreSheet } from '@/features/common/restore/RestoreSheet';

import { useRecovery } from './useRecovery';

interface RecoveryScreenProps {
  error: unknown;
  onRetry: () => Promise<void>;
}

/** Shown in place of the app when its database cannot be opened. It has no navigator and no data store. */
export function RecoveryScreen({ error, onRetry }: RecoveryScreenProps) {
  const recovery = useRecovery(onRetry);
  const { progress, refusalMessage, reviewedBackup, unrestoredBackup, hasRetryFailed } = recovery;

  const actions = unrestoredBackup ? (
    <>
      <Button
        label="Try again"
        icon="refresh-cw"
        onPress={() => recovery.replaceDatabase(unrestoredBackup)}
      />
      <Button label="Continue without the backup" variant="tinted" onPress={recovery.retryOpening} />
    </>
  ) : (
    <>
      <Button label="Try again" icon="refresh-cw" onPress={recovery.retryOpening} />
      <Button label="Share data file" icon="share" variant="tinted" onPress={recovery.shareDatabaseFile} />
      <Button label="Restore from a backup" icon="download" variant="tinted" onPress={recovery.startReview} />
    </>
  );

  const footer = progress ? (
    <ProgressBar {...progress} />
  ) : (
    <>
      {refusalMessage !== null && !unrestoredBackup && !hasRetryFailed && (
        <Notice tone="danger" message={refusalMessage} />
      )}
      {hasRetryFailed && <Notice tone="warning" message="Your data still can’t be opened." />}
      {actions}
    </>
  );

  return (
    <Screen footer={footer}>
      <ScreenScrollView>
        {unrestoredBackup ? (
          <EmptyState
            icon="alert-triangle"
            title="The restore didn’t finish"
            message="Your backup file is unchanged, and the old data file is set aside on this device. Try again, or restore later from Settings."
          />
        ) : (
          <EmptyState
            icon="database"
            title="Your data can’t be opened"
            message={getUserMessage(error, 'Nothing was changed or deleted.')}
          />
        )}
      </ScreenScrollView>
      {reviewedBackup && (
        <RestoreSheet
          backup={reviewedBackup}
          message="Anything newer than this backup will be missing. Your current data file is set aside, not deleted, but the app can’t reach it afterward. To keep a copy, cancel and share it first."
          onConfirm={() => recovery.replaceDatabase(reviewedBackup)}
          onClose={recovery.closeReview}
        />
      )}
    </Screen>
  );
}
