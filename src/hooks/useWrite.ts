import { useCallback } from 'react';

import type { Repositories } from '@/database/openRepositories';
import { getUserMessage } from '@/domain/RuleError';

import { useDataStore } from './dataStore';
import { showErrorToast } from './toasts';

export type WriteResult<Value> = { isSuccess: true; value: Value } | { isSuccess: false };

interface WriteOptions<Value> {
  /** The toast for an error that is not a RuleError. */
  failureMessage?: string;
  /** Returns true if the caller shows `error` itself, which suppresses the toast. */
  handleError?: (error: unknown) => boolean;
  /** Returns false if the write changed nothing that a screen shows, which skips the reload. */
  shouldNotify?: (value: Value) => boolean;
}

const DEFAULT_FAILURE_MESSAGE = 'Couldn’t save. Nothing was changed, so please try again.';

/** Returns a function that runs a write and never rejects: success reloads the reads, and failure shows one toast. */
export function useWrite() {
  const { repositories, notifyChange } = useDataStore();

  return useCallback(
    async <Value>(
      operation: (repositories: Repositories) => Promise<Value>,
      { failureMessage = DEFAULT_FAILURE_MESSAGE, handleError, shouldNotify }: WriteOptions<Value> = {},
    ): Promise<WriteResult<Value>> => {
      try {
        const value = await operation(repositories);
        if (shouldNotify?.(value) ?? true) {
          notifyChange();
        }
        return { isSuccess: true, value };
      } catch (error) {
        if (!handleError?.(error)) {
          showErrorToast(getUserMessage(error, failureMessage));
        }
        return { isSuccess: false };
      }
    },
    [repositories, notifyChange],
  );
}
