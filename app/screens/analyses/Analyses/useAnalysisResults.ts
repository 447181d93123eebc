import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { buildAnalysisResults, type ResultOptions } from '@/domain/analysis';
import { useToday } from '@/hooks/useToday';
import { useRunAnalysisQuery } from '@/store/analysisApi';
import { buildAnalysis, type Criteria } from './criteria';

/** While new criteria load, `data` holds the previous results and their `type`. */
export function useAnalysisResults(criteria: Criteria, { position, radiusKm, sort }: ResultOptions) {
  const analysis = buildAnalysis(criteria, useToday());
  // A skipped query keeps its last data, so changes made on other screens do not run the analysis again until it shows.
  const { data, error, refetch } = useRunAnalysisQuery(analysis, { skip: !useIsFocused() });
  const outcome = useMemo(
    () => data && { type: data.type, ...buildAnalysisResults(data.matches, { position, radiusKm, sort }) },
    [data, position, radiusKm, sort]
  );
  return { data: error ? undefined : outcome, error, refetch };
}
