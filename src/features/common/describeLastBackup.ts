import { countDaysBetween, getCalendarDate } from '@/domain/calendar';
import { formatCount } from '@/domain/formatting';

/** Returns "Last backup 12 days ago". `today` is `YYYY-MM-DD`. */
export function describeLastBackup(lastBackupAt: string | null, today: string): string {
  if (lastBackupAt === null) {
    return 'No backup yet';
  }
  // The count is negative for a backup from a device whose clock was ahead.
  const dayCount = countDaysBetween(getCalendarDate(new Date(lastBackupAt)), today);
  if (dayCount <= 0) {
    return 'Last backup today';
  }
  return dayCount === 1 ? 'Last backup yesterday' : `Last backup ${formatCount(dayCount, 'day')} ago`;
}
