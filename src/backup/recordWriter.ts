import { countDistinct, eq, sql } from 'drizzle-orm';

import { insertRows } from '@/database/batches';
import { createClientRow } from '@/database/clientRows';
import type { Session } from '@/database/Database';
import { createCategoryRow, insertPackage, insertServices } from '@/database/library/libraryRows';
import { createLineItemRows, createQuoteRow } from '@/database/quotes/quoteRows';
import {
  activityEntries,
  categories,
  clients,
  company,
  lineItems,
  packageItems,
  packages,
  quotes,
  services,
} from '@/database/schema';

import {
  type BackupHeader,
  COLLECTION_NAMES,
  type CollectionName,
  type Collections,
  groupByRowCount,
  type RecordBatch,
  type RecordTypes,
} from './backupFormat';

/** Children come before their parents. */
const RECORD_TABLES = [
  activityEntries,
  lineItems,
  quotes,
  clients,
  packageItems,
  packages,
  services,
  categories,
];

const INSERTERS: {
  [Name in CollectionName]: (session: Session, records: RecordTypes[Name][]) => Promise<void>;
} = {
  categories: (session, records) => insertRows(session, categories, records.map(createCategoryRow)),
  services: insertServices,
  async packages(session, records) {
    for (const servicePackage of records) await insertPackage(session, servicePackage);
  },
  clients: (session, records) => insertRows(session, clients, records.map(createClientRow)),
  async quotes(session, records) {
    await insertRows(session, quotes, records.map(createQuoteRow));
    await insertRows(session, lineItems, records.flatMap(createLineItemRows));
  },
  activityEntries: (session, records) => insertRows(session, activityEntries, records),
};

function countRecordRows(record: RecordTypes[CollectionName]): number {
  if ('lineItems' in record) return 1 + record.lineItems.length;
  return 'items' in record ? 1 + record.items.length : 1;
}

/** Returns the batches of all `collections`, in an order that satisfies the foreign keys. */
export function splitCollections(collections: Collections): RecordBatch[] {
  return COLLECTION_NAMES.flatMap((collectionName) =>
    groupByRowCount<RecordTypes[CollectionName]>(collections[collectionName], countRecordRows).map(
      (records) => ({
        collectionName,
        records,
      }),
    ),
  );
}

/** Calculates the totals and search keys of the inserted records. */
export function insertBatch<Name extends CollectionName>(
  session: Session,
  batch: RecordBatch<Name>,
): Promise<void> {
  return INSERTERS[batch.collectionName](session, batch.records);
}

async function recountServiceUse(session: Session): Promise<void> {
  const usage = session
    .select({
      serviceId: lineItems.sourceServiceId,
      quoteCount: countDistinct(lineItems.quoteId).as('quoteCount'),
    })
    .from(lineItems)
    .groupBy(lineItems.sourceServiceId)
    .as('usage');
  await session
    .update(services)
    .set({ useCount: sql`${usage.quoteCount}` })
    .from(usage)
    .where(eq(services.id, usage.serviceId));
}

/** Deletes every record and sets the company. `insertBatches` then adds the new records with `insertBatch`. */
export async function replaceRecords(
  session: Session,
  companyFields: BackupHeader['company'],
  insertBatches: () => Promise<void>,
): Promise<void> {
  for (const table of RECORD_TABLES) await session.delete(table);
  await session.update(company).set(companyFields);
  await insertBatches();
  await recountServiceUse(session);
}
