import { useTranslation } from 'react-i18next';
import type { Period } from '@/domain/period';
import { useFormatter } from './useFormatter';
import { useToday } from './useToday';

export function usePeriodLabel(): (period: Period) => string {
  const { t } = useTranslation();
  const { formatCompactDate } = useFormatter();
  const today = useToday();
  return function formatPeriod(period) {
    if (typeof period === 'string') return t(`periods.${period}`);
    const startText = formatCompactDate(period.startDate, today);
    return period.startDate === period.endDate
      ? startText
      : `${startText} – ${formatCompactDate(period.endDate, today)}`;
  };
}
