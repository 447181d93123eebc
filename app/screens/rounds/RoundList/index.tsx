import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { EmptyListView } from '@/components/EmptyListView';
import { Icon } from '@/components/Icon';
import { PagedList } from '@/components/PagedList';
import { PillButton } from '@/components/PillButton';
import { PlanRoundSheet } from '@/components/PlanRoundSheet';
import { RoundRow } from '@/components/RoundRow';
import { Screen } from '@/components/Screen';
import { TitleBar } from '@/components/TitleBar';
import { SPACING } from '@/config/theme';
import type { Round } from '@/domain/round';
import { useToday } from '@/hooks/useToday';
import { useListRoundsInfiniteQuery } from '@/store/roundApi';

export function RoundListScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const roundsQuery = useListRoundsInfiniteQuery(today);
  const [isCreating, setIsCreating] = useState(false);
  const isFirstUse = roundsQuery.data?.pages[0].length === 0;
  const openForm = () => setIsCreating(true);

  function getSection({ date }: Round) {
    if (date === today) return 'today';
    return date > today ? 'upcoming' : 'past';
  }

  return (
    <Screen>
      <TitleBar variant="tab" title={t('tabs.Rounds')}>
        {!isFirstUse && (
          <PillButton icon="plus" label={t('common.new')} accessibilityLabel={t('rounds.new')} onPress={openForm} />
        )}
      </TitleBar>
      <PagedList
        query={roundsQuery}
        renderItem={(round, previousRound) => (
          <>
            {(!previousRound || getSection(previousRound) !== getSection(round)) && (
              <AppText role="heading" variant="label" weight="bold" style={styles.section}>
                {t(`rounds.sections.${getSection(round)}`)}
              </AppText>
            )}
            <RoundRow
              round={round}
              today={today}
              trailing={<Icon name="chevron-right" color="secondaryText" />}
              onPress={() => navigation.navigate('RoundDetail', { roundId: round.id })}
            />
          </>
        )}
        emptyView={
          <EmptyListView
            icon="map-marker-path"
            title={t('rounds.empty.title')}
            message={t('rounds.empty.message')}
            action={{ icon: 'plus', label: t('rounds.empty.action'), onPress: openForm }}
          />
        }
      />
      {isCreating && <PlanRoundSheet customerIds={[]} onDismiss={() => setIsCreating(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ section: { paddingHorizontal: 4, paddingVertical: SPACING.gap } });
