import { StyleSheet, View } from 'react-native';

import type { Backup } from '@/backup/backupFormat';
import { type DataSummary, summarizeBackup } from '@/backup/summarizeRestore';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/sheets/Sheet';
import { useFormatters } from '@/hooks/useFormatters';
import { spacing } from '@/theme/tokens';

import { SummaryColumn } from './SummaryColumn';

interface RestoreSheetProps {
  backup: Backup;
  /** What the restore replaces. Unknown when the database cannot be opened. */
  currentSummary?: DataSummary;
  /** Says what happens to the data on this device. */
  message: string;
  /** The button ignores further presses until the promise settles. */
  onConfirm: () => Promise<void>;
  onClose: () => void;
}

export function RestoreSheet({ backup, currentSummary, message, onConfirm, onClose }: RestoreSheetProps) {
  const { formatTimestamp } = useFormatters();

  function confirmRestore() {
    onClose();
    return onConfirm();
  }

  return (
    <Sheet
      title="Restore this backup?"
      onClose={onClose}
      footer={
        <>
          <Button label="Replace my data" variant="destructive" onPress={confirmRestore} />
          <Button label="Cancel" variant="plain" onPress={onClose} />
        </>
      }
    >
      <AppText color="secondaryText">Backup date: {formatTimestamp(backup.createdAt)}</AppText>
      <View style={styles.columns}>
        <SummaryColumn title="In the backup" color="accent" summary={summarizeBackup(backup)} />
        {currentSummary && <SummaryColumn title="On this device" color="neutral" summary={currentSummary} />}
      </View>
      <AppText variant="small" color="secondaryText">
        {message}
      </AppText>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
