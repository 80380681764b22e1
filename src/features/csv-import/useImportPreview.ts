import { useEffect, useState } from 'react';

import { type ColumnMapping, detectColumnMapping } from '@/csv/columnMapping';
import type { CsvTable } from '@/csv/csvTable';
import type { DecimalSeparator } from '@/domain/decimal';
import { getUserMessage } from '@/domain/RuleError';
import { useDataStore } from '@/hooks/dataStore';

import { createImportPreview, type ImportPreview, type PreviewRequest } from './importPreview';

interface Analysis {
  progress: number;
  preview?: ImportPreview;
  failureMessage?: string;
}

const FAILURE_MESSAGE = 'Couldn’t compare this file with what you already have. Choose it again to retry.';

/** Analyzes `table` under the detected mapping, and again after each correction or answer. */
export function useImportPreview(table: CsvTable) {
  const { repositories } = useDataStore();
  const [request, setRequest] = useState<PreviewRequest>(() => ({
    table,
    mapping: detectColumnMapping(table),
    decimalSeparator: undefined,
  }));
  const [analysis, setAnalysis] = useState<Analysis>({ progress: 0 });
  // An answered question stays on screen, although the new preview no longer has an ambiguous price.
  const [answeredPrice, setAnsweredPrice] = useState<string | null>(null);
  const ambiguousPrice = answeredPrice ?? analysis.preview?.ambiguousPrice ?? null;

  useEffect(() => {
    const controller = new AbortController();
    function updateAnalysis(nextAnalysis: Analysis) {
      if (!controller.signal.aborted) {
        setAnalysis(nextAnalysis);
      }
    }
    createImportPreview(repositories, request, {
      signal: controller.signal,
      onProgress: (progress) => updateAnalysis({ progress }),
    }).then(
      (preview) => updateAnalysis({ progress: 1, preview }),
      (error: unknown) =>
        updateAnalysis({ progress: 1, failureMessage: getUserMessage(error, FAILURE_MESSAGE) }),
    );
    return () => controller.abort();
  }, [repositories, request]);

  function changeRequest(changes: Partial<PreviewRequest>) {
    setRequest({ ...request, ...changes });
    setAnalysis({ progress: 0 });
  }

  function changeMapping(mapping: ColumnMapping) {
    const hasSamePriceColumn = mapping.price?.[0] === request.mapping.price?.[0];
    setAnsweredPrice(hasSamePriceColumn ? answeredPrice : null);
    changeRequest({ mapping, decimalSeparator: hasSamePriceColumn ? request.decimalSeparator : undefined });
  }

  function changeDecimalSeparator(decimalSeparator: DecimalSeparator) {
    setAnsweredPrice(ambiguousPrice);
    changeRequest({ decimalSeparator });
  }

  return { ...request, ...analysis, ambiguousPrice, changeMapping, changeDecimalSeparator };
}
