import { and, eq, isNull, type SQL } from 'drizzle-orm';

import type { Category, Package, Service, ServiceInput } from '@/domain/library';
import { createNameKey, createSearchKey } from '@/domain/textKeys';

import { insertRows } from '../batches';
import { omitColumns } from '../columns';
import type { Session } from '../Database';
import { categories, packageItems, packages, services } from '../schema';

export const categoryColumns = omitColumns(categories, ['nameKey']);
export const serviceColumns = omitColumns(services, ['nameKey', 'searchKey', 'useCount']);
export const packageColumns = omitColumns(packages, ['searchKey']);

/** The line break sorts before every other character, so the key orders by name. */
function createLibrarySearchKey({ name, description }: { name: string; description: string }): string {
  return `${createSearchKey(name)}\n${createSearchKey(description)}`;
}

export function createCategoryRow(category: Category) {
  return { ...category, nameKey: createNameKey(category.name) };
}

export function createServiceRow<Fields extends ServiceInput>(service: Fields) {
  return { ...service, nameKey: createNameKey(service.name), searchKey: createLibrarySearchKey(service) };
}

/** Inserts services that no quote uses yet. */
export function insertServices(session: Session, records: Service[]): Promise<void> {
  return insertRows(
    session,
    services,
    records.map((service) => createServiceRow({ ...service, useCount: 0 })),
  );
}

export async function insertPackage(session: Session, servicePackage: Package): Promise<void> {
  await insertRows(session, packages, [
    { ...servicePackage, searchKey: createLibrarySearchKey(servicePackage) },
  ]);
  await insertRows(
    session,
    packageItems,
    servicePackage.items.map((item, sortOrder) => ({ ...item, packageId: servicePackage.id, sortOrder })),
  );
}

/** A null `categoryId` selects the services without a category. */
export function createCategoryCondition(categoryId: string | null): SQL {
  return categoryId === null ? isNull(services.categoryId) : eq(services.categoryId, categoryId);
}

/** Returns the id of the service that has `name` in the category, ignoring case. */
export async function findServiceId(
  session: Session,
  { name, categoryId }: Pick<ServiceInput, 'name' | 'categoryId'>,
): Promise<string | undefined> {
  const [row] = await session
    .select({ id: services.id })
    .from(services)
    .where(and(createCategoryCondition(categoryId), eq(services.nameKey, createNameKey(name))));
  return row?.id;
}
