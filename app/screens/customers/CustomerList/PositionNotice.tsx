import { useTranslation } from 'react-i18next';
import { NoticeBanner } from '@/components/NoticeBanner';
import type { PositionStatus } from '@/hooks/usePosition';
import { useSettingsAction } from '@/hooks/useSettingsAction';

/** Explains why the list is not sorted by distance. */
export function PositionNotice({ status, onRetry }: { status: PositionStatus; onRetry(): void }) {
  const { t } = useTranslation();
  const settingsAction = useSettingsAction();
  switch (status) {
    case 'loading':
      return <NoticeBanner tone="info" icon="crosshairs-gps" message={t('customers.findingPosition')} />;
    case 'denied':
      return (
        <NoticeBanner
          icon="map-marker-off-outline"
          message={t('permissions.location.reason')}
          action={settingsAction}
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
