import { countDaysBetween, getCalendarDate } from '@/domain/calendar';

import type { Session } from './Database';
import type { RepositoryContext } from './RepositoryContext';
import { backupState, replacedBatches } from './schema';

const REMINDER_DAY_COUNT = 30;

export interface BackupState {
  lastBackupAt: string | null;
  hasChangesSinceBackup: boolean;
  /** There are changes, and the last backup (or the first change) and the last dismissal are 30 days old. */
  isReminderDue: boolean;
  canUndoRestore: boolean;
  /** The time of the restore that can be undone. */
  restoredAt: string | null;
}

export async function selectBackupStateRow(session: Session): Promise<typeof backupState.$inferSelect> {
  const [row] = await session.select().from(backupState);
  if (!row) throw new Error('The backup_state table has no row');
  return row;
}

export function createBackupStateRepository(context: RepositoryContext) {
  function isRecent(timestamp: string | null): boolean {
    if (timestamp === null) return false;
    return countDaysBetween(getCalendarDate(new Date(timestamp)), context.getToday()) < REMINDER_DAY_COUNT;
  }

  function updateState(changes: typeof backupState.$inferInsert): Promise<void> {
    return context.runTransaction(async (session) => {
      await session.update(backupState).set(changes);
    });
  }

  return {
    /** Returns what Settings and the Dashboard's reminder show. */
    getBackupState: (): Promise<BackupState> =>
      context.runQuery(async (session) => {
        const { lastBackupAt, firstChangeAt, reminderDismissedAt, restoredAt } =
          await selectBackupStateRow(session);
        const hasChangesSinceBackup = firstChangeAt !== null;
        return {
          lastBackupAt,
          hasChangesSinceBackup,
          isReminderDue:
            hasChangesSinceBackup &&
            !isRecent(lastBackupAt ?? firstChangeAt) &&
            !isRecent(reminderDismissedAt),
          canUndoRestore: restoredAt !== null,
          restoredAt,
        };
      }),

    /** Call once the user has saved or sent a backup file. */
    recordBackup: () =>
      updateState({ lastBackupAt: context.getTimestamp(), firstChangeAt: null, reminderDismissedAt: null }),

    /** Drops the data that the last restore replaced, so that it cannot be undone. */
    discardReplacedData: (): Promise<void> =>
      context.runTransaction(async (session) => {
        await session.delete(replacedBatches);
        await session.update(backupState).set({ restoredAt: null });
      }),

    /** Hides the reminder for 30 days. */
    dismissReminder: () => updateState({ reminderDismissedAt: context.getTimestamp() }),
  };
}
