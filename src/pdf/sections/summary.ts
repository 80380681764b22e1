import type { QuoteDocument } from '@/domain/quoteDocument';

import { html, type SafeHtml } from '../html';
import type { DocumentLabels } from '../labels';
import { getTotalRows } from '../totalRows';
import { isLongText, renderTextSection } from './text';

/** Renders the totals, with the payment details beside them, or below them when the details are long. */
export function renderSummary({ quote, company }: QuoteDocument, labels: DocumentLabels): SafeHtml {
  const paymentDetails = renderTextSection(labels.paymentDetails, company.paymentDetails);
  const hasLongPaymentDetails = isLongText(company.paymentDetails);
  const totalRows = getTotalRows(quote).map(
    ({ kind, label, formattedAmount }) =>
      html`<div class="total-row ${kind}">
        <span>${label}</span> <span class="amount">${formattedAmount}</span>
      </div>`,
  );

  return html`<div class="unbreakable">
      <section class="summary">
        <div class="totals">${totalRows}</div>
        ${!hasLongPaymentDetails && paymentDetails}
      </section>
    </div>
    ${hasLongPaymentDetails && paymentDetails}`;
}
