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

function findFirstNonEmptyGroup(groups: ImportPreview['groups'] | undefined): PreviewGroup {
  return (['new', 'skipped', 'present'] as const).find((group) => groups?.[group].length) ?? 'new';
}

export function PreviewStep({ title, onBack, file, onChooseFile, onImported }: PreviewStepProps) {
  const { preview, ambiguousPrice, ...analysis } = useImportPreview(file.table);
  const importWrite = useImportWrite(onImported);
  const [chosenGroup, setChosenGroup] = useState<PreviewGroup>();
  // Rows with an ambiguous price count as skipped until the question is answered, so no rows are listed before.
  const groups = preview?.ambiguousPrice === null ? preview.groups : undefined;
  const group = chosenGroup ?? findFirstNonEmptyGroup(groups);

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
      {groups && <GroupSelector groups={groups} selectedGroup={group} onSelect={setChosenGroup} />}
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
        items={groups?.[group] ?? []}
        renderItem={(item) => <PreviewRow item={item} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingTop: spacing.xs },
});
