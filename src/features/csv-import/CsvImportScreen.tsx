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
  const screenProps = { title: `Import ${recordType}`, onBack: navigation.goBack };

  if (summary) {
    return <ResultStep {...screenProps} kind={kind} summary={summary} />;
  }
  if (file) {
    return (
      <PreviewStep
        key={file.id}
        {...screenProps}
        file={file}
        onChooseFile={chooseFile}
        onImported={setSummary}
      />
    );
  }
  return <FileStep {...screenProps} kind={kind} refusal={refusal} onChooseFile={chooseFile} />;
}
