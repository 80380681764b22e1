/** Text that a spreadsheet would evaluate. Leading apostrophes count, so that escaping is reversible. */
export const FORMULA_START = /^'*[=+\-@\t\r]/;
/** The form in which some programs export digits that must stay text: `="007"`. */
const TEXT_FORMULA = /^="([^"]*)"$/;

/** Returns the trimmed text of `cell` without spreadsheet escaping. */
export function readCellText(cell = ''): string {
  const text = cell.trim();
  if (text.startsWith("'") && FORMULA_START.test(text)) {
    return text.slice(1);
  }
  return text.startsWith('=') ? text.replace(TEXT_FORMULA, '$1').trim() : text;
}

export function joinLines(text: string): string {
  return text.includes('\n') ? text.replace(/\s+/g, ' ') : text;
}

const MAX_EXCERPT_LENGTH = 40;

/** Returns `text` in quotation marks for a message, shortened if it is long. */
export function formatExcerpt(text: string): string {
  const excerpt = text.length > MAX_EXCERPT_LENGTH ? `${text.slice(0, MAX_EXCERPT_LENGTH)}…` : text;
  return `“${joinLines(excerpt)}”`;
}
