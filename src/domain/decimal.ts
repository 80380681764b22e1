export type DecimalSeparator = '.' | ',';

export type DecimalAnalysis =
  /** `canonicalText` has no grouping and uses a dot, so it keeps every typed digit. */
  | { kind: 'valid'; canonicalText: string; decimalPlaceCount: number }
  | { kind: 'ambiguous'; integerDigits: string; trailingDigits: string }
  | { kind: 'invalid' };

const SPACE_OR_APOSTROPHE = /[\s'’]/g;
const AMBIGUOUS_NUMBER = /^([1-9]\d{0,2})([.,])(\d{3})$/;
const GROUPED_BY_THREES = /^[1-9]\d{0,2}([ .,])\d{3}(\1\d{3})*$/;
const GROUPED_INDIAN = /^[1-9]\d?([ .,])(\d{2}\1)+\d{3}$/;
const DIGITS = /^\d*$/;

/** Splits at the decimal separator: the last dot or comma, unless that character repeats. */
function splitAtDecimalSeparator(text: string): [integerText: string, fractionText: string] {
  const separatorIndex = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  const hasDecimalSeparator =
    separatorIndex >= 0 && text.indexOf(text.charAt(separatorIndex)) === separatorIndex;
  return hasDecimalSeparator ? [text.slice(0, separatorIndex), text.slice(separatorIndex + 1)] : [text, ''];
}

function isValidInteger(integerText: string): boolean {
  return DIGITS.test(integerText) || GROUPED_BY_THREES.test(integerText) || GROUPED_INDIAN.test(integerText);
}

/**
 * Reads a typed number with either separator. `decimalSeparator` decides only the form `1,234`;
 * pass null to have that form reported as ambiguous for both separators.
 */
export function analyzeDecimal(text: string, decimalSeparator: DecimalSeparator | null): DecimalAnalysis {
  const trimmedText = text.trim();
  const sign = trimmedText.startsWith('-') ? '-' : '';
  const unsignedText = trimmedText.slice(sign.length).replace(SPACE_OR_APOSTROPHE, ' ');

  const [, leadingDigits, separator, trailingDigits] = AMBIGUOUS_NUMBER.exec(unsignedText) ?? [];
  if (leadingDigits && trailingDigits && separator !== decimalSeparator) {
    return { kind: 'ambiguous', integerDigits: sign + leadingDigits, trailingDigits };
  }

  const [integerText, fractionText] = splitAtDecimalSeparator(unsignedText);
  if (integerText + fractionText === '' || !isValidInteger(integerText) || !DIGITS.test(fractionText)) {
    return { kind: 'invalid' };
  }
  const integerDigits = integerText.replace(/\D/g, '') || '0';
  const fractionDigits = fractionText.replace(/0+$/, '');
  const magnitudeText = integerDigits + (fractionDigits ? `.${fractionDigits}` : '');
  const magnitude = Number(magnitudeText);
  if (!Number.isFinite(magnitude)) {
    return { kind: 'invalid' };
  }
  return {
    kind: 'valid',
    // Negative zero would pass a minimum of 0 and then be formatted with a minus sign.
    canonicalText: (magnitude === 0 ? '' : sign) + magnitudeText,
    decimalPlaceCount: fractionDigits.length,
  };
}

/** Returns null for text that is not a number or is ambiguous. */
export function parseDecimal(text: string, decimalSeparator: DecimalSeparator): number | null {
  const analysis = analyzeDecimal(text, decimalSeparator);
  return analysis.kind === 'valid' ? Number(analysis.canonicalText) : null;
}

/** Formats `value` for editing: no grouping, and text that `parseDecimal` reads back unchanged. */
export function formatDecimalInput(
  value: number,
  decimalSeparator: DecimalSeparator,
  fractionDigitCount?: number,
): string {
  const text = fractionDigitCount === undefined ? String(value) : value.toFixed(fractionDigitCount);
  return text.replace('.', decimalSeparator);
}
