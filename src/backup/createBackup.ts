import { createProgressTracker, type ProgressListener } from '@/database/batches';
import type { Repositories } from '@/database/openRepositories';
import type { TextFile } from '@/device/files';
import { createFileName } from '@/domain/fileName';
import { MAX_BACKUP_BYTES } from '@/domain/limits';
import { RuleError } from '@/domain/RuleError';

import { BACKUP_FORMAT, BACKUP_LIMIT_TEXT, BACKUP_VERSION, COLLECTION_NAMES } from './backupFormat';
import { countStoredRecords, readCollection, readHeader } from './recordReader';

/** Collects the file's text, and throws as soon as it is too large to restore. */
function createLimitedText() {
  const encoder = new TextEncoder();
  const parts: string[] = [];
  let sizeBytes = 0;
  return {
    appendPart(part: string): void {
      sizeBytes += encoder.encode(part).length;
      if (sizeBytes > MAX_BACKUP_BYTES) {
        throw new RuleError(
          `Backup sizeBytes exceeds ${MAX_BACKUP_BYTES}`,
          `The backup would be larger than the ${BACKUP_LIMIT_TEXT} limit. Delete some old quotes and try again.`,
        );
      }
      parts.push(part);
    },
    joinParts: () => parts.join(''),
  };
}

/**
 * Returns a consistent backup of every record and the logo, for `writeExport` or `saveToDirectory`.
 * It changes nothing: call `backupState.recordBackup` once the user has kept the file.
 */
export function createBackup({ context }: Repositories, onProgress?: ProgressListener): Promise<TextFile> {
  return context.runQuery(async (session) => {
    const advanceProgress = createProgressTracker(await countStoredRecords(session), onProgress);
    const { appendPart, joinParts } = createLimitedText();
    const header = {
      format: BACKUP_FORMAT,
      version: BACKUP_VERSION,
      ...(await readHeader(context, session)),
    };

    // Each batch is serialized as it is read, so the records are never all in memory as objects.
    appendPart(JSON.stringify(header).slice(0, -1));
    for (const collectionName of COLLECTION_NAMES) {
      let separator = '';
      appendPart(`,\n"${collectionName}":[`);
      await readCollection(session, collectionName, async ({ records }) => {
        appendPart(separator + JSON.stringify(records).slice(1, -1));
        separator = ',\n';
        await advanceProgress(records.length);
      });
      appendPart(']');
    }
    appendPart('}\n');
    onProgress?.(1);

    return {
      fileName: createFileName(`Quotefold-backup-${context.getToday()}`, 'json'),
      mimeType: 'application/json',
      text: joinParts(),
    };
  });
}
