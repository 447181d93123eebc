import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { type Analysis, buildAnalysisResults, type ResultOptions } from '@/domain/analysis';
import { useRunAnalysisQuery } from '@/store/analysisApi';

/** While new criteria load, `data` holds the previous results and their `type`. */
export function useAnalysisResults(analysis: Analysis, { position, radiusKm, sort }: ResultOptions) {
  // A skipped query keeps its last data, so changes made on other screens do not run the analysis again until it shows.
  const { data, error, refetch } = useRunAnalysisQuery(analysis, { skip: !useIsFocused() });
  const outcome = useMemo(
    () => data && { type: data.type, ...buildAnalysisResults(data.matches, { position, radiusKm, sort }) },
    [data, position, radiusKm, sort]
  );
  return { data: error ? undefined : outcome, error, refetch };
}
