import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PinMap } from '@/components/PinMap';
import { QueryScreen } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { TitleBar } from '@/components/TitleBar';
import { SPACING } from '@/config/theme';
import type { RoundStop } from '@/domain/round';
import type { ScreenProps } from '@/navigation/types';
import { useGetRoundQuery } from '@/store/roundApi';
import { joinDefined } from '@/utils/joinDefined';
import { buildStopPins } from '../shared/stopPins';

/** Pans and zooms, which the map inside the scrolling stop list cannot. */
export function RoundMapScreen({ route }: ScreenProps<'RoundMap'>) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const roundQuery = useGetRoundQuery(route.params.roundId);

  function describeStops(stops: RoundStop[]): string {
    const unlocatedCount = stops.filter(({ customer }) => !customer.pin).length;
    return joinDefined([
      t('rounds.stopCount', { count: stops.length }),
      unlocatedCount > 0 && t('rounds.unlocatedCount', { count: unlocatedCount }),
    ]);
  }

  return (
    <QueryScreen title={t('rounds.title')} query={roundQuery}>
      {({ name, stops }) => (
        <Screen isWide>
          <TitleBar title={name} subtitle={describeStops(stops)} />
          <PinMap
            hasRoute
            isInteractive
            pins={buildStopPins(stops)}
            style={[styles.map, { marginBottom: SPACING.page + bottom }]}
          />
        </Screen>
      )}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({ map: { flex: 1, marginHorizontal: SPACING.page } });
