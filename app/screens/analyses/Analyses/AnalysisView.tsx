import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyListView } from '@/components/EmptyListView';
import { NoticeBanner } from '@/components/NoticeBanner';
import { CardList } from '@/components/PagedList';
import { QueryView } from '@/components/QueryView';
import { SPACING } from '@/config/theme';
import type { AnalysisResult, AnalysisSort } from '@/domain/analysis';
import { usePosition } from '@/hooks/usePosition';
import { useToday } from '@/hooks/useToday';
import { CriteriaChips } from './CriteriaChips';
import { DistanceFilter } from './DistanceFilter';
import { ResultHeading } from './ResultHeading';
import { ResultRow } from './ResultRow';
import { RoundSelection } from './RoundSelection';
import { TypeTiles } from './TypeTiles';
import { buildAnalysis, CLEARED_FILTERS, hasFilters } from './criteria';
import { useAnalysisResults } from './useAnalysisResults';
import { useCriteria } from './useCriteria';

export function AnalysisView() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const location = usePosition({ shouldReadOnMount: true });
  const today = useToday();
  const [criteria, changeCriteria] = useCriteria();
  const [radiusKm, setRadiusKm] = useState<number | null>(null);
  const [preferredSort, setPreferredSort] = useState<AnalysisSort>('date');
  const [isSelecting, setIsSelecting] = useState(false);
  const sort = location.position ? preferredSort : 'date';
  const query = useAnalysisResults(buildAnalysis(criteria, today), { position: location.position, radiusKm, sort });
  const { results = [], excludedCount = 0, type = criteria.type } = query.data ?? {};
  const closeSelection = useCallback(() => setIsSelecting(false), []);
  const { position } = location;
  const hasSupplier = criteria.supplierId !== undefined;
  const context = useMemo(() => ({ type, today, position, hasSupplier }), [type, today, position, hasSupplier]);
  const renderResult = useCallback(
    (result: AnalysisResult) => (
      <ResultRow
        result={result}
        context={context}
        onPress={() => navigation.navigate('CustomerDetail', { customerId: result.id })}
      />
    ),
    [context, navigation]
  );
  const canClearFilters = hasFilters(criteria) || (radiusKm !== null && location.position !== null);

  function clearFilters() {
    changeCriteria(CLEARED_FILTERS);
    setRadiusKm(null);
  }

  function changeSort(nextSort: AnalysisSort) {
    setPreferredSort(nextSort);
    if (nextSort === 'distance' && !location.position) location.requestPosition();
  }

  if (isSelecting) return <RoundSelection results={results} context={context} onClose={closeSelection} />;
  return (
    <CardList
      items={results}
      renderItem={renderResult}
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
                    message={t(canClearFilters ? 'analyses.noResults.filteredMessage' : 'analyses.noResults.message')}
                    action={
                      canClearFilters
                        ? { label: t('analyses.noResults.clear'), variant: 'secondary', onPress: clearFilters }
                        : undefined
                    }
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
