import { useCallback, useEffect, useState } from 'react';

import { openRepositories } from '@/database/openRepositories';

import { createDataStore, type DataStore } from './dataStore';
import { useDeviceServices } from './useDeviceServices';

type DatabaseState =
  { status: 'opening' } | { status: 'open'; dataStore: DataStore } | { status: 'failed'; error: unknown };

/** Opens the database on mount. `reopenDatabase` tries again after a failure. */
export function useDatabaseOpening() {
  const services = useDeviceServices();
  const [database, setDatabase] = useState<DatabaseState>({ status: 'opening' });

  const reopenDatabase = useCallback(
    () =>
      openRepositories(services).then(
        (repositories) => setDatabase({ status: 'open', dataStore: createDataStore(repositories) }),
        (error: unknown) => setDatabase({ status: 'failed', error }),
      ),
    [services],
  );

  useEffect(() => {
    void reopenDatabase();
  }, [reopenDatabase]);

  return { database, reopenDatabase };
}
