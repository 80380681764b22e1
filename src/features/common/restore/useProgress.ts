import { useState } from 'react';

import type { ProgressListener } from '@/database/batches';

export type RunWithProgress = <Result>(
  label: string,
  operation: (onProgress: ProgressListener) => Promise<Result>,
) => Promise<Result>;

/** `progress` holds the props of a ProgressBar while an operation runs, and is otherwise null. */
export function useProgress() {
  const [progress, setProgress] = useState<{ label: string; fraction: number } | null>(null);

  const runWithProgress: RunWithProgress = async (label, operation) => {
    setProgress({ label, fraction: 0 });
    try {
      return await operation((fraction) => setProgress({ label, fraction }));
    } finally {
      setProgress(null);
    }
  };

  return { progress, runWithProgress };
}
