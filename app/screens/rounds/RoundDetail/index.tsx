import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActionFooter } from '@/components/ActionFooter';
import { EmptyListView } from '@/components/EmptyListView';
import { QueryScreen } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { TitleBar } from '@/components/TitleBar';
import type { RoundWithStops } from '@/domain/round';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useToday';
import type { ScreenProps } from '@/navigation/types';
import { useGetRoundQuery } from '@/store/roundApi';
import { joinDefined } from '@/utils/joinDefined';
import { RoundMenu } from './RoundMenu';
import { StopList } from './StopList';

function RoundDetail({ round }: { round: RoundWithStops }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatter();
  const today = useToday();
  const stopCount = round.stops.length;
  const visitedCount = round.stops.filter((stop) => stop.status === 'visited').length;
  const addAction = {
    icon: 'plus',
    label: t('rounds.picker.title'),
    onPress: () => navigation.navigate('RoundCustomerPicker', { roundId: round.id }),
  } as const;

  return (
    <Screen>
      <TitleBar
        title={round.name}
        subtitle={joinDefined([
          formatDate(round.date, round.date.slice(0, 4) === today.slice(0, 4) ? 'weekday' : 'long'),
          stopCount > 0 && t('rounds.progress', { visitedCount, stopCount }),
        ])}
      >
        <RoundMenu round={round} />
      </TitleBar>
      {stopCount === 0 ? (
        <EmptyListView
          icon="map-marker-plus-outline"
          title={t('rounds.noStops.title')}
          message={t('rounds.noStops.message')}
          action={addAction}
        />
      ) : (
        <>
          <StopList round={round} />
          <ActionFooter primary={{ ...addAction, variant: 'secondary' }} />
        </>
      )}
    </Screen>
  );
}

export function RoundDetailScreen({ route }: ScreenProps<'RoundDetail'>) {
  const { t } = useTranslation();
  const roundQuery = useGetRoundQuery(route.params.roundId);
  return (
    <QueryScreen title={t('rounds.title')} query={roundQuery}>
      {(round) => <RoundDetail round={round} />}
    </QueryScreen>
  );
}
