import Papa from 'papaparse';

import { formatCount } from '@/domain/formatting';
import { MAX_CSV_ROW_COUNT } from '@/domain/limits';
import { RuleError } from '@/domain/RuleError';

import { readCellText } from './cellText';
import type { CsvKind } from './csvFields';
import { decodeCsv } from './csvText';
import { type HeaderMatch, matchHeaders } from './headerMatching';
import { DELIMITERS, findHeaderRow, type HeaderRow } from './headerRow';

export interface CsvColumn {
  index: number;
  /** The header as written, or "Column 3" if it is blank. */
  header: string;
  /** The column's first value; empty only if the whole column is. */
  sampleValue: string;
  match: HeaderMatch | null;
}

export interface CsvRow {
  /** As a spreadsheet numbers it: from 1, counting title, header and blank rows. */
  rowNumber: number;
  cells: string[];
}

export interface CsvTable {
  kind: CsvKind;
  columns: CsvColumn[];
  /** The non-blank rows below the header. */
  rows: CsvRow[];
  /** The header's cell count, plus any trailing delimiters that every row has. */
  rowWidth: number;
}

const SEPARATOR_LINE = /^"?sep=(.)"?[,;\t ]*\n/i;

function createQuotingError(rowNumber: number, errorCode: string): RuleError {
  return new RuleError(
    `CSV quoting is broken in row ${rowNumber}: ${errorCode}`,
    `Row ${rowNumber} has a quotation mark (") that is not closed properly. Correct it, or export the file again.`,
  );
}

function createRowLimitError(): RuleError {
  const limitText = formatCount(MAX_CSV_ROW_COUNT, 'row');
  return new RuleError(
    `CSV row count exceeds the limit of ${limitText}`,
    `This file is over the limit of ${limitText}. Split it into smaller files and import each one.`,
  );
}

function parseRows(text: string, { delimiter, rowIndex: headerRowIndex }: HeaderRow): CsvRow[] {
  const rows: CsvRow[] = [];
  let rowNumber = 0;
  // Row by row, so that blank rows are never stored and parsing stops at the limit.
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    fastMode: false,
    step: ({ data: cells, errors: [error] }) => {
      rowNumber += 1;
      if (error) {
        throw createQuotingError(rowNumber, error.code);
      }
      if (rowNumber <= headerRowIndex + 1 || cells.join('').trim() === '') {
        return;
      }
      if (rows.length === MAX_CSV_ROW_COUNT) {
        throw createRowLimitError();
      }
      rows.push({ rowNumber, cells });
    },
  });
  return rows;
}

function describeColumns(headers: string[], rows: CsvRow[], kind: CsvKind): CsvColumn[] {
  const sampleValues = headers.map(() => '');
  for (const { cells } of rows) {
    for (let index = 0; index < cells.length; index += 1) {
      if (cells[index] && sampleValues[index] === '') {
        sampleValues[index] = readCellText(cells[index]);
      }
    }
  }
  return matchHeaders(headers, sampleValues, kind).map((match, index) => ({
    index,
    header: readCellText(headers[index]) || `Column ${index + 1}`,
    sampleValue: sampleValues[index] ?? '',
    match,
  }));
}

/** Decodes and parses a file once. Throws a RuleError that names the cause if the file is unusable. */
export function readCsvTable(bytes: Uint8Array, kind: CsvKind): CsvTable {
  const fileText = decodeCsv(bytes);
  const [separatorLine = '', declaredDelimiter] = SEPARATOR_LINE.exec(fileText) ?? [];
  // The final line break lets the parser accept spaces after a closing quotation mark in the last row.
  const text = `${fileText.slice(separatorLine.length)}\n`;
  const headerRow = findHeaderRow(text, declaredDelimiter ? [declaredDelimiter] : DELIMITERS, kind);
  const rows = parseRows(text, headerRow);

  const { headers } = headerRow;
  const minCellCount = rows.reduce((minimum, { cells }) => Math.min(minimum, cells.length), Infinity);
  return {
    kind,
    columns: describeColumns(headers, rows, kind),
    rows,
    rowWidth: Math.max(headers.length, minCellCount),
  };
}
