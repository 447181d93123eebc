import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionFooter } from '@/components/ActionFooter';
import { CardRow } from '@/components/CardRow';
import { IconTile } from '@/components/IconTile';
import { NoticeBanner } from '@/components/NoticeBanner';
import { ScrollBody } from '@/components/ScrollBody';
import { useAdapters } from '@/context/AdaptersContext';
import { useFeedback } from '@/context/FeedbackContext';
import { BACKUP_MIME_TYPE } from '@/domain/backup';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useFormatter } from '@/hooks/useFormatter';
import type { ExportedBackup } from '@/services/backup/exportBackup';
import { deleteTemporaryPath } from '@/services/temporaryFiles';
import { useMarkBackupSavedMutation, useSaveBackupMutation } from '@/store/backupApi';
import { MissingMediaList } from '../shared/MissingMediaList';
import { RecordCountTable } from '../shared/RecordCountTable';

export function ExportedFile({ backup }: { backup: ExportedBackup }) {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const { documentSharer, fileStorage } = useAdapters();
  const { requestConfirmation, showMessage } = useFeedback();
  const { formatFileSize } = useFormatter();
  const [saveBackup] = useSaveBackupMutation();
  const [markBackupSaved] = useMarkBackupSavedMutation();
  const { zipPath } = backup;

  // A share target reads the file after the sheet has closed. A file that may be in use is left to the next launch.
  const isFileInUseRef = useRef(false);
  useEffect(
    () => () => {
      if (!isFileInUseRef.current) deleteTemporaryPath(fileStorage, zipPath);
    },
    [fileStorage, zipPath]
  );

  async function saveFile(): Promise<boolean> {
    const wasFileInUse = isFileInUseRef.current;
    isFileInUseRef.current = true;
    const isSaved = await saveBackup(backup).unwrap();
    isFileInUseRef.current = wasFileInUse;
    return isSaved;
  }

  async function shareFile(): Promise<boolean> {
    isFileInUseRef.current = true;
    const outcome = await documentSharer.shareFiles({ filePaths: [zipPath], mimeType: BACKUP_MIME_TYPE });
    if (outcome === 'dismissed') return false;
    // Android reports no outcome, and iOS also reports Copy as completed.
    const isSaved = await requestConfirmation({
      title: t('backup.export.confirmShare.title'),
      message: t('backup.export.confirmShare.message'),
      confirmLabel: t('backup.export.confirmShare.confirm'),
      cancelLabel: t('backup.export.confirmShare.cancel'),
    });
    if (isSaved) await markBackupSaved(backup).unwrap();
    return isSaved;
  }

  const [deliverFile, isDelivering] = useAsyncAction(async (transferFile: () => Promise<boolean>) => {
    if (!(await transferFile())) return;
    showMessage(t('backup.export.saved'));
    closeScreen();
  });

  return (
    <>
      <ScrollBody>
        <CardRow
          leading={<IconTile icon="folder-zip-outline" tone="success" />}
          title={zipPath.slice(zipPath.lastIndexOf('/') + 1)}
          subtitle={formatFileSize(backup.sizeBytes)}
        />
        <NoticeBanner tone="info" message={t('backup.export.notSaved')} />
        <MissingMediaList missingMedia={backup.missingMedia} />
        <RecordCountTable counts={backup.counts} />
      </ScrollBody>
      <ActionFooter
        secondary={{ label: t('common.share'), onPress: () => deliverFile(shareFile) }}
        primary={{
          label: t('backup.export.save'),
          icon: 'content-save-outline',
          isBusy: isDelivering,
          onPress: () => deliverFile(saveFile),
        }}
      />
    </>
  );
}
