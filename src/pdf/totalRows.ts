import { formatMoney, formatNumber } from '@/domain/formatting';
import type { QuoteContent } from '@/domain/quote';
import { calculateDeposit, calculateTotals } from '@/domain/totals';
import type { PortionType } from '@/domain/valueSchemas';

import { getDocumentLabels } from './labels';

export interface TotalRow {
  /** Unique within one quote's rows. */
  kind: 'subtotal' | 'discount' | 'tax' | 'secondTax' | 'total' | 'deposit' | 'balance';
  label: string;
  /** A discount has a minus sign. */
  formattedAmount: string;
}

/**
 * Returns the rows in print order and in the quote's `documentLocale`. The rows before `total` add up to it;
 * included taxes, the deposit and the balance follow it.
 */
export function getTotalRows(quote: QuoteContent): TotalRow[] {
  const { currency, documentLocale, pricesIncludeTax } = quote;
  const labels = getDocumentLabels(documentLocale);
  const totals = calculateTotals(quote);
  const { depositMinor, balanceMinor } = calculateDeposit(totals.totalMinor, quote);

  const createRow = (kind: TotalRow['kind'], label: string, amountMinor: number): TotalRow => ({
    kind,
    label,
    formattedAmount: (kind === 'discount' ? '−' : '') + formatMoney(amountMinor, currency, documentLocale),
  });
  const formatRateLabel = (label: string, percent: number) =>
    `${label} ${formatNumber(percent, documentLocale)}${labels.percentSuffix}`;
  const formatPortionLabel = (label: string, type: PortionType, value: number) =>
    type === 'percent' ? formatRateLabel(label, value) : label;
  const formatTaxLabel = (name: string, rate: number) =>
    (pricesIncludeTax ? `${labels.includes} ` : '') + formatRateLabel(name || labels.tax, rate);

  const discountLabel = formatPortionLabel(labels.discount, quote.discountType, quote.discountValue);
  const depositLabel = formatPortionLabel(labels.deposit, quote.depositType, quote.depositValue);
  const taxRows = [
    quote.taxRate > 0 && createRow('tax', formatTaxLabel(quote.taxName, quote.taxRate), totals.taxMinor),
    quote.secondTaxRate > 0 &&
      createRow('secondTax', formatTaxLabel(quote.secondTaxName, quote.secondTaxRate), totals.secondTaxMinor),
  ];
  const totalRow = createRow('total', `${labels.total} ${currency}`, totals.totalMinor);

  return [
    createRow('subtotal', labels.subtotal, totals.subtotalMinor),
    totals.discountMinor > 0 && createRow('discount', discountLabel, totals.discountMinor),
    ...(pricesIncludeTax ? [totalRow, ...taxRows] : [...taxRows, totalRow]),
    depositMinor > 0 && createRow('deposit', depositLabel, depositMinor),
    depositMinor > 0 && createRow('balance', labels.balance, balanceMinor),
  ].filter((row) => row !== false);
}
