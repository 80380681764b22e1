import { isNull } from 'drizzle-orm';

import type { DeviceServices } from '@/device/DeviceServices';
import { getCalendarDate } from '@/domain/calendar';

import type { Database, Operation, Session } from './Database';
import { backupState } from './schema';

type ContextServices = Pick<DeviceServices, 'files' | 'clock' | 'ids'>;

export interface RepositoryContext extends Database, ContextServices {
  /** A transaction that changes the user's data, and so counts for the backup reminder. */
  runChange<Result>(operation: Operation<Result>): Promise<Result>;
  getTimestamp(): string;
  getToday(): string;
}

/** Notes that the data now differs from the last backup. */
export async function recordChange(session: Session, timestamp: string): Promise<void> {
  await session
    .update(backupState)
    .set({ firstChangeAt: timestamp })
    .where(isNull(backupState.firstChangeAt));
}

export function createRepositoryContext(
  database: Database,
  { files, clock, ids }: ContextServices,
): RepositoryContext {
  const getTimestamp = () => clock.getNow().toISOString();
  return {
    ...database,
    files,
    clock,
    ids,
    getTimestamp,
    getToday: () => getCalendarDate(clock.getNow()),
    runChange: (operation) =>
      database.runTransaction(async (session) => {
        const result = await operation(session);
        await recordChange(session, getTimestamp());
        return result;
      }),
  };
}
