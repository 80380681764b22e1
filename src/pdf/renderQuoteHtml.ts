import type { PdfService } from '@/device/pdf';
import type { Template } from '@/domain/documentOptions';
import type { QuoteDocument } from '@/domain/quoteDocument';

import { createBrandPalette } from './brandPalette';
import { html, SafeHtml } from './html';
import { getDocumentLabels, getHeadingLabel } from './labels';
import { renderAcceptance } from './sections/acceptance';
import { renderHeader } from './sections/header';
import { renderCountedLineItems, renderOptionalLineItems } from './sections/lineItems';
import { renderOverview } from './sections/overview';
import { renderSummary } from './sections/summary';
import { renderTextSection } from './sections/text';
import { createBaseStylesheet } from './stylesheets/base';
import { CLASSIC_STYLESHEET } from './stylesheets/classic';
import { MINIMAL_STYLESHEET } from './stylesheets/minimal';
import { MODERN_STYLESHEET } from './stylesheets/modern';
import { createPageStylesheet, getPageWidthPixels } from './stylesheets/page';

const TEMPLATE_STYLESHEETS: Record<Template, string> = {
  Classic: CLASSIC_STYLESHEET,
  Modern: MODERN_STYLESHEET,
  Minimal: MINIMAL_STYLESHEET,
};

/** Returns the self-contained HTML of both the preview and the PDF. */
export function renderQuoteHtml(
  quoteDocument: QuoteDocument,
  { pageMarginMode }: Pick<PdfService, 'pageMarginMode'>,
): string {
  const { quote, brandColor } = quoteDocument;
  const labels = getDocumentLabels(quote.documentLocale);
  const stylesheet =
    createBaseStylesheet(createBrandPalette(brandColor)) +
    TEMPLATE_STYLESHEETS[quote.template] +
    createPageStylesheet(quote.paperSize, pageMarginMode);
  const sections = [
    renderHeader(quoteDocument, labels),
    renderOverview(quoteDocument, labels),
    renderCountedLineItems(quote, labels),
    renderSummary(quoteDocument, labels),
    renderOptionalLineItems(quote, labels),
    renderTextSection(labels.notes, quote.notes),
    renderTextSection(labels.terms, quote.terms),
    renderAcceptance(quoteDocument, labels),
  ];

  return html`<!DOCTYPE html>
    <html lang="${quote.documentLocale}">
      <head>
        <meta charset="utf-8" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; img-src data:; style-src 'unsafe-inline'"
        />
        <meta name="viewport" content="width=${getPageWidthPixels(quote.paperSize)}" />
        <meta name="format-detection" content="telephone=no, date=no, address=no, email=no" />
        <title>${getHeadingLabel(quote.heading, labels)} ${quote.number}</title>
        ${new SafeHtml(`<style>${stylesheet}</style>`)}
      </head>
      <body>
        ${sections}
      </body>
    </html>`.markup;
}
