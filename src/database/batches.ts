import { getTableColumns, getTableName } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { SqlValue } from '@/device/database';

import type { Session } from './Database';

/** Receives the completed share of the work, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** Keeps a statement of the widest table far below SQLite's 32,766 variables. */
const ROWS_PER_BATCH = 100;
const ROWS_PER_SELECT = 1000;
const TIME_SLICE_MILLISECONDS = 25;

export function splitIntoBatches<Item>(items: readonly Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / ROWS_PER_BATCH) }, (_, batchIndex) =>
    items.slice(batchIndex * ROWS_PER_BATCH, (batchIndex + 1) * ROWS_PER_BATCH),
  );
}

/**
 * Returns a function to await after each step of a long operation. Once per time slice it reports
 * progress and yields to the event loop, so that the screen renders. It always reports completion.
 */
export function createProgressTracker(totalCount: number, onProgress?: ProgressListener) {
  let completedCount = 0;
  let sliceStart = performance.now();

  return async function advanceProgress(stepCount: number): Promise<void> {
    completedCount += stepCount;
    const isSliceOver = performance.now() - sliceStart >= TIME_SLICE_MILLISECONDS;
    if (isSliceOver || completedCount >= totalCount) {
      onProgress?.(completedCount >= totalCount ? 1 : completedCount / totalCount);
    }
    if (isSliceOver) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStart = performance.now();
    }
  };
}

/** Returns all rows of a query that has a total order, yielding to the event loop between parts. */
export async function selectInBatches<Row>(
  selectRows: (limit: number, offset: number) => PromiseLike<Row[]>,
): Promise<Row[]> {
  const advanceProgress = createProgressTracker(Infinity);
  const rows: Row[] = [];
  for (;;) {
    const batch = await selectRows(ROWS_PER_SELECT, rows.length);
    rows.push(...batch);
    if (batch.length < ROWS_PER_SELECT) return rows;
    await advanceProgress(batch.length);
  }
}

/** Inserts any number of rows. Drizzle's insert builder allocates several objects per value, which is slow on Hermes. */
export async function insertRows<Table extends SQLiteTable>(
  session: Session,
  table: Table,
  rows: readonly Table['$inferInsert'][],
): Promise<void> {
  const columns = Object.values(getTableColumns<SQLiteTable>(table)).filter((column) => !column.generated);
  const columnNames = columns.map((column) => `"${column.name}"`).join();
  const rowPlaceholders = `(${columns.map(() => '?').join()})`;

  for (const batch of splitIntoBatches<Record<string, unknown>>(rows)) {
    const parameters: SqlValue[] = [];
    for (const row of batch) {
      for (const column of columns) {
        const value = row[column.name] ?? null;
        parameters.push(value === null ? null : (column.mapToDriverValue(value) as SqlValue));
      }
    }
    const placeholders = batch.map(() => rowPlaceholders).join();
    await session.executeSql(
      `INSERT INTO "${getTableName(table)}" (${columnNames}) VALUES ${placeholders}`,
      parameters,
    );
  }
}
