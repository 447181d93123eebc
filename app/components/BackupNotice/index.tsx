import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import { NoticeBanner } from '@/components/NoticeBanner';
import { useAdapters } from '@/context/AdaptersContext';
import { getOverdueSigningRange } from '@/domain/backup';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useToday } from '@/hooks/useToday';
import { useHasOrderSignedInQuery } from '@/store/backupApi';
import { useSettings, useUpdateSettingsMutation } from '@/store/settingsApi';

/** Renders nothing unless a signed order has gone a week without a backup. A dismissal lasts a week. */
export function BackupNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clock } = useAdapters();
  const overdueRange = getOverdueSigningRange(useSettings(), useToday());
  const { currentData: isDue } = useHasOrderSignedInQuery(overdueRange ?? skipToken);
  const [updateSettings] = useUpdateSettingsMutation();
  const [dismissNotice] = useAsyncAction(() =>
    updateSettings({ backupNoticeDismissedAt: clock.getCurrentTime().toISOString() }).unwrap()
  );

  if (!isDue) return null;
  return (
    <NoticeBanner
      icon="shield-alert-outline"
      message={t('backup.notice.message')}
      action={{ label: t('backup.notice.action'), onPress: () => navigation.navigate('BackupExport') }}
      onDismiss={dismissNotice}
    />
  );
}
