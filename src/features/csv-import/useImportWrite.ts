import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { getUserMessage } from '@/domain/RuleError';
import { showErrorToast } from '@/hooks/toasts';
import { useWrite } from '@/hooks/useWrite';

import type { ImportPreview } from './importPreview';

const FAILURE_MESSAGE =
  'The import failed, and nothing was added. Check that your device has free space, then try again.';

export interface ImportSummary {
  importedCount: number;
  presentCount: number;
  skippedCount: number;
}

/** Runs the import, and keeps the user on the screen meanwhile. `progress` is null while none runs. */
export function useImportWrite(onImported: (summary: ImportSummary) => void) {
  const write = useWrite();
  const [progress, setProgress] = useState<number | null>(null);
  const [failureMessage, setFailureMessage] = useState('');

  usePreventRemove(progress !== null, () =>
    showErrorToast('The import is still running. Please wait a moment.'),
  );

  async function startImport({ importRecords, groups }: ImportPreview) {
    setFailureMessage('');
    setProgress(0);
    const result = await write(() => importRecords(setProgress), {
      handleError(error) {
        setFailureMessage(getUserMessage(error, FAILURE_MESSAGE));
        return true;
      },
    });
    setProgress(null);
    if (result.isSuccess) {
      onImported({
        importedCount: result.value,
        presentCount: groups.present.length,
        skippedCount: groups.skipped.length,
      });
    }
  }

  return { progress, failureMessage, startImport };
}
