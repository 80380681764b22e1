import { useState } from 'react';

import type { Backup } from '@/backup/backupFormat';
import { getUserMessage } from '@/domain/RuleError';
import { useBackupPicker } from '@/features/common/restore/useBackupPicker';
import { useProgress } from '@/features/common/restore/useProgress';
import { showErrorToast, showSuccessToast } from '@/hooks/toasts';
import { useDeviceServices } from '@/hooks/useDeviceServices';

import { restoreIntoNewDatabase } from './restoreIntoNewDatabase';

function showShareFailure(error: unknown): void {
  showErrorToast(getUserMessage(error, 'Couldn’t share the data file. Please try again.'));
}

/** `reopenDatabase` never rejects, and its success unmounts the caller. */
export function useRecovery(reopenDatabase: () => Promise<void>) {
  const services = useDeviceServices();
  const { progress, runWithProgress } = useProgress();
  const { pickBackup, refusalMessage } = useBackupPicker(runWithProgress);
  const [reviewedBackup, setReviewedBackup] = useState<Backup | null>(null);
  /** Set when a restore fails after the unusable file was renamed and a new database was created. */
  const [unrestoredBackup, setUnrestoredBackup] = useState<Backup | null>(null);
  const [hasRetryFailed, setHasRetryFailed] = useState(false);

  async function retryOpening() {
    setHasRetryFailed(false);
    await reopenDatabase();
    setHasRetryFailed(true);
  }

  /** Resolves when the share sheet opens, because the share itself may never settle. */
  async function shareDatabaseFile() {
    try {
      const uri = await services.databaseFile.exportCopy();
      services.sharing
        .shareFile({ uri, mimeType: 'application/octet-stream', dialogTitle: 'Share data file' })
        .catch(showShareFailure);
    } catch (error) {
      showShareFailure(error);
    }
  }

  async function startReview() {
    setHasRetryFailed(false);
    setReviewedBackup(await pickBackup());
  }

  function replaceDatabase(backup: Backup) {
    return runWithProgress('Restoring', async (onProgress) => {
      let isFileRenamed = unrestoredBackup !== null;
      try {
        if (!isFileRenamed) {
          await services.databaseFile.replace();
          isFileRenamed = true;
        }
        await restoreIntoNewDatabase(services, backup, onProgress);
        showSuccessToast('Backup restored');
        await reopenDatabase();
        setUnrestoredBackup(null);
      } catch {
        setUnrestoredBackup(isFileRenamed ? backup : null);
        setHasRetryFailed(false);
        showErrorToast('Couldn’t restore the backup. Check your free storage and try again.');
      }
    });
  }

  return {
    progress,
    refusalMessage,
    reviewedBackup,
    unrestoredBackup,
    hasRetryFailed,
    retryOpening,
    shareDatabaseFile,
    startReview,
    closeReview: () => setReviewedBackup(null),
    replaceDatabase,
  };
}
