import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconTile } from '@/components/IconTile';
import { Screen } from '@/components/layout/Screen';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import type { CsvKind } from '@/csv/csvFields';

import { HintRow } from './HintRow';
import { IMPORT_CONTENT } from './importContent';
import type { FileRefusal } from './useCsvFile';

interface FileStepProps {
  title: string;
  onBack: () => void;
  kind: CsvKind;
  refusal?: FileRefusal;
  onChooseFile: () => Promise<void>;
}

export function FileStep({ title, onBack, kind, refusal, onChooseFile }: FileStepProps) {
  const { icon, heading, sourceHint, columnHint } = IMPORT_CONTENT[kind];
  return (
    <Screen
      title={title}
      onBack={onBack}
      footer={
        <Button
          label={refusal ? 'Choose another file' : 'Choose file'}
          icon="file-plus"
          onPress={onChooseFile}
        />
      }
    >
      <ScreenScrollView>
        {refusal ? (
          <>
            <ListGroup>
              <ListRow
                title={refusal.fileName ?? 'Your file'}
                subtitle="Nothing was imported"
                leading={<IconTile icon="file-text" />}
              />
            </ListGroup>
            <Notice tone="danger" message={refusal.message} />
          </>
        ) : (
          <EmptyState icon={icon} title={heading} message="You’ll see a preview first." />
        )}
        <ListGroup>
          <HintRow icon="file-text" title="Export a CSV file" text={sourceHint} />
          <HintRow icon="columns" title="Keep the row of column names" text={columnHint} />
        </ListGroup>
      </ScreenScrollView>
    </Screen>
  );
}
