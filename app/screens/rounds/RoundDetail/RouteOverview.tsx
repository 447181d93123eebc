import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { PillButton } from '@/components/PillButton';
import { PinMap } from '@/components/PinMap';
import { RoundButton } from '@/components/RoundButton';
import { LAYOUT } from '@/config/layout';
import { SPACING } from '@/config/theme';
import { useAdapters } from '@/context/AdaptersContext';
import { useFeedback } from '@/context/FeedbackContext';
import type { RoundStop } from '@/domain/round';
import { measureRoute, shortenRoute } from '@/domain/roundRoute';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useFormatter } from '@/hooks/useFormatter';
import { buildStopPins } from '../shared/stopPins';

const MAP_HEIGHT_RATIO = 0.25;

/** With the first stop fixed, fewer stops have only one sequence. */
const MIN_OPTIMIZABLE_STOP_COUNT = 3;

/** Distances are shown to 0.1 km, so a smaller saving would read as zero. */
const MIN_SAVING_KM = 0.05;

interface Optimization {
  previousStops: RoundStop[];
  /** The optimization can be undone for as long as the stops have this key. */
  scheduleKey: string;
  savingKm: number;
}

function buildScheduleKey(stops: RoundStop[]): string {
  return stops.map(({ id, plannedTime, status }) => `${id} ${plannedTime} ${status}`).join();
}

interface RouteOverviewProps {
  roundId: string;
  stops: RoundStop[];
  onSave(stops: RoundStop[]): Promise<boolean>;
}

/** The map, the length of the route, and "Shorten route" with its undo. */
export function RouteOverview({ roundId, stops, onSave }: RouteOverviewProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDistance } = useFormatter();
  const { showMessage } = useFeedback();
  const { PinMapView } = useAdapters();
  const mapHeight = useWindowDimensions().height * MAP_HEIGHT_RATIO;
  const [lastOptimization, setLastOptimization] = useState<Optimization | null>(null);
  const optimization = lastOptimization?.scheduleKey === buildScheduleKey(stops) ? lastOptimization : null;
  const pins = buildStopPins(stops);
  const plannedStopCount = stops.filter((stop) => stop.status === 'planned').length;
  const isInProgress = plannedStopCount > 0 && plannedStopCount < stops.length;
  const route = measureRoute(stops, plannedStopCount > 0 ? 'planned' : 'visited');

  const [optimizeRoute] = useAsyncAction(async () => {
    const shortenedStops = shortenRoute(stops);
    const savingKm = route.distanceKm - measureRoute(shortenedStops, 'planned').distanceKm;
    if (savingKm < MIN_SAVING_KM) return showMessage(t('rounds.route.alreadyShort'));
    setLastOptimization({ previousStops: stops, scheduleKey: buildScheduleKey(shortenedStops), savingKm });
    await onSave(shortenedStops);
  });

  function formatRouteDistance(distanceKm: number): string {
    const distance = formatDistance(distanceKm);
    return route.isApproximate ? t('rounds.route.approximate', { distance }) : distance;
  }

  if (pins.length === 0) return null;
  return (
    <View style={styles.overview}>
      <PinMap pins={pins} hasRoute style={PinMapView ? { height: mapHeight } : styles.mapNotice} />
      {PinMapView && (
        <View style={styles.expandButton}>
          <RoundButton
            icon="arrow-expand"
            label={t('rounds.route.openMap')}
            iconSize={18}
            background="background"
            onPress={() => navigation.navigate('RoundMap', { roundId })}
          />
        </View>
      )}
      {route.pointCount > 1 && (
        <View style={[LAYOUT.spreadRow, styles.summary]}>
          <View aria-live="polite" style={LAYOUT.shrink}>
            {optimization && (
              <AppText variant="footnote" weight="bold" color="success">
                {t('rounds.route.saving', { distance: formatRouteDistance(optimization.savingKm) })}
              </AppText>
            )}
            <AppText variant="caption" color="secondaryText">
              {t(isInProgress ? 'rounds.route.remaining' : 'rounds.route.total', {
                distance: formatRouteDistance(route.distanceKm),
              })}
            </AppText>
          </View>
          {optimization && (
            <PillButton
              isTinted
              icon="undo"
              label={t('common.undo')}
              onPress={() => onSave(optimization.previousStops)}
            />
          )}
          {!optimization && plannedStopCount > 0 && route.pointCount >= MIN_OPTIMIZABLE_STOP_COUNT && (
            <PillButton isTinted icon="auto-fix" label={t('rounds.route.shorten')} onPress={optimizeRoute} />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: SPACING.gap, paddingBottom: SPACING.gap },
  expandButton: { position: 'absolute', top: SPACING.gap, right: SPACING.gap },
  mapNotice: { minHeight: 96 },
  summary: { minHeight: 36, paddingLeft: 4 },
});
