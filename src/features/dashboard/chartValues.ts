import { formatNumber } from '@/domain/formatting';

const MIN_BAR_HEIGHT = 4;
const THOUSANDS_SUFFIXES = ['', 'k', 'M', 'B', 'T'];

/** Scales `values` so that the largest is `maxHeight`. A zero keeps a thin bar, which marks its month. */
export function calculateBarHeights(values: number[], maxHeight: number): number[] {
  const maxValue = Math.max(1, ...values);
  return values.map((value) => Math.max(MIN_BAR_HEIGHT, Math.round((value / maxValue) * maxHeight)));
}

/** Formats 18640.5 as "18.6k". Hermes lacks Intl's compact notation on iOS. */
export function formatCompactAmount(amountMajor: number, locale: string): string {
  let scaledAmount = amountMajor;
  let suffixIndex = 0;
  while (Math.round(scaledAmount) >= 1000 && suffixIndex < THOUSANDS_SUFFIXES.length - 1) {
    scaledAmount /= 1000;
    suffixIndex += 1;
  }
  const fractionDigitCount = suffixIndex > 0 && scaledAmount < 100 ? 1 : 0;
  return (
    formatNumber(Number(scaledAmount.toFixed(fractionDigitCount)), locale) + THOUSANDS_SUFFIXES[suffixIndex]
  );
}
