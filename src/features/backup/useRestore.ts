import { useState } from 'react';

import type { Backup } from '@/backup/backupFormat';
import { restoreBackup, undoRestore } from '@/backup/restoreBackup';
import { type DataSummary, summarizeRestore } from '@/backup/summarizeRestore';
import { usePrompt } from '@/components/sheets/promptContext';
import { useBackupPicker } from '@/features/common/restore/useBackupPicker';
import type { RunWithProgress } from '@/features/common/restore/useProgress';
import { useDataStore } from '@/hooks/dataStore';
import { showErrorToast, showSuccessToast } from '@/hooks/toasts';
import { useWrite } from '@/hooks/useWrite';

interface RestoreReview {
  backup: Backup;
  currentSummary: DataSummary;
}

/** `review` is a validated backup that awaits the user's confirmation. */
export function useRestore(runWithProgress: RunWithProgress) {
  const { repositories } = useDataStore();
  const { askConfirmation } = usePrompt();
  const write = useWrite();
  const { pickBackup, refusalMessage } = useBackupPicker(runWithProgress);
  const [review, setReview] = useState<RestoreReview | null>(null);

  async function startReview() {
    const backup = await pickBackup();
    if (!backup) {
      return;
    }
    try {
      setReview({ backup, currentSummary: (await summarizeRestore(repositories, backup)).current });
    } catch {
      showErrorToast('Couldn’t read the data on this device. Nothing was changed, so please try again.');
    }
  }

  async function replaceData(backup: Backup) {
    const { isSuccess } = await write(
      () => runWithProgress('Restoring', (onProgress) => restoreBackup(repositories, backup, onProgress)),
      { failureMessage: 'Couldn’t restore the backup. Nothing was changed, so please try again.' },
    );
    if (isSuccess) {
      showSuccessToast('Backup restored');
    }
  }

  async function confirmAndUndoRestore() {
    const isConfirmed = await askConfirmation({
      title: 'Undo the last restore?',
      message:
        'The data from before the restore comes back. The restored data, and everything you added or changed since, will be lost.',
      confirmLabel: 'Undo restore',
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    const { isSuccess } = await write(
      () => runWithProgress('Undoing the restore', (onProgress) => undoRestore(repositories, onProgress)),
      { failureMessage: 'Couldn’t undo the restore. Nothing was changed, so please try again.' },
    );
    if (isSuccess) {
      showSuccessToast('Your earlier data is back');
    }
  }

  return {
    review,
    refusalMessage,
    startReview,
    closeReview: () => setReview(null),
    replaceData,
    confirmAndUndoRestore,
  };
}
