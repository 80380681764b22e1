import type { PdfService } from '@/device/pdf';

import { addExportedFile, getExportedFile } from './exportedFiles';

/** A web page cannot render HTML to a PDF file, so this exports the HTML itself, as `<fileName>.html`. */
export const browserPdf: PdfService = {
  pageMarginMode: 'css',

  createPdf: async ({ html, fileName }) =>
    addExportedFile(new File([html], `${fileName}.html`, { type: 'text/html' })),

  async printPdf(uri) {
    const frame = document.createElement('iframe');
    frame.hidden = true;
    frame.sandbox.add('allow-same-origin', 'allow-modals');
    frame.srcdoc = await getExportedFile(uri).text();
    await new Promise((resolve) => {
      frame.addEventListener('load', resolve);
      document.body.append(frame);
    });
    // print() blocks until the dialog closes, and does not report a cancellation.
    frame.contentWindow?.print();
    frame.remove();
    return 'printed';
  },
};
