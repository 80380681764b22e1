import type { DeviceServices } from '@/device/DeviceServices';
import { createDefaultCompany } from '@/domain/company';
import { RuleError } from '@/domain/RuleError';

import { createBackupStateRepository } from './backupStateRepository';
import { createClientRepository } from './clientRepository';
import { createCompanyRepository, selectCompany } from './companyRepository';
import { createDashboardRepository } from './dashboardRepository';
import { createDatabase, type Database } from './Database';
import { createEditorDraftRepository } from './editorDraftRepository';
import { createCategoryRepository } from './library/categoryRepository';
import { createPackageRepository } from './library/packageRepository';
import { createServiceRepository } from './library/serviceRepository';
import { migrateDatabase } from './migrate';
import { createQuoteReads } from './quotes/quoteReads';
import { createQuoteStatusWrites } from './quotes/quoteStatusWrites';
import { createQuoteWrites } from './quotes/quoteWrites';
import { createRepositoryContext, type RepositoryContext } from './RepositoryContext';

export type RepositoryServices = Pick<DeviceServices, 'databaseFile' | 'files' | 'clock' | 'ids' | 'locale'>;

function createRepositories(context: RepositoryContext) {
  return {
    company: createCompanyRepository(context),
    clients: createClientRepository(context),
    services: createServiceRepository(context),
    packages: createPackageRepository(context),
    categories: createCategoryRepository(context),
    quotes: {
      ...createQuoteReads(context),
      ...createQuoteWrites(context),
      ...createQuoteStatusWrites(context),
    },
    dashboard: createDashboardRepository(context),
    editorDrafts: createEditorDraftRepository(context),
    backupState: createBackupStateRepository(context),
    /** For src/backup, which reads and replaces every table. Screens use the repositories. */
    context,
    /** Closes the connection after the pending operations. */
    close: context.close,
  };
}

export type Repositories = ReturnType<typeof createRepositories>;

/** Opens and migrates the database. On failure it closes the file unchanged, and throws a RuleError. */
export async function openRepositories(services: RepositoryServices): Promise<Repositories> {
  let database: Database | undefined;
  try {
    database = createDatabase(await services.databaseFile.open());
    await migrateDatabase(database, createDefaultCompany(services.locale));
    await database.runQuery(async (session) => {
      // Reading first detects a damaged file before the journal mode is written to its header.
      await selectCompany(session);
      await session.executeSql('PRAGMA foreign_keys = ON', []);
      await session.executeSql('PRAGMA journal_mode = WAL', []);
    });
    return createRepositories(createRepositoryContext(database, services));
  } catch (error) {
    await database?.close().catch((closeError: unknown) => console.warn('close failed', closeError));
    if (error instanceof RuleError) throw error;
    throw new RuleError(
      `Opening the database failed: ${String(error)}`,
      'The file that holds your data could not be read. Nothing was changed or deleted.',
    );
  }
}
