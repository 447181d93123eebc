import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { MetricTile, MetricTileRow } from '@/components/MetricTile';
import { QueryView } from '@/components/QueryView';
import { GroupRow, RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { TitleBar } from '@/components/TitleBar';
import { useFormatter } from '@/hooks/useFormatter';
import { useGetStorageUsageQuery } from '@/store/backupApi';

export function StorageScreen() {
  const { t } = useTranslation();
  const { formatFileSize, formatNumber } = useFormatter();
  const usageQuery = useGetStorageUsageQuery(undefined, { refetchOnMountOrArgChange: true });
  return (
    <Screen>
      <TitleBar title={t('settings.storage.title')} />
      <QueryView query={usageQuery}>
        {({ databaseBytes, mediaBytes, mediaFileCount, freeBytes }) => (
          <ScrollBody>
            <MetricTileRow>
              <MetricTile
                icon="chart-donut"
                label={t('settings.storage.used')}
                value={formatFileSize(databaseBytes + mediaBytes)}
              />
              <MetricTile icon="cellphone" label={t('settings.storage.free')} value={formatFileSize(freeBytes)} />
            </MetricTileRow>
            <RowGroup>
              <GroupRow label={t('settings.storage.database')} value={formatFileSize(databaseBytes)} />
              <GroupRow label={t('settings.storage.media')} value={formatFileSize(mediaBytes)} />
              <GroupRow label={t('settings.storage.fileCount')} value={formatNumber(mediaFileCount)} />
            </RowGroup>
            <AppText variant="footnote" color="secondaryText">
              {t('settings.storage.hint')}
            </AppText>
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
