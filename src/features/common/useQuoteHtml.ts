import { useMemo } from 'react';

import type { QuoteDocument } from '@/domain/quoteDocument';
import { useDeviceServices } from '@/hooks/useDeviceServices';
import { renderQuoteHtml } from '@/pdf/renderQuoteHtml';

/** Returns the HTML that both the preview and the PDF use. */
export function useQuoteHtml(quoteDocument: QuoteDocument): string {
  const { pageMarginMode } = useDeviceServices().pdf;
  return useMemo(() => renderQuoteHtml(quoteDocument, { pageMarginMode }), [quoteDocument, pageMarginMode]);
}
