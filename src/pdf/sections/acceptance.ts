import { formatLongDate } from '@/domain/formatting';
import type { QuoteDocument } from '@/domain/quoteDocument';
import { SIGNATURE_VIEW_BOX } from '@/domain/signature';

import { html, type HtmlValue, type SafeHtml } from '../html';
import type { DocumentLabels } from '../labels';
import { getPageBreakClass, renderLabel, renderParagraph } from './text';

function renderField(label: string, value: HtmlValue): SafeHtml {
  return html`<div class="field">
    <div class="field-value">${value}</div>
    ${renderLabel(label)}
  </div>`;
}

function renderSignature(pathData: string): SafeHtml {
  const { width, height } = SIGNATURE_VIEW_BOX;
  return html`<svg class="signature" viewBox="0 0 ${width} ${height}"><path d="${pathData}" /></svg>`;
}

/** Renders the signature or blank lines. The footer shares their element, so it is never alone on a page. */
export function renderAcceptance({ quote, company }: QuoteDocument, labels: DocumentLabels): SafeHtml {
  const signature = quote.signature ?? null;
  return html`<div class="${getPageBreakClass(company.footerText)}">
    <section class="acceptance unbreakable">
      ${renderField(labels.acceptedBy, signature && signature.signerName)}
      ${renderField(labels.signature, signature && renderSignature(signature.pathData))}
      ${renderField(labels.date, signature && formatLongDate(signature.signedOn, quote.documentLocale))}
    </section>
    ${renderParagraph(company.footerText, 'footer secondary')}
  </div>`;
}
