import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionFooter } from '@/components/ActionFooter';
import { EmptyListView } from '@/components/EmptyListView';
import { ProgressView } from '@/components/ProgressView';
import { Screen } from '@/components/Screen';
import { TitleBar } from '@/components/TitleBar';
import { useAdapters } from '@/context/AdaptersContext';
import { useFeedback } from '@/context/FeedbackContext';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useCancellableTask } from '@/hooks/useCancellableTask';
import { translateError } from '@/lang/translateError';
import type { ScreenProps } from '@/navigation/types';
import type { StagedBackup } from '@/services/backup/stageBackup';
import { deleteTemporaryPath } from '@/services/temporaryFiles';
import { useRestoreBackupMutation, useStageBackupMutation } from '@/store/backupApi';
import { BackupReview } from './BackupReview';

export function BackupImportScreen({ navigation }: ScreenProps<'BackupImport'>) {
  const { t } = useTranslation();
  const { documentPicker, fileStorage } = useAdapters();
  const { showMessage } = useFeedback();
  const task = useCancellableTask();
  const [stageBackup] = useStageBackupMutation();
  const [restoreBackup, { isSuccess: isRestored }] = useRestoreBackupMutation();
  const [backup, setBackup] = useState<StagedBackup>();
  const isRunning = task.percent !== null;

  const [chooseFile, isChoosing] = useAsyncAction(async () => {
    const [file] = await documentPicker.pickDocuments();
    if (!file) return;
    // A screen that was left during the copy runs no task.
    if (!navigation.isFocused()) return deleteTemporaryPath(fileStorage, file.path);
    await task.runTask(async (options) => setBackup(await stageBackup({ zipPath: file.path, ...options }).unwrap()));
  });

  function replaceData(stagedBackup: StagedBackup): Promise<void> {
    return task.runTask((options) =>
      restoreBackup({ backup: stagedBackup, ...options })
        .unwrap()
        .finally(() => setBackup(undefined))
    );
  }

  useEffect(
    () => () => {
      if (backup) deleteTemporaryPath(fileStorage, backup.stagingDirectory);
    },
    [backup, fileStorage]
  );

  useEffect(() => {
    if (!isRestored || isRunning) return;
    showMessage(t('backup.import.done'));
    // New routes drop the filters and selections that refer to the replaced records.
    navigation.reset({ routes: [{ name: 'Tabs' }] });
  }, [isRestored, isRunning, navigation, showMessage, t]);

  function renderContent() {
    if (task.percent !== null) {
      return (
        <ProgressView
          icon="backup-restore"
          title={t(backup ? 'backup.import.restoring' : 'backup.import.checking')}
          message={t('backup.keepOpen')}
          percent={task.percent}
          isCancelling={task.isCancelling}
          onCancel={task.cancelTask}
        />
      );
    }
    if (backup) return <BackupReview backup={backup} onConfirm={() => replaceData(backup)} />;
    return (
      <>
        {task.error ? (
          <EmptyListView
            icon="alert-circle-outline"
            tone="error"
            title={t('backup.import.failed')}
            message={translateError(t, task.error)}
          />
        ) : (
          <EmptyListView
            icon="backup-restore"
            title={t('backup.import.heading')}
            message={t('backup.import.message')}
          />
        )}
        <ActionFooter primary={{ label: t('backup.import.choose'), isBusy: isChoosing, onPress: chooseFile }} />
      </>
    );
  }

  return (
    <Screen>
      <TitleBar title={t('backup.import.title')} />
      {renderContent()}
    </Screen>
  );
}
