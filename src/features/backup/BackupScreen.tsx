import { usePreventRemove } from '@react-navigation/native';

import { Button } from '@/components/Button';
import { Screen } from '@/components/layout/Screen';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { ProgressBar } from '@/components/ProgressBar';
import { ReadFallback } from '@/components/ReadFallback';
import type { Repositories } from '@/database/openRepositories';
import { useProgress } from '@/features/common/restore/useProgress';
import { useRead } from '@/hooks/useRead';
import type { StackScreenProps } from '@/navigation/routes';

import { BackupFacts } from './BackupFacts';
import { BackupStatusCard } from './BackupStatusCard';
import { RestoreSection } from './RestoreSection';
import { useBackupExport } from './useBackupExport';

const readBackupState = ({ backupState }: Repositories) => backupState.getBackupState();

export function BackupScreen({ navigation }: StackScreenProps<'Backup'>) {
  const stateRead = useRead(readBackupState);
  const { progress, runWithProgress } = useProgress();
  const { shareBackup, saveBackupToDirectory, canSaveToDirectory } = useBackupExport(runWithProgress);
  const isRunning = progress !== null;
  // An edit on another screen would miss the backup, or be overwritten by the restore.
  usePreventRemove(isRunning, () => undefined);

  const footer = progress ? (
    <ProgressBar {...progress} />
  ) : (
    <>
      <Button label="Back up now" icon="share" onPress={shareBackup} />
      {canSaveToDirectory && (
        <Button label="Save to a folder" icon="folder" variant="tinted" onPress={saveBackupToDirectory} />
      )}
    </>
  );

  return (
    <Screen title="Backup and restore" onBack={isRunning ? undefined : navigation.goBack} footer={footer}>
      <ScreenScrollView>
        {stateRead.data ? (
          <>
            <BackupStatusCard backupState={stateRead.data} />
            <BackupFacts />
            <RestoreSection
              restoredAt={stateRead.data.restoredAt}
              isDisabled={isRunning}
              runWithProgress={runWithProgress}
            />
          </>
        ) : (
          <ReadFallback read={stateRead} />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
