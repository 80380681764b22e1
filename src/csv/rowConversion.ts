import type { ZodError } from 'zod/v3';

import { CSV_FIELD_LABELS, type CsvField } from './csvFields';
import type { CsvRow, CsvTable } from './csvTable';
import { describeNonDataRow } from './rowShape';
import { type RowTask, visitInBatches } from './rowTask';

export interface RowMessage {
  rowNumber: number;
  /** A full sentence in the user's words. */
  reason: string;
}

export interface ConvertedRow<Value> {
  rowNumber: number;
  value: Value;
}

export interface Conversion<Value> {
  rows: ConvertedRow<Value>[];
  skippedRows: RowMessage[];
  /** Rows that are in `rows`, with something that the user should check. */
  warnings: RowMessage[];
}

export type RowOutcome<Value> = { value: Value; warnings: string[] } | { skipReason: string };

/** Returns the first issue of a schema whose keys are CSV fields, as "Notes: Use at most…". */
export function describeSchemaError({ issues: [issue] }: ZodError): string {
  return `${CSV_FIELD_LABELS[issue?.path[0] as CsvField]}: ${issue?.message}`;
}

/** Puts every row of `table` in either `rows` or `skippedRows`. */
export function* convertRows<Value>(
  table: CsvTable,
  convertRow: (row: CsvRow) => RowOutcome<Value>,
  startFraction = 0,
): RowTask<Conversion<Value>> {
  const conversion: Conversion<Value> = { rows: [], skippedRows: [], warnings: [] };

  function addRow(row: CsvRow): void {
    const { rowNumber } = row;
    const skipReason = describeNonDataRow(table, row);
    const outcome = skipReason ? { skipReason } : convertRow(row);
    if ('skipReason' in outcome) {
      conversion.skippedRows.push({ rowNumber, reason: outcome.skipReason });
      return;
    }
    conversion.rows.push({ rowNumber, value: outcome.value });
    outcome.warnings.forEach((reason) => conversion.warnings.push({ rowNumber, reason }));
  }

  yield* visitInBatches(table.rows, addRow, [startFraction, 1]);
  return conversion;
}
