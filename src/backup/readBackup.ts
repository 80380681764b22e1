import type { ProgressListener } from '@/database/batches';
import type { PickedFile } from '@/device/files';
import { MAX_BACKUP_BYTES } from '@/domain/limits';
import { RuleError } from '@/domain/RuleError';

import { type Backup, BACKUP_FORMAT, BACKUP_LIMIT_TEXT, BACKUP_VERSION } from './backupFormat';
import { validateBackup } from './validateBackup';

const CHOOSE_BACKUP_ADVICE = 'Choose a backup file that Quotefold made.';

function createFileRefusal(file: PickedFile, cause: string, userMessage: string): RuleError {
  return new RuleError(`Backup file "${file.name}" was refused: ${cause}`, userMessage);
}

async function readFileText(file: PickedFile): Promise<string> {
  if (file.sizeBytes > MAX_BACKUP_BYTES) {
    throw createFileRefusal(
      file,
      `sizeBytes ${file.sizeBytes} exceeds ${MAX_BACKUP_BYTES}`,
      `This file is larger than the ${BACKUP_LIMIT_TEXT} limit for backups.`,
    );
  }
  try {
    // trim() also removes a byte order mark.
    return (await file.readText()).trim();
  } catch (error) {
    // iOS rejects a binary file here, because it finds no text encoding.
    throw createFileRefusal(
      file,
      String(error),
      `This file could not be read as text. ${CHOOSE_BACKUP_ADVICE}`,
    );
  }
}

function describeUnparsableText(text: string): string {
  if (text === '') return `This file is empty. ${CHOOSE_BACKUP_ADVICE}`;
  if (text.startsWith('%PDF-')) return `This file is a PDF, not a backup. ${CHOOSE_BACKUP_ADVICE}`;
  if (text.startsWith('{'))
    return 'This file is incomplete or damaged. Copy the backup to this device again.';
  return `This file is not a Quotefold backup. ${CHOOSE_BACKUP_ADVICE}`;
}

function parseBackupJson(file: PickedFile, text: string): Record<string, unknown> {
  let contents: Record<string, unknown>;
  try {
    // Object() gives every JSON value, null included, properties to look up.
    contents = Object(JSON.parse(text));
  } catch (error) {
    throw createFileRefusal(file, String(error), describeUnparsableText(text));
  }

  const { format, version } = contents;
  if (format !== BACKUP_FORMAT) {
    throw createFileRefusal(
      file,
      `format is not "${BACKUP_FORMAT}"`,
      `This file is not a Quotefold backup. It may come from another app. ${CHOOSE_BACKUP_ADVICE}`,
    );
  }
  if (version !== BACKUP_VERSION) {
    throw createFileRefusal(
      file,
      `version is not ${BACKUP_VERSION}`,
      typeof version === 'number' && version > BACKUP_VERSION
        ? 'This backup was made by a newer version of Quotefold. Update the app, then restore it.'
        : 'This backup is damaged and cannot be restored. Its version is missing or unknown.',
    );
  }
  return contents;
}

/** Reads and validates the whole file, without touching the database. A refusal is a RuleError that names the cause. */
export async function readBackup(file: PickedFile, onProgress?: ProgressListener): Promise<Backup> {
  return validateBackup(parseBackupJson(file, await readFileText(file)), onProgress);
}
