import { and, eq, inArray, max } from 'drizzle-orm';

import { type Category, UNCATEGORIZED_NAME } from '@/domain/library';
import { MAX_SHORT_TEXT_LENGTH } from '@/domain/limits';
import { createNameKey } from '@/domain/textKeys';
import { nameSchema } from '@/domain/valueSchemas';

import { insertRows } from '../batches';
import type { Session } from '../Database';
import type { RepositoryContext } from '../RepositoryContext';
import { categories, services } from '../schema';
import { DuplicateNameError, parseInput, requireRow, sanitizeText } from '../validation';
import {
  categoryColumns,
  createCategoryCondition,
  createCategoryRow,
  createServiceRow,
  findServiceId,
  serviceColumns,
} from './libraryRows';

export interface CategoryWithCount extends Category {
  serviceCount: number;
}

/** Leaves room for the service's own name in a suffixed name. */
const MAX_SUFFIX_CATEGORY_LENGTH = 100;

export async function selectNextSortOrder(session: Session): Promise<number> {
  const [row] = await session.select({ sortOrder: max(categories.sortOrder) }).from(categories);
  return (row?.sortOrder ?? -1) + 1;
}

async function parseCategoryName(session: Session, rawName: string, categoryId: string): Promise<string> {
  const name = parseInput(nameSchema, rawName);
  const nameKey = createNameKey(name);
  const [match] = await session
    .select({ id: categories.id })
    .from(categories)
    .where(eq(categories.nameKey, nameKey));
  if (nameKey === createNameKey(UNCATEGORIZED_NAME) || (match && match.id !== categoryId)) {
    throw new DuplicateNameError(
      `Category name "${name}" is already used`,
      'A category with this name already exists. Choose another name.',
    );
  }
  return name;
}

/** Returns "Name (Category)", or "Name (Category 2)" and so on, unused both in and outside the category. */
async function findSuffixedName(session: Session, serviceName: string, category: Category): Promise<string> {
  const categoryName = category.name.slice(0, MAX_SUFFIX_CATEGORY_LENGTH);
  for (let attempt = 1; ; attempt += 1) {
    const suffix = attempt === 1 ? ` (${categoryName})` : ` (${categoryName} ${attempt})`;
    // Slicing can split a surrogate pair.
    const name = sanitizeText(serviceName.slice(0, MAX_SHORT_TEXT_LENGTH - suffix.length) + suffix);
    const matchingId =
      (await findServiceId(session, { name, categoryId: null })) ??
      (await findServiceId(session, { name, categoryId: category.id }));
    if (matchingId === undefined) return name;
  }
}

async function moveServicesToUncategorized(session: Session, category: Category): Promise<void> {
  const isInCategory = createCategoryCondition(category.id);
  const uncategorizedNameKeys = session
    .select({ nameKey: services.nameKey })
    .from(services)
    .where(createCategoryCondition(null));
  const collidingServices = await session
    .select(serviceColumns)
    .from(services)
    .where(and(isInCategory, inArray(services.nameKey, uncategorizedNameKeys)));
  for (const service of collidingServices) {
    const name = await findSuffixedName(session, service.name, category);
    await session
      .update(services)
      .set(createServiceRow({ ...service, name }))
      .where(eq(services.id, service.id));
  }
  await session.update(services).set({ categoryId: null }).where(isInCategory);
}

export function createCategoryRepository(context: RepositoryContext) {
  return {
    /** Lists the categories in creation order. Uncategorized is not a record. */
    listCategories: (): Promise<CategoryWithCount[]> =>
      context.runQuery((session) =>
        session
          .select({
            ...categoryColumns,
            serviceCount: session.$count(services, eq(services.categoryId, categories.id)),
          })
          .from(categories)
          .orderBy(categories.sortOrder, categories.id),
      ),

    /** Throws a DuplicateNameError if `name` is taken, ignoring case. */
    createCategory: (name: string): Promise<Category> =>
      context.runChange(async (session) => {
        const id = context.ids.createId();
        const category = {
          id,
          name: await parseCategoryName(session, name, id),
          sortOrder: await selectNextSortOrder(session),
        };
        await insertRows(session, categories, [createCategoryRow(category)]);
        return category;
      }),

    /** Throws a DuplicateNameError if another category has `newName`, ignoring case. */
    renameCategory: (categoryId: string, newName: string): Promise<void> =>
      context.runChange(async (session) => {
        const name = await parseCategoryName(session, newName, categoryId);
        const rows = await session
          .update(categories)
          .set({ name, nameKey: createNameKey(name) })
          .where(eq(categories.id, categoryId))
          .returning({ id: categories.id });
        requireRow(rows, 'category', categoryId);
      }),

    /** Moves its services to Uncategorized. A name that collides there gets the category as a suffix. */
    deleteCategory: (categoryId: string): Promise<void> =>
      context.runChange(async (session) => {
        const [category] = await session.select().from(categories).where(eq(categories.id, categoryId));
        if (!category) return;
        await moveServicesToUncategorized(session, category);
        await session.delete(categories).where(eq(categories.id, categoryId));
      }),
  };
}
