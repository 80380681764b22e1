import { joinLines } from './cellText';
import type { MappedCell } from './columnMapping';
import type { CsvRow, CsvTable } from './csvTable';
import { createHeaderKey } from './headerMatching';

interface PhoneEntry {
  label: string;
  number: string;
}

interface ClientPhones {
  phones: string[];
  faxNumbers: string[];
  /** Numbers whose digits a spreadsheet replaced with an exponent, such as `4.47701E+11`. */
  truncatedNumbers: string[];
}

const INLINE_LABEL = /\b(phone|tel|mobile|cell|work|home|other|(?:work |home )?fax):/i;
const SCIENTIFIC_NOTATION = /^\d([.,]\d+)?e\+\d+$/i;

/** Maps each Google Contacts "Phone 1 - Value" column to its "Label" or "Type" column, by index. */
export function findPhoneLabelColumns(table: CsvTable): Map<number, number> {
  const indexByKey = new Map(table.columns.map(({ header, index }) => [createHeaderKey(header), index]));
  const labelIndexByValueIndex = new Map<number, number>();
  for (const [key, labelIndex] of indexByKey) {
    const [, prefix] = /^(phone\d+)(label|type)$/.exec(key) ?? [];
    const valueIndex = prefix ? indexByKey.get(`${prefix}value`) : undefined;
    if (valueIndex !== undefined) {
      labelIndexByValueIndex.set(valueIndex, labelIndex);
    }
  }
  return labelIndexByValueIndex;
}

/** Splits "Phone: 555 0100 Fax: 555 0101", as QuickBooks writes it. */
function splitLabelledNumbers(text: string): PhoneEntry[] {
  const parts = ['', ...text.split(INLINE_LABEL)];
  return parts.flatMap((part, index) =>
    index % 2 === 1 ? [{ label: parts[index - 1] ?? '', number: part.trim().replace(/[,;/]$/, '') }] : [],
  );
}

function splitPhoneCell({ column, text }: MappedCell, label: string): PhoneEntry[] {
  if (column.match?.role === 'phoneList' || /fax:/i.test(text)) {
    return splitLabelledNumbers(text);
  }
  return text.split(/ ::: |\n/).map((number) => ({ label, number }));
}

export function readPhones(
  cells: MappedCell[],
  row: CsvRow,
  labelColumns: Map<number, number>,
): ClientPhones {
  const result: ClientPhones = { phones: [], faxNumbers: [], truncatedNumbers: [] };
  const entries = cells.flatMap((cell) =>
    splitPhoneCell(cell, row.cells[labelColumns.get(cell.column.index) ?? -1] ?? ''),
  );
  for (const entry of entries) {
    const number = joinLines(entry.number).trim();
    if (/fax/i.test(entry.label)) {
      result.faxNumbers.push(number);
    } else if (SCIENTIFIC_NOTATION.test(number)) {
      result.truncatedNumbers.push(number);
    } else if (number !== '') {
      result.phones.push(number);
    }
  }
  return { ...result, phones: [...new Set(result.phones)] };
}
