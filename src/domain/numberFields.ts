import { z } from 'zod/v3';

import { type CurrencyCode, getFractionDigitCount } from './currency';
import { analyzeDecimal, type DecimalSeparator, formatDecimalInput } from './decimal';
import {
  MAX_DECIMAL_PLACES,
  MAX_PRICE_FACTOR,
  MAX_QUANTITY,
  MAX_SEQUENCE_NUMBER,
  MAX_UNIT_PRICE_MINOR,
  MAX_VALIDITY_DAYS,
  MIN_PRICE_FACTOR,
} from './limits';
import { convertToMajor, convertToMinor } from './money';

// Each schema here turns the text of a form field into a number, or into an error that says how to fix it.

interface NumberRule {
  minimum: number;
  maximum: number;
  maxDecimalPlaces: number;
}

function createNumberField(
  { minimum, maximum, maxDecimalPlaces }: NumberRule,
  decimalSeparator: DecimalSeparator,
) {
  const formatBound = (bound: number) => formatDecimalInput(bound, decimalSeparator);

  return z.string().transform((text, context) => {
    const reject = (message: string) => {
      context.addIssue({ code: 'custom', message });
      return z.NEVER;
    };
    const analysis = analyzeDecimal(text, decimalSeparator);
    if (analysis.kind === 'invalid') {
      return reject(`Enter a number, such as ${maxDecimalPlaces === 0 ? '12' : formatBound(12.5)}.`);
    }
    if (analysis.kind === 'ambiguous') {
      const { integerDigits, trailingDigits } = analysis;
      return reject(
        `Write ${integerDigits}${trailingDigits} for thousands, or ${integerDigits}${decimalSeparator}${trailingDigits} for decimals.`,
      );
    }
    if (analysis.decimalPlaceCount > maxDecimalPlaces) {
      return reject(
        maxDecimalPlaces === 0 ? 'Enter a whole number.' : `Use at most ${maxDecimalPlaces} decimal places.`,
      );
    }
    const value = Number(analysis.canonicalText);
    if (value < minimum || value > maximum) {
      return reject(`Enter a number from ${formatBound(minimum)} to ${formatBound(maximum)}.`);
    }
    return value;
  });
}

export function createQuantityField(decimalSeparator: DecimalSeparator) {
  return createNumberField(
    { minimum: 0.001, maximum: MAX_QUANTITY, maxDecimalPlaces: MAX_DECIMAL_PLACES },
    decimalSeparator,
  );
}

export function createPercentField(decimalSeparator: DecimalSeparator) {
  return createNumberField(
    { minimum: 0, maximum: 100, maxDecimalPlaces: MAX_DECIMAL_PLACES },
    decimalSeparator,
  );
}

export function createPriceFactorField(decimalSeparator: DecimalSeparator) {
  return createNumberField(
    { minimum: MIN_PRICE_FACTOR, maximum: MAX_PRICE_FACTOR, maxDecimalPlaces: MAX_DECIMAL_PLACES },
    decimalSeparator,
  );
}

export function createValidityDaysField(decimalSeparator: DecimalSeparator) {
  return createNumberField({ minimum: 0, maximum: MAX_VALIDITY_DAYS, maxDecimalPlaces: 0 }, decimalSeparator);
}

export function createSequenceNumberField(decimalSeparator: DecimalSeparator) {
  return createNumberField(
    { minimum: 1, maximum: MAX_SEQUENCE_NUMBER, maxDecimalPlaces: 0 },
    decimalSeparator,
  );
}

/** The output is in minor units of `currency`. */
export function createMoneyField(
  currency: CurrencyCode,
  decimalSeparator: DecimalSeparator,
  maximumMinor = MAX_UNIT_PRICE_MINOR,
) {
  const rule = {
    minimum: 0,
    maximum: convertToMajor(maximumMinor, currency),
    maxDecimalPlaces: getFractionDigitCount(currency),
  };
  return createNumberField(rule, decimalSeparator).transform((amountMajor) =>
    convertToMinor(amountMajor, currency),
  );
}

/** Formats `amountMinor` as the text of a money field: "65.00", without symbol or grouping. */
export function formatMoneyInput(
  amountMinor: number,
  currency: CurrencyCode,
  decimalSeparator: DecimalSeparator,
): string {
  return formatDecimalInput(
    convertToMajor(amountMinor, currency),
    decimalSeparator,
    getFractionDigitCount(currency),
  );
}

/** Returns `field` with empty text read as 0. */
export function treatEmptyAsZero(field: z.ZodType<number, z.ZodTypeDef, string>) {
  return z
    .string()
    .transform((text) => text.trim() || '0')
    .pipe(field);
}
