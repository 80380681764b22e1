import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { Backup } from '@/backup/backupFormat';
import { readBackup } from '@/backup/readBackup';
import { getUserMessage } from '@/domain/RuleError';
import { useDeviceServices } from '@/hooks/useDeviceServices';

import type { RunWithProgress } from './useProgress';

/** `refusalMessage` says why the last file cannot be restored, until another one is picked. */
export function useBackupPicker(runWithProgress: RunWithProgress) {
  const { files } = useDeviceServices();
  const [refusalMessage, setRefusalMessage] = useState<string | null>(null);

  /** Resolves with the completely validated backup, or null if the user cancels or the file is refused. */
  async function pickBackup(): Promise<Backup | null> {
    try {
      const file = await files.pickFile();
      if (!file) {
        return null;
      }
      setRefusalMessage(null);
      return await runWithProgress('Checking the file', (onProgress) => readBackup(file, onProgress));
    } catch (error) {
      const message = `${getUserMessage(error, 'Couldn’t open that file.')} Nothing was changed.`;
      setRefusalMessage(message);
      AccessibilityInfo.announceForAccessibility(message);
      return null;
    }
  }

  return { pickBackup, refusalMessage };
}
