import { eq } from 'drizzle-orm';

import { selectBackupStateRow } from '@/database/backupStateRepository';
import { createProgressTracker, insertRows, type ProgressListener } from '@/database/batches';
import type { Session } from '@/database/Database';
import { runLogoChange } from '@/database/logoFiles';
import type { Repositories } from '@/database/openRepositories';
import { expireLapsedQuotes } from '@/database/quotes/quoteStatusWrites';
import type { RepositoryContext } from '@/database/RepositoryContext';
import { backupState, replacedBatches } from '@/database/schema';
import { RuleError } from '@/domain/RuleError';

import { type Backup, type BackupHeader, COLLECTION_NAMES, type RecordBatch } from './backupFormat';
import { countStoredRecords, readCollection, readHeader } from './recordReader';
import { insertBatch, replaceRecords, splitCollections } from './recordWriter';

/** Batch 0 of `replaced_batches`. Every later one is a RecordBatch. */
interface ReplacedHeader extends BackupHeader {
  state: typeof backupState.$inferSelect;
}

/** Copies the current data to `replaced_batches`, in place of what an earlier restore kept there. */
async function keepReplacedData(
  context: RepositoryContext,
  session: Session,
  advanceProgress: (recordCount: number) => Promise<void>,
): Promise<void> {
  let batchCount = 0;
  const storeBatch = (batch: ReplacedHeader | RecordBatch) =>
    insertRows(session, replacedBatches, [{ batchIndex: batchCount++, json: JSON.stringify(batch) }]);

  await session.delete(replacedBatches);
  await storeBatch({ ...(await readHeader(context, session)), state: await selectBackupStateRow(session) });
  for (const collectionName of COLLECTION_NAMES) {
    await readCollection(session, collectionName, async (batch) => {
      await storeBatch(batch);
      await advanceProgress(batch.records.length);
    });
  }
}

async function selectReplacedBatch<Batch>(session: Session, batchIndex: number): Promise<Batch> {
  const [row] = await session
    .select()
    .from(replacedBatches)
    .where(eq(replacedBatches.batchIndex, batchIndex));
  if (!row)
    throw new RuleError(`replaced_batches has no batchIndex ${batchIndex}`, 'There is no restore to undo.');
  return JSON.parse(row.json);
}

/**
 * Replaces all data and the logo with a `readBackup` result in one transaction, recalculates the totals
 * and expires lapsed quotes. The replaced data is kept for `undoRestore`. A failure changes nothing.
 */
export function restoreBackup(
  { context }: Repositories,
  backup: Backup,
  onProgress?: ProgressListener,
): Promise<void> {
  return runLogoChange(context, async (session) => {
    const newRecordCount = COLLECTION_NAMES.reduce((sum, name) => sum + backup[name].length, 0);
    const advanceProgress = createProgressTracker(
      (await countStoredRecords(session)) + newRecordCount,
      onProgress,
    );

    await keepReplacedData(context, session, advanceProgress);
    await replaceRecords(session, backup.company, async () => {
      for (const batch of splitCollections(backup)) {
        await insertBatch(session, batch);
        await advanceProgress(batch.records.length);
      }
    });
    await expireLapsedQuotes(context, session);
    // The data now equals that file, which is therefore its last backup.
    await session
      .update(backupState)
      .set({ restoredAt: context.getTimestamp(), lastBackupAt: backup.createdAt, firstChangeAt: null });
    return backup.logoBase64;
  });
}

/**
 * Brings back the data and logo from before the last restore, in one transaction. Changes made since that
 * restore are lost, so the caller confirms first. It works once per restore.
 */
export function undoRestore({ context }: Repositories, onProgress?: ProgressListener): Promise<void> {
  return runLogoChange(context, async (session) => {
    const header = await selectReplacedBatch<ReplacedHeader>(session, 0);
    const recordBatchCount = (await session.$count(replacedBatches)) - 1;
    const advanceProgress = createProgressTracker(recordBatchCount, onProgress);

    await replaceRecords(session, header.company, async () => {
      for (let batchIndex = 1; batchIndex <= recordBatchCount; batchIndex += 1) {
        await insertBatch(session, await selectReplacedBatch<RecordBatch>(session, batchIndex));
        await advanceProgress(1);
      }
    });
    await expireLapsedQuotes(context, session);
    await session.delete(replacedBatches);
    await session.update(backupState).set({ ...header.state, restoredAt: null });
    return header.logoBase64;
  });
}
