import type { z } from 'zod/v3';

import { createServiceImportKey } from '@/domain/importKeys';
import { type Category, serviceInputSchema, UNCATEGORIZED_NAME } from '@/domain/library';
import { createNameKey } from '@/domain/textKeys';
import { shortTextSchema } from '@/domain/valueSchemas';

import { insertRows, type ProgressListener } from '../batches';
import type { Session } from '../Database';
import { importRecords } from '../importRecords';
import type { RepositoryContext } from '../RepositoryContext';
import { categories } from '../schema';
import { selectNextSortOrder } from './categoryRepository';
import { createCategoryRow, insertServices } from './libraryRows';

const serviceImportRowSchema = serviceInputSchema
  .omit({ categoryId: true })
  .extend({ categoryName: shortTextSchema });
export type ServiceImportRow = z.infer<typeof serviceImportRowSchema>;

interface ServiceImport {
  rows: ServiceImportRow[];
  storedServices: ServiceImportRow[];
  onProgress?: ProgressListener;
}

/** Inserts the rows that are not yet present, and the categories that only they name. Returns the added count. */
export async function importServiceRows(
  context: RepositoryContext,
  session: Session,
  { rows, storedServices, onProgress }: ServiceImport,
): Promise<number> {
  const storedCategories = await session
    .select({ nameKey: categories.nameKey, id: categories.id })
    .from(categories);
  const idByNameKey = new Map<string, string | null>(
    storedCategories.map(({ nameKey, id }) => [nameKey, id]),
  );
  idByNameKey.set('', null).set(createNameKey(UNCATEGORIZED_NAME), null);
  let nextSortOrder = await selectNextSortOrder(session);
  const createdAt = context.getTimestamp();

  async function insertBatch(batch: ServiceImportRow[]): Promise<void> {
    const newCategories: Category[] = [];
    const newServices = batch.map(({ categoryName, ...fields }) => {
      const nameKey = createNameKey(categoryName);
      if (!idByNameKey.has(nameKey)) {
        const id = context.ids.createId();
        newCategories.push({ id, name: categoryName, sortOrder: nextSortOrder++ });
        idByNameKey.set(nameKey, id);
      }
      return {
        ...fields,
        id: context.ids.createId(),
        categoryId: idByNameKey.get(nameKey) ?? null,
        createdAt,
      };
    });
    await insertRows(session, categories, newCategories.map(createCategoryRow));
    await insertServices(session, newServices);
  }

  return importRecords({
    inputs: rows,
    schema: serviceImportRowSchema,
    storedRecords: storedServices,
    createKey: createServiceImportKey,
    insertBatch,
    onProgress,
  });
}
