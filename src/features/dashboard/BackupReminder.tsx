import { Banner } from '@/components/Banner';
import { useWrite } from '@/hooks/useWrite';
import { useStackNavigation } from '@/navigation/routes';

interface BackupReminderProps {
  lastBackupAt: string | null;
}

export function BackupReminder({ lastBackupAt }: BackupReminderProps) {
  const navigation = useStackNavigation();
  const write = useWrite();
  return (
    <Banner
      icon="archive"
      title="Time for a backup"
      message={lastBackupAt ? 'Your latest work is only on this device.' : 'This device holds the only copy.'}
      onPress={() => navigation.navigate('Backup')}
      dismissal={{
        label: 'Dismiss backup reminder',
        onPress: () => write(({ backupState }) => backupState.dismissReminder()),
      }}
    />
  );
}
