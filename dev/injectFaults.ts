import type { DatabaseFileService, SqlConnection } from '@/device/database';
import type { DeviceServices } from '@/device/DeviceServices';

import { getNextTransactionState, isWriteStatement } from './sqlStatements';

const SLOW_READ_DELAY_MILLISECONDS = 30_000;

/** The app needs these tables to start, so read faults skip them. */
const LAUNCH_TABLE_PATTERN = /\bfrom "?(company|editor_draft|sqlite_)/i;

function injectStatementFaults(connection: SqlConnection, parameters: URLSearchParams): SqlConnection {
  let isInTransaction = false;
  // Writes fail only after the first input, so that migrations and other launch writes succeed.
  let hasUserInput = false;
  for (const eventType of ['pointerdown', 'keydown']) {
    addEventListener(eventType, () => (hasUserInput = true), { capture: true, once: true });
  }

  return {
    ...connection,
    async executeSql(sql, values) {
      // Read from the current URL, so that a fault can start after the screens that lead to another have loaded.
      const readFault = new URLSearchParams(location.search).get('reads');
      const isScreenRead = /^\s*select\b/i.test(sql) && !isInTransaction && !LAUNCH_TABLE_PATTERN.test(sql);
      if (parameters.get('writes') === 'fail' && hasUserInput && isWriteStatement(sql)) {
        throw new Error('Injected fault: writes=fail');
      }
      if (readFault === 'fail' && isScreenRead) throw new Error('Injected fault: reads=fail');
      if (readFault === 'slow' && isScreenRead) {
        await new Promise((resolve) => setTimeout(resolve, SLOW_READ_DELAY_MILLISECONDS));
      }
      const rows = await connection.executeSql(sql, values);
      isInTransaction = getNextTransactionState(sql, isInTransaction);
      return rows;
    },
  };
}

function injectDatabaseFaults(
  databaseFile: DatabaseFileService,
  parameters: URLSearchParams,
): DatabaseFileService {
  let isCorrupt = parameters.get('database') === 'corrupt';
  return {
    ...databaseFile,
    async open() {
      if (isCorrupt) throw new Error('Injected fault: database=corrupt');
      return injectStatementFaults(await databaseFile.open(), parameters);
    },
    async replace() {
      await databaseFile.replace();
      isCorrupt = false;
    },
  };
}

/** Returns `services` with the faults that the query `parameters` select. */
export function injectFaults(services: DeviceServices, parameters: URLSearchParams): DeviceServices {
  const { databaseFile, pdf, photos } = services;
  return {
    ...services,
    databaseFile: injectDatabaseFaults(databaseFile, parameters),
    pdf:
      parameters.get('pdf') === 'fail'
        ? { ...pdf, createPdf: () => Promise.reject(new Error('Injected fault: pdf=fail')) }
        : pdf,
    photos:
      parameters.get('photos') === 'denied'
        ? { ...photos, pickLogo: async () => ({ status: 'denied' }) }
        : photos,
  };
}
