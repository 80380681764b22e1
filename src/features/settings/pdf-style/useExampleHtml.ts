import { useMemo } from 'react';

import type { Company } from '@/domain/company';
import type { Template } from '@/domain/documentOptions';
import { useQuoteHtml } from '@/features/common/useQuoteHtml';
import { useFormatters } from '@/hooks/useFormatters';

import { createExampleDocument } from './createExampleDocument';

/** The company with the form's unsaved style applied, and its logo. */
export interface ExampleSource {
  company: Company;
  logoBase64: string | null;
}

export function useExampleHtml({ company, logoBase64 }: ExampleSource, template: Template): string {
  const { getToday } = useFormatters();
  const exampleDocument = useMemo(
    () => createExampleDocument({ ...company, defaultTemplate: template }, logoBase64, getToday()),
    [company, template, logoBase64, getToday],
  );
  return useQuoteHtml(exampleDocument);
}
