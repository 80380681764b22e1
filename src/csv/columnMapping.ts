import { RuleError } from '@/domain/RuleError';

import { joinLines, readCellText } from './cellText';
import { CSV_FIELDS, type CsvField, FIELD_BY_ROLE, NAME_FIELDS } from './csvFields';
import type { CsvColumn, CsvRow, CsvTable } from './csvTable';

/** For each field, the indexes of the columns that feed it, preferred column first. */
export type ColumnMapping = Partial<Record<CsvField, number[]>>;

export interface MappedCell {
  column: CsvColumn;
  text: string;
}

/** A second column for one of these fields is another fact, not a substitute for a blank cell. */
const SINGLE_COLUMN_FIELDS: CsvField[] = ['price', 'description', 'categoryName', 'unit', 'currency'];

function detectColumnIndexes(table: CsvTable, field: CsvField): number[] {
  const matchingColumns = table.columns
    .flatMap(({ index, sampleValue, match }) =>
      match && FIELD_BY_ROLE[match.role] === field ? [{ index, sampleValue, ...match }] : [],
    )
    .sort((left, right) => left.addressIndex - right.addressIndex || left.rank - right.rank);
  const hasSellingPrice = matchingColumns.some(({ role }) => role === 'price');
  const candidates = matchingColumns.filter(({ role }) => !(hasSellingPrice && role === 'cost'));

  const filledColumns = candidates.filter(({ sampleValue }) => sampleValue !== '');
  const columns = filledColumns.length > 0 ? filledColumns : candidates.slice(0, 1);
  return columns.slice(0, SINGLE_COLUMN_FIELDS.includes(field) ? 1 : undefined).map(({ index }) => index);
}

/** Returns a mapping with an entry, possibly empty, for every field of the table's kind. */
export function detectColumnMapping(table: CsvTable): ColumnMapping {
  return Object.fromEntries(
    CSV_FIELDS[table.kind].map((field) => [field, detectColumnIndexes(table, field)]),
  );
}

export function isFieldMapped(mapping: ColumnMapping, field: CsvField): boolean {
  return (mapping[field] ?? []).length > 0;
}

/** Returns the required field that has no column, or null if the table can be converted. */
export function findUnmappedField(table: CsvTable, mapping: ColumnMapping): 'name' | 'price' | null {
  if (!NAME_FIELDS.some((field) => isFieldMapped(mapping, field))) {
    return 'name';
  }
  return table.kind === 'service' && !isFieldMapped(mapping, 'price') ? 'price' : null;
}

export function assertRequiredFieldsMapped(table: CsvTable, mapping: ColumnMapping): void {
  const field = findUnmappedField(table, mapping);
  if (field) {
    throw new RuleError(
      `CSV header has no column mapped to the ${table.kind} ${field}`,
      `No ${field} column was found. Choose the column that holds the ${field}, or add one to the file’s header row.`,
    );
  }
}

/** The mapped, non-empty cells of one row. */
export interface RowReader {
  getCells(field: CsvField): MappedCell[];
  /** Returns the first non-empty cell as one line. */
  getFirstText(field: CsvField): string;
  /** Returns the distinct non-empty cells, each starting a new line. */
  getJoinedText(field: CsvField): string;
}

export function createRowReader(table: CsvTable, mapping: ColumnMapping, row: CsvRow): RowReader {
  function getCells(field: CsvField): MappedCell[] {
    const cells: MappedCell[] = [];
    for (const columnIndex of mapping[field] ?? []) {
      const column = table.columns[columnIndex];
      const text = readCellText(row.cells[columnIndex]);
      if (column && text !== '') {
        cells.push({ column, text });
      }
    }
    return cells;
  }
  return {
    getCells,
    getFirstText: (field) => joinLines(getCells(field)[0]?.text ?? ''),
    getJoinedText: (field) => [...new Set(getCells(field).map(({ text }) => text))].join('\n'),
  };
}
