import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import type { CsvKind } from '@/csv/csvFields';
import { formatCount, joinNonEmpty } from '@/domain/formatting';

import type { ImportSummary } from './useImportWrite';

interface ResultStepProps {
  title: string;
  onBack: () => void;
  kind: CsvKind;
  summary: ImportSummary;
}

export function ResultStep({ title, onBack, kind, summary }: ResultStepProps) {
  const { importedCount, presentCount, skippedCount } = summary;
  const remainderText = joinNonEmpty(
    [
      presentCount > 0 && `${formatCount(presentCount, 'row was', 'rows were')} already here.`,
      skippedCount > 0 && `${formatCount(skippedCount, 'row was', 'rows were')} skipped.`,
    ],
    '\n',
  );

  return (
    <Screen title={title} onBack={onBack} footer={<Button label="Done" onPress={onBack} />}>
      <ScreenScrollView>
        <EmptyState
          icon="check"
          title={`${formatCount(importedCount, kind)} imported`}
          message={remainderText || 'Every row in the file was added.'}
        />
      </ScreenScrollView>
    </Screen>
  );
}
