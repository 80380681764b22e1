import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { ProgressBar } from '@/components/ProgressBar';
import type { CsvKind } from '@/csv/csvFields';

import { IMPORT_CONTENT } from './importContent';

interface ProgressStepProps {
  title: string;
  kind: CsvKind;
  progress: number;
}

export function ProgressStep({ title, kind, progress }: ProgressStepProps) {
  return (
    <Screen title={title} footer={<ProgressBar label="Importing" fraction={progress} />}>
      <ScreenScrollView>
        <EmptyState
          icon={IMPORT_CONTENT[kind].icon}
          title={`Adding your ${kind}s`}
          message="Keep the app open until this finishes."
        />
      </ScreenScrollView>
    </Screen>
  );
}
