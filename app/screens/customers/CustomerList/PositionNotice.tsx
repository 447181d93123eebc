import { useTranslation } from 'react-i18next';
import { NoticeBanner } from '@/components/NoticeBanner';
import { useAdapters } from '@/context/AdaptersContext';
import type { PositionStatus } from '@/hooks/usePosition';

/** Explains why the list is not sorted by distance. */
export function PositionNotice({ status, onRetry }: { status: PositionStatus; onRetry(): void }) {
  const { t } = useTranslation();
  const { permissionManager } = useAdapters();
  switch (status) {
    case 'loading':
      return <NoticeBanner tone="info" icon="crosshairs-gps" message={t('customers.findingPosition')} />;
    case 'denied':
      return (
        <NoticeBanner
          icon="map-marker-off-outline"
          message={t('permissions.location.reason')}
          action={{ label: t('permissions.openSettings'), onPress: () => permissionManager.openSettings() }}
        />
      );
    case 'unavailable':
      return (
        <NoticeBanner
          icon="crosshairs-question"
          message={t('errors.positionUnavailable')}
          action={{ label: t('common.retry'), onPress: onRetry }}
        />
      );
    default:
      return null;
  }
}
