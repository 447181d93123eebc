import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { NoticeBanner } from '@/components/NoticeBanner';
import { Touchable } from '@/components/Touchable';
import { LAYOUT } from '@/config/layout';
import { RADII, SIZES, SPACING, useColors } from '@/config/theme';
import { radiusSchema } from '@/domain/analysis';
import { useFormatter } from '@/hooks/useFormatter';
import type { usePosition } from '@/hooks/usePosition';
import { useSettingsAction } from '@/hooks/useSettingsAction';
import { NumberSheet } from './NumberSheet';

const DEFAULT_RADIUS_KM = 10;
const RADIUS_PRESETS_KM = [5, 10, 25, 50];

interface DistanceFilterProps {
  location: ReturnType<typeof usePosition>;
  radiusKm: number | null;
  onChange(radiusKm: number | null): void;
}

export function DistanceFilter({ location: { status, requestPosition }, radiusKm, onChange }: DistanceFilterProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatDistance } = useFormatter();
  const settingsAction = useSettingsAction();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isActive = radiusKm !== null && status !== 'denied';

  function applyRadius(nextRadiusKm: number) {
    onChange(nextRadiusKm);
    requestPosition();
  }

  function removeRadius() {
    setIsSheetOpen(false);
    onChange(null);
  }

  return (
    <>
      <Touchable
        disabled={status === 'denied'}
        onPress={() => setIsSheetOpen(true)}
        style={[styles.row, { backgroundColor: colors.card }]}
      >
        <Icon
          name={isActive ? 'near-me' : 'map-marker-radius-outline'}
          color={isActive ? 'primary' : 'secondaryText'}
        />
        <AppText weight="medium" style={LAYOUT.fill}>
          {isActive ? t('analyses.withinRadius', { radius: radiusKm }) : t('analyses.anyDistance')}
        </AppText>
        <AppText variant="label" weight="bold" color="primary">
          {t(isActive ? 'analyses.change' : 'analyses.limit')}
        </AppText>
      </Touchable>
      {status === 'denied' && (
        <NoticeBanner icon="crosshairs-off" message={t('analyses.locationDenied')} action={settingsAction} />
      )}
      {status === 'unavailable' && (
        <NoticeBanner
          icon="crosshairs-question"
          message={t('analyses.noFix')}
          action={{ label: t('common.retry'), onPress: requestPosition }}
        />
      )}
      {status === 'loading' && isActive && (
        <NoticeBanner icon="crosshairs-gps" tone="info" message={t('analyses.locating')} />
      )}
      {isSheetOpen && (
        <NumberSheet
          title={t('analyses.radiusTitle')}
          schema={radiusSchema}
          value={radiusKm ?? DEFAULT_RADIUS_KM}
          presets={RADIUS_PRESETS_KM}
          formatPreset={formatDistance}
          field={{ kind: 'decimal', label: t('analyses.radiusField'), suffix: 'km' }}
          removal={isActive ? { label: t('analyses.anyDistance'), onPress: removeRadius } : undefined}
          onConfirm={applyRadius}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.touchTarget,
    borderRadius: RADII.card,
    paddingHorizontal: SPACING.card,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.card,
  },
});
