import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyListView } from '@/components/EmptyListView';
import { NoticeBanner } from '@/components/NoticeBanner';
import { CardList } from '@/components/PagedList';
import { QueryView } from '@/components/QueryView';
import { SPACING } from '@/config/theme';
import type { AnalysisSort } from '@/domain/analysis';
import { usePosition } from '@/hooks/usePosition';
import { CriteriaChips } from './CriteriaChips';
import { DistanceFilter } from './DistanceFilter';
import { ResultHeading } from './ResultHeading';
import { ResultRow } from './ResultRow';
import { RoundSelection } from './RoundSelection';
import { TypeTiles } from './TypeTiles';
import { type Criteria, DEFAULT_CRITERIA } from './criteria';
import { useAnalysisResults } from './useAnalysisResults';

export function AnalysisView() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const location = usePosition({ shouldReadOnMount: true });
  const [criteria, setCriteria] = useState(DEFAULT_CRITERIA);
  const [radiusKm, setRadiusKm] = useState<number | null>(null);
  const [preferredSort, setPreferredSort] = useState<AnalysisSort>('date');
  const [isSelecting, setIsSelecting] = useState(false);
  const sort = location.position ? preferredSort : 'date';
  const query = useAnalysisResults(criteria, { position: location.position, radiusKm, sort });
  const { results = [], excludedCount = 0, type = criteria.type } = query.data ?? {};
  const closeSelection = useCallback(() => setIsSelecting(false), []);
  const changeCriteria = (changes: Partial<Criteria>) => setCriteria({ ...criteria, ...changes });

  function changeSort(nextSort: AnalysisSort) {
    setPreferredSort(nextSort);
    if (nextSort === 'distance' && !location.position) location.requestPosition();
  }

  if (isSelecting) return <RoundSelection results={results} type={type} onClose={closeSelection} />;
  return (
    <CardList
      items={results}
      renderItem={(result) => (
        <ResultRow
          result={result}
          type={type}
          onPress={() => navigation.navigate('CustomerDetail', { customerId: result.id })}
        />
      )}
      header={
        <View style={styles.header}>
          <TypeTiles criteria={criteria} onChange={changeCriteria} />
          <CriteriaChips criteria={criteria} onChange={changeCriteria} />
          <DistanceFilter location={location} radiusKm={radiusKm} onChange={setRadiusKm} />
          {excludedCount > 0 && (
            <NoticeBanner icon="map-marker-off-outline" message={t('analyses.excluded', { count: excludedCount })} />
          )}
          {results.length > 0 ? (
            <ResultHeading
              count={results.length}
              sort={sort}
              onChangeSort={changeSort}
              onPlanRound={() => setIsSelecting(true)}
            />
          ) : (
            <View style={styles.state}>
              <QueryView query={query}>
                {() => (
                  <EmptyListView
                    icon="account-search-outline"
                    tone="neutral"
                    title={t('analyses.noResults.title')}
                    message={t('analyses.noResults.message')}
                  />
                )}
              </QueryView>
            </View>
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.card, paddingBottom: SPACING.card },
  state: { minHeight: 340 },
});
