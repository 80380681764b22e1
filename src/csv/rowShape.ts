import type { CsvRow, CsvTable } from './csvTable';

const TOTAL_LABEL =
  /^((grand |sub-? ?|sous-)?totals?( ht| ttc| général| general)?|sum|(gesamt|zwischen)?summe|gesamt|suma)\s?:?$/i;
const FOOTER_PATTERNS = [
  /^(generated|exported|printed|created|updated|last updated)( on\b| at\b| by\b| from\b| with\b|:| \d)/i,
  /^(page \d+( of \d+)?|end of (report|list|file)|\(?\d+ (rows|records|items|clients|contacts)\)?|total:? \d+( \w+)?)$/i,
  /^(source|note): /i,
  /^(```|[-=_*]{3,}$)/,
  // The timestamp under a QuickBooks report.
  /\b\d{4},? \d{1,2}:\d{2}\b/,
];

function isSummaryRow([firstText = '', ...otherTexts]: string[]): boolean {
  if (otherTexts.length === 0 && FOOTER_PATTERNS.some((pattern) => pattern.test(firstText))) {
    return true;
  }
  // A client or service that is really named "Total" has details other than amounts.
  return TOTAL_LABEL.test(firstText) && otherTexts.every((text) => /\d/.test(text) && !/[@+]/.test(text));
}

function isRepeatedHeader(table: CsvTable, { cells }: CsvRow): boolean {
  return table.columns.every(({ match, header, index }) => !match || cells[index]?.trim() === header);
}

/** Reports whether an unquoted delimiter, as in `1,250` or `Smith, Inc`, may have moved cells to the right. */
function hasShiftedCells(table: CsvTable, { cells }: CsvRow): boolean {
  if (cells.slice(table.columns.length).join('').trim() !== '') {
    return true;
  }
  return cells.length > table.rowWidth && /\d\0\d|\0 \S/.test(cells.join('\0'));
}

/** Returns the reason that `row` is not a client or service, or null if it can be read as one. */
export function describeNonDataRow(table: CsvTable, row: CsvRow): string | null {
  if (isRepeatedHeader(table, row)) {
    return 'This row repeats the header.';
  }
  if (hasShiftedCells(table, row)) {
    return 'This row has more cells than the header. Put quotation marks around values that contain a comma or semicolon.';
  }
  const filledTexts = row.cells
    .filter(Boolean)
    .map((cell) => cell.trim())
    .filter(Boolean);
  return isSummaryRow(filledTexts) ? 'This row is a total or a footer.' : null;
}
