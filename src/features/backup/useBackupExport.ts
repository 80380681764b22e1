import { createBackup } from '@/backup/createBackup';
import { usePrompt } from '@/components/sheets/promptContext';
import { getUserMessage } from '@/domain/RuleError';
import type { RunWithProgress } from '@/features/common/restore/useProgress';
import { useDataStore } from '@/hooks/dataStore';
import { showErrorToast, showSuccessToast } from '@/hooks/toasts';
import { useDeviceServices } from '@/hooks/useDeviceServices';
import { useWrite } from '@/hooks/useWrite';

function showBackupFailure(error: unknown): void {
  showErrorToast(getUserMessage(error, 'Couldn’t make the backup. Check your free storage and try again.'));
}

/** A backup is recorded, which silences the reminder, only once its file is known to be saved. */
export function useBackupExport(runWithProgress: RunWithProgress) {
  const { repositories } = useDataStore();
  const { files, sharing } = useDeviceServices();
  const { askConfirmation } = usePrompt();
  const write = useWrite();

  function createBackupFile() {
    return runWithProgress('Making your backup', (onProgress) => createBackup(repositories, onProgress));
  }

  async function recordBackup() {
    const { isSuccess } = await write(({ backupState }) => backupState.recordBackup(), {
      failureMessage: 'Your backup is saved, but its date couldn’t be updated here.',
    });
    if (isSuccess) {
      showSuccessToast('Backup saved');
    }
  }

  /** The system does not report a cancelled share, so this asks the user. */
  async function shareAndConfirm(uri: string, mimeType: string) {
    await sharing.shareFile({ uri, mimeType, dialogTitle: 'Save your backup' });
    const isSaved = await askConfirmation({
      title: 'Did you save the backup?',
      message: 'It protects your data only if you saved it or sent it somewhere.',
      confirmLabel: 'I saved it',
      cancelLabel: 'I cancelled',
    });
    if (isSaved) {
      await recordBackup();
    }
  }

  /** Resolves when the share sheet opens, because the share itself may never settle. */
  async function shareBackup() {
    try {
      const { fileName, mimeType, text } = await createBackupFile();
      shareAndConfirm(await files.writeExport(fileName, text), mimeType).catch((error: unknown) =>
        showErrorToast(getUserMessage(error, 'Couldn’t share the backup. Please try again.')),
      );
    } catch (error) {
      showBackupFailure(error);
    }
  }

  async function saveBackupToDirectory() {
    try {
      if ((await files.saveToDirectory?.(await createBackupFile())) === 'saved') {
        await recordBackup();
      }
    } catch (error) {
      showBackupFailure(error);
    }
  }

  return { shareBackup, saveBackupToDirectory, canSaveToDirectory: files.saveToDirectory !== null };
}
