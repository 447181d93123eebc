import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActionFooter } from '@/components/ActionFooter';
import { CardRow } from '@/components/CardRow';
import { IconTile } from '@/components/IconTile';
import { NoticeBanner } from '@/components/NoticeBanner';
import { ScrollBody } from '@/components/ScrollBody';
import { useFeedback } from '@/context/FeedbackContext';
import { convertToCalendarDate } from '@/domain/calendarDate';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useFormatter } from '@/hooks/useFormatter';
import type { StagedBackup } from '@/services/backup/stageBackup';
import { MissingMediaList } from '../shared/MissingMediaList';
import { RecordCountTable } from '../shared/RecordCountTable';

export function BackupReview({ backup, onConfirm }: { backup: StagedBackup; onConfirm(): Promise<void> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requestConfirmation } = useFeedback();
  const { formatDate, formatTime } = useFormatter();
  const date = formatDate(convertToCalendarDate(new Date(backup.createdAt)), 'long');

  const [confirmReplacement] = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('backup.import.confirm.title'),
      message: t('backup.import.confirm.message', { date }),
      confirmLabel: t('backup.import.confirm.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await onConfirm();
  });

  return (
    <>
      <ScrollBody>
        <CardRow
          leading={<IconTile icon="folder-zip-outline" tone="success" />}
          title={t('backup.import.createdAt', { date })}
          subtitle={formatTime(backup.createdAt)}
        />
        {backup.newerOrderCount > 0 && (
          <NoticeBanner
            tone="error"
            icon="alert-outline"
            message={t('backup.import.newerOrders', { count: backup.newerOrderCount })}
            action={{ label: t('backup.import.exportFirst'), onPress: () => navigation.navigate('BackupExport') }}
          />
        )}
        <MissingMediaList missingMedia={backup.missingMedia} />
        <RecordCountTable counts={backup.counts} currentCounts={backup.currentCounts} />
      </ScrollBody>
      <ActionFooter primary={{ label: t('backup.import.replace'), onPress: confirmReplacement }} />
    </>
  );
}
