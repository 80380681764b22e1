import type { z } from 'zod/v3';

import { createProgressTracker, type ProgressListener, splitIntoBatches } from './batches';
import { parseInput } from './validation';

interface ImportJob<KeyFields, Input extends KeyFields> {
  inputs: Input[];
  schema: z.ZodType<Input, z.ZodTypeDef, unknown>;
  storedRecords: KeyFields[];
  createKey(record: KeyFields): string;
  insertBatch(batch: Input[]): Promise<void>;
  onProgress?: ProgressListener;
}

/** Validates `inputs` and inserts those whose key is neither stored nor repeated. Returns their count. */
export async function importRecords<KeyFields, Input extends KeyFields>(
  job: ImportJob<KeyFields, Input>,
): Promise<number> {
  const advanceProgress = createProgressTracker(job.inputs.length, job.onProgress);
  const keys = new Set<string>();
  for (const batch of splitIntoBatches(job.storedRecords)) {
    for (const record of batch) keys.add(job.createKey(record));
    await advanceProgress(0);
  }

  const storedKeyCount = keys.size;
  for (const batch of splitIntoBatches(job.inputs)) {
    const newInputs: Input[] = [];
    for (const rawInput of batch) {
      const input = parseInput(job.schema, rawInput);
      const key = job.createKey(input);
      if (!keys.has(key)) newInputs.push(input);
      keys.add(key);
    }
    await job.insertBatch(newInputs);
    await advanceProgress(batch.length);
  }
  return keys.size - storedKeyCount;
}
