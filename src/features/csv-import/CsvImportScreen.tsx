import { useState } from 'react';

import type { StackScreenProps } from '@/navigation/routes';

import { FileStep } from './FileStep';
import { PreviewStep } from './PreviewStep';
import { ResultStep } from './ResultStep';
import { useCsvFile } from './useCsvFile';
import type { ImportSummary } from './useImportWrite';

export function CsvImportScreen({ route, navigation }: StackScreenProps<'CsvImport'>) {
  const { recordType } = route.params;
  const kind = recordType === 'clients' ? 'client' : 'service';
  const { file, refusal, chooseFile } = useCsvFile(kind);
  const [summary, setSummary] = useState<ImportSummary>();
  const frame = { title: `Import ${recordType}`, onBack: navigation.goBack };

  if (summary) {
    return <ResultStep {...frame} kind={kind} summary={summary} />;
  }
  if (file) {
    return (
      <PreviewStep key={file.id} {...frame} file={file} onChooseFile={chooseFile} onImported={setSummary} />
    );
  }
  return <FileStep {...frame} kind={kind} refusal={refusal} onChooseFile={chooseFile} />;
}
