import { analyzeDecimal, type DecimalSeparator } from '@/domain/decimal';

import { isCurrencyMark } from './currencyMarks';

export interface PriceText {
  /** Unsigned digits with their separators, as written. */
  numberText: string;
  isNegative: boolean;
  currencyMarks: string[];
  /** The unit in "85/hour", "85 per hour" or "45 each"; empty if there is none. */
  unit: string;
}

const MAX_PRICE_TEXT_LENGTH = 80;
const UNIT_SUFFIX = /(?:\/| per | pro | par | por | (?=(?:each|ea)$)) ?(\p{L}[\p{L}\d². ³]*)$/iu;
/** "85,-" and "85.–" mean 85.00. */
const DASH_FOR_CENTS = /(\d)[.,][-–—]{1,2}/;
/** A spreadsheet's accounting format writes zero as "$ -". */
const DASH_FOR_ZERO = /^(\p{Sc})\s*-$/u;
const FULL_WIDTH_FORM = /[\uff01-\uff5e]/g;
const NEGATIVE_SIGN = /^\(.*\)$|^\D*[-−–]|[-−–]$/;
/** A dot directly after a letter ends the mark ("Rs.500"); elsewhere it starts the number (".50"). */
const PRICE_PARTS = /^((?:\p{L}\.|[^\d.,])*)([.,]?\d(?:[\d\s.,'’]*\d)?(?:e[+-]?\d{1,2})?)(\D*)$/iu;
const SCIENTIFIC_NOTATION = /^\d(?:[.,]\d+)?e[+-]?\d+$/i;

/** Splits a price cell into its parts. Returns null if it holds anything but one number, marks and a unit. */
export function splitPriceText(text: string): PriceText | null {
  if (text.length > MAX_PRICE_TEXT_LENGTH) {
    return null;
  }
  const [unitSuffix = '', unit = ''] = UNIT_SUFFIX.exec(text) ?? [];
  const amountText = text
    .slice(0, text.length - unitSuffix.length)
    .replace(FULL_WIDTH_FORM, (character) => character.normalize('NFKC'))
    .replace(DASH_FOR_CENTS, '$1')
    .replace(DASH_FOR_ZERO, '$1 0')
    .trim();
  const [, prefix, numberText, suffix] = PRICE_PARTS.exec(amountText) ?? [];
  const currencyMarks = `${prefix} ${suffix}`.split(/[\s()+\-−–\u200e\u200f]+/).filter(Boolean);
  if (!numberText || !currencyMarks.every(isCurrencyMark)) {
    return null;
  }
  return { numberText, isNegative: NEGATIVE_SIGN.test(amountText), currencyMarks, unit };
}

/** Returns the decimal separator that `numberText` proves: "85,50" and "1.250.000" both prove a comma. */
export function inferDecimalSeparator(numberText: string): DecimalSeparator | null {
  const separators = numberText.match(/[.,]/g) ?? [];
  const lastSeparator = separators[separators.length - 1];
  if (!lastSeparator || analyzeDecimal(numberText, null).kind !== 'valid') {
    return null;
  }
  const isGroupSeparator = separators.length > 1 && separators[0] === lastSeparator;
  return (lastSeparator === '.') === isGroupSeparator ? ',' : '.';
}

export function isAmbiguousNumber(numberText: string): boolean {
  return analyzeDecimal(numberText, null).kind === 'ambiguous';
}

/** Returns `numberText` as big.js reads it, or null if it is invalid, or ambiguous without `decimalSeparator`. */
export function normalizeNumberText(
  numberText: string,
  decimalSeparator: DecimalSeparator | null,
): string | null {
  if (SCIENTIFIC_NOTATION.test(numberText)) {
    return numberText.replace(',', '.');
  }
  const analysis = analyzeDecimal(numberText, decimalSeparator);
  if (analysis.kind === 'ambiguous' && decimalSeparator) {
    return analysis.integerDigits + analysis.trailingDigits;
  }
  return analysis.kind === 'valid' ? analysis.canonicalText : null;
}
