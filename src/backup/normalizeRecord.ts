import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod/v3';

import { sanitizeValue } from '@/database/validation';
import { timestampSchema } from '@/domain/valueSchemas';

const TIMESTAMP_FIELD_NAMES = ['at', 'createdAt', 'updatedAt', 'sentAt', 'respondedAt'];
const instantSchema = z.string().datetime({ offset: true });

/** Some JSON tools rewrite timestamps with another offset or precision. Stored ones must compare as text. */
function normalizeTimestamp(text: string): string {
  if (timestampSchema.safeParse(text).success) return text;
  const isInstant = instantSchema.safeParse(text.replace(' ', 'T')).success;
  // toJSON() gives null for an invalid date, which leaves the refusal to the schema.
  return (isInstant && parseISO(text).toJSON()) || text;
}

/** Returns a sanitized copy of an unvalidated record, with its timestamps in UTC. */
export function normalizeRecord(rawRecord: unknown): unknown {
  const record = sanitizeValue(rawRecord);
  const fields: Record<string, unknown> = Object(record);
  for (const fieldName of TIMESTAMP_FIELD_NAMES) {
    const value = fields[fieldName];
    if (typeof value === 'string') fields[fieldName] = normalizeTimestamp(value);
  }
  return record;
}
