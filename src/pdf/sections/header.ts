import { joinNonEmpty } from '@/domain/formatting';
import type { QuoteDocument } from '@/domain/quoteDocument';

import { html, type SafeHtml } from '../html';
import { type DocumentLabels, getHeadingLabel } from '../labels';
import { renderParagraph } from './text';

export function renderHeader(
  { quote, company, logoBase64 }: QuoteDocument,
  labels: DocumentLabels,
): SafeHtml {
  const companyLines = [
    joinNonEmpty(company.addressLines, ', '),
    joinNonEmpty([company.contactName, company.phone]),
    joinNonEmpty([company.email, company.website]),
    company.taxId && `${labels.taxId} ${company.taxId}`,
  ];
  const logo =
    logoBase64 !== null && html`<img class="logo" alt="" src="data:image/png;base64,${logoBase64}" />`;

  return html`<header>
    <div class="company">
      <div class="brand">${logo}${renderParagraph(company.name, 'company-name')}</div>
      ${renderParagraph(joinNonEmpty(companyLines, '\n'), 'company-details')}
    </div>
    <div class="reference">
      <h1>${getHeadingLabel(quote.heading, labels)}</h1>
      ${renderParagraph(quote.number, 'strong')}
    </div>
  </header>`;
}
