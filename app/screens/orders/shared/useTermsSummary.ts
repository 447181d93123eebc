import { useTranslation } from 'react-i18next';
import { describeTradeTerms, type TradeTerms } from '@/domain/tradeTerms';
import { useFormatter } from '@/hooks/useFormatter';
import { joinDefined } from '@/utils/joinDefined';

/** Returns a function that lists the terms that are set, or returns an empty string. */
export function useTermsSummary(separator?: string): (terms: TradeTerms) => string {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (terms) => joinDefined(Object.values(describeTradeTerms(terms, t, formatter)), separator);
}
