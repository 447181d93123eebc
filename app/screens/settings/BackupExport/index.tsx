import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionFooter } from '@/components/ActionFooter';
import { EmptyListView } from '@/components/EmptyListView';
import { ErrorView } from '@/components/ErrorView';
import { ProgressView } from '@/components/ProgressView';
import { Screen } from '@/components/Screen';
import { TitleBar } from '@/components/TitleBar';
import { convertToCalendarDate } from '@/domain/calendarDate';
import { useCancellableTask } from '@/hooks/useCancellableTask';
import { useFormatter } from '@/hooks/useFormatter';
import type { ExportedBackup } from '@/services/backup/exportBackup';
import { useExportBackupMutation } from '@/store/backupApi';
import { useSettings } from '@/store/settingsApi';
import { ExportedFile } from './ExportedFile';

export function BackupExportScreen() {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatter();
  const { lastBackupAt } = useSettings();
  const task = useCancellableTask();
  const [exportBackup] = useExportBackupMutation();
  const [backup, setBackup] = useState<ExportedBackup>();
  const createBackup = () => task.runTask((options) => exportBackup(options).unwrap().then(setBackup));

  function describeLastBackup(): string {
    if (!lastBackupAt) return t('backup.export.noBackup');
    const date = formatDate(convertToCalendarDate(new Date(lastBackupAt)));
    return t('backup.export.lastBackup', { date, time: formatTime(lastBackupAt) });
  }

  function renderContent() {
    if (task.percent !== null) {
      return (
        <ProgressView
          icon="tray-arrow-up"
          title={t('backup.export.running')}
          message={t('backup.keepOpen')}
          percent={task.percent}
          isCancelling={task.isCancelling}
          onCancel={task.cancelTask}
        />
      );
    }
    if (task.error) return <ErrorView title={t('backup.export.failed')} error={task.error} onRetry={createBackup} />;
    if (backup) return <ExportedFile backup={backup} />;
    return (
      <>
        <EmptyListView icon="tray-arrow-up" title={t('backup.export.heading')} message={t('backup.export.message')} />
        <ActionFooter primary={{ label: t('backup.export.start'), onPress: createBackup }} />
      </>
    );
  }

  return (
    <Screen>
      <TitleBar title={t('backup.export.title')} subtitle={describeLastBackup()} />
      {renderContent()}
    </Screen>
  );
}
