import { joinNonEmpty } from '@/domain/formatting';
import type { QuoteDocument } from '@/domain/quoteDocument';

import { html, type HtmlValue, type SafeHtml } from '../html';
import { type DocumentLabels, getHeadingLabel } from '../labels';
import { renderParagraph } from './text';

/** Renders nothing when there are no details and no logo, so that the heading moves to the left. */
function renderCompany({ company, logoBase64 }: QuoteDocument, labels: DocumentLabels): HtmlValue {
  const detailLines = [
    joinNonEmpty(company.addressLines, ', '),
    joinNonEmpty([company.contactName, company.phone]),
    joinNonEmpty([company.email, company.website]),
    company.taxId && `${labels.taxId} ${company.taxId}`,
  ];
  const details = renderParagraph(joinNonEmpty(detailLines, '\n'), 'company-details');
  const name = renderParagraph(company.name, 'company-name');
  const logo =
    logoBase64 !== null && html`<img class="logo" alt="" src="data:image/png;base64,${logoBase64}" />`;
  const brand = (logo || name) && html`<div class="brand">${logo}${name}</div>`;

  return (brand || details) && html`<div class="company">${brand}${details}</div>`;
}

export function renderHeader(quoteDocument: QuoteDocument, labels: DocumentLabels): SafeHtml {
  const { heading, number } = quoteDocument.quote;
  return html`<header>
    ${renderCompany(quoteDocument, labels)}
    <div class="reference">
      <h1>${getHeadingLabel(heading, labels)}</h1>
      ${renderParagraph(number, 'strong')}
    </div>
  </header>`;
}
