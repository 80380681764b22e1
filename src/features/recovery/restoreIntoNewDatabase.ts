import type { Backup } from '@/backup/backupFormat';
import { restoreBackup } from '@/backup/restoreBackup';
import type { ProgressListener } from '@/database/batches';
import { openRepositories, type RepositoryServices } from '@/database/openRepositories';

/** Fills the database that follows `databaseFile.replace`, and closes it. It can be repeated after a failure. */
export async function restoreIntoNewDatabase(
  services: RepositoryServices,
  backup: Backup,
  onProgress: ProgressListener,
): Promise<void> {
  const repositories = await openRepositories(services);
  try {
    await restoreBackup(repositories, backup, onProgress);
    // Undoing this restore would only empty the app.
    await repositories.backupState.discardReplacedData();
  } finally {
    await repositories.close();
  }
}
