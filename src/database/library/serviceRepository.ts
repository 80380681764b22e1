import { and, desc, eq, sql } from 'drizzle-orm';

import { type Service, type ServiceInput, serviceInputSchema, UNCATEGORIZED_NAME } from '@/domain/library';

import { type ProgressListener, selectInBatches } from '../batches';
import type { Session } from '../Database';
import { hasRows } from '../hasRows';
import { createCursorCondition, createPage, type Page, type PageRequest } from '../paging';
import type { RepositoryContext } from '../RepositoryContext';
import { categories, packageItems, packages, services } from '../schema';
import { createContainsCondition, createSearchCondition } from '../search';
import { DuplicateNameError, parseInput, requireRow } from '../validation';
import {
  createCategoryCondition,
  insertServices,
  createServiceRow,
  findServiceId,
  serviceColumns,
} from './libraryRows';
import { importServiceRows, type ServiceImportRow } from './serviceImport';

export interface ServiceWithCategory extends Service {
  /** UNCATEGORIZED_NAME when `categoryId` is null. */
  categoryName: string;
}

const isServiceCategory = eq(services.categoryId, categories.id);
const categoryName = sql<string>`coalesce(${categories.name}, ${UNCATEGORIZED_NAME})`;
const listColumns = { ...serviceColumns, categoryName };
const sortColumns = {
  // Uncategorized comes last.
  categoryOrder: sql<number>`coalesce(${categories.sortOrder}, ${Number.MAX_SAFE_INTEGER})`,
  categoryId: sql<string>`coalesce(${services.categoryId}, '')`,
  searchKey: services.searchKey,
  id: services.id,
};

function selectAllServices(session: Session): Promise<ServiceWithCategory[]> {
  return selectInBatches((limit, offset) =>
    session
      .select(listColumns)
      .from(services)
      .leftJoin(categories, isServiceCategory)
      .orderBy(...Object.values(sortColumns))
      .limit(limit)
      .offset(offset),
  );
}

async function parseServiceInput(session: Session, rawInput: ServiceInput, serviceId: string | null) {
  const input = parseInput(serviceInputSchema, rawInput);
  if (input.categoryId !== null) {
    const rows = await session.select().from(categories).where(eq(categories.id, input.categoryId));
    requireRow(rows, 'category', input.categoryId);
  }
  const matchingId = await findServiceId(session, input);
  if (matchingId !== undefined && matchingId !== serviceId) {
    throw new DuplicateNameError(
      `Service name "${input.name}" is already used in categoryId ${input.categoryId}`,
      'This category already has a service with this name. Choose another name.',
    );
  }
  return input;
}

export function createServiceRepository(context: RepositoryContext) {
  return {
    /** Lists by category, then name. `categoryId` null selects Uncategorized; undefined selects all. */
    listServices: (
      { searchText, categoryId }: { searchText?: string; categoryId?: string | null },
      { cursor, limit }: PageRequest,
    ): Promise<Page<ServiceWithCategory>> =>
      context.runQuery(async (session) => {
        const rows = await session
          .select({ item: listColumns, cursor: sortColumns })
          .from(services)
          .leftJoin(categories, isServiceCategory)
          .where(
            and(
              categoryId === undefined ? undefined : createCategoryCondition(categoryId),
              createSearchCondition(searchText, (word) => createContainsCondition(services.searchKey, word)),
              createCursorCondition(Object.values(sortColumns), 'ascending', cursor),
            ),
          )
          .orderBy(...Object.values(sortColumns))
          .limit(limit + 1);
        return createPage(rows, limit);
      }),

    /** Reports whether any service exists. */
    hasServices: (): Promise<boolean> => context.runQuery((session) => hasRows(session, services)),

    /** Lists every service by category, then name. */
    listAllServices: (): Promise<ServiceWithCategory[]> => context.runQuery(selectAllServices),

    /** Lists the services that are in the most quotes, then the newest unused ones. */
    listFrequentServices: (limit: number): Promise<Service[]> =>
      context.runQuery((session) =>
        session
          .select(serviceColumns)
          .from(services)
          .orderBy(desc(services.useCount), desc(services.createdAt))
          .limit(limit),
      ),

    /** Returns null if no service has `serviceId`. */
    getService: (serviceId: string): Promise<Service | null> =>
      context.runQuery(async (session) => {
        const [service] = await session
          .select(serviceColumns)
          .from(services)
          .where(eq(services.id, serviceId));
        return service ?? null;
      }),

    /** Throws a DuplicateNameError if the category has a service with this name. */
    createService: (rawInput: ServiceInput): Promise<Service> =>
      context.runChange(async (session) => {
        const input = await parseServiceInput(session, rawInput, null);
        const service = { ...input, id: context.ids.createId(), createdAt: context.getTimestamp() };
        await insertServices(session, [service]);
        return service;
      }),

    /** Changes no quote line. Throws a DuplicateNameError as `createService` does. */
    updateService: (serviceId: string, rawInput: ServiceInput): Promise<void> =>
      context.runChange(async (session) => {
        const input = await parseServiceInput(session, rawInput, serviceId);
        const rows = await session
          .update(services)
          .set(createServiceRow(input))
          .where(eq(services.id, serviceId))
          .returning({ id: services.id });
        requireRow(rows, 'service', serviceId);
      }),

    /** Removes the service from its packages too. Changes no quote line. */
    deleteService: (serviceId: string): Promise<void> =>
      context.runChange(async (session) => {
        await session.delete(services).where(eq(services.id, serviceId));
      }),

    /** Lists the names of the packages that contain the service, for the deletion prompt. */
    listPackageNamesUsingService: (serviceId: string): Promise<string[]> =>
      context.runQuery(async (session) => {
        const rows = await session
          .select({ name: packages.name })
          .from(packages)
          .innerJoin(packageItems, eq(packageItems.packageId, packages.id))
          .where(eq(packageItems.serviceId, serviceId))
          .groupBy(packages.id)
          .orderBy(packages.searchKey);
        return rows.map((row) => row.name);
      }),

    /** Adds the services that are not yet present, and missing categories, in one transaction. Returns the added count. */
    importServices: (rows: ServiceImportRow[], onProgress?: ProgressListener): Promise<number> =>
      context.runChange(async (session) =>
        importServiceRows(context, session, {
          rows,
          storedServices: await selectAllServices(session),
          onProgress,
        }),
      ),
  };
}
