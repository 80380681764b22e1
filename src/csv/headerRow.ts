import Papa from 'papaparse';

import { RuleError } from '@/domain/RuleError';

import { type CsvField, type CsvKind, FIELD_BY_ROLE, NAME_FIELDS } from './csvFields';
import { matchHeader } from './headerMatching';

export interface HeaderRow {
  delimiter: string;
  rowIndex: number;
  headers: string[];
}

export const DELIMITERS = [',', ';', '\t', '|'];
const SEARCHED_ROW_COUNT = 50;
const SEARCHED_TEXT_LENGTH = 32_000;

/** Fields that only one kind of file has. */
const DISTINCTIVE_FIELDS: Record<CsvKind, CsvField[]> = {
  client: ['company', 'contactName', 'email', 'phone', 'address'],
  service: ['price'],
};
const EXAMPLE_HEADERS: Record<CsvKind, string> = {
  client: 'Company, Contact name, Email and Phone',
  service: 'Name, Price, Unit and Category',
};
const WRONG_KIND_MESSAGES: Record<CsvKind, string> = {
  client: 'This file looks like a price list, not a list of clients. Import it from the Library tab.',
  service: 'This file looks like a list of clients, not a price list. Import it from the Clients tab.',
};

function countFilledCells(cells: string[]): number {
  return cells.filter((cell) => cell.trim() !== '').length;
}

function listRecognizedFields(cells: string[], kind: CsvKind): CsvField[] {
  const matches = cells.flatMap((cell) => matchHeader(cell, kind) ?? []);
  return [...new Set(matches.map((match) => FIELD_BY_ROLE[match.role]))];
}

/** Returns the row, under any of `delimiters`, that names the most fields. */
function findBestRow(text: string, delimiters: string[], kind: CsvKind): HeaderRow | null {
  const searchedText = text.slice(0, SEARCHED_TEXT_LENGTH);
  const candidates = delimiters.flatMap((delimiter) =>
    Papa.parse<string[]>(searchedText, { delimiter, newline: '\n', preview: SEARCHED_ROW_COUNT })
      .data.map((headers, rowIndex) => ({ delimiter, rowIndex, headers }))
      .filter(({ headers }) => countFilledCells(headers) > 0),
  );
  candidates.sort((left, right) => left.rowIndex - right.rowIndex);
  // One recognized word can also be a title or a value, so it counts only in the table's first row.
  const firstTableRow = candidates.find(({ headers }) => countFilledCells(headers) > 1) ?? candidates[0];

  let bestRow: HeaderRow | null = null;
  let bestFieldCount = 0;
  for (const candidate of candidates) {
    const fields = listRecognizedFields(candidate.headers, kind);
    const hasName = fields.some((field) => NAME_FIELDS.includes(field));
    const isHeader = fields.length > 1 || (hasName && candidate === firstTableRow);
    if (isHeader && fields.length > bestFieldCount) {
      bestRow = candidate;
      bestFieldCount = fields.length;
    }
  }
  return bestRow;
}

function hasDistinctiveField(headerRow: HeaderRow | null, kind: CsvKind): boolean {
  const fields = listRecognizedFields(headerRow?.headers ?? [], kind);
  return fields.some((field) => DISTINCTIVE_FIELDS[kind].includes(field));
}

/** Finds the header row below any title rows, and with it the delimiter. */
export function findHeaderRow(text: string, delimiters: string[], kind: CsvKind): HeaderRow {
  const headerRow = findBestRow(text, delimiters, kind);
  const otherKind = kind === 'client' ? 'service' : 'client';
  if (
    !hasDistinctiveField(headerRow, kind) &&
    hasDistinctiveField(findBestRow(text, delimiters, otherKind), otherKind)
  ) {
    throw new RuleError(
      `CSV header has ${otherKind} columns, expected ${kind} columns`,
      WRONG_KIND_MESSAGES[kind],
    );
  }
  if (!headerRow) {
    throw new RuleError(
      `CSV file has no recognizable ${kind} header in its first ${SEARCHED_ROW_COUNT} rows`,
      `No header row was found. Add a first row that names the columns, such as ${EXAMPLE_HEADERS[kind]}, and save the file as CSV.`,
    );
  }
  return headerRow;
}
