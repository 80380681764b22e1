import { assertSafeFileName } from '@/device/assertSafeFileName';
import type { PdfRequest, PdfService } from '@/device/pdf';

export interface FakePdf extends PdfService {
  requests: PdfRequest[];
  printedUris: string[];
  createOutcome: 'created' | 'failed' | 'pending';
  printOutcome: 'printed' | 'cancelled' | 'failed' | 'pending';
}

export function createFakePdf(platform = 'ios'): FakePdf {
  const pdf: FakePdf = {
    requests: [],
    printedUris: [],
    createOutcome: 'created',
    printOutcome: 'printed',
    pageMarginMode: platform === 'ios' ? 'native' : 'css',

    async createPdf(request) {
      assertSafeFileName(request.fileName);
      pdf.requests.push(request);
      if (pdf.createOutcome === 'failed') throw new Error(`Rendering failed for ${request.fileName}`);
      if (pdf.createOutcome === 'pending') return new Promise(() => {});
      return `file:///cache/exports/${request.fileName}`;
    },

    async printPdf(uri) {
      pdf.printedUris.push(uri);
      if (pdf.printOutcome === 'failed') throw new Error(`Printing failed for ${uri}`);
      if (pdf.printOutcome === 'pending') return new Promise(() => {});
      return pdf.printOutcome;
    },
  };
  return pdf;
}
