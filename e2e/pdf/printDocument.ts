import { PAGE_MARGIN_POINTS, PAPER_DIMENSIONS } from '@/domain/documentOptions';
import { renderQuoteHtml } from '@/pdf/renderQuoteHtml';

/** Prints as the phones do: `css` takes its margins from the HTML, and `native` from the print options. */
export async function printDocument(page, quoteDocument, pageMarginMode = 'css') {
  const { width, height } = PAPER_DIMENSIONS[quoteDocument.quote.paperSize];
  const margin = `${pageMarginMode === 'native' ? PAGE_MARGIN_POINTS / 72 : 0}in`;
  await page.setContent(renderQuoteHtml(quoteDocument, { pageMarginMode }));
  return page.pdf({
    width: `${width / 72}in`,
    height: `${height / 72}in`,
    margin: { top: margin, right: margin, bottom: margin, left: margin },
  });
}

/** Returns a PNG in base64: dark rings on a transparent background. */
export function drawLogo(page, size = { width: 240, height: 240 }) {
  return page.evaluate(({ width, height }) => {
    const canvas = Object.assign(document.createElement('canvas'), { width, height });
    const context = Object.assign(canvas.getContext('2d'), { strokeStyle: '#1e293b', lineWidth: 18 });
    for (const scale of [0.45, 0.28, 0.1]) {
      context.beginPath();
      context.ellipse(width / 2, height / 2, width * scale, height * scale, 0, 0, 2 * Math.PI);
      context.stroke();
    }
    return canvas.toDataURL().split(',')[1];
  }, size);
}
