import type { ColumnMapping } from '@/csv/columnMapping';
import type { CsvField } from '@/csv/csvFields';
import type { CsvColumn, CsvTable } from '@/csv/csvTable';

/** These fields combine several columns, such as a first and a last name. */
export const MULTI_COLUMN_FIELDS: CsvField[] = ['contactName', 'email', 'phone', 'address', 'notes'];

/** Lists the columns that have a value. Exports contain dozens of empty ones. */
export function listNonEmptyColumns(table: CsvTable): CsvColumn[] {
  return table.columns.filter(({ sampleValue }) => sampleValue !== '');
}

/** Returns `mapping` with `field` read from `columnIndexes`, which no other field keeps. */
export function assignColumns(
  mapping: ColumnMapping,
  field: CsvField,
  columnIndexes: number[],
): ColumnMapping {
  const remainingEntries = Object.entries(mapping).map(([otherField, indexes]) => [
    otherField,
    indexes.filter((index) => !columnIndexes.includes(index)),
  ]);
  return { ...Object.fromEntries(remainingEntries), [field]: columnIndexes };
}

/** Names the non-empty columns that the import leaves out, so that no data is dropped unnoticed. */
export function describeColumnUse(table: CsvTable, mapping: ColumnMapping): string {
  const mappedIndexes = Object.values(mapping).flat();
  const unusedColumns = listNonEmptyColumns(table).filter(({ index }) => !mappedIndexes.includes(index));
  return unusedColumns.length === 0
    ? 'All columns are matched'
    : `Not used: ${unusedColumns.map(({ header }) => header).join(', ')}`;
}
