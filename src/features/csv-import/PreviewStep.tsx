import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { GroupedList } from '@/components/layout/GroupedList';
import { Screen } from '@/components/layout/Screen';
import { Notice } from '@/components/Notice';
import { ProgressBar } from '@/components/ProgressBar';
import { spacing } from '@/theme/tokens';

import { FileCard } from './FileCard';
import { GroupSelector } from './GroupSelector';
import { ImportButton } from './ImportButton';
import type { ImportPreview, PreviewGroup } from './importPreview';
import { PreviewRow } from './PreviewRow';
import { PriceQuestion } from './PriceQuestion';
import { ProgressStep } from './ProgressStep';
import type { CsvFile } from './useCsvFile';
import { useImportPreview } from './useImportPreview';
import { type ImportSummary, useImportWrite } from './useImportWrite';

interface PreviewStepProps {
  title: string;
  onBack: () => void;
  file: CsvFile;
  onChooseFile: () => Promise<void>;
  onImported: (summary: ImportSummary) => void;
}

function findFirstFilledGroup(preview: ImportPreview | undefined): PreviewGroup {
  return (['new', 'skipped', 'present'] as const).find((group) => preview?.groups[group].length) ?? 'new';
}

export function PreviewStep({ title, onBack, file, onChooseFile, onImported }: PreviewStepProps) {
  const { preview, ambiguousPrice, ...analysis } = useImportPreview(file.table);
  const importWrite = useImportWrite(onImported);
  const [chosenGroup, setChosenGroup] = useState<PreviewGroup>();
  const group = chosenGroup ?? findFirstFilledGroup(preview);

  const header = (
    <View style={styles.header}>
      <FileCard
        file={file}
        mapping={analysis.mapping}
        onChooseFile={onChooseFile}
        onChangeMapping={analysis.changeMapping}
      />
      {ambiguousPrice !== null && (
        <PriceQuestion
          priceText={ambiguousPrice}
          decimalSeparator={analysis.decimalSeparator}
          onChange={analysis.changeDecimalSeparator}
        />
      )}
      {analysis.failureMessage ? <Notice tone="warning" message={analysis.failureMessage} /> : null}
      {!preview && !analysis.failureMessage && (
        <ProgressBar label="Checking rows" fraction={analysis.progress} />
      )}
      {preview && <GroupSelector groups={preview.groups} selectedGroup={group} onSelect={setChosenGroup} />}
    </View>
  );

  if (importWrite.progress !== null) {
    return <ProgressStep title={title} kind={file.table.kind} progress={importWrite.progress} />;
  }
  return (
    <Screen
      title={title}
      onBack={onBack}
      footer={
        <>
          {importWrite.failureMessage ? <Notice tone="danger" message={importWrite.failureMessage} /> : null}
          <ImportButton kind={file.table.kind} preview={preview} onImport={importWrite.startImport} />
        </>
      }
    >
      <GroupedList
        header={header}
        items={preview?.groups[group] ?? []}
        renderItem={(item) => <PreviewRow item={item} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingTop: spacing.xs },
});
