import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Notice } from '@/components/Notice';
import { RowText } from '@/components/RowText';
import type { BackupState } from '@/database/backupStateRepository';
import { describeLastBackup } from '@/features/common/describeLastBackup';
import { useFormatters } from '@/hooks/useFormatters';
import { spacing } from '@/theme/tokens';

interface BackupStatusCardProps {
  backupState: BackupState;
}

export function BackupStatusCard({
  backupState: { lastBackupAt, hasChangesSinceBackup },
}: BackupStatusCardProps) {
  const { getToday, formatTimestamp } = useFormatters();
  return (
    <Card isPadded>
      <View style={styles.row}>
        <IconTile icon="archive" isSolid />
        <RowText
          title={describeLastBackup(lastBackupAt, getToday())}
          subtitle={lastBackupAt ? formatTimestamp(lastBackupAt) : 'Your data is only on this device.'}
        />
      </View>
      {hasChangesSinceBackup && <Notice tone="warning" message="You have changes that aren’t backed up." />}
      {!hasChangesSinceBackup && lastBackupAt !== null && (
        <Notice tone="success" message="Everything is backed up." />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
