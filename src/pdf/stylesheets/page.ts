import type { PdfService } from '@/device/pdf';
import { PAGE_MARGIN_POINTS, PAPER_DIMENSIONS, type PaperSize } from '@/domain/documentOptions';

function convertPointsToPixels(points: number): number {
  return Math.floor((points * 96) / 72);
}

export function getPageWidthPixels(paperSize: PaperSize): number {
  return convertPointsToPixels(PAPER_DIMENSIONS[paperSize].width);
}

/** Gives the content the same width in CSS pixels in the preview, on Android and on iOS. */
export function createPageStylesheet(
  paperSize: PaperSize,
  pageMarginMode: PdfService['pageMarginMode'],
): string {
  const { width, height } = PAPER_DIMENSIONS[paperSize];
  const screenRule = `@media screen { body { padding: ${PAGE_MARGIN_POINTS}pt; } }`;

  if (pageMarginMode === 'native') {
    // WebKit prints a CSS pixel larger than Chromium's 0.75 pt, but scales wider content down to the page.
    // This min-width makes it scale to 0.75 pt, so the pages hold the same text on both platforms.
    const contentWidthPixels = convertPointsToPixels(width - 2 * PAGE_MARGIN_POINTS);
    return `${screenRule} @media print { body { min-width: ${contentWidthPixels}px; } }`;
  }
  // Android WebView before version 131 ignores the page number.
  return `${screenRule}
@page {
  size: ${width}pt ${height}pt;
  margin: ${PAGE_MARGIN_POINTS}pt;
  @bottom-right { content: counter(page) ' / ' counter(pages); font: 9px sans-serif; color: #475569; }
}`;
}
