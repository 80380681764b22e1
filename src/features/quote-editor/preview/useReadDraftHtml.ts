import { useCallback } from 'react';

import type { Repositories } from '@/database/openRepositories';
import type { EditorDraft } from '@/domain/editorDraft';
import { createQuoteDocument } from '@/domain/quoteDocument';
import { useDeviceServices } from '@/hooks/useDeviceServices';
import { renderQuoteHtml } from '@/pdf/renderQuoteHtml';

/** Returns a function that renders unsaved content. A new quote shows its future number without taking it. */
export function useReadDraftHtml() {
  const { pageMarginMode } = useDeviceServices().pdf;

  return useCallback(
    async ({ company, clients, quotes }: Repositories, { quoteId, content }: EditorDraft) => {
      const savedQuote = await quotes.getQuote(quoteId);
      const number = savedQuote?.number ?? (await company.peekNextQuoteNumber(content.issueDate));
      const quoteDocument = createQuoteDocument({
        quote: { ...content, number },
        client: content.clientId === null ? null : await clients.getClient(content.clientId),
        company: await company.getCompany(),
        logoBase64: await company.getLogoBase64(),
      });
      return renderQuoteHtml(quoteDocument, { pageMarginMode });
    },
    [pageMarginMode],
  );
}
