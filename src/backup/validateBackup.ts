import { z } from 'zod/v3';

import { createProgressTracker, type ProgressListener } from '@/database/batches';
import { activityEntrySchema } from '@/domain/activity';
import { clientSchema } from '@/domain/client';
import { categorySchema, packageSchema, serviceSchema, UNCATEGORIZED_NAME } from '@/domain/library';
import { quoteSchema } from '@/domain/quote';
import { RuleError } from '@/domain/RuleError';
import { createNameKey } from '@/domain/textKeys';

import {
  type Backup,
  backupHeaderSchema,
  COLLECTION_NAMES,
  type CollectionName,
  type RecordTypes,
} from './backupFormat';
import { normalizeRecord } from './normalizeRecord';
import { findQuoteProblem } from './quoteConsistency';

type Schema<Output> = z.ZodType<Output, z.ZodTypeDef, unknown>;

/** Remembers the values of the records checked so far. Both functions return a problem sentence, or null. */
interface Registry {
  checkUnique(fieldName: string, value: string, key?: string): string | null;
  checkReference(fieldName: string, collectionName: CollectionName, id: string | null): string | null;
}

interface CollectionRules<Item> {
  label: string;
  schema: Schema<Item>;
  findProblem?(record: Item, registry: Registry): string | null;
}

const RULES: { [Name in CollectionName]: CollectionRules<RecordTypes[Name]> } = {
  categories: {
    label: 'Category',
    schema: categorySchema,
    findProblem: ({ name }, registry) =>
      createNameKey(name) === createNameKey(UNCATEGORIZED_NAME)
        ? `The name "${name}" is reserved.`
        : registry.checkUnique('name', name, createNameKey(name)),
  },
  services: {
    label: 'Service',
    schema: serviceSchema,
    findProblem: ({ name, categoryId }, registry) =>
      registry.checkReference('categoryId', 'categories', categoryId) ??
      registry.checkUnique('name', name, `${categoryId ?? ''} ${createNameKey(name)}`),
  },
  packages: {
    label: 'Package',
    schema: packageSchema,
    findProblem: ({ items }, registry) =>
      items.map((item) => registry.checkReference('serviceId', 'services', item.serviceId)).find(Boolean) ??
      null,
  },
  clients: { label: 'Client', schema: clientSchema },
  quotes: {
    label: 'Quote',
    schema: quoteSchema,
    findProblem: (quote, registry) =>
      registry.checkUnique('number', quote.number) ??
      registry.checkReference('clientId', 'clients', quote.clientId) ??
      findQuoteProblem(quote),
  },
  activityEntries: {
    label: 'Activity entry',
    schema: activityEntrySchema,
    findProblem: ({ quoteId }, registry) => registry.checkReference('quoteId', 'quotes', quoteId),
  },
};

const MAX_PROBLEM_LENGTH = 200;

function createRefusal(location: string, problem: string): RuleError {
  // A problem can quote a value of any length from the file.
  const cause = problem.length > MAX_PROBLEM_LENGTH ? `${problem.slice(0, MAX_PROBLEM_LENGTH)}…` : problem;
  return new RuleError(
    `Invalid backup at ${location}: ${cause}`,
    `This backup is damaged and cannot be restored. ${location}: ${cause}`,
  );
}

/** Replaces zod's wording for the commonest problems. A schema's own message takes precedence. */
const describeIssue: z.ZodErrorMap = (issue, { data, defaultError }) => {
  if (data === undefined) return { message: 'The value is missing.' };
  if (issue.code === 'too_small' && typeof data === 'number' && data < 0) {
    return { message: 'The value cannot be negative.' };
  }
  return { message: `${defaultError}.` };
};

function parsePart<Output>(schema: Schema<Output>, value: unknown, location: string): Output {
  const result = schema.safeParse(value, { errorMap: describeIssue });
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const fieldPath = issue?.path.join('.');
  throw createRefusal(fieldPath ? `${location}, ${fieldPath}` : location, issue?.message ?? '');
}

function createRegistry(seenKeys: Set<string>, collectionName: CollectionName): Registry {
  return {
    checkUnique(fieldName, value, key = value) {
      const seenKey = `${collectionName} ${fieldName} ${key}`;
      if (seenKeys.has(seenKey)) return `Its ${fieldName} "${value}" is used twice.`;
      seenKeys.add(seenKey);
      return null;
    },
    checkReference: (fieldName, targetName, id) =>
      id === null || seenKeys.has(`${targetName} id ${id}`)
        ? null
        : `Its ${fieldName} "${id}" is unknown: it is not among the backup's ${targetName}.`,
  };
}

/** Checks the schema, limits, references and uniqueness of everything in `file`. Throws at the first problem. */
export async function validateBackup(
  file: Record<string, unknown>,
  onProgress?: ProgressListener,
): Promise<Backup> {
  const { createdAt, company, logoBase64 } = file;
  const header = parsePart(backupHeaderSchema, normalizeRecord({ createdAt, company, logoBase64 }), 'Backup');

  function getRawRecords(collectionName: CollectionName): unknown[] {
    const rawRecords = file[collectionName];
    if (!Array.isArray(rawRecords)) throw createRefusal(`Backup, ${collectionName}`, 'The list is missing.');
    return rawRecords;
  }

  const recordCount = COLLECTION_NAMES.reduce((sum, name) => sum + getRawRecords(name).length, 0);
  const advanceProgress = createProgressTracker(recordCount, onProgress);
  const seenKeys = new Set<string>();

  async function validateCollection<Name extends CollectionName>(collectionName: Name) {
    const { label, schema, findProblem } = RULES[collectionName];
    const registry = createRegistry(seenKeys, collectionName);
    const records: RecordTypes[Name][] = [];
    for (const rawRecord of getRawRecords(collectionName)) {
      const location = `${label} ${records.length + 1}`;
      const record = parsePart(schema, normalizeRecord(rawRecord), location);
      const problem = registry.checkUnique('id', record.id) ?? findProblem?.(record, registry);
      if (problem) throw createRefusal(location, problem);
      records.push(record);
      await advanceProgress(1);
    }
    return records;
  }

  return {
    ...header,
    categories: await validateCollection('categories'),
    services: await validateCollection('services'),
    packages: await validateCollection('packages'),
    clients: await validateCollection('clients'),
    quotes: await validateCollection('quotes'),
    activityEntries: await validateCollection('activityEntries'),
  };
}
