import { selectCompany } from '@/database/companyRepository';
import type { Repositories } from '@/database/openRepositories';
import { clients, packages, quotes, services } from '@/database/schema';

import type { Backup } from './backupFormat';

export interface DataSummary {
  companyName: string;
  quoteCount: number;
  clientCount: number;
  serviceCount: number;
  packageCount: number;
}

export interface RestoreSummary {
  /** When the backup was made. */
  createdAt: string;
  backup: DataSummary;
  /** What the restore would replace. */
  current: DataSummary;
}

/** Returns what `backup` contains. Needs no database, so the recovery screen can use it. */
export function summarizeBackup(backup: Backup): DataSummary {
  return {
    companyName: backup.company.name,
    quoteCount: backup.quotes.length,
    clientCount: backup.clients.length,
    serviceCount: backup.services.length,
    packageCount: backup.packages.length,
  };
}

/** Returns what `backup` contains beside what it would replace. */
export function summarizeRestore({ context }: Repositories, backup: Backup): Promise<RestoreSummary> {
  return context.runQuery(async (session) => ({
    createdAt: backup.createdAt,
    backup: summarizeBackup(backup),
    current: {
      companyName: (await selectCompany(session)).name,
      quoteCount: await session.$count(quotes),
      clientCount: await session.$count(clients),
      serviceCount: await session.$count(services),
      packageCount: await session.$count(packages),
    },
  }));
}
