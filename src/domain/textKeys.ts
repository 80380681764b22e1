// SQLite folds only ASCII, so these keys are calculated in JavaScript and stored.

/** Letters that Unicode does not decompose into a base letter and an accent. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  '’': "'",
};

/** Returns `text` without case, accents and repeated white space, for searching and sorting. */
export function createSearchKey(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[łøđıςßæœ’]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns `name` trimmed and without case, for uniqueness. Accents still distinguish names. */
export function createNameKey(name: string): string {
  return name.normalize('NFC').trim().toLowerCase();
}
