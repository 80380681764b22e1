import { createContext, useContext } from 'react';

import type { Repositories } from '@/database/openRepositories';

/** The open repositories, and the signal from useWrite to useRead that their data changed. */
export interface DataStore {
  repositories: Repositories;
  /** Returns the function that unsubscribes `listener`. */
  subscribe(listener: () => void): () => void;
  notifyChange(): void;
}

export function createDataStore(repositories: Repositories): DataStore {
  const listeners = new Set<() => void>();
  return {
    repositories,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    notifyChange() {
      listeners.forEach((listener) => listener());
    },
  };
}

export const DataStoreContext = createContext<DataStore | null>(null);

export function useDataStore(): DataStore {
  const dataStore = useContext(DataStoreContext);
  if (!dataStore) {
    throw new Error('useDataStore was called outside DataStoreContext');
  }
  return dataStore;
}
