import { useIsFocused, useNavigation } from '@react-navigation/native';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { useTranslation } from 'react-i18next';
import { GroupRow, RowGroup } from '@/components/RowGroup';
import { parseCalendarDate } from '@/domain/calendarDate';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useToday';
import { useGetStorageUsageQuery } from '@/store/backupApi';
import { useSettings } from '@/store/settingsApi';

// Measuring lists every media file, so it is repeated only on a later visit to the tab.
const USAGE_MAX_AGE_SEC = 60;

export function DataRows() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatFileSize } = useFormatter();
  const { lastBackupAt } = useSettings();
  const today = useToday();
  const { data: usage } = useGetStorageUsageQuery(undefined, {
    skip: !useIsFocused(),
    refetchOnMountOrArgChange: USAGE_MAX_AGE_SEC,
  });

  function describeBackupAge(): string {
    if (!lastBackupAt) return t('backup.age.never');
    const dayCount = differenceInCalendarDays(parseCalendarDate(today), new Date(lastBackupAt));
    return dayCount <= 0 ? t('backup.age.today') : t('backup.age.days', { count: dayCount });
  }

  return (
    <RowGroup>
      <GroupRow
        hasIconTile
        icon="tray-arrow-up"
        label={t('backup.export.title')}
        value={describeBackupAge()}
        onPress={() => navigation.navigate('BackupExport')}
      />
      <GroupRow
        hasIconTile
        icon="backup-restore"
        label={t('backup.import.title')}
        onPress={() => navigation.navigate('BackupImport')}
      />
      <GroupRow
        hasIconTile
        icon="chart-donut"
        label={t('settings.storage.title')}
        value={usage && formatFileSize(usage.databaseBytes + usage.mediaBytes)}
        onPress={() => navigation.navigate('Storage')}
      />
    </RowGroup>
  );
}
