import { and, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import { createSearchKey } from '@/domain/textKeys';

import { sanitizeText } from './validation';

/** Keeps a pasted paragraph within SQLite's expression depth. */
const MAX_SEARCH_WORD_COUNT = 20;

/** Uses `instr`, for which `%` and `_` are ordinary characters. */
export function createContainsCondition(searchKeyColumn: SQLWrapper, word: string): SQL {
  return sql`instr(${searchKeyColumn}, ${word}) > 0`;
}

/** Requires a match for every word of `searchText`, in any order. Blank text gives no condition. */
export function createSearchCondition(
  searchText: string | undefined,
  createWordCondition: (word: string) => SQL | undefined,
): SQL | undefined {
  const words = createSearchKey(sanitizeText(searchText ?? '')).split(' ', MAX_SEARCH_WORD_COUNT);
  return and(...words.filter(Boolean).map(createWordCondition));
}
