import type { ConvertedRow } from './rowConversion';
import { type RowTask, runTask, type TaskOptions, visitInBatches } from './rowTask';

export interface PresentRow<Value> extends ConvertedRow<Value> {
  /** The earlier row of the file that this one repeats; null if it matches a stored record. */
  firstRowNumber: number | null;
}

export interface RowPartition<Value> {
  newRows: ConvertedRow<Value>[];
  presentRows: PresentRow<Value>[];
}

function* createPartitionTask<KeyFields, Value extends KeyFields>(
  rows: readonly ConvertedRow<Value>[],
  storedRecords: readonly KeyFields[],
  createKey: (record: KeyFields) => string,
): RowTask<RowPartition<Value>> {
  const partition: RowPartition<Value> = { newRows: [], presentRows: [] };
  const firstRowNumberByKey = new Map<string, number | null>();

  function addRow(row: ConvertedRow<Value>): void {
    const key = createKey(row.value);
    const firstRowNumber = firstRowNumberByKey.get(key);
    if (firstRowNumber === undefined) {
      firstRowNumberByKey.set(key, row.rowNumber);
      partition.newRows.push(row);
    } else {
      partition.presentRows.push({ ...row, firstRowNumber });
    }
  }

  const storedFraction = storedRecords.length / (storedRecords.length + rows.length);
  const addStoredRecord = (record: KeyFields) => firstRowNumberByKey.set(createKey(record), null);
  yield* visitInBatches(storedRecords, addStoredRecord, [0, storedFraction]);
  yield* visitInBatches(rows, addRow, [storedFraction, 1]);
  return partition;
}

/** Splits `rows` into new and already present, by `createClientImportKey` or `createServiceImportKey`. */
export function partitionRows<KeyFields, Value extends KeyFields>(
  rows: readonly ConvertedRow<Value>[],
  storedRecords: readonly KeyFields[],
  createKey: (record: KeyFields) => string,
  options: TaskOptions = {},
): Promise<RowPartition<Value>> {
  return runTask(createPartitionTask(rows, storedRecords, createKey), options);
}
