import { z } from 'zod/v3';

import type { ActivityEntry } from '@/domain/activity';
import type { Client } from '@/domain/client';
import { companySchema } from '@/domain/company';
import type { Category, Package, Service } from '@/domain/library';
import { MAX_BACKUP_BYTES } from '@/domain/limits';
import type { Quote } from '@/domain/quote';
import { timestampSchema } from '@/domain/valueSchemas';

export const BACKUP_FORMAT = 'quotefold-backup';
export const BACKUP_VERSION = 1;
export const BACKUP_LIMIT_TEXT = `${MAX_BACKUP_BYTES / 1024 / 1024} MB`;

/** A record refers only to the collections before its own. */
export const COLLECTION_NAMES = [
  'categories',
  'services',
  'packages',
  'clients',
  'quotes',
  'activityEntries',
] as const;
export type CollectionName = (typeof COLLECTION_NAMES)[number];

export interface RecordTypes {
  categories: Category;
  services: Service;
  packages: Package;
  clients: Client;
  quotes: Quote;
  activityEntries: ActivityEntry;
}

export type Collections = { [Name in CollectionName]: RecordTypes[Name][] };

/** Consecutive records of one collection, few enough to handle within one time slice. */
export interface RecordBatch<Name extends CollectionName = CollectionName> {
  collectionName: Name;
  records: RecordTypes[Name][];
}

export const backupHeaderSchema = z.object({
  createdAt: timestampSchema,
  // A restore generates the logo's file name, so a name in the file is dropped.
  company: companySchema.omit({ logoPath: true }),
  logoBase64: z
    .string()
    .regex(/^[A-Za-z0-9+/]+={0,2}$/, 'Expected base64 image data.')
    .refine((base64) => base64.length % 4 === 0, 'The image data is incomplete.')
    .nullable(),
});
export type BackupHeader = z.infer<typeof backupHeaderSchema>;

/** The validated contents of a backup file. */
export type Backup = BackupHeader & Collections;

const MAX_BATCH_ROW_COUNT = 200;

/** Groups consecutive `items` so that a group has about MAX_BATCH_ROW_COUNT database rows, and at least one item. */
export function groupByRowCount<Item>(items: readonly Item[], countRows: (item: Item) => number): Item[][] {
  const groups: Item[][] = [];
  let groupRowCount = Infinity;
  for (const item of items) {
    const rowCount = countRows(item);
    if (groupRowCount + rowCount > MAX_BATCH_ROW_COUNT) {
      groups.push([]);
      groupRowCount = 0;
    }
    groups[groups.length - 1]?.push(item);
    groupRowCount += rowCount;
  }
  return groups;
}
