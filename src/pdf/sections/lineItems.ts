import { formatMoney, formatNumber } from '@/domain/formatting';
import { isCountedInTotal, type LineItem } from '@/domain/lineItem';
import type { QuoteContent } from '@/domain/quote';
import { calculateLineTotal, calculateTotals } from '@/domain/totals';

import { html, type HtmlValue, type SafeHtml } from '../html';
import type { DocumentLabels } from '../labels';
import { getPageBreakClass, renderParagraph } from './text';

// Rows are blocks, because iOS splits table rows across pages. Column widths are therefore calculated here,
// and each row reads as quantity × unit price, since the column headings do not repeat on later pages.

const CHARACTER_WIDTH_PIXELS = 7.6;
const MIN_COLUMN_WIDTH_PIXELS = 84;

interface FormattedLineItem {
  lineItem: LineItem;
  unitPrice: string;
  amount: string;
}

function calculateColumnWidth(cellTexts: string[]): number {
  const cellWidths = cellTexts.map((text) => Math.ceil(text.length * CHARACTER_WIDTH_PIXELS));
  return Math.max(MIN_COLUMN_WIDTH_PIXELS, ...cellWidths);
}

function renderRow(
  { lineItem, unitPrice, amount }: FormattedLineItem,
  quote: QuoteContent,
  labels: DocumentLabels,
): SafeHtml {
  const hasTax = quote.taxRate > 0 || quote.secondTaxRate > 0;
  const tags = [lineItem.packageName, hasTax && !lineItem.taxable && labels.notTaxed].filter(Boolean);
  return html`<div class="line-item ${getPageBreakClass(lineItem.description)}">
    <div class="columns">
      <div class="name">
        <span class="strong">${lineItem.name || labels.item}</span>
        ${tags.map((tag) => html`<span class="secondary">· ${tag}</span> `)}
      </div>
      <div class="quantity">${formatNumber(lineItem.quantity, quote.documentLocale)} ${lineItem.unit}</div>
      <div class="multiplication-sign">×</div>
      <div class="unit-price">${unitPrice}</div>
      <div class="amount">${amount}</div>
    </div>
    ${renderParagraph(lineItem.description, 'description secondary')}
  </div>`;
}

/** iOS ignores `break-after: avoid`, so the heading row shares an element with the first line. */
function renderTable(
  lineItems: LineItem[],
  title: string,
  quote: QuoteContent,
  labels: DocumentLabels,
): SafeHtml {
  const formatAmount = (amountMinor: number) =>
    formatMoney(amountMinor, quote.currency, quote.documentLocale);
  const formattedLineItems = lineItems.map((lineItem) => ({
    lineItem,
    unitPrice: formatAmount(lineItem.unitPriceMinor),
    amount: formatAmount(calculateLineTotal(lineItem)),
  }));
  const unitPriceWidth = calculateColumnWidth(formattedLineItems.map(({ unitPrice }) => unitPrice));
  const amountWidth = calculateColumnWidth(formattedLineItems.map(({ amount }) => amount));
  const columnWidths = `--unit-price-width: ${unitPriceWidth}px; --amount-width: ${amountWidth}px`;
  const [firstRow, ...otherRows] = formattedLineItems.map((line) => renderRow(line, quote, labels));

  return html`<section class="line-items" style="${columnWidths}">
    <div class="${getPageBreakClass(lineItems[0]?.description ?? '')}">
      <div class="columns column-headings label">
        <div class="name">${title}</div>
        <div class="quantity">${labels.quantity}</div>
        <div class="multiplication-sign"></div>
        <div class="unit-price">${labels.unitPrice}</div>
        <div class="amount">${labels.amount}</div>
      </div>
      ${firstRow ?? html`<div class="line-item secondary">${labels.noItems}</div>`}
    </div>
    ${otherRows}
  </section>`;
}

/** Renders the lines that count in the total, which include the optional lines that the client selected. */
export function renderCountedLineItems(quote: QuoteContent, labels: DocumentLabels): SafeHtml {
  return renderTable(quote.lineItems.filter(isCountedInTotal), labels.item, quote, labels);
}

/** Renders the uncounted lines and their sum, or nothing when there are none. */
export function renderOptionalLineItems(quote: QuoteContent, labels: DocumentLabels): HtmlValue {
  const lineItems = quote.lineItems.filter((lineItem) => !isCountedInTotal(lineItem));
  if (lineItems.length === 0) {
    return null;
  }
  const includesTax = quote.pricesIncludeTax && (quote.taxRate > 0 || quote.secondTaxRate > 0);
  const sum = formatMoney(calculateTotals(quote).optionalTotalMinor, quote.currency, quote.documentLocale);

  return html`<div class="optional-group">
    ${renderTable(lineItems, `${labels.optional} · ${labels.notIncludedInTotal}`, quote, labels)}
    <div class="optional-sum total-row">
      <span>${includesTax ? labels.beforeDiscountIncludingTax : labels.beforeDiscountAndTax}</span>
      <span class="amount strong">${sum}</span>
    </div>
  </div>`;
}
