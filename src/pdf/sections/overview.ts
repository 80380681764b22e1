import { type ClientDetails, getClientName } from '@/domain/client';
import { formatLongDate, joinNonEmpty } from '@/domain/formatting';
import type { QuoteDocument } from '@/domain/quoteDocument';
import { calculateValidUntil } from '@/domain/validity';

import { html, type SafeHtml } from '../html';
import type { DocumentLabels } from '../labels';
import { renderLabel, renderParagraph } from './text';

function renderClient(client: ClientDetails, labels: DocumentLabels): SafeHtml {
  const addressLines = [client.company && client.contactName, client.address];
  const contactLines = [client.email, client.phone, client.taxId && `${labels.taxId} ${client.taxId}`];
  return html`<div class="address">
    ${renderLabel(labels.preparedFor)} ${renderParagraph(getClientName(client), 'strong')}
    ${renderParagraph(joinNonEmpty(addressLines, '\n'))}
    ${renderParagraph(joinNonEmpty(contactLines, '\n'), 'secondary')}
  </div>`;
}

/** Renders the client, the job site, the dates and the title. */
export function renderOverview({ quote, client }: QuoteDocument, labels: DocumentLabels): SafeHtml {
  const validUntil = calculateValidUntil(quote.issueDate, quote.validityDays);
  const jobSite =
    quote.jobSiteAddress !== '' &&
    html`<div class="address">${renderLabel(labels.jobSite)}${renderParagraph(quote.jobSiteAddress)}</div>`;

  return html`<section class="overview">
      ${client && renderClient(client, labels)}${jobSite}
      <div class="dates">
        <div>${renderLabel(labels.issued)}${formatLongDate(quote.issueDate, quote.documentLocale)}</div>
        <div class="strong">
          ${renderLabel(labels.validUntil)}${formatLongDate(validUntil, quote.documentLocale)}
        </div>
      </div>
    </section>
    ${quote.title !== '' && html`<h2>${quote.title}</h2>`}`;
}
