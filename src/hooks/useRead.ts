import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useEffect, useState } from 'react';

import type { Repositories } from '@/database/openRepositories';

import { useDataStore } from './dataStore';

export type ReadFunction<Data> = (repositories: Repositories) => Promise<Data>;

export interface Read<Data> {
  /** Undefined until the first result and after a failure. Otherwise the latest result, also during a reload. */
  data: Data | undefined;
  hasFailed: boolean;
  retry: () => void;
}

/**
 * Runs `read`, and again after each write: at once if the screen is focused, otherwise when it regains focus.
 * `read` must keep its identity between renders: declare it at module level or with useCallback.
 */
export function useRead<Data>(read: ReadFunction<Data>): Read<Data> {
  const { repositories, subscribe } = useDataStore();
  // Undefined in a sheet, which renders outside the navigator and is always visible.
  const navigation = useContext(NavigationContext);
  const [result, setResult] = useState<Omit<Read<Data>, 'retry'>>({ data: undefined, hasFailed: false });
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    let latestRequestId = 0;
    let isStale = false;

    async function loadData() {
      const requestId = ++latestRequestId;
      isStale = false;
      const nextResult = await read(repositories).then(
        (data) => ({ data, hasFailed: false }),
        () => ({ data: undefined, hasFailed: true }),
      );
      if (requestId === latestRequestId) {
        setResult(nextResult);
      }
    }

    function handleChange() {
      isStale = true;
      if (navigation?.isFocused() ?? true) {
        void loadData();
      }
    }

    const unsubscribeFromChanges = subscribe(handleChange);
    const unsubscribeFromFocus = navigation?.addListener('focus', () => isStale && loadData());
    void loadData();
    return () => {
      latestRequestId += 1;
      unsubscribeFromChanges();
      unsubscribeFromFocus?.();
    };
  }, [read, repositories, subscribe, navigation, retryCount]);

  const retry = useCallback(() => setRetryCount((count) => count + 1), []);
  return { ...result, retry };
}
