import { sql } from 'drizzle-orm';
import { index, integer, primaryKey, real, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import type { ActivityKind } from '@/domain/activity';
import type { CurrencyCode } from '@/domain/currency';
import type { DocumentLocale, Heading, PaperSize, Template } from '@/domain/documentOptions';
import type { EditorDraft } from '@/domain/editorDraft';
import type { SentDetails } from '@/domain/quote';
import type { Signature } from '@/domain/signature';
import type { QuoteStatus } from '@/domain/status';
import type { PortionType } from '@/domain/valueSchemas';

// After a change to this file, run `npm run db:generate`.

const requiredText = <Value extends string = string>() => text().$type<Value>().notNull();
const requiredBoolean = () => integer({ mode: 'boolean' }).notNull();

/** One row. */
export const company = sqliteTable('company', {
  name: requiredText(),
  contactName: requiredText(),
  email: requiredText(),
  phone: requiredText(),
  addressLines: text({ mode: 'json' }).$type<string[]>().notNull(),
  taxId: requiredText(),
  website: requiredText(),
  paymentDetails: requiredText(),
  footerText: requiredText(),
  logoPath: text(),
  brandColor: requiredText(),
  defaultCurrency: requiredText<CurrencyCode>(),
  defaultTaxName: requiredText(),
  defaultTaxRate: real().notNull(),
  defaultSecondTaxName: requiredText(),
  defaultSecondTaxRate: real().notNull(),
  defaultPricesIncludeTax: requiredBoolean(),
  defaultDepositPercent: real().notNull(),
  defaultValidityDays: integer().notNull(),
  defaultTemplate: requiredText<Template>(),
  defaultHeading: requiredText<Heading>(),
  defaultPaperSize: requiredText<PaperSize>(),
  defaultDocumentLocale: requiredText<DocumentLocale>(),
  defaultTerms: requiredText(),
  numberFormat: requiredText(),
  nextSeq: integer().notNull(),
});

export const clients = sqliteTable(
  'clients',
  {
    id: text().primaryKey(),
    favorite: requiredBoolean(),
    archived: requiredBoolean(),
    /** Company and contact name. */
    nameSearchKey: requiredText(),
    emailSearchKey: requiredText(),
    /** Favorites first, then by name, as one ascending key so that a page cursor is one index seek. */
    sortKey: text()
      .notNull()
      .generatedAlwaysAs(sql`(NOT favorite) || nameSearchKey`, { mode: 'virtual' }),
    company: requiredText(),
    contactName: requiredText(),
    email: requiredText(),
    phone: requiredText(),
    taxId: requiredText(),
    createdAt: requiredText(),
    updatedAt: requiredText(),
    address: requiredText(),
    notes: requiredText(),
  },
  (table) => [
    index('clients_by_sort_key').on(table.archived, table.sortKey, table.id),
    index('clients_by_creation').on(table.archived, table.createdAt),
  ],
);

export const categories = sqliteTable('categories', {
  id: text().primaryKey(),
  name: requiredText(),
  nameKey: requiredText().unique(),
  sortOrder: integer().notNull(),
});

export const services = sqliteTable(
  'services',
  {
    id: text().primaryKey(),
    categoryId: text().references(() => categories.id),
    name: requiredText(),
    nameKey: requiredText(),
    /** The number of quotes that have a line from this service. */
    useCount: integer().notNull(),
    unit: requiredText(),
    defaultPriceMinor: integer().notNull(),
    currency: requiredText<CurrencyCode>(),
    createdAt: requiredText(),
    /** Name, then description. Also the sort key. */
    searchKey: requiredText(),
    description: requiredText(),
  },
  (table) => [
    uniqueIndex('services_by_category').on(table.categoryId, table.nameKey),
    // NULLs are distinct in a unique index, so services without a category need their own.
    uniqueIndex('services_without_category')
      .on(table.nameKey)
      .where(sql`categoryId IS NULL`),
    index('services_by_use').on(table.useCount, table.createdAt),
  ],
);

export const packages = sqliteTable('packages', {
  id: text().primaryKey(),
  name: requiredText(),
  searchKey: requiredText(),
  description: requiredText(),
});

export const packageItems = sqliteTable(
  'package_items',
  {
    packageId: requiredText().references(() => packages.id, { onDelete: 'cascade' }),
    sortOrder: integer().notNull(),
    serviceId: requiredText().references(() => services.id, { onDelete: 'cascade' }),
    quantity: real().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.packageId, table.sortOrder] }),
    index('package_items_by_service').on(table.serviceId),
  ],
);

// Long texts are the last columns, so that lists and aggregates read no overflow pages.
export const quotes = sqliteTable(
  'quotes',
  {
    /** Orders quotes with an equal `createdAt`. As the rowid, it ends every index. */
    insertionOrder: integer().primaryKey(),
    id: requiredText().unique(),
    number: requiredText().unique(),
    clientId: text().references(() => clients.id),
    status: requiredText<QuoteStatus>(),
    currency: requiredText<CurrencyCode>(),
    totalMinor: integer().notNull(),
    /** Number and title. */
    searchKey: requiredText(),
    title: requiredText(),
    issueDate: requiredText(),
    validityDays: integer().notNull(),
    validUntil: requiredText(),
    sentAt: text(),
    respondedAt: text(),
    createdAt: requiredText(),
    updatedAt: requiredText(),
    subtotalMinor: integer().notNull(),
    discountMinor: integer().notNull(),
    taxMinor: integer().notNull(),
    secondTaxMinor: integer().notNull(),
    template: requiredText<Template>(),
    heading: requiredText<Heading>(),
    paperSize: requiredText<PaperSize>(),
    documentLocale: requiredText<DocumentLocale>(),
    discountType: requiredText<PortionType>(),
    discountValue: real().notNull(),
    taxName: requiredText(),
    taxRate: real().notNull(),
    secondTaxName: requiredText(),
    secondTaxRate: real().notNull(),
    pricesIncludeTax: requiredBoolean(),
    depositType: requiredText<PortionType>(),
    depositValue: real().notNull(),
    jobSiteAddress: requiredText(),
    notes: requiredText(),
    terms: requiredText(),
    sentDetails: text({ mode: 'json' }).$type<SentDetails>(),
    signature: text({ mode: 'json' }).$type<Signature>(),
  },
  (table) => [
    index('quotes_by_creation').on(table.createdAt),
    index('quotes_by_status').on(table.status, table.createdAt),
    index('quotes_by_client').on(table.clientId, table.createdAt),
    index('quotes_by_client_status').on(table.clientId, table.status),
    index('quotes_by_sending').on(table.sentAt),
    index('quotes_by_response').on(table.status, table.respondedAt),
    index('quotes_by_expiry').on(table.status, table.validUntil),
  ],
);

export const lineItems = sqliteTable(
  'line_items',
  {
    quoteId: requiredText().references(() => quotes.id, { onDelete: 'cascade' }),
    sortOrder: integer().notNull(),
    id: requiredText(),
    name: requiredText(),
    quantity: real().notNull(),
    unit: requiredText(),
    unitPriceMinor: integer().notNull(),
    optional: requiredBoolean(),
    taxable: requiredBoolean(),
    selectedByClient: requiredBoolean(),
    /** Not a foreign key: deleting a service never changes a line. */
    sourceServiceId: text(),
    packageName: text(),
    description: requiredText(),
  },
  (table) => [primaryKey({ columns: [table.quoteId, table.sortOrder] })],
);

export const activityEntries = sqliteTable(
  'activity_entries',
  {
    insertionOrder: integer().primaryKey(),
    id: requiredText().unique(),
    quoteId: requiredText().references(() => quotes.id, { onDelete: 'cascade' }),
    at: requiredText(),
    kind: requiredText<ActivityKind>(),
    detail: requiredText(),
  },
  (table) => [index('activity_entries_by_quote').on(table.quoteId)],
);

/** At most one row. */
export const editorDrafts = sqliteTable('editor_drafts', {
  quoteId: text().primaryKey(),
  draft: text({ mode: 'json' }).$type<EditorDraft>().notNull(),
});

/** One row. */
export const backupState = sqliteTable('backup_state', {
  lastBackupAt: text(),
  /** The first change that no backup contains. */
  firstChangeAt: text(),
  reminderDismissedAt: text(),
  /** Set while `replaced_batches` holds the data that a restore replaced. */
  restoredAt: text(),
});

/** The records that the last restore replaced, as JSON batches in insertion order. */
export const replacedBatches = sqliteTable('replaced_batches', {
  batchIndex: integer().primaryKey(),
  json: requiredText(),
});
