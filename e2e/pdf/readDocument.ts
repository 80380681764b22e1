import { test } from '@playwright/test';
import { writeFile } from 'node:fs/promises';
import { extractText, getDocumentProxy } from 'unpdf';

import { printDocument } from './printDocument';

/** Prints `quoteDocument` into the test's output directory and reads it back. White space becomes one space. */
export async function readDocument(page, quoteDocument, pageMarginMode = 'css') {
  const pdfBytes = await printDocument(page, quoteDocument, pageMarginMode);
  await writeFile(test.info().outputPath('quote.pdf'), pdfBytes);

  const pdf = await getDocumentProxy(new Uint8Array(pdfBytes));
  const { text: rawPageTexts } = await extractText(pdf);
  const { width, height } = (await pdf.getPage(1)).getViewport({ scale: 1 });
  const pageTexts = rawPageTexts.map((pageText) => pageText.replace(/\s+/g, ' '));
  return {
    pageSize: { width, height },
    pageTexts,
    text: pageTexts.join(' '),
    // CJK fonts share one glyph between an ideograph and its radical, and PDF.js reports the radical.
    lines: rawPageTexts.flatMap((pageText) => pageText.normalize('NFKC').split('\n')),
  };
}
