import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { buildAnalysisResults, type ResultOptions } from '@/domain/analysis';
import { useToday } from '@/hooks/useToday';
import { useRunAnalysisQuery } from '@/store/analysisApi';
import { buildAnalysis, type Criteria } from './criteria';

export function useAnalysisResults(criteria: Criteria, { position, radiusKm, sort }: ResultOptions) {
  const isFocused = useIsFocused();
  // A skipped query keeps its last data, so changes made on other screens do not run the analysis again until it shows.
  const {
    data: matches,
    error,
    refetch,
  } = useRunAnalysisQuery(buildAnalysis(criteria, useToday()), { skip: !isFocused });
  const outcome = useMemo(
    () => matches && buildAnalysisResults(matches, { position, radiusKm, sort }),
    [matches, position, radiusKm, sort]
  );
  return { data: outcome, error, refetch };
}
