import { between, eq, type SQL, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import { clientColumns } from '@/database/clientRows';
import { selectCompany } from '@/database/companyRepository';
import type { Session } from '@/database/Database';
import { categoryColumns, serviceColumns } from '@/database/library/libraryRows';
import { selectPackages } from '@/database/library/packageRepository';
import { readLogo } from '@/database/logoFiles';
import { activityColumns, lineItemColumns, quoteColumns } from '@/database/quotes/quoteRows';
import type { RepositoryContext } from '@/database/RepositoryContext';
import {
  activityEntries,
  categories,
  clients,
  lineItems,
  packageItems,
  packages,
  quotes,
  services,
} from '@/database/schema';
import type { Package } from '@/domain/library';
import type { Quote } from '@/domain/quote';

import {
  type BackupHeader,
  COLLECTION_NAMES,
  type CollectionName,
  groupByRowCount,
  type RecordBatch,
  type RecordTypes,
} from './backupFormat';

interface CollectionSource<Item> {
  table: SQLiteTable;
  /** The number of rows in other tables that belong to one record. */
  childCount?: SQL;
  selectRecords(session: Session, range: SQL): Promise<Item[]>;
}

/** How many records are measured at a time in order to form batches. */
const SCAN_ROW_COUNT = 1000;
const rowId = sql`rowid`;

async function selectQuotes(session: Session, range: SQL): Promise<Quote[]> {
  const quoteRows = await session.select(quoteColumns).from(quotes).where(range).orderBy(rowId);
  const lineItemRows = await session
    .select({ quoteId: lineItems.quoteId, lineItem: lineItemColumns })
    .from(quotes)
    .innerJoin(lineItems, eq(lineItems.quoteId, quotes.id))
    .where(range)
    .orderBy(quotes.insertionOrder, lineItems.sortOrder);
  const quoteById = new Map<string, Quote>(quoteRows.map((row) => [row.id, { ...row, lineItems: [] }]));
  for (const { quoteId, lineItem } of lineItemRows) quoteById.get(quoteId)?.lineItems.push(lineItem);
  return [...quoteById.values()];
}

async function selectPackageRecords(session: Session, range: SQL): Promise<Package[]> {
  return (await selectPackages(session, range)).map((servicePackage) => ({
    ...servicePackage,
    items: servicePackage.items.map(({ service, quantity }) => ({ serviceId: service.id, quantity })),
  }));
}

const SOURCES: { [Name in CollectionName]: CollectionSource<RecordTypes[Name]> } = {
  categories: {
    table: categories,
    selectRecords: (session, range) =>
      session.select(categoryColumns).from(categories).where(range).orderBy(rowId),
  },
  services: {
    table: services,
    selectRecords: (session, range) =>
      session.select(serviceColumns).from(services).where(range).orderBy(rowId),
  },
  packages: {
    table: packages,
    childCount: sql`(SELECT count(*) FROM ${packageItems} WHERE ${packageItems.packageId} = ${packages.id})`,
    selectRecords: selectPackageRecords,
  },
  clients: {
    table: clients,
    selectRecords: (session, range) =>
      session.select(clientColumns).from(clients).where(range).orderBy(rowId),
  },
  quotes: {
    table: quotes,
    childCount: sql`(SELECT count(*) FROM ${lineItems} WHERE ${lineItems.quoteId} = ${quotes.id})`,
    selectRecords: selectQuotes,
  },
  activityEntries: {
    table: activityEntries,
    selectRecords: (session, range) =>
      session.select(activityColumns).from(activityEntries).where(range).orderBy(rowId),
  },
};

export async function countStoredRecords(session: Session): Promise<number> {
  let recordCount = 0;
  for (const collectionName of COLLECTION_NAMES)
    recordCount += await session.$count(SOURCES[collectionName].table);
  return recordCount;
}

export async function readHeader(context: RepositoryContext, session: Session): Promise<BackupHeader> {
  const { logoPath: _logoPath, ...company } = await selectCompany(session);
  return { createdAt: context.getTimestamp(), company, logoBase64: await readLogo(context, session) };
}

/** Passes every stored record of the collection to `visitBatch`, in non-empty batches and in insertion order. */
export async function readCollection(
  session: Session,
  collectionName: CollectionName,
  visitBatch: (batch: RecordBatch) => Promise<void>,
): Promise<void> {
  const { table, childCount = sql`0`, selectRecords } = SOURCES[collectionName];
  let lastRowId = 0;
  for (;;) {
    const sizes = await session.values<[rowId: number, childCount: number]>(
      sql`SELECT rowid, ${childCount} FROM ${table} WHERE rowid > ${lastRowId} ORDER BY rowid LIMIT ${SCAN_ROW_COUNT}`,
    );
    if (sizes.length === 0) return;
    for (const group of groupByRowCount(sizes, ([, childRowCount]) => 1 + childRowCount)) {
      const firstRowId = lastRowId + 1;
      lastRowId = Math.max(...group.map(([id]) => id));
      const records = await selectRecords(session, between(sql`${table}.rowid`, firstRowId, lastRowId));
      await visitBatch({ collectionName, records });
    }
  }
}
