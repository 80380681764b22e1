import { eq, inArray, type SQL } from 'drizzle-orm';

import {
  type Package,
  type PackageInput,
  packageInputSchema,
  type PackageWithServices,
} from '@/domain/library';
import { RuleError } from '@/domain/RuleError';

import type { Session } from '../Database';
import { hasRows } from '../hasRows';
import type { RepositoryContext } from '../RepositoryContext';
import { packageItems, packages, services } from '../schema';
import { createContainsCondition, createSearchCondition } from '../search';
import { parseInput, requireRow } from '../validation';
import { insertPackage, packageColumns, serviceColumns } from './libraryRows';

export async function selectPackages(session: Session, condition?: SQL): Promise<PackageWithServices[]> {
  const packageRows = await session
    .select(packageColumns)
    .from(packages)
    .where(condition)
    .orderBy(packages.searchKey, packages.id);
  const itemRows = await session
    .select({ packageId: packageItems.packageId, quantity: packageItems.quantity, service: serviceColumns })
    .from(packageItems)
    .innerJoin(packages, eq(packageItems.packageId, packages.id))
    .innerJoin(services, eq(packageItems.serviceId, services.id))
    .where(condition)
    .orderBy(packageItems.sortOrder);

  const packageById = new Map<string, PackageWithServices>(
    packageRows.map((row) => [row.id, { ...row, items: [] }]),
  );
  for (const { packageId, ...item } of itemRows) packageById.get(packageId)?.items.push(item);
  return [...packageById.values()];
}

async function storePackage(session: Session, id: string, rawInput: PackageInput): Promise<Package> {
  const servicePackage = { ...parseInput(packageInputSchema, rawInput), id };
  const serviceIds = [...new Set(servicePackage.items.map((item) => item.serviceId))];
  if ((await session.$count(services, inArray(services.id, serviceIds))) < serviceIds.length) {
    throw new RuleError(
      `packageId ${id} refers to an unknown serviceId`,
      'A service in this package no longer exists. Remove it and save again.',
    );
  }
  await insertPackage(session, servicePackage);
  return servicePackage;
}

function deletePackageRow(session: Session, packageId: string) {
  return session.delete(packages).where(eq(packages.id, packageId)).returning({ id: packages.id });
}

export function createPackageRepository(context: RepositoryContext) {
  return {
    /** Lists packages by name, each with its services. `searchText` matches name and description. */
    listPackages: ({ searchText }: { searchText?: string } = {}): Promise<PackageWithServices[]> =>
      context.runQuery((session) =>
        selectPackages(
          session,
          createSearchCondition(searchText, (word) => createContainsCondition(packages.searchKey, word)),
        ),
      ),

    /** Reports whether any package exists. */
    hasPackages: (): Promise<boolean> => context.runQuery((session) => hasRows(session, packages)),

    /** Returns null if no package has `packageId`. */
    getPackage: (packageId: string): Promise<PackageWithServices | null> =>
      context.runQuery(
        async (session) => (await selectPackages(session, eq(packages.id, packageId)))[0] ?? null,
      ),

    /** Returns the stored package. */
    createPackage: (input: PackageInput): Promise<Package> =>
      context.runChange((session) => storePackage(session, context.ids.createId(), input)),

    /** Replaces the name, the description and all items. */
    updatePackage: (packageId: string, input: PackageInput): Promise<void> =>
      context.runChange(async (session) => {
        requireRow(await deletePackageRow(session, packageId), 'package', packageId);
        await storePackage(session, packageId, input);
      }),

    /** Keeps the package's services. */
    deletePackage: (packageId: string): Promise<void> =>
      context.runChange(async (session) => {
        await deletePackageRow(session, packageId);
      }),
  };
}
