import type { PaperSize } from '@/domain/documentOptions';

export interface PdfRequest {
  html: string;
  /** Already sanitized, with its extension. */
  fileName: string;
  paperSize: PaperSize;
}

export interface PdfService {
  /** `css`: the HTML must set its margins with `@page`. `native`: it must contain no `@page` rule (iOS). */
  pageMarginMode: 'css' | 'native';
  /** Returns the file's URI. Rejects on failure, and on a timeout. */
  createPdf(request: PdfRequest): Promise<string>;
  printPdf(uri: string): Promise<'printed' | 'cancelled'>;
}
