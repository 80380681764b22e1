import type { z } from 'zod/v3';

import { RuleError } from '@/domain/RuleError';

/** A name that another service in the category, or another category, already has. */
export class DuplicateNameError extends RuleError {}

// With the `u` flag, the surrogate range matches only unpaired surrogates.
const UNSTORABLE_CHARACTERS = /[\0\ud800-\udfff]/gu;
/** Bounds the recursion on a deeply nested file. */
const MAX_SCHEMA_DEPTH = 8;

/** Removes NUL, which truncates text on iOS, and unpaired surrogates, which UTF-8 cannot encode. */
export function sanitizeText(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, '');
}

/** Returns a copy of JSON-like `value` with `sanitizeText` applied to every string that a schema can reach. */
export function sanitizeValue(value: unknown, depth = 0): unknown {
  if (typeof value === 'string') return sanitizeText(value);
  if (typeof value !== 'object' || value === null || depth > MAX_SCHEMA_DEPTH) return value;
  if (Array.isArray(value)) return value.map((item) => sanitizeValue(item, depth + 1));
  const copy: Record<string, unknown> = { ...value };
  for (const key of Object.keys(copy)) copy[key] = sanitizeValue(copy[key], depth + 1);
  return copy;
}

/** Returns the sanitized and trimmed `input`, or throws a RuleError with the first issue's message. */
export function parseInput<Output>(schema: z.ZodType<Output, z.ZodTypeDef, unknown>, input: unknown): Output {
  const result = schema.safeParse(sanitizeValue(input));
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new RuleError(
    `Invalid input at "${issue?.path.join('.')}": ${issue?.message}`,
    issue?.message ?? 'Check what you entered.',
  );
}

/** Returns the first of `rows`, or throws a RuleError if the record was deleted meanwhile. */
export function requireRow<Row>(rows: Row[], entityName: string, id: string): Row {
  const [row] = rows;
  if (row === undefined) {
    throw new RuleError(`No ${entityName} has id ${id}`, `This ${entityName} no longer exists.`);
  }
  return row;
}
